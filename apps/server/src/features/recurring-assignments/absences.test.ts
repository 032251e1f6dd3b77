import { randomUUID } from 'node:crypto';
import { buildAttendance } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { assignVisit, createTeam, sendRecord } from '../../../test/factories';
import {
  createPlanningTeam,
  createRecurringAssignment,
  getDateFromToday,
  listActiveDates,
  listActiveVisits,
} from '../../../test/recurring-assignments';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { generateVisits } from './generation';

const api = setUpTestServer();

function buildAbsence({ promoter, substitute }, firstDayIndex, lastDayIndex) {
  return {
    id: randomUUID(),
    promoterId: promoter.id,
    substituteId: substitute.id,
    startDate: getDateFromToday(firstDayIndex),
    endDate: getDateFromToday(lastDayIndex),
  };
}

describe('covering an absence', () => {
  it('moves the visits in the date range to the substitute', async () => {
    const team = await createRecurringAssignment(api, { endDate: getDateFromToday(3) });

    await team.supervisor.saveRecords('absences', [buildAbsence(team, 1, 2)]);

    expect(await listActiveDates(team.promoter)).toEqual([0, 3].map(getDateFromToday));
    expect(await listActiveDates(team.substitute)).toEqual([1, 2].map(getDateFromToday));
  });

  it('sends each promoter one notification', async () => {
    const team = await createRecurringAssignment(api);

    await team.supervisor.saveRecords('absences', [buildAbsence(team, 0, 19)]);

    expect((await team.substitute.getJson('/notifications')).notifications).toMatchObject([
      { data: { addedCount: 20 } },
    ]);
    expect((await team.promoter.getJson('/notifications')).notifications).toMatchObject([
      { data: { cancelledCount: 20 } },
      { type: 'new_assignment' },
    ]);
  });

  it('keeps a started visit with its promoter', async () => {
    const team = await createPlanningTeam(api);
    const { visit } = await assignVisit(team);
    await team.promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);

    await team.supervisor.saveRecords('absences', [buildAbsence(team, 0, 0)]);

    expect(await listActiveVisits(team.substitute)).toEqual([]);
  });

  it('keeps a past visit with its promoter', async () => {
    const team = await createPlanningTeam(api);
    await assignVisit(team, { visit: { planDate: getDateFromToday(-1) } });

    await team.supervisor.saveRecords('absences', [buildAbsence(team, -2, -1)]);

    expect(await listActiveVisits(team.substitute)).toEqual([]);
  });

  it('moves a recurring visit that is beyond the horizon', async () => {
    const team = await createRecurringAssignment(api, { startDate: getDateFromToday(40) });

    await team.supervisor.saveRecords('absences', [buildAbsence(team, 40, 40)]);

    expect(await listActiveDates(team.substitute)).toEqual([getDateFromToday(40)]);
  });

  it('does not generate a moved visit again when the horizon reaches it', async () => {
    const team = await createRecurringAssignment(api, {
      startDate: getDateFromToday(40),
      endDate: getDateFromToday(41),
    });

    await team.supervisor.saveRecords('absences', [buildAbsence(team, 40, 40)]);
    await generateVisits(api.database, getDateFromToday(20));

    expect(await listActiveDates(team.promoter)).toEqual([getDateFromToday(41)]);
  });

  it('moves nothing when it is sent again', async () => {
    const team = await createPlanningTeam(api);
    const absence = buildAbsence(team, 0, 0);
    await team.supervisor.saveRecords('absences', [absence]);
    await assignVisit(team);

    await team.supervisor.saveRecords('absences', [absence]);

    expect(await listActiveVisits(team.substitute)).toEqual([]);
  });

  it('refuses a substitute from another team', async () => {
    const { supervisor, promoter } = await createTeam(api);
    const { promoter: substitute } = await createTeam(api);
    const absence = buildAbsence({ promoter, substitute }, 0, 0);

    expect((await sendRecord(supervisor, 'absences', absence)).status).toBe(403);
  });

  it('refuses the absent promoter as the substitute', async () => {
    const { supervisor, promoter } = await createTeam(api);
    const absence = buildAbsence({ promoter, substitute: promoter }, 0, 0);

    const result = await sendRecord(supervisor, 'absences', absence);

    expect(result.error.details.field).toBe('substituteId');
  });
});
