import { mixed } from 'yup';
import { SYNC_OPERATIONS } from '../api';
import { countDaysBetween } from '../calendar';
import {
  MAX_DATE_RANGE_DAYS,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_SYNC_ENTRY_COUNT,
  MIN_PASSWORD_LENGTH,
} from '../limits';
import {
  buildArraySchema,
  buildEnumSchema,
  buildIntegerSchema,
  buildObjectSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  calendarDateSchema,
  timestampSchema,
  uuidSchema,
} from './fields';

const passwordSchema = buildTextSchema(MAX_PASSWORD_LENGTH).required();

export const newPasswordSchema = passwordSchema.test({
  name: 'minLength',
  message: `must have at least ${MIN_PASSWORD_LENGTH} characters`,
  params: { limit: MIN_PASSWORD_LENGTH },
  test: (password: string | undefined) =>
    password === undefined || password.length >= MIN_PASSWORD_LENGTH,
});

export const loginRequestSchema = buildObjectSchema({
  username: buildRequiredTextSchema(MAX_NAME_LENGTH),
  password: passwordSchema,
});

export const refreshRequestSchema = buildObjectSchema({
  refreshToken: buildRequiredTextSchema(MAX_NAME_LENGTH),
});

export const passwordRequestSchema = buildObjectSchema({
  /** Not needed in a session that a sign-in code started. */
  currentPassword: buildTextSchema(MAX_PASSWORD_LENGTH),
  newPassword: newPasswordSchema,
});

export const idParamsSchema = buildObjectSchema({ id: uuidSchema.required() });

export const dateRangeSchema = buildObjectSchema({
  startDate: calendarDateSchema.required(),
  endDate: calendarDateSchema.required().test({
    name: 'dateRange',
    message: `must end a range of 1 to ${MAX_DATE_RANGE_DAYS} days from startDate`,
    params: { limit: MAX_DATE_RANGE_DAYS },
    test: (endDate, context) => {
      const { startDate } = context.parent as { startDate: unknown };
      if (typeof startDate !== 'string') return true;
      const dayCount = countDaysBetween(startDate, endDate) + 1;
      // NaN means a malformed date, which the field's format test reports.
      return Number.isNaN(dayCount) || (dayCount >= 1 && dayCount <= MAX_DATE_RANGE_DAYS);
    },
  }),
});

export const planQuerySchema = dateRangeSchema.shape({ delta: buildEnumSchema(['true']) });

/** The envelope only. Each record is validated by its table, so that it fails alone. */
export const syncRequestSchema = buildObjectSchema({
  sentAt: timestampSchema.required(),
  deviceId: buildTextSchema(MAX_NAME_LENGTH).nullable(),
  entries: buildArraySchema(
    buildObjectSchema({
      id: buildTextSchema(MAX_NAME_LENGTH).required(),
      table: buildTextSchema(MAX_NAME_LENGTH).required(),
      op: buildEnumSchema(SYNC_OPERATIONS).required(),
      record: mixed().required(),
      sequenceNumber: buildIntegerSchema(0, Number.MAX_SAFE_INTEGER).nullable(),
      baseUpdatedAt: timestampSchema.nullable(),
    }),
    MAX_SYNC_ENTRY_COUNT,
  ).required(),
});
