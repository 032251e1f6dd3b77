export const missedVisit = {
  open: 'Não posso ir',
  change: 'Editar motivo',
  title: 'Por que você não pode fazer a visita?',
  message: '{{supervisorName}} verá o seu motivo.',
  note: 'Observação (opcional)',
  reasonRequired: 'Escolha um motivo.',
  send: 'Enviar motivo',
  reason: {
    store_closed: 'PDV fechado',
    entry_refused: 'Entrada negada',
    no_time: 'Falta de tempo',
    other: 'Outro motivo',
  },
};
