import { randomUUID } from 'node:crypto';
import { addCalendarDays, REPORT_MIME_TYPES } from '@field-visit/domain';
import { buildAttendance } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { assignVisit, createPlannedVisit, createTeam } from '../../../test/factories';
import { buildMediaFields, createJpeg } from '../../../test/media';
import { createVisitWithPendingPhoto, readCsvRows, requestReport } from '../../../test/reports';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

describe('access and filters', () => {
  it.each([...Object.keys(REPORT_MIME_TYPES), 'summary'])(
    'refuses %s to a promoter',
    async (name) => {
      const { promoter, visit } = await createPlannedVisit(api);

      expect((await requestReport({ supervisor: promoter, visit }, name)).status).toBe(403);
    },
  );

  it("refuses another team's promoter as a filter", async () => {
    const { promoter } = await createTeam(api);

    const response = await requestReport(await createPlannedVisit(api), 'visits.csv', {
      promoterId: promoter.id,
    });

    expect(response.status).toBe(403);
  });

  it("holds only the caller's team", async () => {
    await createPlannedVisit(api);
    const context = await createPlannedVisit(api);

    expect(await readCsvRows(context, 'visits')).toMatchObject([{ 'Visit ID': context.visit.id }]);
  });

  it('filters by promoter', async () => {
    const context = await createPlannedVisit(api);
    await assignVisit({ ...context, promoter: context.supervisor });

    const rows = await readCsvRows(context, 'visits', { promoterId: context.promoter.id });

    expect(rows).toMatchObject([{ 'Visit ID': context.visit.id }]);
  });

  it('filters by chain', async () => {
    const context = await createPlannedVisit(api);
    await assignVisit(context, { store: { chain: 'Alba' } });

    expect(await readCsvRows(context, 'visits', { chain: 'Alba' })).toMatchObject([
      { Chain: 'Alba' },
    ]);
  });

  it.each([
    [92, 200],
    [93, 400],
  ])('answers a range of %i days with status %i', async (dayCount, expectedStatus) => {
    const context = await createPlannedVisit(api);
    const endDate = addCalendarDays(context.visit.planDate, dayCount - 1);

    expect((await requestReport(context, 'summary', { endDate })).status).toBe(expectedStatus);
  });
});

describe('GET /reports/summary', () => {
  it('counts a named photo as pending until it is uploaded', async () => {
    const context = await createVisitWithPendingPhoto(api);
    const getSummary = async () => (await requestReport(context, 'summary')).json();
    expect(await getSummary()).toMatchObject({ photoCount: 0, pendingFileCount: 1 });

    const fields = buildMediaFields({ id: context.mediaId });
    await context.promoter.uploadMedia(context.visit.id, fields, await createJpeg());

    expect(await getSummary()).toMatchObject({ photoCount: 1, pendingFileCount: 0 });
  });
});

describe('GET /reports/photos.pdf', () => {
  it('embeds a photo upright and downscaled', async () => {
    const context = await createPlannedVisit(api);
    const photo = await createJpeg({ width: 1600, height: 1200, orientation: 6 });
    await context.promoter.uploadMedia(context.visit.id, buildMediaFields(), photo);

    const response = await requestReport(context, 'photos.pdf');

    expect(await response.text()).toMatch(/\/Width 600\s+\/Height 800/);
  });

  it('is a complete cover page when there are no photos', async () => {
    const response = await requestReport(await createPlannedVisit(api), 'photos.pdf');

    expect(await response.text()).toMatch(/\/Type \/Pages\s+\/Count 1\b.*%%EOF/s);
  });
});

describe('GET /reports/overview', () => {
  const DATE = '2026-03-18';

  async function createVisit(team, planDate, { isVisited = false, name = randomUUID() } = {}) {
    const { visit } = await assignVisit(team, { store: { name }, visit: { planDate } });
    if (!isVisited) return;
    await team.promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);
  }

  const getOverview = ({ supervisor }) => supervisor.getJson(`/reports/overview?date=${DATE}`);

  it('gives four weeks of coverage, the last one up to the date', async () => {
    const team = await createTeam(api);
    await createVisit(team, '2026-03-09', { isVisited: true });
    await createVisit(team, '2026-03-15');
    await createVisit(team, DATE, { isVisited: true });
    await createVisit(team, '2026-03-19');

    const { weeks } = await getOverview(team);

    expect(weeks.map(({ percent }) => percent)).toEqual([null, null, 50, 100]);
  });

  it('lists stores never visited first, then the oldest last visit', async () => {
    const team = await createTeam(api);
    await createVisit(team, '2026-03-16', { isVisited: true, name: 'Recent' });
    await createVisit(team, '2026-02-02', { isVisited: true, name: 'Old' });
    await createVisit(team, '2026-03-17', { name: 'Skipped' });

    expect((await getOverview(team)).stores).toMatchObject([
      { name: 'Skipped', lastVisitDate: null },
      { name: 'Old', lastVisitDate: '2026-02-02' },
      { name: 'Recent', lastVisitDate: '2026-03-16' },
    ]);
  });
});
