import type { Visit } from '@field-visit/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/date-field';
import { FieldPair } from '@/components/field-pair';
import { MissingRecordScreen } from '@/components/snapshot-placeholder';
import { useFirstDefined } from '@/components/use-first-defined';
import type { PlanEdit } from '@/data/actions/plan-edits';
import { useWeekVisits } from '@/data/assignments';
import { useUserRuntime } from '@/data/contexts';
import { AppBar } from '@/ui/headers';
import { listTemplateErrors, listTimeErrors } from './draft-errors';
import { FormScreen } from './form-screen';
import { PlanningDataLoader, type PlanningData } from './planning-data';
import { PromoterField } from './promoter-picker';
import { TemplateFields } from './template-fields';
import { PlannedTimeField } from './time-fields';
import { normalizeTimeText } from './time-text';
import { useNotificationNote } from './use-notification-note';
import { usePlanForm } from './use-plan-form';

function EditVisitForm({ visit, ...data }: PlanningData & { visit: Visit }) {
  const { t } = useTranslation();
  const { services } = useUserRuntime();
  const form = usePlanForm(
    {
      promoter: data.promoter,
      planDate: visit.planDate,
      timeText: visit.plannedTime ?? '',
      templateIds: visit.templateIds,
      requiredTemplateIds: visit.requiredTemplateIds,
    },
    (draft) =>
      new Map([...listTimeErrors(t, 'timeText', draft.timeText), ...listTemplateErrors(t, draft)]),
  );
  const { draft, updateDraft } = form;
  const isReassignment = draft.promoter.id !== visit.promoterId;
  const note = useNotificationNote(
    isReassignment ? [data.promoter, draft.promoter] : [data.promoter],
  );

  /** A visit's promoter never changes, so a reassignment is a new visit that replaces it. */
  function buildEdits(): PlanEdit[] {
    const { promoter, timeText, ...fields } = draft;
    const record = { ...visit, ...fields, plannedTime: normalizeTimeText(timeText) };
    if (!isReassignment) {
      return [{ table: 'visits', op: 'upsert', record, baseUpdatedAt: visit.updatedAt }];
    }
    const replacement = {
      ...record,
      id: services.createId(),
      promoterId: promoter.id,
      replacesVisitId: visit.id,
      isUnplanned: false,
    };
    return [{ table: 'visits', op: 'upsert', record: replacement, baseUpdatedAt: null }];
  }

  return (
    <FormScreen
      title={t('assignments.visit.editTitle')}
      subtitle={data.storesById.get(visit.storeId)?.name}
      form={form}
      note={note}
      button={{
        label: t(isReassignment ? 'assignments.visit.reassign' : 'assignments.saveChanges'),
        isDisabled: !form.hasChanges,
        onPress: () => form.submitDraft(buildEdits),
      }}
    >
      <PromoterField
        label={t('assignments.promoter')}
        users={data.users}
        value={draft.promoter}
        onSelect={(promoter) => updateDraft({ promoter })}
      />
      <FieldPair>
        <DateField
          label={t('assignments.date')}
          value={draft.planDate}
          minDate={data.today}
          onSelect={(planDate) => updateDraft({ planDate })}
        />
        <PlannedTimeField form={form} />
      </FieldPair>
      <TemplateFields form={form} templates={data.templates} />
    </FormScreen>
  );
}

function VisitLoader(data: PlanningData) {
  const { t } = useTranslation();
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const { query, visits } = useWeekVisits(data.promoter.id, data.date);
  const visit = useFirstDefined(
    visits.find(({ id, status }) => id === visitId && status === 'planned'),
  );

  if (visit) return <EditVisitForm {...data} visit={visit} />;
  return (
    <MissingRecordScreen
      query={query}
      title={t('assignments.visit.editTitle')}
      errorTitle={t('assignments.errorTitle')}
      notFoundTitle={t('assignments.visit.goneTitle')}
    />
  );
}

export function EditVisitScreen() {
  const { t } = useTranslation();
  return (
    <PlanningDataLoader
      header={<AppBar navigation="close" title={t('assignments.visit.editTitle')} />}
      Content={VisitLoader}
    />
  );
}
