import {
  deriveResponseId,
  offsetCoordinates,
  type AttendanceType,
  type MediaFields,
} from '@field-visit/domain';
import type { EntryInput } from '../api-client';
import { deriveDemoId, deriveDemoNumber } from './ids';
import { buildPriceAnswers } from './products';
import { REQUIRED_DEMO_TEMPLATES, type DemoQuestion, type DemoTemplate } from './templates';
import type { DemoVisit } from './visits';

const MINUTE_MS = 60_000;
const SAMPLE_MINUTES = [0, 10, 20, 30];

/** One visit in `period` has each trait, except a routine visit, which has none. */
function hasTrait(visit: DemoVisit, trait: string, period: number): boolean {
  return !visit.isRoutine && deriveDemoNumber(`${visit.id}/${trait}`, period) === 0;
}

function getInstant(visit: DemoVisit, minutesAfterArrival: number): Date {
  const plannedMs = new Date(`${visit.planDate}T${visit.plannedTime}`).getTime();
  const delayMinutes = deriveDemoNumber(visit.id, 16) - 5;
  return new Date(plannedMs + (delayMinutes + minutesAfterArrival) * MINUTE_MS);
}

function buildAttendance(visit: DemoVisit, type: AttendanceType, minute: number) {
  const isOutside = type === 'check_in' && hasTrait(visit, 'outside', 14);
  const instant = getInstant(visit, minute);
  const clockFields = hasTrait(visit, 'clock', 40)
    ? { isClockAdjusted: true, clockOffsetMs: 25 * MINUTE_MS }
    : {};
  return {
    id: deriveDemoId(`${visit.id}/${type}`),
    visitId: visit.id,
    type,
    sequenceNumber: type === 'check_in' ? 1 : 2,
    at: instant.toISOString(),
    utcOffsetMinutes: -instant.getTimezoneOffset(),
    ...offsetCoordinates(visit.store, isOutside ? -190 : -35, isOutside ? -375 : minute - 20),
    accuracyM: 8 + deriveDemoNumber(visit.id, 18),
    isMockLocation: type === 'check_in' && hasTrait(visit, 'mock', 50),
    ...clockFields,
  };
}

function getPhotoId(visit: DemoVisit, question: DemoQuestion): string {
  return deriveDemoId(`${visit.id}/${question.id}`);
}

function buildAnswer(visit: DemoVisit, question: DemoQuestion): unknown {
  const variant = deriveDemoNumber(`${visit.id}/${question.id}`, 60);
  switch (question.type) {
    case 'number':
      return question.zeroSalesFlag && hasTrait(visit, 'zero', 12) ? 0 : variant + 4;
    case 'price':
      if (question.products) return buildPriceAnswers(visit);
      return 16 + deriveDemoNumber(question.id, 18) + (variant % 4) / 2;
    case 'yesno':
      return question.id === 'hasWrongTags' ? variant % 8 === 0 : variant % 8 !== 0;
    case 'choice':
      return question.options?.[variant % question.options.length];
    case 'text':
      if (question.id === 'wrongTags') return 'The Tamora tags still show last month’s promotion.';
      return 'The store manager asked for more stock before the weekend.';
    case 'photo':
      return [getPhotoId(visit, question)];
  }
}

function buildResponse(visit: DemoVisit, template: DemoTemplate, minute: number) {
  return {
    id: deriveResponseId(visit.id, template.id),
    visitId: visit.id,
    templateId: template.id,
    templateVersion: 1,
    revision: 1,
    answers: Object.fromEntries(
      template.questions.map((question) => [question.id, buildAnswer(visit, question)]),
    ),
    status: 'submitted',
    submittedAt: getInstant(visit, minute).toISOString(),
  };
}

function buildPhotos(visit: DemoVisit, template: DemoTemplate, minute: number): MediaFields[] {
  return template.questions
    .filter((question) => question.type === 'photo')
    .map((question) => ({
      id: getPhotoId(visit, question),
      kind: 'photo',
      capturedAt: getInstant(visit, minute).toISOString(),
      responseId: deriveResponseId(visit.id, template.id),
      questionId: question.id,
    }));
}

/** What the promoter has captured at `visit` by `now`. A few visits are missed or incomplete. */
export function buildCaptures(visit: DemoVisit, now: Date) {
  const entries: EntryInput[] = [];
  const photos: MediaFields[] = [];
  if (hasTrait(visit, 'missed', 12)) return { entries, photos };

  const hasHappened = (minute: number) => getInstant(visit, minute) <= now;
  const addEntry = (minute: number, table: string, record: unknown) => {
    if (hasHappened(minute)) entries.push({ table, record });
  };

  addEntry(0, 'attendances', buildAttendance(visit, 'check_in', 0));
  for (const minute of SAMPLE_MINUTES) {
    addEntry(minute, 'permanence_samples', {
      id: deriveDemoId(`${visit.id}/sample/${minute}`),
      visitId: visit.id,
      at: getInstant(visit, minute).toISOString(),
      ...offsetCoordinates(visit.store, minute, -minute),
      inside: true,
    });
  }
  const templates = REQUIRED_DEMO_TEMPLATES.filter(({ id }) => visit.templateIds.includes(id));
  if (hasTrait(visit, 'incomplete', 10)) templates.pop();
  templates.forEach((template, templateIndex) => {
    const minute = 9 * (templateIndex + 1);
    addEntry(minute, 'survey_responses', buildResponse(visit, template, minute));
    if (hasHappened(minute)) photos.push(...buildPhotos(visit, template, minute - 1));
  });
  const durationMinutes = 34 + deriveDemoNumber(visit.id, 22);
  addEntry(durationMinutes, 'attendances', buildAttendance(visit, 'check_out', durationMinutes));
  return { entries, photos };
}
