export const missedVisit = {
  open: 'Can’t visit',
  change: 'Edit reason',
  title: 'Why can’t you visit?',
  message: '{{supervisorName}} will see your reason.',
  note: 'Note (optional)',
  reasonRequired: 'Choose a reason.',
  send: 'Send reason',
  reason: {
    store_closed: 'Store is closed',
    entry_refused: 'Entry was refused',
    no_time: 'Not enough time',
    other: 'Another reason',
  },
};
