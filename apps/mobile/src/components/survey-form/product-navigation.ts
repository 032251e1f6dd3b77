import { findAnswer, isBlankAnswer, matchesBarcode, type DraftValue } from '@field-visit/domain';
import { Keyboard } from 'react-native';
import { playHaptic } from '@/ui/haptics';
import { isProductRow, listFormRows, type ProductRow } from './form-rows';
import { selectVisibleQuestions, type FormState, type FormStore } from './form-store';

/** The rows that the current search leaves and that are answered with the keyboard. */
export function listTypedRows(state: FormState): ProductRow[] {
  return listFormRows(selectVisibleQuestions(state), state.searchText)
    .filter(isProductRow)
    .filter((row) => row.question.type !== 'yesno');
}

export function stopEditing(form: FormStore): void {
  form.setActiveField(null);
  Keyboard.dismiss();
}

/** After the last row, closes the keyboard and ends the search. */
export function focusNextRow(form: FormStore, fieldKey: string): void {
  const rows = listTypedRows(form.state.getState());
  const nextRow = rows[rows.findIndex((row) => row.key === fieldKey) + 1];
  if (nextRow) return form.focusField(nextRow.key, { isAnimated: true });
  form.setSearchText('');
  stopEditing(form);
}

/** Answers a row with one tap. If the keyboard is up for a row, it moves on to the next. */
export function answerAndAdvance(form: FormStore, fieldKey: string, value: DraftValue): void {
  playHaptic('selection');
  form.setValue(fieldKey, value);
  const state = form.state.getState();
  const typedKeys = listTypedRows(state).map((row) => row.key);
  const isEditing = state.activeFieldKey !== null && typedKeys.includes(state.activeFieldKey);
  if (isEditing && typedKeys.includes(fieldKey)) focusNextRow(form, fieldKey);
}

export function focusFirstMatch(form: FormStore): void {
  const [firstRow] = listTypedRows(form.state.getState());
  if (firstRow) form.focusField(firstRow.key, { isAnimated: false });
}

/** A product may be in several questions, so its first unanswered row is preferred. */
export function findScannedRow(state: FormState, scannedCode: string): ProductRow | undefined {
  const rows = listFormRows(selectVisibleQuestions(state))
    .filter(isProductRow)
    .filter((row) => matchesBarcode(row.product, scannedCode));
  return rows.find((row) => isBlankAnswer(findAnswer(state.values, row.key))) ?? rows[0];
}
