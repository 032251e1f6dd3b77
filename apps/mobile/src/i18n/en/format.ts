export const format = {
  /** date-fns patterns. */
  date: {
    long: 'EEEE d MMMM',
    short: 'EEE d MMM',
    month: 'MMMM yyyy',
    weekday: 'EEEE',
    weekdayShort: 'EEE',
    day: 'd',
    weekdayAndDay: 'EEEE d',
    dayAndMonth: 'd MMMM',
    dayAndMonthShort: 'd MMM',
  },
  dateTime: '{{date}}, {{time}}',
  hourUnit: 'h',
  minuteUnit: 'min',
  secondUnit: 's',
  metres: '{{value}}\u00a0m',
  kilometres: '{{value}}\u00a0km',
  megabytes: '{{value}}\u00a0MB',
  percent: '{{value}}%',
  price: '{{symbol}}{{value}}',
  noValue: '–',
};
