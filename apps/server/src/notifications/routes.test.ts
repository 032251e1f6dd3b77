import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@field-visit/domain';
import { buildAttendance } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, sendRecord } from '../../test/factories';
import { setUpTestServer } from '../../test/set-up-test-server';

const api = setUpTestServer();

async function listNotifications(user) {
  return (await user.getJson('/notifications')).notifications;
}

async function getLatestNotification(user) {
  return (await listNotifications(user))[0];
}

function copyVisit(visit, fields = {}) {
  return { ...visit, id: randomUUID(), ...fields };
}

describe('a plan edit', () => {
  it('sends one notification for all the visits of a request, naming the earliest', async () => {
    const { supervisor, promoter, visit, store } = await createPlannedVisit(api);
    const laterVisit = copyVisit(visit, { planDate: addCalendarDays(visit.planDate, 1) });
    const earlierVisit = copyVisit(visit, { plannedTime: '08:00' });

    await supervisor.saveRecords('visits', [laterVisit, earlierVisit]);

    expect(await listNotifications(promoter)).toMatchObject([
      {
        type: 'new_assignment',
        data: {
          visitId: earlierVisit.id,
          storeName: store.name,
          addedCount: 2,
        },
      },
      { data: { visitId: visit.id } },
    ]);
  });

  it.each([
    [{ plannedTime: '15:00' }, { updatedCount: 1, plannedTime: '15:00' }],
    [{ status: 'cancelled' }, { cancelledCount: 1 }],
  ])('reports %o as a plan change', async (changes, data) => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);

    await supervisor.saveRecords('visits', [{ ...visit, ...changes }]);

    expect(await getLatestNotification(promoter)).toMatchObject({ type: 'plan_changed', data });
  });

  it('sends nothing when it is sent again', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);

    await supervisor.saveRecords('visits', [visit]);

    expect(await listNotifications(promoter)).toHaveLength(1);
  });

  it('sends nothing for a visit added and cancelled in one request', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    const newVisit = copyVisit(visit);

    await supervisor.saveRecords('visits', [newVisit, { ...newVisit, status: 'cancelled' }]);

    expect(await listNotifications(promoter)).toHaveLength(1);
  });

  it('sends nothing to the supervisor who made it', async () => {
    const { supervisor, visit } = await createPlannedVisit(api);

    await supervisor.saveRecords('visits', [copyVisit(visit, { promoterId: supervisor.id })]);

    expect(await listNotifications(supervisor)).toEqual([]);
  });

  it('notifies the previous promoter that a reassigned visit is cancelled', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    const replacement = copyVisit(visit, { promoterId: supervisor.id, replacesVisitId: visit.id });

    await supervisor.saveRecords('visits', [replacement]);

    expect((await getLatestNotification(promoter)).data.cancelledCount).toBe(1);
  });

  it('notifies the supervisor that a started visit was not reassigned', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);
    const replacement = copyVisit(visit, { promoterId: supervisor.id, replacesVisitId: visit.id });

    await supervisor.saveRecords('visits', [replacement]);

    expect(await listNotifications(supervisor)).toMatchObject([
      {
        type: 'reassignment_refused',
        data: { visitId: visit.id, promoterName: promoter.fullName },
      },
    ]);
  });
});

describe('marking a notification read', () => {
  it('keeps the first time that it was read', async () => {
    const { promoter } = await createPlannedVisit(api);
    const { id } = await getLatestNotification(promoter);

    await promoter.saveRecords('notifications', [
      { id, readAt: '2027-01-13T10:00:00.000Z' },
      { id, readAt: '2027-01-13T11:00:00.000Z' },
    ]);

    expect((await getLatestNotification(promoter)).readAt).toBe('2027-01-13T10:00:00.000Z');
  });

  it("rejects another user's notification", async () => {
    const { supervisor, promoter } = await createPlannedVisit(api);
    const { id } = await getLatestNotification(promoter);

    expect((await sendRecord(supervisor, 'notifications', { id })).status).toBe(404);
  });
});
