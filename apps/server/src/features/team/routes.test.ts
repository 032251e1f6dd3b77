import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@field-visit/domain';
import {
  buildAttendance,
  buildCheckOut,
  buildMissedVisitReport,
  buildPosition,
} from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { assignVisit, createPlannedVisit, createTeam } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

const getCoverage = (user, date) => user.getJson(`/team/coverage?date=${date}`);

describe('GET /team/coverage', () => {
  it('counts the visits of the date that are not cancelled', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    const [openVisit, plannedVisit] = [0, 1].map(() => ({ ...visit, id: randomUUID() }));
    await supervisor.saveRecords('visits', [
      openVisit,
      plannedVisit,
      { ...visit, id: randomUUID(), status: 'cancelled' },
      { ...visit, id: randomUUID(), planDate: addCalendarDays(visit.planDate, 1) },
    ]);
    await promoter.saveRecords('attendances', [
      buildAttendance({ visitId: visit.id }),
      buildCheckOut({ visitId: visit.id }),
      buildAttendance({ visitId: openVisit.id }),
    ]);

    expect((await getCoverage(supervisor, visit.planDate)).promoters).toMatchObject([
      { plannedCount: 3, visitedCount: 2, inProgressCount: 1, percent: 67, awaitedVisit: null },
    ]);
  });

  it('reports an unplanned visit beside coverage', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    const unplannedVisit = { ...visit, id: randomUUID(), isUnplanned: true };
    await promoter.saveRecords('visits', [unplannedVisit]);
    await promoter.saveRecords('attendances', [buildAttendance({ visitId: unplannedVisit.id })]);

    expect((await getCoverage(supervisor, visit.planDate)).promoters).toMatchObject([
      { plannedCount: 1, visitedCount: 0, unplannedCount: 1 },
    ]);
  });

  it('lists a missed visit with its reason', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    const report = buildMissedVisitReport({ visit, reason: 'no_time', note: 'Flat tyre' });
    await promoter.saveRecords('missed_visit_reports', [report]);

    expect((await getCoverage(supervisor, visit.planDate)).missedVisits).toMatchObject([
      { visitId: visit.id, reason: 'no_time', note: 'Flat tyre' },
    ]);
  });

  it('counts a missed visit as neither visited nor awaited', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);

    await promoter.saveRecords('missed_visit_reports', [buildMissedVisitReport({ visit })]);

    expect((await getCoverage(supervisor, visit.planDate)).promoters).toMatchObject([
      { visitedCount: 0, missedCount: 1, awaitedVisit: null },
    ]);
  });

  it('drops a missed visit after a check-in', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    await promoter.saveRecords('missed_visit_reports', [buildMissedVisitReport({ visit })]);

    await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);

    expect((await getCoverage(supervisor, visit.planDate)).missedVisits).toEqual([]);
  });

  it('names the earliest visit of a promoter who has not checked in', async () => {
    const team = await createPlannedVisit(api);
    const { visit } = await assignVisit(team, { visit: { plannedTime: '08:30' } });

    expect((await getCoverage(team.supervisor, visit.planDate)).promoters).toMatchObject([
      { lastSyncAt: null, awaitedVisit: { visitId: visit.id, plannedTime: '08:30' } },
    ]);
  });

  it('lists only the flagged visits', async () => {
    const team = await createPlannedVisit(api);
    const { visit } = await assignVisit(team);
    await team.promoter.saveRecords('attendances', [
      buildAttendance({ visitId: team.visit.id }),
      buildAttendance({ visitId: visit.id, ...buildPosition(900) }),
    ]);

    expect((await getCoverage(team.supervisor, visit.planDate)).flaggedVisits).toMatchObject([
      { visitId: visit.id, promoterName: 'Daniela Ortega', flags: ['outside_geofence'] },
    ]);
  });

  it("contains nothing of another supervisor's team", async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const attendance = buildAttendance({ visitId: visit.id, isMockLocation: true });
    await promoter.saveRecords('attendances', [attendance]);
    const otherTeam = await createTeam(api);

    expect(await getCoverage(otherTeam.supervisor, visit.planDate)).toMatchObject({
      promoters: [{ promoterId: otherTeam.promoter.id, percent: null }],
      flaggedVisits: [],
    });
  });
});

describe('GET /team/:id/day', () => {
  it("refuses another team's promoter", async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const { supervisor } = await createTeam(api);

    const response = await supervisor.request(`/team/${promoter.id}/day?date=${visit.planDate}`);

    expect(response.status).toBe(403);
  });
});

describe.each(['/team/coverage', '/alerts'])('GET %s', (path) => {
  it('refuses a promoter', async () => {
    const { promoter } = await createTeam(api);

    expect((await promoter.request(`${path}?date=2027-01-13`)).status).toBe(403);
  });

  it('names the field of an impossible date', async () => {
    const { supervisor } = await createTeam(api);

    const response = await supervisor.request(`${path}?date=2027-02-30`);

    expect(await response.json()).toMatchObject({ details: { field: 'date' } });
  });
});
