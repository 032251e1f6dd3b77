import type { RecurringAssignment } from '@field-visit/domain';
import { useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldPair } from '@/components/field-pair';
import { MissingRecordScreen } from '@/components/snapshot-placeholder';
import { useFirstDefined } from '@/components/use-first-defined';
import type { PlanEdit } from '@/data/actions/plan-edits';
import { useRecurringAssignments } from '@/data/assignments';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow } from '@/ui/button';
import { AppBar } from '@/ui/headers';
import { listRecurrenceErrors, listTemplateErrors, listTimeErrors } from './draft-errors';
import { FormScreen } from './form-screen';
import { PlanningDataLoader, type PlanningData } from './planning-data';
import { PromoterField } from './promoter-picker';
import { RecurrenceFields } from './recurrence-fields';
import { TemplateFields } from './template-fields';
import { PlannedTimeField } from './time-fields';
import { normalizeTimeText } from './time-text';
import { usePlanForm } from './use-plan-form';

function buildEdits(record: RecurringAssignment): PlanEdit[] {
  return [
    { table: 'recurring_assignments', op: 'upsert', record, baseUpdatedAt: record.updatedAt },
  ];
}

function EndButton({ storeName, onConfirm }: { storeName: string; onConfirm: () => void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  return (
    <>
      <Button
        variant="destructive"
        isCompact
        icon={CalendarX}
        label={t('assignments.routes.end')}
        onPress={() => setIsConfirming(true)}
      />
      <BottomSheet isOpen={isConfirming} onClose={closeSheet}>
        <SheetHeading
          icon={CalendarX}
          tone="danger"
          title={t('assignments.routes.endTitle')}
          message={t('assignments.routes.endMessage', { store: storeName })}
        />
        <ButtonRow>
          <Button
            variant="destructive"
            label={t('assignments.routes.confirmEnd')}
            onPress={() => {
              closeSheet();
              onConfirm();
            }}
          />
          <Button label={t('assignments.routes.keep')} onPress={closeSheet} />
        </ButtonRow>
      </BottomSheet>
    </>
  );
}

function EditForm({ assignment, ...data }: PlanningData & { assignment: RecurringAssignment }) {
  const { t } = useTranslation();
  const form = usePlanForm(
    { ...assignment, timeText: assignment.plannedTime ?? '' },
    (draft) =>
      new Map([
        ...listTimeErrors(t, 'timeText', draft.timeText),
        ...listRecurrenceErrors(t, draft),
        ...listTemplateErrors(t, draft),
      ]),
  );
  const { draft, errors, updateDraft } = form;
  const storeName = data.storesById.get(assignment.storeId)?.name ?? t('assignments.unknownStore');
  return (
    <FormScreen
      title={t('assignments.routes.editTitle')}
      subtitle={storeName}
      form={form}
      note={{ icon: CalendarClock, text: t('assignments.routes.editNote') }}
      button={{
        label: t('assignments.saveChanges'),
        isDisabled: !form.hasChanges,
        onPress: () =>
          form.submitDraft(({ timeText, ...fields }) =>
            buildEdits({ ...fields, plannedTime: normalizeTimeText(timeText) }),
          ),
      }}
    >
      <FieldPair widths="wideFirst">
        <PromoterField
          label={t('assignments.promoter')}
          users={data.users}
          value={data.users.find(({ id }) => id === draft.promoterId)}
          onSelect={({ id }) => updateDraft({ promoterId: id })}
        />
        <PlannedTimeField form={form} />
      </FieldPair>
      <RecurrenceFields value={draft} today={data.today} errors={errors} onChange={updateDraft} />
      <TemplateFields form={form} templates={data.templates} />
      <EndButton
        storeName={storeName}
        onConfirm={() => form.saveEdits(buildEdits({ ...assignment, isEnded: true }))}
      />
    </FormScreen>
  );
}

function AssignmentLoader(data: PlanningData) {
  const { t } = useTranslation();
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  const { query, assignments } = useRecurringAssignments(data.promoter.id);
  const assignment = useFirstDefined(
    assignments.find(({ id, isEnded }) => id === assignmentId && !isEnded),
  );

  if (assignment) return <EditForm {...data} assignment={assignment} />;
  return (
    <MissingRecordScreen
      query={query}
      title={t('assignments.routes.editTitle')}
      errorTitle={t('assignments.errorTitle')}
      notFoundTitle={t('assignments.routes.goneTitle')}
    />
  );
}

export function EditRecurringAssignmentScreen() {
  const { t } = useTranslation();
  const header = <AppBar navigation="close" title={t('assignments.routes.editTitle')} />;
  return <PlanningDataLoader header={header} Content={AssignmentLoader} />;
}
