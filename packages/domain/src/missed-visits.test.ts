import { describe, expect, it } from 'vitest';
import { buildMissedVisitReport, buildVisit } from '../test/builders';
import { findMissedVisitReport } from './missed-visits';

describe('findMissedVisitReport', () => {
  const visit = buildVisit({ planDate: '2027-01-13' });

  it('returns the latest report', () => {
    const earlier = buildMissedVisitReport({ visit, at: '2027-01-13T10:00:00Z' });
    const later = buildMissedVisitReport({ visit, at: '2027-01-13T11:00:00Z' });

    expect(findMissedVisitReport(visit, [later, earlier])).toBe(later);
  });

  it.each([
    { status: 'in_progress' },
    { status: 'checked_out' },
    { status: 'cancelled' },
    { planDate: '2027-01-14' },
  ])('returns no report after the visit changes to %o', (changes) => {
    const reports = [buildMissedVisitReport({ visit })];

    expect(findMissedVisitReport({ ...visit, ...changes }, reports)).toBeUndefined();
  });
});
