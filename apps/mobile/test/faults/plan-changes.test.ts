import { randomUUID } from 'node:crypto';
import { calculatePermanenceMs } from '@field-visit/domain';
import { buildQuestion } from '@field-visit/domain/test';
import { saveCheckIn, saveCheckOut } from '@/data/actions/attendances';
import { pruneOldVisits } from '@/data/actions/prune-visits';
import { submitResponse } from '@/data/actions/responses';
import { createCheckedInPhone } from '../checked-in-phone';
import { createDevice } from '../create-device';
import { buildFix, openUserSession } from '../open-user-session';
import { api, createPlannedVisit, getReview, sendRecord } from '../server';

const PLAN_CHANGES = {
  'the visit is cancelled': ({ supervisor, visit }) =>
    supervisor.saveRecords('visits', [{ ...visit, status: 'cancelled' }]),
  'the visit is reassigned': ({ supervisor, visit }) =>
    supervisor.saveRecords('visits', [
      { ...visit, id: randomUUID(), promoterId: supervisor.id, replacesVisitId: visit.id },
    ]),
  'the visit is moved out of the plan window': ({ supervisor, visit }) =>
    supervisor.saveRecords('visits', [{ ...visit, planDate: '2999-01-01' }]),
  'the template is edited': ({ supervisor, template }) =>
    supervisor.saveRecords('survey_templates', [
      { ...template, questions: [buildQuestion({ id: 'other' })] },
    ]),
  'the template is archived': ({ supervisor, template }) =>
    supervisor.saveRecords('survey_templates', [{ ...template, archived: true }]),
  async 'the store is deleted'(context) {
    await PLAN_CHANGES['the visit is cancelled'](context);
    expect(
      (await context.supervisor.request(`/stores/${context.store.id}`, { method: 'DELETE' }))
        .status,
    ).toBe(204);
  },
};

function submitPrice(session, { visit, template }, price) {
  return submitResponse(
    session.localStore,
    { detail: session.getDetail(visit), template },
    { price },
  );
}

describe('when the plan changes behind an offline phone', () => {
  it.each(Object.keys(PLAN_CHANGES))(
    'accepts and shows the captures after %s',
    async (changeName) => {
      const phone = await createCheckedInPhone();
      const { session, visit } = phone;
      await submitPrice(session, phone, 1);
      await session.keepPhoto(visit);
      await PLAN_CHANGES[changeName](phone);

      await session.syncEngine.flush();
      await session.downloadPlan();

      expect(session.listEntries()).toEqual([]);
      expect(session.getDetail(visit)).toMatchObject({
        isOpen: true,
        responses: [{ answers: { price: 1 } }],
      });
    },
  );

  it('keeps listing an answered survey that was removed from the visit', async () => {
    const phone = await createCheckedInPhone();
    const { session, supervisor, visit, template } = phone;
    await submitPrice(session, phone, 1);
    await supervisor.saveRecords('visits', [
      { ...visit, templateIds: [], requiredTemplateIds: [] },
    ]);
    await session.syncEngine.flush();
    await session.downloadPlan();
    await saveCheckOut(session.localStore, session.getDetail(visit), buildFix());

    await pruneOldVisits(session, await session.downloadPlan());

    expect(session.getDetail(visit).templates).toMatchObject([{ id: template.id }]);
  });

  it('keeps a visit cancelled when an earlier edit arrives late', async () => {
    const { supervisor, visit } = await createPlannedVisit(api);
    await sendRecord(
      supervisor,
      'visits',
      { ...visit, status: 'cancelled' },
      { sequenceNumber: 2 },
    );

    await sendRecord(
      supervisor,
      'visits',
      { ...visit, plannedTime: '09:00' },
      { sequenceNumber: 1 },
    );

    expect((await getReview(supervisor, visit)).visit.status).toBe('cancelled');
  });
});

describe('when one visit is worked on two phones', () => {
  it('shows the same on both once they have synced', async () => {
    const phone = await createCheckedInPhone();
    const { visit } = phone;
    const sessions = [phone.session, await openUserSession(createDevice(), phone.promoter)];
    await sessions[1].downloadPlan();
    await saveCheckIn(sessions[1].localStore, sessions[1].getDetail(visit), buildFix());
    await submitPrice(sessions[0], phone, 1);
    await submitPrice(sessions[1], phone, 2);

    await Promise.all(sessions.map((session) => session.syncEngine.flush()));
    await Promise.all(sessions.map((session) => session.downloadPlan()));

    expect(sessions[0].getDetail(visit)).toEqual(sessions[1].getDetail(visit));
  });
});

describe('when the clock moves back two hours during a visit', () => {
  it('still checks out, with no negative permanence', async () => {
    const { device, session, promoter, visit } = await createCheckedInPhone();
    device.advanceClock(-2 * 3_600_000);
    await saveCheckOut(session.localStore, session.getDetail(visit), buildFix());

    await session.syncEngine.flush();

    const review = await getReview(promoter, visit);
    expect([review.visit.status, calculatePermanenceMs(review.attendances, new Date())]).toEqual([
      'checked_out',
      0,
    ]);
  });
});
