import {
  findNextOccurrenceDate,
  recurrenceSchema,
  visitSchema,
  type Recurrence,
  type User,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { listFormErrors } from '@/components/form-errors';
import type { SelectedStore } from './store-fields';
import type { TemplateSelection } from './template-fields';
import { isValidTimeText } from './time-text';

type FieldError = [field: string, message: string];

const templateSelectionSchema = visitSchema.pick(['templateIds', 'requiredTemplateIds']);

export function listTimeErrors(t: TFunction, field: string, timeText: string): FieldError[] {
  return isValidTimeText(timeText) ? [] : [[field, t('assignments.timeError')]];
}

export function listPromoterErrors(t: TFunction, promoter: User): FieldError[] {
  return promoter.active ? [] : [['promoter', t('assignments.disabledAccount')]];
}

/** An invalid time is keyed by its store's id. */
export function listStoreErrors(t: TFunction, selectedStores: SelectedStore[]): FieldError[] {
  if (selectedStores.length === 0) return [['stores', t('assignments.storesError')]];
  return selectedStores.flatMap(({ store, timeText }) => listTimeErrors(t, store.id, timeText));
}

export function listTemplateErrors(t: TFunction, selection: TemplateSelection): FieldError[] {
  return [...listFormErrors(t, templateSelectionSchema, selection)];
}

export function listRecurrenceErrors(t: TFunction, recurrence: Recurrence): FieldError[] {
  const errors = [...listFormErrors(t, recurrenceSchema, recurrence)];
  if (errors.length > 0 || findNextOccurrenceDate(recurrence, recurrence.startDate)) return errors;
  return [['endDate', t('assignments.repeat.noOccurrence')]];
}
