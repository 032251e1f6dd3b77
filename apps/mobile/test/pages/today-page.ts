import { parseCalendarDate, toCalendarDate } from '@field-visit/domain';
import { format } from 'date-fns/format';
import { tapControl } from '../render-app';

export function formatLongDate(date) {
  return format(parseCalendarDate(date), 'EEEE d MMMM');
}

/** Opens Today's calendar at the month of `date`, which is at most one month from `today`. */
export async function openCalendarAt(date, today = toCalendarDate(new Date())) {
  await tapControl(`Date, ${formatLongDate(today)}`);
  if (parseCalendarDate(date).getMonth() === parseCalendarDate(today).getMonth()) return;
  await tapControl(date < today ? 'Previous month' : 'Next month');
}
