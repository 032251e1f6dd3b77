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
  metres: '{{value}} m',
  kilometres: '{{value}} km',
  megabytes: '{{value}} MB',
  percent: '{{value}}%',
  price: '{{symbol}}{{value}}',
  noValue: '–',
};
