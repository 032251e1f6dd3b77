import { describe, expect, it } from 'vitest';
import { findNextOccurrenceDate, listOccurrenceDates } from './recurrence';

// 2027-01-13 is a Wednesday.
function buildRecurrence(fields = {}) {
  return { weekdays: [1], intervalWeeks: 1, startDate: '2027-01-13', endDate: null, ...fields };
}

describe('listOccurrenceDates', () => {
  it.each([
    [1, ['2027-01-18', '2027-01-25', '2027-02-01', '2027-02-08']],
    [2, ['2027-01-25', '2027-02-08']],
    [4, ['2027-02-08']],
  ])('counts an interval of %i weeks from the week of startDate', (intervalWeeks, expected) => {
    const recurrence = buildRecurrence({ intervalWeeks });

    expect(listOccurrenceDates(recurrence, '2027-01-01', '2027-02-10')).toEqual(expected);
  });

  it('includes startDate and endDate', () => {
    const recurrence = buildRecurrence({ weekdays: [3], endDate: '2027-01-20' });

    expect(listOccurrenceDates(recurrence, '2027-01-01', '2027-02-10')).toEqual([
      '2027-01-13',
      '2027-01-20',
    ]);
  });
});

describe('findNextOccurrenceDate', () => {
  it('finds an occurrence of a recurrence that starts months later', () => {
    expect(findNextOccurrenceDate(buildRecurrence(), '2026-06-01')).toBe('2027-01-18');
  });

  it('returns undefined when endDate precedes the next selected weekday', () => {
    const recurrence = buildRecurrence({ endDate: '2027-01-17' });

    expect(findNextOccurrenceDate(recurrence, '2027-01-13')).toBeUndefined();
  });
});
