import type { CalendarDate, PromoterCoverage } from '@field-visit/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSearch } from '@/components/use-search';
import { useUserRuntime } from '@/data/contexts';
import { TextButton } from '@/ui/button';
import { SectionHeader } from '@/ui/headers';
import { ScreenScrollView } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SummaryBackdrop } from '@/ui/summary-scroll-view';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { GUTTER, spacing } from '@/ui/tokens';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import type { AttentionItem } from './attention-items';
import { OrderButton, sortPromoters, type PromoterOrder } from './promoter-order';
import { AttentionRow, PromoterRow, ReportsLink } from './team-rows';

const COLLAPSED_ITEM_COUNT = 4;
const MIN_SEARCHABLE_COUNT = 13;

type ListItem =
  | { type: 'attention'; key: string; item: AttentionItem; index: number }
  | { type: 'promoter'; key: string; promoter: PromoterCoverage; index: number }
  | { type: 'reports' | 'promoters-header'; key: string };

interface TeamListProps {
  /** Full-bleed, and scrolls with the list. */
  summary: ReactElement;
  banner: ReactElement;
  attentionItems: AttentionItem[];
  promoters: PromoterCoverage[];
  date: CalendarDate;
  today: CalendarDate;
}

const getName = (promoter: PromoterCoverage) => promoter.fullName;

export function TeamList({ summary, banner, attentionItems, promoters, ...dates }: TeamListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshControl = usePullToRefresh(useUserRuntime().refreshSnapshots, 'onBrandSecondary');
  const [isExpanded, setIsExpanded] = useState(false);
  const [order, setOrder] = useState<PromoterOrder>('coverage');
  const [searchText, setSearchText] = useState('');
  const matches = useSearch(promoters, getName, searchText);
  const count = attentionItems.length;
  const hasVisits = promoters.some(({ plannedCount }) => plannedCount > 0);

  const items: ListItem[] = [
    ...attentionItems
      .slice(0, isExpanded ? count : COLLAPSED_ITEM_COUNT)
      .map((item, index) => ({ type: 'attention', key: item.key, item, index }) as const),
    { type: 'reports', key: 'reports' },
    { type: 'promoters-header', key: 'promoters-header' },
    ...sortPromoters(matches, order).map(
      (promoter, index) =>
        ({ type: 'promoter', key: promoter.promoterId, promoter, index }) as const,
    ),
  ];

  function renderContent(item: ListItem) {
    switch (item.type) {
      case 'attention':
        return <AttentionRow item={item.item} hasDivider={item.index > 0} />;
      case 'reports':
        return <ReportsLink />;
      case 'promoter':
        return <PromoterRow promoter={item.promoter} hasDivider={item.index > 0} {...dates} />;
      case 'promoters-header':
        return (
          <View style={styles.section}>
            <SectionHeader
              title={t('team.promoters')}
              trailing={<OrderButton order={order} onSelect={setOrder} />}
            />
            {(promoters.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
              <SearchField label={t('team.search')} value={searchText} onChange={setSearchText} />
            )}
            {matches.length === 0 && (
              <Text color="textSecondary" style={styles.noMatches}>
                {t('team.noMatches')}
              </Text>
            )}
          </View>
        );
    }
  }

  const attentionControl =
    count > COLLAPSED_ITEM_COUNT ? (
      <TextButton
        label={isExpanded ? t('team.showFewer') : t('team.showAll', { count })}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    ) : (
      count > 0 && t('team.attentionCount', { count })
    );
  return (
    <SummaryBackdrop>
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <View style={styles.gutters}>{renderContent(item)}</View>}
        ListHeaderComponent={
          <>
            {summary}
            <View style={[styles.gutters, styles.section]}>
              {banner}
              <SectionHeader title={t('team.attention')} trailing={attentionControl} />
              {count === 0 && (
                <Text variant="bodySmall" color="textSecondary">
                  {t(hasVisits ? 'team.noAttention' : 'team.noVisits')}
                </Text>
              )}
            </View>
          </>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        renderScrollComponent={ScreenScrollView}
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { backgroundColor: colors.background }]}
        refreshControl={refreshControl}
      />
    </SummaryBackdrop>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  gutters: { paddingHorizontal: GUTTER },
  section: { paddingTop: spacing.sm },
  noMatches: { paddingVertical: spacing.xxl },
});
