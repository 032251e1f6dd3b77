// Builders return valid records in memory. Pass only the fields that a test is about.
import { randomUUID } from 'node:crypto';
import { deriveResponseId, offsetCoordinates, toCalendarDate } from '../src';

export const STORE_COORDINATES = { lat: 19.39412, lng: -99.15571 };

export function buildPosition(distanceM, accuracyM = 10) {
  return { ...offsetCoordinates(STORE_COORDINATES, distanceM, 0), accuracyM };
}

export function buildStore(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Bodega Faro Narvarte',
    chain: 'Bodega Faro',
    address: 'Av. Cuauhtémoc 868',
    ...STORE_COORDINATES,
    radiusM: 150,
    ...fields,
  };
}

export function buildQuestionProduct(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Pomela Orange 1 L',
    code: null,
    barcode: null,
    brand: null,
    ...fields,
  };
}

export function buildQuestion(fields = {}) {
  return {
    id: 'price',
    type: 'price',
    label: 'Promo price',
    required: true,
    options: null,
    min: null,
    max: null,
    zeroSalesFlag: false,
    products: null,
    condition: null,
    ...fields,
  };
}

export function buildTemplate(fields = {}) {
  return {
    id: randomUUID(),
    version: 1,
    title: 'Display check',
    kind: 'native',
    webUrl: null,
    questions: [buildQuestion()],
    archived: false,
    ...fields,
  };
}

export function buildVisit(fields = {}) {
  return {
    id: randomUUID(),
    promoterId: randomUUID(),
    storeId: randomUUID(),
    planDate: toCalendarDate(new Date()),
    plannedTime: '11:00',
    templateIds: [],
    requiredTemplateIds: fields.templateIds ?? [],
    status: 'planned',
    replacesVisitId: null,
    isUnplanned: false,
    ...fields,
  };
}

export function buildAttendance(fields = {}) {
  return {
    id: randomUUID(),
    visitId: randomUUID(),
    type: 'check_in',
    sequenceNumber: 1,
    at: new Date().toISOString(),
    utcOffsetMinutes: -360,
    ...buildPosition(40),
    distanceM: 40,
    inside: true,
    isMockLocation: false,
    isBackdated: false,
    isClockAdjusted: false,
    clockOffsetMs: null,
    syncedAt: null,
    ...fields,
  };
}

export function buildCheckOut(fields = {}) {
  return buildAttendance({ type: 'check_out', sequenceNumber: 2, ...fields });
}

export function buildSample(fields = {}) {
  return {
    id: randomUUID(),
    visitId: randomUUID(),
    at: new Date().toISOString(),
    ...STORE_COORDINATES,
    inside: true,
    ...fields,
  };
}

export function buildMissedVisitReport({ visit, ...fields }) {
  return {
    id: randomUUID(),
    visitId: visit.id,
    planDate: visit.planDate,
    reason: 'store_closed',
    note: null,
    at: new Date().toISOString(),
    ...fields,
  };
}

export function buildResponse({ visit, templateId = visit.templateIds[0], ...fields }) {
  return {
    id: deriveResponseId(visit.id, templateId),
    visitId: visit.id,
    templateId,
    templateVersion: 1,
    revision: 1,
    answers: { price: 12.5 },
    status: 'submitted',
    submittedAt: new Date().toISOString(),
    syncedAt: null,
    ...fields,
  };
}

export function buildMediaItem(fields = {}) {
  return {
    id: randomUUID(),
    visitId: randomUUID(),
    responseId: null,
    questionId: null,
    kind: 'photo',
    sizeBytes: 1000,
    durationS: null,
    capturedAt: new Date().toISOString(),
    ...fields,
  };
}
