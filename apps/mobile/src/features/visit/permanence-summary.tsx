import { calculatePermanenceMs, pairAttendances, type Attendance } from '@field-visit/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getVisitStatus } from '@/components/statuses';
import type { VisitDetail } from '@/data/plan';
import { useNow } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/stack';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/theme';
import { CAPPED_FONT_SCALE, GUTTER, spacing } from '@/ui/tokens';

const OPEN_TICK_MS = 1000;
const CLOSED_TICK_MS = 3_600_000;

/** The only component that a timer tick re-renders. */
function PermanenceTimer({ attendances, isOpen }: Pick<VisitDetail, 'attendances' | 'isOpen'>) {
  const { t } = useTranslation();
  const { splitDuration, formatDuration } = useFormat();
  const permanenceMs = calculatePermanenceMs(
    attendances,
    useNow(isOpen ? OPEN_TICK_MS : CLOSED_TICK_MS),
  );
  return (
    <Row
      accessible
      aria-label={`${t('visit.timeOnSite')}, ${formatDuration(permanenceMs)}`}
      gap="lg"
    >
      {splitDuration(permanenceMs, isOpen ? 'seconds' : 'minutes').map(({ value, unit }) => (
        <Row key={unit} align="baseline" style={styles.durationPart}>
          <Text variant="timer" isTabular maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
            {value}
          </Text>
          <Text variant="heading" color="textSecondary" maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
            {unit}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function getSummaryKey(checkIn: Attendance, checkOut: Attendance | null) {
  if (!checkOut) return checkIn.inside ? 'checkedInInside' : 'checkedInOutside';
  if (checkOut.isBackdated) return 'checkedOutBackdated';
  if (checkOut.inside === null) return 'checkedOutUnlocated';
  return checkIn.inside && checkOut.inside ? 'checkedOutInside' : 'checkedOutOutside';
}

function LatestPairLine({ attendances }: { attendances: Attendance[] }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const pair = pairAttendances(attendances).at(-1);
  if (!pair) return null;
  const { checkIn, checkOut } = pair;
  const isInside = checkIn.inside && (!checkOut || checkOut.inside);
  const warningIcon = checkOut?.isBackdated ? ClockAlert : MapPinOff;
  return (
    <Row gap="sm">
      <Icon
        source={isInside ? MapPinCheck : warningIcon}
        size={16}
        color={isInside ? 'success' : 'warning'}
      />
      <Text variant="bodySmall" color="textSecondary" style={styles.pairText}>
        {t(`visit.${getSummaryKey(checkIn, checkOut)}`, {
          checkInTime: formatTime(checkIn.at),
          checkOutTime: checkOut && formatTime(checkOut.at),
        })}
      </Text>
    </Row>
  );
}

export function PermanenceSummary({ detail }: { detail: VisitDetail }) {
  const { t } = useTranslation();
  // On a narrow screen, the timer needs its whole line.
  const isNarrow = useIsNarrow();
  const statusChip = <StatusChip {...getVisitStatus(t, detail)} />;
  return (
    <Column style={styles.summary}>
      <Row justify="space-between" style={styles.labelRow}>
        <Text variant="bodySmall" color="textSecondary" aria-hidden>
          {t('visit.timeOnSite')}
        </Text>
        {isNarrow && statusChip}
      </Row>
      <Row justify="space-between" style={styles.timerRow}>
        <PermanenceTimer attendances={detail.attendances} isOpen={detail.isOpen} />
        {!isNarrow && statusChip}
      </Row>
      <LatestPairLine attendances={detail.attendances} />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTER, paddingTop: spacing.md },
  labelRow: { flexWrap: 'wrap' },
  timerRow: { flexWrap: 'wrap', marginBottom: spacing.xs },
  durationPart: { gap: 3 },
  pairText: { flex: 1 },
});
