import { findNextOccurrenceDate, type CalendarDate } from '@field-visit/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import Repeat from 'lucide-react-native/icons/repeat';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/date-field';
import { FieldPair } from '@/components/field-pair';
import { useWeekVisits } from '@/data/assignments';
import { useUserRuntime } from '@/data/contexts';
import { useFormat } from '@/i18n/use-format';
import { Field } from '@/ui/field';
import { AppBar } from '@/ui/headers';
import { OptionGroup } from '@/ui/option-group';
import {
  buildAssignmentEdits,
  buildRecurrence,
  countDraftVisits,
  getRepeatPreset,
  listAssignmentErrors,
  moveRecurrence,
  REPEAT_PRESETS,
  type AssignmentDraft,
  type RepeatPreset,
} from './assignment-draft';
import { FormScreen } from './form-screen';
import { FieldAnchor } from './form-scroll-view';
import { PlanningDataLoader, type PlanningData } from './planning-data';
import { PromoterField } from './promoter-picker';
import { RecurrenceFields } from './recurrence-fields';
import { StoreFields } from './store-fields';
import { TemplateFields } from './template-fields';
import { useNotificationNote } from './use-notification-note';
import { usePlanForm } from './use-plan-form';

function getSubmitLabel(t: TFunction, draft: AssignmentDraft): string {
  const visitCount = countDraftVisits(draft);
  const storeCount = draft.selectedStores.length;
  if (storeCount === 0 || visitCount === 0) return t('assignments.assign');
  return visitCount === null
    ? t('assignments.repeat.start', { count: storeCount })
    : t('assignments.assignCount', { count: visitCount });
}

function NewAssignmentForm({ users, stores, templates, today, ...selection }: PlanningData) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { services } = useUserRuntime();
  const { repeat } = useLocalSearchParams<{ repeat?: string }>();
  const initialDate = selection.date > today ? selection.date : today;
  const form = usePlanForm<AssignmentDraft>(
    {
      promoter: selection.promoter,
      date: initialDate,
      recurrence: buildRecurrence(repeat === 'weekly' ? 'weekly' : 'once', initialDate),
      selectedStores: [],
      templateIds: [],
      requiredTemplateIds: [],
    },
    (draft) => listAssignmentErrors(t, draft),
  );
  const { draft, errors, updateDraft } = form;
  const { promoter, date, recurrence } = draft;
  const firstDate = recurrence ? findNextOccurrenceDate(recurrence, date) : date;
  const { visits } = useWeekVisits(promoter.id, firstDate ?? date);
  const plannedStoreIds = new Set(
    visits
      .filter(({ planDate, status }) => planDate === firstDate && status !== 'cancelled')
      .map((visit) => visit.storeId),
  );
  const notificationNote = useNotificationNote([promoter]);
  const recurrenceNote = recurrence &&
    firstDate && {
      icon: Repeat,
      text: t('assignments.repeat.firstVisitNote', { date: formatDate(firstDate, 'long') }),
    };

  const returnToPlan = useCallback(() => {
    router.dismissTo({ pathname: '/plan', params: { promoterId: promoter.id, date: firstDate } });
  }, [promoter.id, firstDate]);

  function selectDate(nextDate: CalendarDate): void {
    updateDraft({ date: nextDate, recurrence: recurrence && moveRecurrence(recurrence, nextDate) });
  }

  function selectPreset(preset: RepeatPreset): void {
    if (preset === getRepeatPreset(recurrence)) return;
    updateDraft({ recurrence: buildRecurrence(preset, date) });
  }

  return (
    <FormScreen
      title={t('assignments.newAssignment')}
      form={form}
      onFinished={returnToPlan}
      note={recurrenceNote || notificationNote}
      button={{
        label: getSubmitLabel(t, draft),
        onPress: () => form.submitDraft(() => buildAssignmentEdits(services, draft)),
      }}
    >
      <FieldPair widths="wideFirst">
        <FieldAnchor fieldName="promoter">
          <PromoterField
            label={t('assignments.promoter')}
            users={users}
            value={promoter}
            error={errors.get('promoter')}
            onSelect={(user) => updateDraft({ promoter: user })}
          />
        </FieldAnchor>
        <DateField
          label={t(recurrence ? 'assignments.repeat.startDate' : 'assignments.date')}
          value={date}
          minDate={today}
          onSelect={selectDate}
        />
      </FieldPair>
      <Field label={t('assignments.repeat.label')}>
        <OptionGroup
          label={t('assignments.repeat.label')}
          options={REPEAT_PRESETS.map((value) => ({
            value,
            label: t(`assignments.repeat.${value}`),
          }))}
          value={getRepeatPreset(recurrence)}
          onSelect={selectPreset}
        />
      </Field>
      {recurrence && (
        <RecurrenceFields
          value={recurrence}
          today={today}
          errors={errors}
          onChange={(value) => updateDraft({ recurrence: value })}
        />
      )}
      <StoreFields
        stores={stores}
        value={draft.selectedStores}
        plannedStoreIds={form.isSaving ? new Set() : plannedStoreIds}
        errors={errors}
        onChange={(selectedStores) => updateDraft({ selectedStores })}
      />
      <TemplateFields form={form} templates={templates} />
    </FormScreen>
  );
}

export function NewAssignmentScreen() {
  const { t } = useTranslation();
  return (
    <PlanningDataLoader
      header={<AppBar navigation="close" title={t('assignments.newAssignment')} />}
      Content={NewAssignmentForm}
    />
  );
}
