import {
  getWeekday,
  listOccurrenceDates,
  type CalendarDate,
  type Recurrence,
  type User,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import type { PlanEdit } from '@/data/actions/plan-edits';
import type { Services } from '@/services/services';
import {
  listPromoterErrors,
  listRecurrenceErrors,
  listStoreErrors,
  listTemplateErrors,
} from './draft-errors';
import type { SelectedStore } from './store-fields';
import type { TemplateSelection } from './template-fields';
import { normalizeTimeText } from './time-text';
import type { FormErrors } from './use-plan-form';

export const REPEAT_PRESETS = ['once', 'workweek', 'weekly'] as const;
export type RepeatPreset = (typeof REPEAT_PRESETS)[number];

const WORKWEEK_WEEKDAYS = [1, 2, 3, 4, 5];

export interface AssignmentDraft extends TemplateSelection {
  promoter: User;
  date: CalendarDate;
  /** Null for a single date. Otherwise its `startDate` equals `date`. */
  recurrence: Recurrence | null;
  selectedStores: SelectedStore[];
}

export function getRepeatPreset(recurrence: Recurrence | null): RepeatPreset {
  if (!recurrence) return 'once';
  return recurrence.weekdays.join() === WORKWEEK_WEEKDAYS.join() ? 'workweek' : 'weekly';
}

export function buildRecurrence(preset: RepeatPreset, startDate: CalendarDate): Recurrence | null {
  if (preset === 'once') return null;
  const weekdays = preset === 'workweek' ? WORKWEEK_WEEKDAYS : [getWeekday(startDate)];
  return { weekdays, intervalWeeks: 1, startDate, endDate: null };
}

/** The selected weekday follows the date, unless the user has selected other weekdays. */
export function moveRecurrence(recurrence: Recurrence, startDate: CalendarDate): Recurrence {
  const isDefault = recurrence.weekdays.join() === String(getWeekday(recurrence.startDate));
  const weekdays = isDefault ? [getWeekday(startDate)] : recurrence.weekdays;
  return { ...recurrence, weekdays, startDate };
}

/** Null when the assignment repeats with no end date. */
export function countDraftVisits({ recurrence, selectedStores }: AssignmentDraft): number | null {
  if (!recurrence) return selectedStores.length;
  if (recurrence.endDate === null) return null;
  const dates = listOccurrenceDates(recurrence, recurrence.startDate, recurrence.endDate);
  return dates.length * selectedStores.length;
}

export function listAssignmentErrors(t: TFunction, draft: AssignmentDraft): FormErrors {
  const { promoter, recurrence, selectedStores } = draft;
  return new Map([
    ...listPromoterErrors(t, promoter),
    ...(recurrence ? listRecurrenceErrors(t, recurrence) : []),
    ...listStoreErrors(t, selectedStores),
    ...listTemplateErrors(t, draft),
  ]);
}

/** One visit, or one recurring assignment, per selected store. */
export function buildAssignmentEdits(
  { createId, clock }: Pick<Services, 'createId' | 'clock'>,
  draft: AssignmentDraft,
): PlanEdit[] {
  const { promoter, date, recurrence, templateIds, requiredTemplateIds } = draft;
  return draft.selectedStores.map(({ store, timeText }): PlanEdit => {
    const entry = { op: 'upsert', baseUpdatedAt: null } as const;
    const fields = {
      id: createId(),
      promoterId: promoter.id,
      storeId: store.id,
      plannedTime: normalizeTimeText(timeText),
      templateIds,
      requiredTemplateIds,
      updatedAt: clock.getNow().toISOString(),
    };
    if (recurrence) {
      const record = { ...fields, ...recurrence, isEnded: false };
      return { ...entry, table: 'recurring_assignments', record };
    }
    const record = {
      ...fields,
      planDate: date,
      status: 'planned',
      replacesVisitId: null,
      isUnplanned: false,
    } as const;
    return { ...entry, table: 'visits', record };
  });
}
