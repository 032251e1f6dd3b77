import type { InferType } from 'yup';
import { MEDIA_KINDS } from '../entities';
import {
  buildEnumSchema,
  buildNumberSchema,
  buildObjectSchema,
  questionIdSchema,
  timestampSchema,
  uuidSchema,
} from './fields';

// A recorder stops a few frames after its 60 s limit.
const MAX_REPORTED_DURATION_S = 65;

/** The fields that identify any capture, and the whole record of a delete. */
export const captureKeyShape = { id: uuidSchema.required(), visitId: uuidSchema.required() };

export const captureKeySchema = buildObjectSchema(captureKeyShape);

export const mediaFieldsSchema = buildObjectSchema({
  id: uuidSchema.required(),
  kind: buildEnumSchema(MEDIA_KINDS).required(),
  capturedAt: timestampSchema.required(),
  responseId: uuidSchema,
  questionId: questionIdSchema,
  durationS: buildNumberSchema(0, MAX_REPORTED_DURATION_S),
});

export type MediaFields = InferType<typeof mediaFieldsSchema>;
