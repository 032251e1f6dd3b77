import { findAnswer, NOT_ON_SHELF } from '@field-visit/domain';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button, ButtonRow, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { spacing } from '@/ui/tokens';
import { selectVisibleQuestions, type FormState, type FormStore } from './form-store';
import { answerAndAdvance, focusNextRow, listTypedRows, stopEditing } from './product-navigation';
import { ProductScanner } from './product-scanner';

function selectEditedRow(state: FormState) {
  const rows = state.activeFieldKey === null ? [] : listTypedRows(state);
  const row = rows.find(({ key }) => key === state.activeFieldKey);
  if (!row) return undefined;
  return {
    fieldKey: row.key,
    isLast: row === rows.at(-1),
    isNotOnShelf: findAnswer(state.values, row.key) === NOT_ON_SHELF,
  };
}

interface RowControlsProps extends NonNullable<ReturnType<typeof selectEditedRow>> {
  form: FormStore;
  onScan: () => void;
}

/** Rides on the keyboard, because the iOS decimal keypad has no return key. */
function RowControls({ form, fieldKey, isLast, isNotOnShelf, onScan }: RowControlsProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Row style={styles.iconButtons}>
        <IconButton
          icon={KeyboardOff}
          label={t('survey.product.hideKeyboard')}
          onPress={() => stopEditing(form)}
        />
        <IconButton icon={ScanBarcode} label={t('survey.scanner.open')} onPress={onScan} />
      </Row>
      <View style={styles.shelfButton}>
        <Button
          variant="tonal"
          isCompact
          label={t(isNotOnShelf ? 'survey.product.onShelf' : 'survey.product.notOnShelf')}
          onPress={() =>
            isNotOnShelf
              ? form.setValue(fieldKey, '')
              : answerAndAdvance(form, fieldKey, NOT_ON_SHELF)
          }
        />
      </View>
      <Column style={styles.nextButton}>
        <Button
          isCompact
          label={t(isLast ? 'survey.product.done' : 'survey.product.next')}
          onPress={() => focusNextRow(form, fieldKey)}
        />
      </Column>
    </Row>
  );
}

/** A `SurveyForm`'s buttons. The edited product's controls and the scanner replace `children`. */
export function SurveyActions({ form, children }: PropsWithChildren<{ form: FormStore }>) {
  const { t } = useTranslation();
  const editedRow = useStore(form.state, useShallow(selectEditedRow));
  const hasProducts = useStore(form.state, (state) =>
    selectVisibleQuestions(state).some(({ products }) => products),
  );
  const [isScanning, setIsScanning] = useState(false);
  if (isScanning && editedRow) setIsScanning(false);

  function startScanning(): void {
    stopEditing(form);
    setIsScanning(true);
  }

  if (editedRow) return <RowControls form={form} {...editedRow} onScan={startScanning} />;
  if (isScanning) return <ProductScanner form={form} onClose={() => setIsScanning(false)} />;
  return (
    <ButtonRow emphasis="last">
      {hasProducts && (
        <Button
          variant="tonal"
          icon={ScanBarcode}
          label={t('survey.scanner.open')}
          onPress={startScanning}
        />
      )}
      {children}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  iconButtons: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  shelfButton: { flexGrow: 1, flexShrink: 1 },
  nextButton: { flexGrow: 3 },
});
