import { getWeekday } from '@field-visit/domain';
import { describe, expect, it } from 'vitest';
import {
  createPlanningTeam,
  createRecurringAssignment,
  getDateFromToday,
  listActiveDates,
  listActiveVisits,
} from '../../../test/recurring-assignments';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { importRecurringAssignments } from './import';

const api = setUpTestServer();

/** Imports one row for the team's promoter and store per entry of `dayIndexes`. */
function importDays({ supervisor, promoter, store }, dayIndexes) {
  const rows = dayIndexes.map((dayIndex) => ({
    promoterId: promoter.id,
    storeId: store.id,
    weekdays: [getWeekday(getDateFromToday(dayIndex))],
  }));
  return api.database.transaction().execute((transaction) => {
    const context = { transaction, actorId: supervisor.id, today: getDateFromToday(0) };
    return importRecurringAssignments(context, rows);
  });
}

describe('importRecurringAssignments', () => {
  it('creates a weekly assignment from today', async () => {
    const team = await createPlanningTeam(api);

    await importDays(team, [0]);

    expect(await listActiveDates(team.promoter)).toEqual([0, 7, 14, 21, 28].map(getDateFromToday));
  });

  it('combines the weekdays of rows with the same promoter and store', async () => {
    const team = await createPlanningTeam(api);

    const counts = await importDays(team, [1, 2]);

    expect(counts).toEqual({ createdCount: 1, updatedCount: 0 });
    expect(await listActiveDates(team.promoter)).toHaveLength(8);
  });

  it('changes nothing when the same rows are imported again', async () => {
    const team = await createPlanningTeam(api);
    await importDays(team, [0]);

    expect(await importDays(team, [0])).toEqual({ createdCount: 0, updatedCount: 0 });
  });

  it('keeps the time and templates that the rows omit', async () => {
    const team = await createRecurringAssignment(api, { startDate: getDateFromToday(25) });

    await importDays(team, [26]);

    expect(await listActiveVisits(team.promoter)).toMatchObject([
      { planDate: getDateFromToday(26), plannedTime: '09:00', templateIds: [team.template.id] },
    ]);
  });
});
