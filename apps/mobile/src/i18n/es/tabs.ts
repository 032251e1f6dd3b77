export const tabs = {
  index: 'Hoy',
  summary: 'Resumen',
  inbox: 'Avisos',
  profile: 'Perfil',
  team: 'Equipo',
  plan: 'Plan',
  library: 'Catálogo',
};
