import type { CalendarDate, PromoterCoverage } from '@field-visit/domain';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { openPromoterDay } from '@/components/navigation';
import { useFormat } from '@/i18n/use-format';
import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { buildSegments, SegmentedProgress } from '@/ui/progress';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { AttentionItem } from './attention-items';
import { describeLastSync } from './last-sync-text';

const LEADING_COLUMN_WIDTH = 52;

export function ReportsLink() {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={[t('reports.title'), t('reports.entrySubtitle')].join(', ')}
      fill="surface"
      pressedFill="border"
      onPress={() => router.navigate('/reports')}
      style={styles.reportsLink}
    >
      <Icon source={ChartColumn} />
      <Column isFlexible>
        <Text variant="bodyStrong">{t('reports.title')}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('reports.entrySubtitle')}
        </Text>
      </Column>
      <Icon source={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}

export function AttentionRow({ item, hasDivider }: { item: AttentionItem; hasDivider: boolean }) {
  const { t } = useTranslation();
  const { icon, tone, label, promoterName, storeName, note, time } = item;
  // On a narrow screen one line never holds both names, and would wrap inside one of them.
  const subtitle = useIsNarrow()
    ? `${promoterName}\n${storeName}`
    : t('team.visitNames', { promoter: promoterName, store: storeName });
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={label}
      subtitle={subtitle}
      value={time}
      hasWideSubtitle
      hasDivider={hasDivider}
      accessibilityLabel={[label, subtitle, note, time].filter(Boolean).join(', ')}
      onPress={item.open}
    >
      {note !== undefined && (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2} style={styles.note}>
          {note}
        </Text>
      )}
    </ListRow>
  );
}

interface PromoterRowProps {
  promoter: PromoterCoverage;
  date: CalendarDate;
  today: CalendarDate;
  hasDivider: boolean;
}

export function PromoterRow({ promoter, date, today, hasDivider }: PromoterRowProps) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { width } = useWindowDimensions();
  const { promoterId, fullName, visitedCount, plannedCount, unplannedCount } = promoter;
  const percent = formatters.formatPercent(promoter.percent);
  const subtitle = [
    describeLastSync(t, formatters, promoter.lastSyncAt, today),
    unplannedCount > 0 && t('team.count.unplanned', { count: unplannedCount }),
  ]
    .filter(Boolean)
    .join('\n');
  const visited = t('team.visitedCount', { visitedCount, plannedCount });
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={subtitle}
      trailing={
        <Column gap="xs" style={{ minWidth: width / 4 }}>
          <Row gap="sm" justify="space-between">
            <Text variant="bodySmall" color="textSecondary" isTabular>
              {t('team.fraction', { visitedCount, plannedCount })}
            </Text>
            <Text variant="label" isTabular>
              {percent}
            </Text>
          </Row>
          <Row>
            <SegmentedProgress segments={buildSegments(visitedCount, Math.max(1, plannedCount))} />
          </Row>
        </Column>
      }
      hasDivider={hasDivider}
      accessibilityLabel={[fullName, visited, percent, subtitle].join(', ')}
      onPress={() => openPromoterDay(promoterId, date)}
    />
  );
}

const styles = StyleSheet.create({
  reportsLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  note: { marginTop: -spacing.xs, marginLeft: LEADING_COLUMN_WIDTH },
});
