import { INTERVAL_WEEK_COUNTS } from '../recurrence';
import {
  booleanSchema,
  buildArraySchema,
  buildIntegerSchema,
  buildObjectSchema,
  calendarDateSchema,
  uuidSchema,
} from './fields';
import { dateRangeSchema } from './requests';
import { visitSchema } from './visit';

export const recurrenceSchema = buildObjectSchema({
  weekdays: buildArraySchema(buildIntegerSchema(1, 7).required(), 7)
    .required()
    .test('weekdays', 'must have at least one weekday', (weekdays) => weekdays?.length !== 0),
  intervalWeeks: buildIntegerSchema(1, 4)
    .oneOf(INTERVAL_WEEK_COUNTS, `must be one of ${INTERVAL_WEEK_COUNTS.join(', ')}`)
    .required(),
  startDate: calendarDateSchema.required(),
  endDate: calendarDateSchema
    .nullable()
    .test('dateOrder', 'must not precede startDate', (endDate, context) => {
      const { startDate } = context.parent as { startDate: unknown };
      return !endDate || typeof startDate !== 'string' || endDate >= startDate;
    }),
});

export const recurringAssignmentSchema = visitSchema
  .pick(['id', 'promoterId', 'storeId', 'plannedTime', 'templateIds', 'requiredTemplateIds'])
  .shape({ isEnded: booleanSchema })
  .concat(recurrenceSchema);

export const promoterQuerySchema = buildObjectSchema({ promoterId: uuidSchema.required() });

export const promoterDateRangeSchema = dateRangeSchema.concat(promoterQuerySchema);

export const absenceSchema = promoterDateRangeSchema.shape({
  id: uuidSchema.required(),
  substituteId: uuidSchema
    .required()
    .test('distinctPromoter', 'must differ from promoterId', (substituteId, context) => {
      const { promoterId } = context.parent as { promoterId: unknown };
      return substituteId !== promoterId;
    }),
});
