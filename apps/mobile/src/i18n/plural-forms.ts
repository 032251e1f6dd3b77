export interface Translation {
  [key: string]: string | Translation;
}

/**
 * Adds to each plural key the `categories` that it does not define, with the text of its `other`
 * form. i18next itself would fall back to English for a missing category.
 */
export function copyOtherForms(
  translation: Translation,
  categories: Intl.LDMLPluralRule[],
): Translation {
  const result: Translation = {};
  for (const [key, value] of Object.entries(translation)) {
    result[key] = typeof value === 'string' ? value : copyOtherForms(value, categories);
    if (!key.endsWith('_other')) continue;
    for (const category of categories) result[key.replace(/other$/, category)] ??= value;
  }
  return result;
}
