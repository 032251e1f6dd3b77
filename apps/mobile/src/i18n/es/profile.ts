export const profile = {
  title: 'Perfil',
  role: {
    promoter: 'Promotor(a)',
    supervisor: 'Supervisor(a)',
  },
  supervisor: 'Supervisor(a)',
  language: 'Idioma',
  systemLanguage: 'Del teléfono',
  appearance: 'Apariencia',
  appearanceOption: {
    system: 'Sistema',
    light: 'Clara',
    dark: 'Oscura',
  },
  appVersion: 'Versión de la app',
  signOut: 'Cerrar sesión',
  unsentTitle_one: 'Hay {{count}} registro sin enviar',
  unsentTitle_other: 'Hay {{count}} registros sin enviar',
  unsentMessage:
    'Si cierras sesión ahora, tu supervisor no verá lo pendiente hasta que vuelvas a iniciarla en este teléfono.',
  signOutAnyway: 'Cerrar sesión',
  sendFirst: 'Enviar primero',
};
