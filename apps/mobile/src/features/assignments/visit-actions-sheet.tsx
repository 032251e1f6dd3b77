import type { Visit } from '@field-visit/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveError } from '@/components/error-states';
import { savePlanEdits } from '@/data/actions/plan-edits';
import { useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import { useFormat } from '@/i18n/use-format';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow } from '@/ui/button';
import { Column } from '@/ui/stack';

export interface VisitSelection {
  visit: Visit;
  storeName: string;
}

interface VisitActionsProps extends VisitSelection {
  promoterName: string;
  onClose: () => void;
}

function CancelConfirmation({ visit, storeName, promoterName, onClose }: VisitActionsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { localStore } = useUserRuntime();
  const cancelVisit = useAction(async () => {
    const record: Visit = { ...visit, status: 'cancelled' };
    await savePlanEdits(localStore, [
      { table: 'visits', op: 'upsert', record, baseUpdatedAt: visit.updatedAt },
    ]);
    onClose();
  });
  return (
    <>
      <SheetHeading
        icon={Ban}
        tone="danger"
        title={t('assignments.visit.cancelTitle')}
        message={t('assignments.visit.cancelMessage', {
          store: storeName,
          date: formatDate(visit.planDate, 'long'),
          name: promoterName,
        })}
      />
      <SaveError error={cancelVisit.error} />
      <ButtonRow>
        <Button
          variant="destructive"
          label={t('assignments.visit.cancel')}
          isLoading={cancelVisit.isRunning}
          onPress={() => cancelVisit.run()}
        />
        <Button label={t('assignments.visit.keep')} onPress={onClose} />
      </ButtonRow>
    </>
  );
}

function VisitActions(props: VisitActionsProps) {
  const { visit, storeName, onClose } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) return <CancelConfirmation {...props} />;

  function openEditor(): void {
    onClose();
    const params = { promoterId: visit.promoterId, date: visit.planDate };
    router.navigate({ pathname: `/assignments/${visit.id}`, params });
  }

  const date = formatDate(visit.planDate, 'long');
  return (
    <>
      <SheetHeading
        title={storeName}
        message={visit.plannedTime ? t('format.dateTime', { date, time: visit.plannedTime }) : date}
      />
      <Column gap="sm">
        <Button
          variant="tonal"
          icon={PencilLine}
          label={t('assignments.visit.edit')}
          onPress={openEditor}
        />
        <Button
          variant="destructive"
          icon={Ban}
          label={t('assignments.visit.cancel')}
          onPress={() => setIsConfirming(true)}
        />
      </Column>
    </>
  );
}

interface VisitActionsSheetProps extends Omit<VisitActionsProps, keyof VisitSelection> {
  selection: VisitSelection | null;
}

export function VisitActionsSheet({ selection, ...props }: VisitActionsSheetProps) {
  return (
    <BottomSheet isOpen={selection !== null} onClose={props.onClose}>
      {selection && <VisitActions key={selection.visit.id} {...selection} {...props} />}
    </BottomSheet>
  );
}
