import { buildMissedVisitReport } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, getReview, sendRecord } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

describe('syncing a missed visit report', () => {
  it('shows a report to the supervisor once, however often it is sent', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    const report = buildMissedVisitReport({ visit, note: 'Closed for inventory' });
    await promoter.saveRecords('missed_visit_reports', [report]);

    await promoter.saveRecords('missed_visit_reports', [report]);

    expect((await getReview(supervisor, visit)).missedVisitReports).toEqual([report]);
  });

  it("refuses a report on another user's visit", async () => {
    const { supervisor, visit } = await createPlannedVisit(api);
    const report = buildMissedVisitReport({ visit });

    expect((await sendRecord(supervisor, 'missed_visit_reports', report)).status).toBe(403);
  });

  it.each([
    ['reason', 'weather'],
    ['note', 'x'.repeat(501)],
    ['planDate', '2027-02-30'],
  ])('refuses an invalid %s', async (field, value) => {
    const { promoter, visit } = await createPlannedVisit(api);
    const report = buildMissedVisitReport({ visit, [field]: value });

    const result = await sendRecord(promoter, 'missed_visit_reports', report);

    expect(result.error.details.field).toBe(field);
  });
});
