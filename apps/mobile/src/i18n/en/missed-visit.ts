export const missedVisit = {
  reason: {
    store_closed: 'Store is closed',
    entry_refused: 'Entry was refused',
    no_time: 'Not enough time',
    other: 'Another reason',
  },
};
