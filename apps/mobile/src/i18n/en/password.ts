export const password = {
  currentPassword: 'Current password',
  newPassword: 'New password',
  repeatedPassword: 'Repeat new password',
  hint: 'Use {{limit}} characters or more. A few unrelated words are easy to remember and hard to guess.',
  mismatch: 'The two passwords are different.',
  save: 'Save password',
  saving: 'Saving…',
  failedTitle: 'Couldn’t save your password',
  chooseTitle: 'Choose your password',
  chooseMessage: 'It replaces your sign-in code. From now on, use it to sign in as {{username}}.',
  alreadyChosen: 'Your earlier attempt was saved. Enter that same password to continue.',
  changeTitle: 'Change password',
  changeMessage:
    'You need a connection. Any other phone that you use will ask you to sign in again.',
  changedTitle: 'Password changed',
  changedMessage: 'Use your new password the next time you sign in.',
  done: 'Done',
};
