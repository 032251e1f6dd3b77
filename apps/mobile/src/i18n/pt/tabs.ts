export const tabs = {
  index: 'Hoje',
  summary: 'Resumo',
  inbox: 'Avisos',
  profile: 'Perfil',
  team: 'Equipe',
  plan: 'Agenda',
  library: 'Catálogo',
};
