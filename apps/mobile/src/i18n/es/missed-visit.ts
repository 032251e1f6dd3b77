export const missedVisit = {
  open: 'No puedo ir',
  change: 'Editar motivo',
  title: '¿Por qué no puedes hacer la visita?',
  message: '{{supervisorName}} verá tu motivo.',
  note: 'Nota (opcional)',
  reasonRequired: 'Elige un motivo.',
  send: 'Enviar motivo',
  reason: {
    store_closed: 'PDV cerrado',
    entry_refused: 'Acceso negado',
    no_time: 'Falta de tiempo',
    other: 'Otro motivo',
  },
};
