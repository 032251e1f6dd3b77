import {
  formatColumnLetters,
  IMPORT_FIELDS,
  type AppImportKind,
  type ColumnMapping,
  type ImportField,
  type ImportLayout,
  type ImportOptions,
} from '@field-visit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '@/ui/action-bar';
import { SheetHeading } from '@/ui/bottom-sheet';
import { Button } from '@/ui/button';
import { ScreenScrollView } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { getFieldLabel } from './import-texts';

interface ColumnFormProps {
  kind: AppImportKind;
  layout: ImportLayout;
  onSubmit: (options: ImportOptions) => void;
}

/** Corrects which sheet is read, and which column holds each field. */
export function ColumnForm({ kind, layout, onSubmit }: ColumnFormProps) {
  const { t } = useTranslation();
  const { columns, sheetName, sheetNames, unresolvedFields } = layout;
  const causes = new Map(unresolvedFields.map(({ field, cause }) => [field, cause]));
  // An unresolved field starts with no choice, so that leaving it out must be chosen too.
  const [mapping, setMapping] = useState<ColumnMapping>(() => ({
    ...layout.mapping,
    ...Object.fromEntries(unresolvedFields.map(({ field }) => [field, undefined])),
  }));
  const fields: ImportField[] = [
    ...causes.keys(),
    ...IMPORT_FIELDS[kind].filter((field) => !causes.has(field)),
  ];
  const columnOptions = [
    { value: null, label: t('imports.columns.none') },
    ...columns.map(({ header }, index) => ({
      value: index,
      label: t('imports.columns.option', { letters: formatColumnLetters(index), header }),
    })),
  ];

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <SheetHeading title={t('imports.columns.heading')} message={t('imports.columns.message')} />
        {sheetNames.length > 1 && (
          <Select
            label={t('imports.columns.sheet')}
            options={sheetNames.map((name) => ({ value: name, label: name }))}
            value={sheetName}
            onSelect={(name) => onSubmit({ sheetName: name })}
          />
        )}
        {fields.map((field) => {
          const cause = mapping[field] === undefined ? causes.get(field) : undefined;
          const example = columns[mapping[field] ?? -1]?.example;
          return (
            <Column key={field} gap="xs">
              <Select<number | null>
                label={getFieldLabel(t, field)}
                options={columnOptions}
                value={mapping[field]}
                placeholder={t('imports.columns.placeholder')}
                error={cause && t(`imports.columns.${cause}`)}
                onSelect={(index) => setMapping({ ...mapping, [field]: index })}
              />
              {!!example && (
                <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
                  {t('imports.columns.example', { example })}
                </Text>
              )}
            </Column>
          );
        })}
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('imports.columns.confirm')}
          onPress={() => onSubmit({ sheetName, mapping })}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.md } });
