import { randomUUID } from 'node:crypto';
import { getWeekday, listOccurrenceDates } from '@field-visit/domain';
import { buildAttendance } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createTeam, sendRecord } from '../../../test/factories';
import {
  createRecurringAssignment,
  getDateFromToday,
  listActiveDates,
  listActiveVisits,
} from '../../../test/recurring-assignments';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

function editAssignment({ supervisor, assignment }, changes) {
  return sendRecord(supervisor, 'recurring_assignments', { ...assignment, ...changes });
}

async function editVisit({ supervisor, promoter }, index, changes) {
  const visit = (await listActiveVisits(promoter))[index];
  const base = { baseUpdatedAt: visit.updatedAt };
  await sendRecord(supervisor, 'visits', { ...visit, ...changes }, base);
  return visit;
}

async function listTimes(promoter) {
  return (await listActiveVisits(promoter)).map((visit) => visit.plannedTime);
}

function createThreeDayAssignment() {
  return createRecurringAssignment(api, { endDate: getDateFromToday(2) });
}

describe('creating a recurring assignment', () => {
  it('generates visits from today to 28 days ahead', async () => {
    const { promoter } = await createRecurringAssignment(api, { startDate: getDateFromToday(-5) });

    const dates = await listActiveDates(promoter);

    expect(dates).toEqual(Array.from({ length: 29 }, (_, index) => getDateFromToday(index)));
  });

  it.each([
    { weekdays: [1, 4], intervalWeeks: 1, startDate: '2026-01-07' },
    { weekdays: [1, 7], intervalWeeks: 2, startDate: '2026-01-04' },
    { weekdays: [1, 7], intervalWeeks: 2, startDate: '2026-01-05' },
    { weekdays: [2, 6], intervalWeeks: 4, startDate: '2025-12-31' },
  ])('generates the dates that the app predicts for %j', async (recurrence) => {
    const { promoter, assignment } = await createRecurringAssignment(api, recurrence);

    const expected = listOccurrenceDates(assignment, getDateFromToday(0), getDateFromToday(28));
    expect(await listActiveDates(promoter)).toEqual(expected);
  });

  it('notifies the promoter once', async () => {
    const { promoter } = await createRecurringAssignment(api);

    const { notifications } = await promoter.getJson('/notifications');

    expect(notifications).toMatchObject([{ type: 'new_assignment', data: { addedCount: 29 } }]);
  });

  it.each([
    ['weekdays', []],
    ['weekdays', undefined],
    ['intervalWeeks', 3],
    ['endDate', '2020-01-01'],
    ['plannedTime', '25:00'],
  ])('refuses %s of %j', async (field, value) => {
    const setup = await createThreeDayAssignment();

    const result = await editAssignment(setup, { id: randomUUID(), [field]: value });

    expect(result).toMatchObject({ status: 400, error: { details: { field } } });
  });

  it('refuses a promoter as the author', async () => {
    const { promoter, assignment } = await createThreeDayAssignment();

    expect((await sendRecord(promoter, 'recurring_assignments', assignment)).status).toBe(403);
  });
});

describe('editing a recurring assignment', () => {
  it("changes the visits after today and keeps today's", async () => {
    const setup = await createThreeDayAssignment();

    await editAssignment(setup, { plannedTime: '10:00' });

    expect(await listTimes(setup.promoter)).toEqual(['09:00', '10:00', '10:00']);
  });

  it('changes a visit that an earlier edit changed', async () => {
    const setup = await createThreeDayAssignment();
    await editAssignment(setup, { plannedTime: '10:00' });

    await editAssignment(setup, { plannedTime: null });

    expect(await listTimes(setup.promoter)).toEqual(['09:00', null, null]);
  });

  it('keeps a visit that has started', async () => {
    const setup = await createThreeDayAssignment();
    const [, visit] = await listActiveVisits(setup.promoter);
    await setup.promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);

    await editAssignment(setup, { plannedTime: '10:00' });

    expect(await listTimes(setup.promoter)).toEqual(['09:00', '09:00', '10:00']);
  });

  it('does not generate a manually cancelled visit again', async () => {
    const setup = await createThreeDayAssignment();
    await editVisit(setup, 1, { status: 'cancelled' });

    await editAssignment(setup, { plannedTime: '10:00' });

    expect(await listActiveDates(setup.promoter)).toEqual([0, 2].map(getDateFromToday));
  });

  it('keeps a manually moved visit on its new date', async () => {
    const setup = await createThreeDayAssignment();
    await editVisit(setup, 1, { planDate: getDateFromToday(5) });

    await editAssignment(setup, { plannedTime: '10:00' });

    expect(await listActiveDates(setup.promoter)).toEqual([0, 2, 5].map(getDateFromToday));
  });

  it('cancels the visits of a removed weekday', async () => {
    const setup = await createThreeDayAssignment();

    await editAssignment(setup, { weekdays: [getWeekday(getDateFromToday(2))] });

    expect(await listActiveDates(setup.promoter)).toEqual([0, 2].map(getDateFromToday));
  });

  it('generates the visits of a weekday that is removed and added again', async () => {
    const setup = await createThreeDayAssignment();
    await editAssignment(setup, { weekdays: [getWeekday(getDateFromToday(2))] });

    await editAssignment(setup, { weekdays: setup.assignment.weekdays });

    expect(await listActiveDates(setup.promoter)).toEqual([0, 1, 2].map(getDateFromToday));
  });

  it('moves the visits after today to a new promoter', async () => {
    const setup = await createThreeDayAssignment();

    await editAssignment(setup, { promoterId: setup.substitute.id });

    expect(await listActiveDates(setup.promoter)).toEqual([getDateFromToday(0)]);
    expect(await listActiveDates(setup.substitute)).toEqual([1, 2].map(getDateFromToday));
  });

  it("refuses another team's supervisor", async () => {
    const { assignment } = await createThreeDayAssignment();
    const { supervisor, promoter } = await createTeam(api);

    const result = await editAssignment({ supervisor, assignment }, { promoterId: promoter.id });

    expect(result.status).toBe(403);
  });
});

describe('ending a recurring assignment', () => {
  it('cancels the visits after today', async () => {
    const setup = await createRecurringAssignment(api);

    await editAssignment(setup, { isEnded: true });

    expect(await listActiveDates(setup.promoter)).toEqual([getDateFromToday(0)]);
  });

  it('is final', async () => {
    const setup = await createThreeDayAssignment();
    await editAssignment(setup, { isEnded: true });

    const result = await editAssignment(setup, { isEnded: false });

    expect(result.error.code).toBe('recurring_assignment_ended');
  });
});

describe('deleting the store of a recurring assignment', () => {
  function deleteStore({ supervisor, store }) {
    return supervisor.request(`/stores/${store.id}`, { method: 'DELETE' });
  }

  it('is refused even before the first visit is generated', async () => {
    const setup = await createRecurringAssignment(api, { startDate: getDateFromToday(60) });

    const { details } = await (await deleteStore(setup)).json();

    expect(details).toMatchObject({ visitCount: 0, recurringAssignmentCount: 1 });
  });

  it('succeeds once the assignment has ended', async () => {
    const setup = await createRecurringAssignment(api, { startDate: getDateFromToday(1) });
    await editAssignment(setup, { isEnded: true });

    expect((await deleteStore(setup)).status).toBe(204);
  });
});

describe('GET /recurring-assignments', () => {
  it('omits an ended assignment', async () => {
    const setup = await createThreeDayAssignment();
    await editAssignment(setup, { id: randomUUID(), isEnded: true });

    const body = await setup.supervisor.getJson(
      `/recurring-assignments?promoterId=${setup.promoter.id}`,
    );

    expect(body.recurringAssignments).toMatchObject([setup.assignment]);
  });

  it("refuses another team's promoter", async () => {
    const { promoter } = await createTeam(api);
    const { supervisor } = await createTeam(api);

    const response = await supervisor.request(`/recurring-assignments?promoterId=${promoter.id}`);

    expect(response.status).toBe(403);
  });
});
