import { INTERVAL_WEEK_COUNTS, listDistinct, normalizeSearchText } from '@field-visit/domain';
import { buildValueError, indexKeywords, readKeyword } from './cells';
import type { Cells } from './file/source-table';

// Digits and single letters are left out: 1 is Sunday in Excel, and M is Monday or martes.
const WEEKDAYS = indexKeywords([
  [1, 'monday mon lunes lun lu segunda seg 2a'],
  [2, 'tuesday tue tues martes mar ma terca ter 3a'],
  [3, 'wednesday wed miercoles mie mier mi quarta qua 4a'],
  [4, 'thursday thu thur thurs jueves jue ju quinta qui 5a'],
  [5, 'friday fri viernes vie vi sexta sex 6a'],
  [6, 'saturday sat sabado sab sa'],
  [7, 'sunday sun domingo dom do'],
]);

const INTERVALS = indexKeywords<number>([
  [1, 'weekly semanal'],
  [2, 'fortnightly biweekly quincenal quinzenal'],
  [4, 'monthly mensual mensal'],
  ...INTERVAL_WEEK_COUNTS.map((count): [number, string] => [count, String(count)]),
]);

const TIME_PATTERN = /^(\d{1,2})(?:[:.h]([0-5]\d)(?::\d\d)?)?(?:h|hrs?)?([ap]m)?$/;

function readWeekday(word: string): number {
  return readKeyword('weekdays', WEEKDAYS.has(word) ? word : word.replace(/s$/, ''), WEEKDAYS);
}

/** One day, or a range such as "mon-fri". Three or more joined by hyphens are a list. */
function readWeekdayTerm(term: string): number[] {
  const weekdays = term.split('-').map(readWeekday);
  const [first = 0, last = 0] = weekdays;
  if (weekdays.length !== 2) return weekdays;
  const dayCount = ((last - first + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => ((first - 1 + offset) % 7) + 1);
}

function sortWeekdays(weekdays: number[]): number[] {
  return listDistinct(weekdays).sort((first, second) => first - second);
}

/** ISO weekdays from text such as "Mon, Wed", "lunes a viernes" or "2ª e quinta-feira". */
export function readWeekdays({ weekdays: text = '' }: Cells): number[] | null {
  const terms = normalizeSearchText(text)
    .replace(/ª/g, 'a')
    .replace(/[- ]feiras?\b|^de /g, '')
    .replace(/ (to|a|al|ate) | ?[-–] ?/g, '-')
    .split(/[ ,;/|+&.]+/)
    .filter((term) => !['', 'and', 'y', 'e'].includes(term));
  return terms.length === 0 ? null : sortWeekdays(terms.flatMap(readWeekdayTerm));
}

export function readIntervalWeeks({ intervalWeeks: text }: Cells): number | null {
  return text ? readKeyword('intervalWeeks', normalizeSearchText(text), INTERVALS) : null;
}

/** `HH:mm` from text such as "9:30", "09:30:00", "9h30" or "2:30 p. m.". */
export function readPlannedTime({ plannedTime: text }: Cells): string | null {
  if (text === undefined) return null;
  const compactText = text.toLowerCase().replace(/ |\.(?!\d)/g, '');
  const [, hourText, minutes = '00', period] = TIME_PATTERN.exec(compactText) ?? [];
  const hour = Number(hourText);
  if (!(hour <= (period ? 12 : 23))) throw buildValueError('invalid', 'plannedTime', text);
  const periodStartHour = period === 'pm' ? 12 : 0;
  const hourOfDay = period ? periodStartHour + (hour % 12) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}
