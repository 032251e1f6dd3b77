export const unplannedVisit = {
  title: 'Visita fora do roteiro',
  open: 'Visita fora do roteiro',
  search: 'Buscar nos seus PDVs',
  stores: 'Seus PDVs',
  nearestFirst: 'Por proximidade',
  byName: 'Por nome',
  choose: 'Escolha um ponto de venda',
  add: 'Adicionar visita para hoje',
  note: 'Não altera sua cobertura',
  emptyTitle: 'Não há outros PDVs para visitar',
  emptyMessage:
    'Você pode adicionar pontos de venda da sua agenda recente ou futura que não estejam na de hoje.',
  noMatchTitle: 'Nenhum PDV corresponde à sua busca',
  noMatchMessage: 'Os que já estão na agenda de hoje não aparecem.',
  rowSubtitle: 'Fora do roteiro · {{address}}',
  count_one: 'Mais {{count}} visita fora do roteiro',
  count_other: 'Mais {{count}} visitas fora do roteiro',
};
