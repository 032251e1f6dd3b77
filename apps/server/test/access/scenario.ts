import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@field-visit/domain';
import {
  buildAttendance,
  buildMissedVisitReport,
  buildQuestion,
  buildQuestionProduct,
  buildResponse,
  buildSample,
  buildStore,
  buildVisit,
} from '@field-visit/domain/test';
import { createPlannedVisit } from '../factories';
import { buildMediaFields, createJpeg } from '../media';

const PRODUCT = buildQuestionProduct();

/** One question of each kind that the server validates differently. */
export const QUESTIONS = [
  buildQuestion({ id: 'units', type: 'number', min: 0, max: 99, zeroSalesFlag: true }),
  buildQuestion({ id: 'display', type: 'choice', options: ['Shelf', 'Island'] }),
  buildQuestion({
    id: 'notes',
    type: 'text',
    condition: { questionId: 'display', answer: 'Shelf' },
  }),
  buildQuestion({ id: 'price', products: [PRODUCT] }),
  buildQuestion({ id: 'shelf', type: 'photo', required: false }),
];

export function buildAnswers(photoId) {
  const price = { [PRODUCT.id]: 12.5 };
  return { units: 0, display: 'Shelf', notes: 'Restocked', price, shelf: [photoId] };
}

export function buildRecurringAssignment({ promoter, store, template, visit }) {
  return {
    id: randomUUID(),
    promoterId: promoter.id,
    storeId: store.id,
    weekdays: [1],
    intervalWeeks: 4,
    startDate: addCalendarDays(visit.planDate, 7),
    endDate: null,
    plannedTime: '09:00',
    templateIds: [template.id],
    isEnded: false,
  };
}

/** Gives `visit` a photo, and a response that raises an alert. */
async function answerVisit(promoter, visit) {
  const photo = buildMediaFields({ questionId: 'shelf' });
  const response = buildResponse({ visit, answers: buildAnswers(photo.id) });
  await promoter.uploadMedia(visit.id, { ...photo, responseId: response.id }, await createJpeg());
  await promoter.saveRecords('survey_responses', [response]);
  return { photo, response };
}

/** A team with a stored record of every table, and a photo from the store's previous visit. */
export async function createScenario(api) {
  const planned = await createPlannedVisit(api, { template: { questions: QUESTIONS } });
  const { supervisor, promoter, visit } = planned;
  const previousVisit = buildVisit({
    ...visit,
    id: randomUUID(),
    planDate: addCalendarDays(visit.planDate, -7),
  });
  const records = {
    unusedStore: buildStore(),
    assignment: buildRecurringAssignment(planned),
    attendance: buildAttendance({ visitId: visit.id }),
    sample: buildSample({ visitId: visit.id }),
    missedVisitReport: buildMissedVisitReport({ visit }),
  };
  await supervisor.saveRecords('stores', [records.unusedStore]);
  await supervisor.saveRecords('visits', [previousVisit]);
  await supervisor.saveRecords('recurring_assignments', [records.assignment]);
  await promoter.saveRecords('attendances', [records.attendance]);
  await promoter.saveRecords('permanence_samples', [records.sample]);
  await promoter.saveRecords('missed_visit_reports', [records.missedVisitReport]);
  const { photo: previousPhoto } = await answerVisit(promoter, previousVisit);
  const answered = await answerVisit(promoter, visit);
  const { alerts } = await supervisor.getJson(`/alerts?date=${visit.planDate}`);
  const { notifications } = await promoter.getJson('/notifications');
  return {
    ...planned,
    ...records,
    ...answered,
    previousPhoto,
    alert: alerts[0],
    notification: notifications[0],
    jpeg: await createJpeg(),
  };
}
