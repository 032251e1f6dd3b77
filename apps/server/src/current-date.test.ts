import { describe, expect, it } from 'vitest';
import { getCurrentDate } from './current-date';

describe('getCurrentDate', () => {
  it.each([
    ['America/Mexico_City', '2027-01-14T01:30:00Z', '2027-01-13'],
    ['Pacific/Auckland', '2027-01-12T19:00:00Z', '2027-01-13'],
  ])('in %s gives %s the date %s', (timeZone, timestamp, expectedDate) => {
    expect(getCurrentDate(timeZone, new Date(timestamp))).toBe(expectedDate);
  });
});
