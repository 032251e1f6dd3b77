import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIST_CONTENT_STYLE } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { GUTTER, spacing } from '@/ui/tokens';
import { useSearch } from './use-search';

interface SearchListProps<Item> {
  label: string;
  items: readonly Item[];
  /** Must keep its identity. See `useSearch`. */
  getText: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
}

/** The searchable, virtualized body of a picker sheet. */
export function SearchList<Item extends { id: string }>({
  label,
  items,
  getText,
  renderItem,
}: SearchListProps<Item>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = useSearch(items, getText, searchText);
  return (
    <>
      <SearchField label={label} value={searchText} onChange={setSearchText} />
      <View style={styles.list}>
        <FlashList
          data={matches}
          keyExtractor={(item) => item.id}
          renderItem={renderItem}
          ListEmptyComponent={
            <Text color="textSecondary" isCentered style={styles.emptyText}>
              {t('assignments.noMatches')}
            </Text>
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -GUTTER, marginTop: -spacing.sm },
  emptyText: { paddingVertical: spacing.xxl },
});
