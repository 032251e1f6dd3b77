import { MISSED_VISIT_REASONS } from '../entities';
import { MAX_NOTE_LENGTH } from '../limits';
import { captureKeyShape } from './captures';
import {
  buildEnumSchema,
  buildObjectSchema,
  buildTextSchema,
  calendarDateSchema,
  timestampSchema,
} from './fields';

export const missedVisitReportSchema = buildObjectSchema({
  ...captureKeyShape,
  planDate: calendarDateSchema.required(),
  reason: buildEnumSchema(MISSED_VISIT_REASONS).required(),
  note: buildTextSchema(MAX_NOTE_LENGTH).nullable(),
  at: timestampSchema.required(),
});
