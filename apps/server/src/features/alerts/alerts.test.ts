import { buildQuestion, buildQuestionProduct, buildResponse } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, createTeam, sendRecord } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

const UNITS_QUESTION = buildQuestion({ id: 'units', type: 'number', zeroSalesFlag: true });
const PRODUCTS = ['Orange', 'Lime', 'Grape'].map((name) => buildQuestionProduct({ name }));
const [ORANGE, LIME, GRAPE] = PRODUCTS.map(({ id }) => id);

async function createSalesVisit(questions = [UNITS_QUESTION]) {
  const context = await createPlannedVisit(api, { template: { questions } });
  const { promoter, supervisor, visit } = context;
  const submittedAt = new Date().toISOString();
  return {
    ...context,
    submitAnswers: (answers, revision = 1) =>
      promoter.saveRecords('survey_responses', [
        buildResponse({ visit, answers, revision, submittedAt }),
      ]),
    listAlerts: async () => (await supervisor.getJson(`/alerts?date=${visit.planDate}`)).alerts,
    listNotifications: () =>
      api.database
        .selectFrom('notifications')
        .selectAll()
        .where('userId', '=', supervisor.id)
        .execute(),
  };
}

describe('the zero-sales trigger', () => {
  it('creates an alert for a flagged question answered 0', async () => {
    const { submitAnswers, listAlerts, visit, store } = await createSalesVisit();

    await submitAnswers({ units: 0 });

    expect(await listAlerts()).toMatchObject([
      { visitId: visit.id, storeName: store.name, questionId: 'units', productId: null },
    ]);
  });

  it('creates no alert for a 0 on a question without the flag', async () => {
    const { submitAnswers, listAlerts } = await createSalesVisit([UNITS_QUESTION, buildQuestion()]);

    await submitAnswers({ units: 3, price: 0 });

    expect(await listAlerts()).toEqual([]);
  });

  it('creates no alert for a hidden question', async () => {
    const condition = { questionId: 'isOpen', answer: true };
    const { submitAnswers, listAlerts } = await createSalesVisit([
      buildQuestion({ id: 'isOpen', type: 'yesno' }),
      { ...UNITS_QUESTION, condition },
    ]);

    await submitAnswers({ isOpen: false, units: 0 });

    expect(await listAlerts()).toEqual([]);
  });

  it('keeps one alert when the same response arrives several times at once', async () => {
    const { submitAnswers, listAlerts } = await createSalesVisit();

    await Promise.all([1, 1, 2, 2].map((revision) => submitAnswers({ units: 0 }, revision)));

    expect(await listAlerts()).toHaveLength(1);
  });

  it('resolves the alert when the answer is corrected', async () => {
    const { submitAnswers, listAlerts } = await createSalesVisit();
    await submitAnswers({ units: 0 });

    await submitAnswers({ units: 4 }, 2);

    expect(await listAlerts()).toMatchObject([{ resolvedAt: expect.any(String) }]);
  });

  it('ignores a 0 that arrives after its correction', async () => {
    const { submitAnswers, listAlerts } = await createSalesVisit();
    await submitAnswers({ units: 4 }, 2);

    await submitAnswers({ units: 0 }, 1);

    expect(await listAlerts()).toEqual([]);
  });

  it('reopens an acknowledged and resolved alert for a later 0', async () => {
    const { submitAnswers, listAlerts, supervisor } = await createSalesVisit();
    await submitAnswers({ units: 0 });
    const [{ id }] = await listAlerts();
    await supervisor.saveRecords('alerts', [{ id }]);
    await submitAnswers({ units: 4 }, 2);

    await submitAnswers({ units: 0 }, 3);

    expect(await listAlerts()).toMatchObject([{ id, resolvedAt: null, acknowledgedBy: null }]);
  });

  it('notifies the supervisor once per response, however often it changes', async () => {
    const { submitAnswers, listNotifications, visit } = await createSalesVisit();

    for (const [index, units] of [4, 0, 4, 0].entries()) await submitAnswers({ units }, index + 1);

    expect(await listNotifications()).toMatchObject([
      { type: 'zero_sales', data: { visitId: visit.id, promoterName: 'Daniela Ortega' } },
    ]);
  });
});

describe('the zero-sales trigger, per product', () => {
  const questions = [{ ...UNITS_QUESTION, products: PRODUCTS }];

  it('creates an alert for each 0', async () => {
    const { submitAnswers, listAlerts } = await createSalesVisit(questions);

    await submitAnswers({ units: { [ORANGE]: 0, [LIME]: 2, [GRAPE]: 0 } });

    const productIds = (await listAlerts()).map(({ productId }) => productId);
    expect(productIds.sort()).toEqual([ORANGE, GRAPE].sort());
  });

  it('creates no alert for a product that is not on the shelf', async () => {
    const { submitAnswers, listAlerts } = await createSalesVisit(questions);

    await submitAnswers({ units: { [ORANGE]: 1, [LIME]: 'not_on_shelf', [GRAPE]: 3 } });

    expect(await listAlerts()).toEqual([]);
  });

  it('groups the products in one notification', async () => {
    const { submitAnswers, listNotifications } = await createSalesVisit(questions);

    await submitAnswers({ units: { [ORANGE]: 0, [LIME]: 2, [GRAPE]: 0 } });

    expect(await listNotifications()).toMatchObject([{ data: { alertCount: 2 } }]);
  });

  it('resolves only the corrected product', async () => {
    const { submitAnswers, listAlerts } = await createSalesVisit(questions);
    await submitAnswers({ units: { [ORANGE]: 0, [LIME]: 2, [GRAPE]: 0 } });

    await submitAnswers({ units: { [ORANGE]: 5, [LIME]: 2, [GRAPE]: 0 } }, 2);

    const openAlerts = (await listAlerts()).filter(({ resolvedAt }) => resolvedAt === null);
    expect(openAlerts).toMatchObject([{ productId: GRAPE }]);
  });
});

describe('acknowledging an alert', () => {
  async function createAlert() {
    const context = await createSalesVisit();
    await context.submitAnswers({ units: 0 });
    const [alert] = await context.listAlerts();
    return { ...context, alert };
  }

  it('records the supervisor', async () => {
    const { supervisor, alert, listAlerts } = await createAlert();

    await supervisor.saveRecords('alerts', [alert]);

    expect(await listAlerts()).toMatchObject([{ acknowledgedBy: supervisor.id }]);
  });

  it('changes nothing when the alert has reopened since', async () => {
    const { supervisor, alert, listAlerts, submitAnswers } = await createAlert();
    await submitAnswers({ units: 4 }, 2);
    await submitAnswers({ units: 0 }, 3);

    await supervisor.saveRecords('alerts', [alert]);

    expect(await listAlerts()).toMatchObject([{ acknowledgedBy: null }]);
  });

  it('is refused for the promoter', async () => {
    const { promoter, alert } = await createAlert();

    expect(await sendRecord(promoter, 'alerts', alert)).toMatchObject({ status: 403 });
  });

  it("is refused for another team's supervisor", async () => {
    const { alert } = await createAlert();
    const { supervisor } = await createTeam(api);

    expect(await sendRecord(supervisor, 'alerts', alert)).toMatchObject({ status: 404 });
  });
});
