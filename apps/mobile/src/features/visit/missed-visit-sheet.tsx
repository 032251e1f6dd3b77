import {
  MAX_NOTE_LENGTH,
  MISSED_VISIT_REASONS,
  missedVisitReportSchema,
  type MissedVisitReason,
  type MissedVisitReport,
} from '@field-visit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SaveError } from '@/components/error-states';
import { listFormErrors } from '@/components/form-errors';
import { saveMissedVisitReport } from '@/data/actions/missed-visits';
import { useSession, useUserRuntime } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
import { useAction } from '@/data/use-action';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow } from '@/ui/button';
import { RadioRow } from '@/ui/choice-rows';
import { FieldError } from '@/ui/field';
import { playHaptic } from '@/ui/haptics';
import { TextField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';

const formSchema = missedVisitReportSchema.pick(['reason', 'note']);

interface MissedVisitSheetProps {
  detail: VisitDetail;
  /** The report that the form starts from. */
  report: MissedVisitReport | undefined;
  isOpen: boolean;
  onClose: () => void;
}

/** The values outlive the sheet, so that a tap outside it loses no typed note. */
export function MissedVisitSheet({ detail, report, isOpen, onClose }: MissedVisitSheetProps) {
  const { t } = useTranslation();
  const { localStore } = useUserRuntime();
  const { supervisorName } = useSession().user;
  const [reason, setReason] = useState(report?.reason);
  const [note, setNote] = useState(report?.note ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = hasSubmitted ? listFormErrors(t, formSchema, { reason, note }) : undefined;
  const save = useAction(async (chosenReason: MissedVisitReason) => {
    await saveMissedVisitReport(localStore, detail, { reason: chosenReason, note });
    playHaptic('success');
    onClose();
  });

  function submitReport(): void {
    setHasSubmitted(true);
    if (reason && formSchema.isValidSync({ reason, note })) save.run(reason);
    else playHaptic('error');
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetHeading
        title={t('missedVisit.title')}
        message={supervisorName ? t('missedVisit.message', { supervisorName }) : undefined}
      />
      <View role="radiogroup" style={styles.reasons}>
        {MISSED_VISIT_REASONS.map((value, index) => (
          <RadioRow
            key={value}
            title={t(`missedVisit.reason.${value}`)}
            hasDivider={index > 0}
            isChecked={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      <FieldError message={errors?.has('reason') ? t('missedVisit.reasonRequired') : undefined} />
      <TextField
        label={t('missedVisit.note')}
        value={note}
        onChangeText={setNote}
        error={errors?.get('note')}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
      />
      <SaveError error={save.error} />
      <ButtonRow emphasis="last">
        <Button variant="tonal" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('missedVisit.send')} isLoading={save.isRunning} onPress={submitReport} />
      </ButtonRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ reasons: { marginVertical: -spacing.sm } });
