export const profile = {
  title: 'Profile',
  role: { promoter: 'Promoter', supervisor: 'Supervisor' },
  supervisor: 'Supervisor',
  language: 'Language',
  systemLanguage: 'Same as phone',
  appearance: 'Appearance',
  appearanceOption: { system: 'System', light: 'Light', dark: 'Dark' },
  appVersion: 'App version',
  signOut: 'Sign out',
  unsentTitle_one: '{{count}} item has not been sent',
  unsentTitle_other: '{{count}} items have not been sent',
  unsentMessage:
    'If you sign out now, your supervisor won’t see them until you sign in again on this phone.',
  signOutAnyway: 'Sign out anyway',
  sendFirst: 'Send them first',
};
