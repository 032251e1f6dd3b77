import { addCalendarDays, deriveResponseId } from '@field-visit/domain';
import {
  buildAttendance,
  buildQuestion,
  buildQuestionProduct,
  buildResponse,
  buildVisit,
} from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createDevice, SHELF_PHOTO } from '../create-device';
import { renderSignedInApp, tapControl } from '../render-app';
import { api, createPlannedVisit, createTeam } from '../server';

export function buildProducts(length) {
  return Array.from({ length }, (_, index) =>
    buildQuestionProduct({ name: `Product ${index + 1}`, barcode: `${200417000001 + index}` }),
  );
}

export function buildPriceQuestion(products, fields = {}) {
  return buildQuestion({ label: 'Price', products, ...fields });
}

/** Another team's promoter answers `visit`'s template at its store, a week earlier. */
async function answerEarlierVisit(visit, { answers, photoQuestionId }) {
  const { supervisor, promoter } = await createTeam(api);
  const earlierVisit = buildVisit({
    ...visit,
    id: randomUUID(),
    promoterId: promoter.id,
    planDate: addCalendarDays(visit.planDate, -7),
  });
  await supervisor.saveRecords('visits', [earlierVisit]);
  if (photoQuestionId) {
    const fields = {
      id: randomUUID(),
      kind: 'photo',
      capturedAt: new Date().toISOString(),
      responseId: deriveResponseId(earlierVisit.id, visit.templateIds[0]),
      questionId: photoQuestionId,
    };
    await promoter.uploadMedia(earlierVisit.id, fields, SHELF_PHOTO);
    answers = { ...answers, [photoQuestionId]: [fields.id] };
  }
  await promoter.saveRecords('survey_responses', [buildResponse({ visit: earlierVisit, answers })]);
}

/** Shows the survey of an open visit. `previous` describes the store's earlier response. */
export async function renderSurvey(questions, { previous, conditions } = {}) {
  const context = await createPlannedVisit(api, { template: { questions } });
  const { promoter, visit, template } = context;
  if (previous) await answerEarlierVisit(visit, previous);
  await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);
  const app = await renderSignedInApp(promoter, `/visits/${visit.id}`, createDevice(conditions));
  await tapControl(/^Display check/);
  await screen.findByText(/^0 of \d+ answered$/);
  return { ...context, ...app, path: `/visits/${visit.id}/surveys/${template.id}` };
}
