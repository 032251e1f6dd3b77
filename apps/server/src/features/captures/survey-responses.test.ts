import { buildQuestion, buildResponse } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, getReview, sendRecord } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

function buildRevisions(visit) {
  return [
    buildResponse({ visit, revision: 1, answers: { price: 10 } }),
    buildResponse({ visit, revision: 2, answers: { price: 20 } }),
  ];
}

describe('syncing a survey response', () => {
  it('names the question whose answer is invalid', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const response = buildResponse({ visit, answers: { price: 1.234 } });

    const result = await sendRecord(promoter, 'survey_responses', response);

    expect(result).toMatchObject({ status: 400, error: { details: { field: 'answers.price' } } });
  });

  it("does not store a hidden question's answer", async () => {
    const questions = [
      buildQuestion({ id: 'isSetUp', type: 'yesno' }),
      buildQuestion({ condition: { questionId: 'isSetUp', answer: true } }),
    ];
    const { promoter, visit } = await createPlannedVisit(api, { template: { questions } });
    const answers = { isSetUp: false, price: 10 };

    await promoter.saveRecords('survey_responses', [buildResponse({ visit, answers })]);

    expect((await getReview(promoter, visit)).responses[0].answers).toEqual({ isSetUp: false });
  });

  it('refuses an id that is derived from another visit', async () => {
    const { visit: otherVisit } = await createPlannedVisit(api);
    const { promoter, visit } = await createPlannedVisit(api);
    const response = buildResponse({ visit, id: buildResponse({ visit: otherVisit }).id });

    expect((await sendRecord(promoter, 'survey_responses', response)).status).toBe(403);
  });

  it('keeps the higher revision current when the lower one arrives late', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const [first, second] = buildRevisions(visit);
    await promoter.saveRecords('survey_responses', [second]);

    await promoter.saveRecords('survey_responses', [first]);

    expect((await getReview(promoter, visit)).responses).toMatchObject([
      { answers: { price: 20 } },
    ]);
  });

  it('keeps each superseded submission once', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const [first, second] = buildRevisions(visit);

    await promoter.saveRecords('survey_responses', [first, second, first, second]);

    const submissions = await api.database
      .selectFrom('supersededSubmissions')
      .select('answers')
      .where('responseId', '=', first.id)
      .execute();
    expect(submissions).toEqual([{ answers: { price: 10 } }]);
  });

  it('validates against the version that the response pins', async () => {
    const { promoter, supervisor, visit, template } = await createPlannedVisit(api);
    const questions = [buildQuestion({ id: 'facings', type: 'number' })];
    await supervisor.saveRecords('survey_templates', [{ ...template, questions }]);

    await promoter.saveRecords('survey_responses', [buildResponse({ visit, templateVersion: 1 })]);

    const { templates } = await getReview(supervisor, visit);
    expect(templates.map(({ version }) => version)).toEqual([1, 2]);
  });

  it('leaves the keys of answers unchanged', async () => {
    const questions = [buildQuestion({ id: 'shelf_price' }), buildQuestion({ id: 'promoPrice' })];
    const { promoter, visit } = await createPlannedVisit(api, { template: { questions } });
    const answers = { shelf_price: 1, promoPrice: 2 };

    await promoter.saveRecords('survey_responses', [buildResponse({ visit, answers })]);

    expect((await getReview(promoter, visit)).responses[0].answers).toEqual(answers);
  });
});
