import {
  MAX_TRAVEL_SPEED_KMH,
  type AttendanceObservation,
  type FlagObservation,
  type VisitReview,
} from '@field-visit/domain';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { getFlagStatus } from '@/components/flag-statuses';
import { useFormat, type Formatters } from '@/i18n/use-format';
import { TextButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { findUtcOffsetMinutes } from './utc-offset';

const MINUTE_MS = 60_000;

interface FlagNote {
  sentence: string;
  otherVisitId?: string;
}

function describeAttendanceFlag(
  t: TFunction,
  { formatTime, formatDistance, formatDuration }: Formatters,
  observation: AttendanceObservation,
): string {
  const { attendanceType } = observation;
  const time = formatTime(observation.at, observation.utcOffsetMinutes);
  switch (observation.flag) {
    case 'mock_location':
      return t(`flag.mockLocation.${attendanceType}`, { time });
    case 'impossible_travel': {
      const { distanceM, durationMs } = observation;
      return t(`flag.impossibleTravel.${attendanceType}`, {
        time,
        distance: formatDistance(distanceM),
        duration: durationMs < MINUTE_MS ? t('flag.underOneMinute') : formatDuration(durationMs),
        speed: MAX_TRAVEL_SPEED_KMH,
      });
    }
    case 'outside_geofence':
      return t(`flag.outsideGeofence.${attendanceType}`, {
        time,
        distance: formatDistance(observation.distanceM),
        accuracy: formatDistance(observation.accuracyM),
      });
    case 'clock_adjusted': {
      const { clockOffsetMs } = observation;
      if (!clockOffsetMs) return t('flag.clockDiffered', { time });
      const duration = formatDuration(Math.round(Math.abs(clockOffsetMs) / MINUTE_MS) * MINUTE_MS);
      return t(clockOffsetMs > 0 ? 'flag.clockAhead' : 'flag.clockBehind', { time, duration });
    }
    case 'location_unavailable':
      return t('flag.locationUnavailable', { time });
    case 'backdated_check_out':
      return t('flag.backdatedCheckOut', { time });
  }
}

function listNotes(
  t: TFunction,
  formatters: Formatters,
  review: VisitReview,
  observation: FlagObservation,
): FlagNote[] {
  if (observation.flag === 'captured_after_cancellation') {
    return [{ sentence: t('flag.capturedAfterCancellation') }];
  }
  if (observation.flag !== 'duplicate_photo') {
    return [{ sentence: describeAttendanceFlag(t, formatters, observation) }];
  }
  const photos = review.mediaItems.filter(({ id }) => observation.mediaIds.includes(id));
  return photos.map(({ id, capturedAt }) => {
    const time = formatters.formatTime(capturedAt, findUtcOffsetMinutes(review));
    const match = review.photoMatches.find(({ mediaId }) => mediaId === id);
    if (!match) return { sentence: t('flag.duplicatePhoto', { time }) };
    const date = formatters.formatDate(match.planDate, 'short');
    const sentence = t('flag.duplicatePhotoOf', { time, date, store: match.storeName });
    return { sentence, otherVisitId: match.visitId };
  });
}

/** One sentence for each observation. It states the figures, and draws no conclusion. */
export function FlagNotes({ review }: { review: VisitReview }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  return review.flagObservations.flatMap((observation, observationIndex) =>
    listNotes(t, formatters, review, observation).map(({ sentence, otherVisitId }, noteIndex) => (
      <Row key={`${observationIndex}/${noteIndex}`} gap="sm" align="flex-start">
        <Icon source={getFlagStatus(t, observation.flag).icon} size={18} color="warning" />
        <Column isFlexible align="flex-start">
          <Text variant="bodySmall">{sentence}</Text>
          {otherVisitId && (
            <TextButton
              label={t('flag.openOtherVisit')}
              onPress={() => router.push(`/reviews/${otherVisitId}`)}
            />
          )}
        </Column>
      </Row>
    )),
  );
}
