import type { InferType } from 'yup';
import { ATTENDANCE_TYPES, MEDIA_KINDS } from '../entities';
import {
  booleanSchema,
  buildEnumSchema,
  buildIntegerSchema,
  buildNumberSchema,
  buildObjectSchema,
  isStorableText,
  latitudeSchema,
  longitudeSchema,
  MAX_INT32,
  questionIdSchema,
  timestampSchema,
  uuidSchema,
} from './fields';

const MAX_ACCURACY_M = 100_000;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_ANSWER_DEPTH = 8;
// A recorder stops a few frames after its 60 s limit.
const MAX_REPORTED_DURATION_S = 65;

/** The fields that identify any capture, and the whole record of a delete. */
export const captureKeyShape = { id: uuidSchema.required(), visitId: uuidSchema.required() };

export const captureKeySchema = buildObjectSchema(captureKeyShape);

export const attendanceSchema = buildObjectSchema({
  ...captureKeyShape,
  type: buildEnumSchema(ATTENDANCE_TYPES).required(),
  sequenceNumber: buildIntegerSchema(0, MAX_INT32).nullable(),
  at: timestampSchema.required(),
  utcOffsetMinutes: buildIntegerSchema(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES).nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accuracyM: buildNumberSchema(0, MAX_ACCURACY_M).nullable(),
  isMockLocation: booleanSchema.nullable(),
  isBackdated: booleanSchema.nullable(),
  isClockAdjusted: booleanSchema.nullable(),
  clockOffsetMs: buildIntegerSchema(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER).nullable(),
}).test('required', (attendance, { createError }) => {
  const missingFields = (['lat', 'lng', 'accuracyM'] as const).filter(
    (field) => (attendance[field] ?? null) === null,
  );
  const isCheckOutWithoutFix = attendance.type === 'check_out' && missingFields.length === 3;
  if (missingFields.length === 0 || isCheckOutWithoutFix) return true;
  return createError({ path: missingFields[0] });
});

export const permanenceSampleSchema = buildObjectSchema({
  ...captureKeyShape,
  at: timestampSchema.required(),
  lat: latitudeSchema.required(),
  lng: longitudeSchema.required(),
  inside: booleanSchema.required(),
});

function isStorableJson(value: unknown, remainingDepth: number): boolean {
  if (typeof value === 'string') return isStorableText(value);
  if (typeof value !== 'object' || value === null) return true;
  return (
    remainingDepth > 0 &&
    Object.entries(value).every(
      ([key, child]) => isStorableText(key) && isStorableJson(child, remainingDepth - 1),
    )
  );
}

export const answersSchema = buildObjectSchema({}).test(
  'storable',
  `must nest at most ${MAX_ANSWER_DEPTH} levels and contain no NUL or unpaired surrogates`,
  (answers) => isStorableJson(answers, MAX_ANSWER_DEPTH),
);

export const surveyResponseSchema = buildObjectSchema({
  ...captureKeyShape,
  templateId: uuidSchema.required(),
  templateVersion: buildIntegerSchema(1, MAX_INT32).required(),
  revision: buildIntegerSchema(1, MAX_INT32).required(),
  answers: answersSchema,
  status: buildEnumSchema(['submitted']).required(),
  submittedAt: timestampSchema.required(),
});

export const mediaFieldsSchema = buildObjectSchema({
  id: uuidSchema.required(),
  kind: buildEnumSchema(MEDIA_KINDS).required(),
  capturedAt: timestampSchema.required(),
  responseId: uuidSchema,
  questionId: questionIdSchema,
  durationS: buildNumberSchema(0, MAX_REPORTED_DURATION_S),
});

export type MediaFields = InferType<typeof mediaFieldsSchema>;
