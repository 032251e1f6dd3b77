import {
  calculatePermanenceMs,
  sortAttendances,
  type Attendance,
  type Timestamp,
  type VisitReview,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/data/use-clock';
import { useFormat, type Formatters } from '@/i18n/use-format';
import { SectionHeader } from '@/ui/headers';
import { RowTime } from '@/ui/list-row';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { listSubmissions } from './answer-texts';
import { findUtcOffsetMinutes } from './utc-offset';

const PERMANENCE_TICK_MS = 60_000;

interface TimelineEvent {
  id: string;
  at: Timestamp;
  time: string;
  title: string;
  detail: string;
  isWarning: boolean;
}

function describeLocation(t: TFunction, formatters: Formatters, attendance: Attendance): string {
  const { inside, distanceM } = attendance;
  if (distanceM === null) return t('review.noLocation');
  if (inside) return t('review.inside');
  return t('review.outside', { distance: formatters.formatDistance(distanceM) });
}

function listEvents(t: TFunction, formatters: Formatters, review: VisitReview): TimelineEvent[] {
  const attendanceEvents = sortAttendances(review.attendances).map((attendance, index) => {
    const checkInTitle = t(index === 0 ? 'review.checkedIn' : 'review.reEntered');
    return {
      id: attendance.id,
      at: attendance.at,
      time: formatters.formatTime(attendance.at, attendance.utcOffsetMinutes),
      title: attendance.type === 'check_in' ? checkInTitle : t('review.checkedOut'),
      detail: describeLocation(t, formatters, attendance),
      isWarning: !attendance.inside,
    };
  });
  const responseEvents = listSubmissions(review).map(({ response, template }) => ({
    id: response.id,
    at: response.submittedAt,
    time: formatters.formatTime(response.submittedAt, findUtcOffsetMinutes(review)),
    title: template.title,
    detail: t(response.revision > 1 ? 'review.edited' : 'status.submitted'),
    isWarning: false,
  }));
  return [...attendanceEvents, ...responseEvents].sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
}

interface EventRowProps {
  event: TimelineEvent;
  isFirst: boolean;
  isLast: boolean;
}

function EventRow({ event: { time, title, detail, isWarning }, isFirst, isLast }: EventRowProps) {
  const { colors } = useTheme();
  const line = { backgroundColor: colors.border };
  return (
    <Row accessible aria-label={[time, title, detail].join(', ')} gap="sm">
      <RowTime time={time} />
      <View style={styles.track}>
        <View style={[styles.line, !isFirst && line]} />
        <View
          style={[styles.dot, { backgroundColor: colors[isWarning ? 'warning' : 'success'] }]}
        />
        <View style={[styles.line, !isLast && line]} />
      </View>
      <Row isFlexible justify="space-between" style={styles.texts}>
        <Text variant="label" style={styles.shrinkable}>
          {title}
        </Text>
        <Text variant="bodySmall" color={isWarning ? 'warning' : 'textSecondary'}>
          {detail}
        </Text>
      </Row>
    </Row>
  );
}

function listFootnotes(t: TFunction, review: VisitReview, now: Date): string[] {
  const { attendances, permanenceSamples, visit } = review;
  if (attendances.length === 0) {
    const time = visit.plannedTime;
    return [time ? t('review.plannedFor', { time }) : t('review.notStarted')];
  }
  const footnotes: string[] = [];
  const sampleCount = permanenceSamples.length;
  const outsideCount = permanenceSamples.filter(({ inside }) => !inside).length;
  if (outsideCount > 0) footnotes.push(t('review.samplesOutside', { outsideCount, sampleCount }));
  else if (sampleCount > 0) footnotes.push(t('review.samplesInside', { count: sampleCount }));
  const ownOffsetMinutes = -now.getTimezoneOffset();
  if ((findUtcOffsetMinutes(review) ?? ownOffsetMinutes) !== ownOffsetMinutes) {
    footnotes.push(t('review.otherClock'));
  }
  return footnotes;
}

export function ReviewTimeline({ review }: { review: VisitReview }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const now = useNow(PERMANENCE_TICK_MS);
  const events = listEvents(t, formatters, review);
  const footnotes = listFootnotes(t, review, now);
  const duration = formatters.formatDuration(calculatePermanenceMs(review.attendances, now));
  return (
    <View>
      <SectionHeader
        title={t('review.timeline')}
        trailing={review.attendances.length > 0 && t('review.onSite', { duration })}
      />
      {events.map((event, index) => (
        <EventRow
          key={event.id}
          event={event}
          isFirst={index === 0}
          isLast={index === events.length - 1}
        />
      ))}
      {footnotes.length > 0 && (
        <Text variant="bodySmall" color="textSecondary" style={styles.footnotes}>
          {footnotes.join(' ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  texts: { flexWrap: 'wrap', columnGap: spacing.sm, paddingVertical: 6, paddingLeft: spacing.xs },
  shrinkable: { flexShrink: 1 },
  footnotes: { marginTop: spacing.xs },
});
