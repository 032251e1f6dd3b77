export const unplannedVisit = {
  title: 'Visita fuera de ruta',
  open: 'Visita fuera de ruta',
  search: 'Buscar en tus PDV',
  stores: 'Tus PDV',
  nearestFirst: 'Por cercanía',
  byName: 'Por nombre',
  choose: 'Elige un punto de venta',
  add: 'Agregar visita para hoy',
  note: 'No cambia tu cobertura',
  emptyTitle: 'No hay otros PDV por visitar',
  emptyMessage:
    'Puedes agregar puntos de venta de tu plan reciente o próximo que no estén en el de hoy.',
  noMatchTitle: 'Ningún PDV coincide con tu búsqueda',
  noMatchMessage: 'Los que ya están en el plan de hoy no aparecen.',
  rowSubtitle: 'Fuera de ruta · {{address}}',
  count_one: 'Más {{count}} visita fuera de ruta',
  count_other: 'Más {{count}} visitas fuera de ruta',
};
