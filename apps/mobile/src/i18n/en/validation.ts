/** What is wrong with a form's field, by the name of the schema's test. */
export const validation = {
  invalid: 'Check this value.',
  required: 'Fill this in.',
  notBlank: 'Fill this in.',
  typeError: 'Enter a number.',
  integer: 'Enter a whole number.',
  range: 'Enter a number from {{min}} to {{max}}.',
  minLength: 'Use at least {{limit}} characters.',
  maxLength: 'Use at most {{limit}} characters.',
  maxItems: 'Use at most {{limit}}.',
  characters: 'This contains a character that can’t be saved. Retype the pasted part.',
  webUrl: 'Enter an address that starts with https://.',
  distinctOptions: 'Add at least two options, all different.',
  boundOrder: 'Max can’t be below min.',
  zeroInRange: 'A zero-sales alert needs a range that includes 0.',
};
