import { buildResponse } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, getPlan, getReview } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

async function answerUnassignedTemplate() {
  const { template: unassignedTemplate } = await createPlannedVisit(api);
  const context = await createPlannedVisit(api);
  const response = buildResponse({
    visit: { ...context.visit, templateIds: [unassignedTemplate.id] },
  });
  await context.promoter.saveRecords('survey_responses', [response]);
  return { ...context, unassignedTemplate };
}

describe('a template that is answered without being assigned', () => {
  it("is absent from the promoter's plan", async () => {
    const { promoter, visit, template } = await answerUnassignedTemplate();

    expect((await getPlan(promoter, visit.planDate)).templates).toMatchObject([
      { id: template.id },
    ]);
  });

  it("is absent from the promoter's view of the visit", async () => {
    const { promoter, visit, template } = await answerUnassignedTemplate();

    expect((await getReview(promoter, visit)).templates).toMatchObject([{ id: template.id }]);
  });

  it("is in the supervisor's review", async () => {
    const { supervisor, visit, unassignedTemplate } = await answerUnassignedTemplate();

    const { templates } = await getReview(supervisor, visit);

    expect(templates.map(({ id }) => id)).toContain(unassignedTemplate.id);
  });
});
