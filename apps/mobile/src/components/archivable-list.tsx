import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { SectionHeader } from '@/ui/headers';
import { spacing } from '@/ui/tokens';
import { LibraryList } from './library-list';

interface Archivable {
  id: string;
  archived: boolean;
}

const SECTION_ITEM = 'archived-section';

interface ArchivableListProps<Item> {
  records: readonly Item[];
  renderRow: (record: Item, hasDivider: boolean) => ReactElement;
  archivedTitle: string;
  describeCount: (count: number) => string;
  emptyState: ReactElement;
  query: SnapshotQuery<unknown>;
}

/** The active records, then the archived ones under a heading. */
export function ArchivableList<Item extends Archivable>({
  records,
  renderRow,
  archivedTitle,
  describeCount,
  emptyState,
  query,
}: ArchivableListProps<Item>) {
  const { items, archivedCount } = useMemo(() => {
    const archivedRecords = records.filter((record) => record.archived);
    const listItems: (Item | typeof SECTION_ITEM)[] = records.filter((record) => !record.archived);
    if (archivedRecords.length > 0) listItems.push(SECTION_ITEM);
    return { items: listItems.concat(archivedRecords), archivedCount: archivedRecords.length };
  }, [records]);

  return (
    <LibraryList
      query={query}
      data={items}
      keyExtractor={(item) => (item === SECTION_ITEM ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item, index }) =>
        item === SECTION_ITEM ? (
          <View style={index > 0 && styles.section}>
            <SectionHeader title={archivedTitle} trailing={describeCount(archivedCount)} />
          </View>
        ) : (
          renderRow(item, index > 0 && items[index - 1] !== SECTION_ITEM)
        )
      }
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.md } });
