export const profile = {
  title: 'Perfil',
  role: {
    promoter: 'Promotor(a)',
    supervisor: 'Supervisor(a)',
  },
  supervisor: 'Supervisor(a)',
  language: 'Idioma',
  systemLanguage: 'Do celular',
  appearance: 'Aparência',
  appearanceOption: {
    system: 'Sistema',
    light: 'Clara',
    dark: 'Escura',
  },
  appVersion: 'Versão do app',
  signOut: 'Sair',
  unsentTitle_one: '{{count}} item não foi enviado',
  unsentTitle_other: '{{count}} itens não foram enviados',
  unsentMessage:
    'Se você sair agora, seu supervisor só verá o que está pendente quando você entrar de novo neste celular.',
  signOutAnyway: 'Sair mesmo assim',
  sendFirst: 'Enviar primeiro',
};
