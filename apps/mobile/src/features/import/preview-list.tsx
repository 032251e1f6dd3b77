import type { AppImportKind, ImportPreview, ImportRow, ImportStatus } from '@field-visit/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getStatus } from '@/components/statuses';
import { useFormat } from '@/i18n/use-format';
import { SectionHeader } from '@/ui/headers';
import { ListRow } from '@/ui/list-row';
import { LIST_CONTENT_STYLE } from '@/ui/screen';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { describeRow } from './import-texts';
import { PreviewSummary } from './preview-summary';

const SECTIONS: { name: 'problem' | 'ready' | 'unchanged'; statuses: ImportStatus[] }[] = [
  { name: 'problem', statuses: ['problem'] },
  { name: 'ready', statuses: ['updated', 'new'] },
  { name: 'unchanged', statuses: ['unchanged'] },
];

type Item =
  | { type: 'header'; name: (typeof SECTIONS)[number]['name']; count: number }
  | { type: 'row'; row: ImportRow; hasDivider: boolean }
  | { type: 'unlisted'; count: number };

function listItems({ rows, counts }: ImportPreview): Item[] {
  return SECTIONS.flatMap(({ name, statuses }): Item[] => {
    const count = statuses.reduce((sum, status) => sum + counts[status], 0);
    if (count === 0) return [];
    const sectionRows = statuses.flatMap((status) => rows.filter((row) => row.status === status));
    const unlistedCount = count - sectionRows.length;
    return [
      { type: 'header', name, count },
      ...sectionRows.map((row, index): Item => ({ type: 'row', row, hasDivider: index > 0 })),
      ...(unlistedCount > 0 ? [{ type: 'unlisted', count: unlistedCount } as const] : []),
    ];
  });
}

interface PreviewRowProps {
  kind: AppImportKind;
  row: ImportRow;
  hasDivider: boolean;
}

function PreviewRow({ kind, row, hasDivider }: PreviewRowProps) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { rowNumber } = row;
  const title = String(row.values.name ?? t('imports.unnamedRow'));
  const subtitle = describeRow(t, formatters, kind, row);
  const status = row.status === 'unchanged' ? undefined : getStatus(t, row.status);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      subtitleColor={row.problem ? 'danger' : 'textSecondary'}
      leading={
        <Text variant="bodySmall" color="textSecondary" style={styles.rowNumber}>
          {rowNumber}
        </Text>
      }
      status={status}
      hasDivider={hasDivider}
      accessibilityLabel={[t('imports.rowNumber', { rowNumber }), title, subtitle, status?.label]
        .filter(Boolean)
        .join(', ')}
    />
  );
}

interface PreviewListProps {
  kind: AppImportKind;
  preview: ImportPreview;
  onEditColumns: (() => void) | undefined;
}

export function PreviewList({ kind, preview, onEditColumns }: PreviewListProps) {
  const { t } = useTranslation();
  const items = useMemo(() => listItems(preview), [preview]);

  function renderItem({ item }: { item: Item }) {
    switch (item.type) {
      case 'header':
        return (
          <SectionHeader
            title={t(`imports.${item.name}Section`)}
            trailing={t('imports.rowCount', { count: item.count })}
          />
        );
      case 'row':
        return <PreviewRow kind={kind} row={item.row} hasDivider={item.hasDivider} />;
      case 'unlisted':
        return (
          <Text variant="bodySmall" color="textSecondary" style={styles.unlisted}>
            {t('imports.unlistedRows', { count: item.count })}
          </Text>
        );
    }
  }

  return (
    <FlashList
      data={items}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={<PreviewSummary preview={preview} onEditColumns={onEditColumns} />}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  rowNumber: { minWidth: 20, fontVariant: ['tabular-nums'] },
  unlisted: { paddingVertical: spacing.md },
});
