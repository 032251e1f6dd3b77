import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VisitDetail } from '@/data/plan';
import { useFormat } from '@/i18n/use-format';
import { SectionHeader } from '@/ui/headers';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useHasLargeText } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { TimelineChart } from './timeline-chart';
import { listAttendanceSpans, listPlannedSpans, type AttendanceSpan } from './timeline-model';

/** `continuesVisit` replaces the store's name, which the row above already gives. */
function TimelineRow({ span, continuesVisit }: { span: AttendanceSpan; continuesVisit: boolean }) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormat();
  const hasLargeText = useHasLargeText();
  const { state, startMs, endMs, detail, isReentry } = span;
  const times = t(state === 'open' ? 'summary.openTimeRange' : 'summary.timeRange', {
    start: formatTime(startMs),
    end: formatTime(endMs),
  });
  const duration = formatDuration(endMs - startMs);
  const label = [
    times,
    detail.store.name,
    isReentry && t('summary.reentered'),
    duration,
    state === 'incomplete' && t('status.incomplete'),
  ];
  return (
    <Row
      accessible
      aria-label={label.filter(Boolean).join(', ')}
      align="flex-start"
      style={styles.row}
    >
      <Text
        variant="bodySmall"
        color="textSecondary"
        isTabular
        style={hasLargeText ? styles.stackedTimes : styles.times}
      >
        {times}
      </Text>
      <Row isFlexible gap="xs">
        {isReentry && <Icon source={CornerDownRight} size={16} color="textSecondary" />}
        <Text
          variant="bodySmall"
          color={continuesVisit ? 'textSecondary' : 'text'}
          style={styles.name}
        >
          {continuesVisit ? t('summary.reentered') : detail.store.name}
        </Text>
        {state === 'incomplete' && !continuesVisit && (
          <Icon source={CircleAlert} size={16} color="warning" />
        )}
      </Row>
      <Text variant="label" isTabular>
        {duration}
      </Text>
    </Row>
  );
}

export function Timeline({ details, now }: { details: VisitDetail[]; now: Date }) {
  const { t } = useTranslation();
  const attendanceSpans = listAttendanceSpans(details, now);
  const spans = [...listPlannedSpans(details), ...attendanceSpans];
  return (
    <View>
      <SectionHeader title={t('summary.timeline')} />
      {spans.length > 0 && <TimelineChart spans={spans} now={now} />}
      {attendanceSpans.map((span, index) => (
        <TimelineRow
          key={span.key}
          span={span}
          continuesVisit={attendanceSpans[index - 1]?.detail === span.detail}
        />
      ))}
      {attendanceSpans.length === 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t('summary.noEntries')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacing.md, paddingVertical: spacing.xs },
  times: { minWidth: 92 },
  stackedTimes: { width: '100%' },
  name: { flexShrink: 1 },
});
