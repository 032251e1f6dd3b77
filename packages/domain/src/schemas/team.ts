import { buildObjectSchema, calendarDateSchema, timestampSchema, uuidSchema } from './fields';

export const dateQuerySchema = buildObjectSchema({ date: calendarDateSchema.required() });

export const acknowledgementSchema = buildObjectSchema({
  id: uuidSchema.required(),
  /** Identifies the occurrence that the supervisor saw, since reopening an alert renews it. */
  createdAt: timestampSchema.nullable(),
});
