import type { DayCounts } from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getStatus } from '@/components/statuses';
import { useFormat } from '@/i18n/use-format';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { GUTTER, radii, spacing } from '@/ui/tokens';

function listSegments({ plannedCount, visitedCount, inProgressCount, missedCount }: DayCounts) {
  return [
    { name: 'done', color: 'success', count: visitedCount - inProgressCount },
    { name: 'inProgress', color: 'primary', count: inProgressCount },
    { name: 'notVisited', color: 'warning', count: missedCount },
    { name: 'planned', color: 'textSecondary', count: plannedCount - visitedCount - missedCount },
  ] as const;
}

/** The headline figure, its bar and its legend. Goes inside a `SummaryHeader`. */
export function CoverageSummary({ counts }: { counts: DayCounts }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { colors } = useTheme();
  const { visitedCount, plannedCount, unplannedCount, percent } = counts;
  const segments = listSegments(counts).filter(({ count }) => count > 0);
  const legend = [
    ...segments,
    { name: 'unplanned', color: 'info', count: unplannedCount } as const,
  ].filter(({ count }) => count > 0);

  return (
    <Column gap="sm" style={styles.summary}>
      <Row align="baseline" justify="space-between" style={styles.wrapping}>
        <Row accessible gap="sm" align="baseline">
          <Text variant="display" isTabular>
            {formatPercent(percent)}
          </Text>
          <Text variant="label">{t('team.coverage')}</Text>
        </Row>
        <Text variant="bodySmall" color="textSecondary">
          {t('team.visitedCount', { visitedCount, plannedCount })}
        </Text>
      </Row>
      <View aria-hidden style={styles.bar}>
        {segments.length === 0 && (
          <View style={[styles.segment, { backgroundColor: colors.border }]} />
        )}
        {segments.map(({ name, color, count }) => {
          const backgroundColor = colors[name === 'planned' ? 'border' : color];
          return <View key={name} style={[styles.segment, { flexGrow: count, backgroundColor }]} />;
        })}
      </View>
      {legend.length > 0 && (
        <Row style={styles.wrapping}>
          {legend.map(({ name, color, count }) => (
            <Row key={name} gap="xs">
              <Icon source={getStatus(t, name).icon} size={16} color={color} />
              <Text variant="bodySmall" isTabular>
                {t(`team.count.${name}`, { count })}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  wrapping: { flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flexGrow: 1, flexBasis: 8, height: 8, borderRadius: radii.pill },
});
