import { afterEach, describe, expect, it, vi } from 'vitest';
import { addCalendarDays, listWeekDates, toCalendarDate } from './calendar';

afterEach(() => vi.unstubAllEnvs());

describe('toCalendarDate', () => {
  it.each([
    ['America/Mexico_City', '2027-01-14T01:30:00Z', '2027-01-13'],
    ['Pacific/Auckland', '2027-01-12T19:00:00Z', '2027-01-13'],
  ])('in %s gives %s the date %s', (timeZone, timestamp, expectedDate) => {
    vi.stubEnv('TZ', timeZone);

    expect(toCalendarDate(new Date(timestamp))).toBe(expectedDate);
  });
});

describe('addCalendarDays', () => {
  it('crosses a daylight saving change that skips midnight', () => {
    vi.stubEnv('TZ', 'America/Santiago');

    expect(addCalendarDays('2026-09-05', 1)).toBe('2026-09-06');
  });
});

describe('listWeekDates', () => {
  it('ends the week on Sunday', () => {
    expect(listWeekDates('2027-01-17').at(0)).toBe('2027-01-11');
  });
});
