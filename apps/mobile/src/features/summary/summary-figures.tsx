import type { DaySummary, Timestamp } from '@field-visit/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat, type DurationPart } from '@/i18n/use-format';
import { CoverageRing } from '@/ui/coverage-ring';
import { Icon } from '@/ui/icon';
import { Metric } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/theme';
import { CAPPED_FONT_SCALE, GUTTER, spacing } from '@/ui/tokens';

function Coverage({ visitedCount, plannedCount, percent }: DaySummary['coverage']) {
  const { t } = useTranslation();
  const values = { visitedCount, plannedCount, percent: useFormat().formatPercent(percent) };
  return (
    <CoverageRing
      doneCount={visitedCount}
      totalCount={plannedCount}
      label={t('summary.coverageLabel', values)}
    >
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
        {t('summary.coverage')}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
        {values.percent}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
        {t('summary.coverageCount', values)}
      </Text>
    </CoverageRing>
  );
}

/** A `Metric` whose units are set smaller than its numbers. */
function UnitMetric({ label, parts }: { label: string; parts: DurationPart[] }) {
  const text = parts.map(({ value, unit }) => `${value} ${unit}`).join(' ');
  return (
    <View accessible aria-label={`${label}, ${text}`}>
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
      <Row gap="xs" style={styles.wrapping}>
        {parts.map(({ value, unit }) => (
          <Text key={unit} variant="heading" isTabular>
            {value}
            <Text variant="label">{` ${unit}`}</Text>
          </Text>
        ))}
      </Row>
    </View>
  );
}

function ColumnPair({ first, second }: { first: ReactNode; second: ReactNode }) {
  return (
    <Row gap="sm" align="stretch">
      <Column isFlexible>{first}</Column>
      <Column isFlexible justify="center">
        {second}
      </Column>
    </Row>
  );
}

export function SummaryFigures({ summary }: { summary: DaySummary }) {
  const { t } = useTranslation();
  const { formatNumber, formatTime, splitDuration } = useFormat();
  const isNarrow = useIsNarrow();
  const { coverage, firstEntryAt, lastExitAt, permanenceMs, pendingSurveyCount: count } = summary;
  const formatOptionalTime = (at?: Timestamp) => (at ? formatTime(at) : t('format.noValue'));
  const pendingPart = { value: formatNumber(count), unit: t('summary.surveyUnit', { count }) };

  const firstEntry = (
    <Metric label={t('summary.firstEntry')} value={formatOptionalTime(firstEntryAt)} />
  );
  const lastExit = <Metric label={t('summary.lastExit')} value={formatOptionalTime(lastExitAt)} />;
  const totals = (
    <ColumnPair
      first={
        <UnitMetric label={t('summary.onSite')} parts={splitDuration(permanenceMs, 'minutes')} />
      }
      second={<UnitMetric label={t('summary.pending')} parts={[pendingPart]} />}
    />
  );

  return (
    <Column gap="md" style={styles.figures}>
      {isNarrow ? (
        <>
          <ColumnPair
            first={<Coverage {...coverage} />}
            second={
              <Column gap="md">
                {firstEntry}
                {lastExit}
              </Column>
            }
          />
          {totals}
        </>
      ) : (
        <Row gap="xl">
          <Coverage {...coverage} />
          <Column isFlexible gap="md">
            <ColumnPair first={firstEntry} second={lastExit} />
            {totals}
          </Column>
        </Row>
      )}
      {coverage.unplannedCount > 0 && (
        <Row gap="sm">
          <Icon source={CalendarPlus} size={16} color="textSecondary" />
          <Text variant="bodySmall" color="textSecondary">
            {t('unplannedVisit.count', { count: coverage.unplannedCount })}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
});
