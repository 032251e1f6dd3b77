import {
  findNextOccurrenceDate,
  recurrenceSchema,
  visitSchema,
  type Recurrence,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { listFormErrors } from '@/components/form-errors';
import type { TemplateSelection } from './template-fields';
import { isValidTimeText } from './time-text';

type FieldError = [field: string, message: string];

const templateSelectionSchema = visitSchema.pick(['templateIds', 'requiredTemplateIds']);

export function listTimeErrors(t: TFunction, field: string, timeText: string): FieldError[] {
  return isValidTimeText(timeText) ? [] : [[field, t('assignments.timeError')]];
}

export function listTemplateErrors(t: TFunction, selection: TemplateSelection): FieldError[] {
  return [...listFormErrors(t, templateSelectionSchema, selection)];
}

export function listRecurrenceErrors(t: TFunction, recurrence: Recurrence): FieldError[] {
  const errors = [...listFormErrors(t, recurrenceSchema, recurrence)];
  if (errors.length > 0 || findNextOccurrenceDate(recurrence, recurrence.startDate)) return errors;
  return [['endDate', t('assignments.repeat.noOccurrence')]];
}
