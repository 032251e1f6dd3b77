import type { WeekCoverage } from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { CAPPED_FONT_SCALE, radii, spacing } from '@/ui/tokens';

const BAR_HEIGHT = 96;
const LABEL_PROPS = { isCentered: true, maxFontSizeMultiplier: CAPPED_FONT_SCALE };

function WeekBar({ week, isCurrent }: { week: WeekCoverage; isCurrent: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatNumber, formatPercent } = useFormat();
  const date = formatDate(week.startDate, 'dayAndMonthShort');
  const percent = formatPercent(week.percent);
  const counts = {
    visited: formatNumber(week.visitedCount),
    planned: formatNumber(week.plannedCount),
  };
  const fill = isCurrent ? colors.primary : colors.onBrandSuccess;
  return (
    <Column
      accessible
      aria-label={t('reports.weekLabel', { date, percent, ...counts })}
      isFlexible
      gap="sm"
    >
      <Text variant="subheading" color="onBrand" isTabular {...LABEL_PROPS}>
        {percent}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.brandRaised }]}>
        <View style={{ height: `${week.percent ?? 0}%`, backgroundColor: fill }} />
      </View>
      <View>
        <Text variant="caption" color="onBrandSecondary" isTabular {...LABEL_PROPS}>
          {t('reports.weekCount', counts)}
        </Text>
        <Text variant="caption" color="onBrand" {...LABEL_PROPS}>
          {isCurrent ? t('reports.thisWeek') : date}
        </Text>
      </View>
    </Column>
  );
}

export function CoverageTrend({ weeks }: { weeks: WeekCoverage[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="md" style={[styles.card, { backgroundColor: colors.brand }]}>
      <Text variant="subheading" color="onBrand" role="heading">
        {t('reports.trendTitle')}
      </Text>
      <Row gap="xs" align="flex-start">
        {weeks.map((week, index) => (
          <WeekBar key={week.startDate} week={week} isCurrent={index === weeks.length - 1} />
        ))}
      </Row>
      <Text variant="caption" color="onBrandSecondary">
        {t('reports.trendNote')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
  track: {
    alignSelf: 'center',
    justifyContent: 'flex-end',
    width: 44,
    height: BAR_HEIGHT,
    borderRadius: radii.chip,
    overflow: 'hidden',
  },
});
