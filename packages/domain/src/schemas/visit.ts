import { VISIT_STATUSES } from '../entities';
import { MAX_TEMPLATES_PER_VISIT } from '../limits';
import {
  booleanSchema,
  buildArraySchema,
  buildEnumSchema,
  buildObjectSchema,
  calendarDateSchema,
  timeSchema,
  uuidSchema,
} from './fields';

const templateIdsSchema = buildArraySchema(uuidSchema.required(), MAX_TEMPLATES_PER_VISIT).test(
  'distinctIds',
  'must have distinct ids',
  (ids) => !ids || new Set(ids).size === ids.length,
);

export const visitSchema = buildObjectSchema({
  id: uuidSchema.required(),
  promoterId: uuidSchema.required(),
  storeId: uuidSchema.required(),
  planDate: calendarDateSchema.required(),
  plannedTime: timeSchema.nullable(),
  templateIds: templateIdsSchema.required(),
  requiredTemplateIds: templateIdsSchema
    .nullable()
    .test('subset', 'must be a subset of templateIds', (requiredIds, context) => {
      const { templateIds } = context.parent as { templateIds: unknown };
      if (!requiredIds || !Array.isArray(templateIds)) return true;
      return requiredIds.every((id) => templateIds.includes(id));
    }),
  /** Only `cancelled` has an effect; every other status is derived from the attendances. */
  status: buildEnumSchema(VISIT_STATUSES),
  replacesVisitId: uuidSchema.nullable(),
  isUnplanned: booleanSchema.nullable(),
});
