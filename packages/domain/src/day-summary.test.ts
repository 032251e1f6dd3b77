import { describe, expect, it } from 'vitest';
import { buildAttendance, buildCheckOut, buildVisit } from '../test/builders';
import { calculateDaySummary } from './day-summary';

const NOW = new Date('2027-01-13T12:00:00Z');

function buildWorkedVisit(fields, attendances = []) {
  return { visit: buildVisit({ templateIds: ['survey'], ...fields }), attendances, responses: [] };
}

describe('calculateDaySummary', () => {
  it('takes the first entry and the last exit by time, not by plan order', () => {
    const visits = ['10', '08'].map((hour) =>
      buildWorkedVisit({ status: 'checked_out' }, [
        buildAttendance({ at: `2027-01-13T${hour}:00:00Z` }),
        buildCheckOut({ at: `2027-01-13T${hour}:30:00Z` }),
      ]),
    );

    expect(calculateDaySummary(visits, NOW)).toMatchObject({
      firstEntryAt: '2027-01-13T08:00:00Z',
      lastExitAt: '2027-01-13T10:30:00Z',
    });
  });

  it('counts an open visit up to now, even a cancelled one', () => {
    const checkIn = buildAttendance({ at: '2027-01-13T11:40:00Z' });
    const visits = [buildWorkedVisit({ status: 'cancelled' }, [checkIn])];

    expect(calculateDaySummary(visits, NOW).permanenceMs).toBe(20 * 60_000);
  });

  it.each([
    ['planned', 1],
    ['cancelled', 0],
  ])('counts the survey of a %s visit as %i pending', (status, expectedCount) => {
    const visits = [buildWorkedVisit({ status })];

    expect(calculateDaySummary(visits, NOW).pendingSurveyCount).toBe(expectedCount);
  });
});
