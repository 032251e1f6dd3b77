import { buildObjectSchema, uuidSchema } from './fields';

/** The fields that identify any capture, and the whole record of a delete. */
export const captureKeyShape = { id: uuidSchema.required(), visitId: uuidSchema.required() };

export const captureKeySchema = buildObjectSchema(captureKeyShape);
