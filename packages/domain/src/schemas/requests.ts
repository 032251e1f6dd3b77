import { countDaysBetween } from '../calendar';
import {
  MAX_DATE_RANGE_DAYS,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits';
import {
  buildEnumSchema,
  buildObjectSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  calendarDateSchema,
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
