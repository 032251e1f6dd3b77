import { addCalendarDays, deriveResponseId } from '@field-visit/domain';
import {
  buildQuestion,
  buildQuestionProduct,
  buildResponse,
  buildVisit,
} from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, createTeam, getPlan, getReview } from '../../../test/factories';
import { buildMediaFields, createJpeg } from '../../../test/media';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

const product = buildQuestionProduct();
const questions = [
  buildQuestion({ products: [product] }),
  buildQuestion({ id: 'notes', type: 'text' }),
  buildQuestion({ id: 'shelf', type: 'photo', required: false }),
];

function createPriceVisit() {
  return createPlannedVisit(api, { template: { questions } });
}

/** Another team answers the same template at the same store, `dayOffset` days after `visit`. */
async function answerOtherVisit({ visit }, { dayOffset = -7, price = 20, photoCount = 0 } = {}) {
  const { supervisor, promoter } = await createTeam(api);
  const otherVisit = buildVisit({
    promoterId: promoter.id,
    storeId: visit.storeId,
    templateIds: visit.templateIds,
    planDate: addCalendarDays(visit.planDate, dayOffset),
  });
  await supervisor.saveRecords('visits', [otherVisit]);
  const responseId = deriveResponseId(otherVisit.id, visit.templateIds[0]);
  const photoIds = [];
  for (let index = 0; index < photoCount; index += 1) {
    const fields = buildMediaFields({ responseId, questionId: 'shelf' });
    await promoter.uploadMedia(otherVisit.id, fields, await createJpeg());
    photoIds.push(fields.id);
  }
  const answers = { price: { [product.id]: price }, notes: 'Private', shelf: photoIds };
  await promoter.saveRecords('survey_responses', [buildResponse({ visit: otherVisit, answers })]);
  return { otherVisit, photoIds };
}

describe('previousAnswers of GET /plan', () => {
  it("holds the store's latest earlier response, whoever made it", async () => {
    const context = await createPriceVisit();
    const { otherVisit } = await answerOtherVisit(context, { dayOffset: -2 });
    await answerOtherVisit(context, { dayOffset: -9 });
    await answerOtherVisit(context, { dayOffset: 1 });

    const { previousAnswers } = await getPlan(context.promoter, context.visit.planDate);

    expect(previousAnswers).toMatchObject([{ visitId: otherVisit.id }]);
  });

  it('holds only per-product answers and the first photo', async () => {
    const context = await createPriceVisit();
    const { photoIds } = await answerOtherVisit(context, { price: 20, photoCount: 2 });

    const [previous] = (await getPlan(context.promoter, context.visit.planDate)).previousAnswers;

    expect([previous.answers, previous.photoIds]).toEqual([
      { price: { [product.id]: 20 } },
      { shelf: photoIds[0] },
    ]);
  });

  it('holds nothing for a visit that can no longer be answered', async () => {
    const context = await createPlannedVisit(api, {
      template: { questions },
      visit: { planDate: '2020-03-02' },
    });
    await answerOtherVisit(context);

    expect((await getPlan(context.promoter, '2020-03-02')).previousAnswers).toEqual([]);
  });
});

describe('previousAnswers of GET /visits/:id', () => {
  it('ignores a response that was submitted later on the same day', async () => {
    const context = await createPriceVisit();
    const { promoter, supervisor, visit } = context;
    await answerOtherVisit(context, { dayOffset: -1, price: 20 });
    const answers = { price: { [product.id]: 21 }, notes: 'None' };
    await promoter.saveRecords('survey_responses', [buildResponse({ visit, answers })]);
    await answerOtherVisit(context, { dayOffset: 0, price: 22 });

    const { previousAnswers } = await getReview(supervisor, visit);

    expect(previousAnswers).toMatchObject([{ answers: { price: { [product.id]: 20 } } }]);
  });
});

describe('GET /visits/:visitId/previous-photos/:mediaId', () => {
  async function getStatus(user, visit, mediaId) {
    return (await user.request(`/visits/${visit.id}/previous-photos/${mediaId}`)).status;
  }

  it('serves the previous photo that another team took', async () => {
    const context = await createPriceVisit();
    const { photoIds } = await answerOtherVisit(context, { photoCount: 1 });

    expect(await getStatus(context.promoter, context.visit, photoIds[0])).toBe(200);
  });

  it("refuses that visit's other photos", async () => {
    const context = await createPriceVisit();
    const { photoIds } = await answerOtherVisit(context, { photoCount: 2 });

    expect(await getStatus(context.promoter, context.visit, photoIds[1])).toBe(404);
  });

  it('refuses the photo of an older visit', async () => {
    const context = await createPriceVisit();
    const { photoIds } = await answerOtherVisit(context, { dayOffset: -9, photoCount: 1 });
    await answerOtherVisit(context, { dayOffset: -2, photoCount: 1 });

    expect(await getStatus(context.promoter, context.visit, photoIds[0])).toBe(404);
  });

  it('refuses a promoter whose visit it is not', async () => {
    const context = await createPriceVisit();
    const { photoIds } = await answerOtherVisit(context, { photoCount: 1 });
    const { promoter } = await createTeam(api);

    expect(await getStatus(promoter, context.visit, photoIds[0])).toBe(404);
  });

  it('refuses the photo once the visit is cancelled', async () => {
    const context = await createPriceVisit();
    const { photoIds } = await answerOtherVisit(context, { photoCount: 1 });

    await context.supervisor.saveRecords('visits', [{ ...context.visit, status: 'cancelled' }]);

    expect(await getStatus(context.promoter, context.visit, photoIds[0])).toBe(404);
  });
});
