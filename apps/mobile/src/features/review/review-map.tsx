import { sortAttendances, type Attendance, type VisitReview } from '@field-visit/domain';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GeofenceMap } from '@/components/map/geofence-map';
import { MapLabel } from '@/components/map/markers';
import { useFormat } from '@/i18n/use-format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { useTheme } from '@/ui/theme';
import { GUTTER, radii } from '@/ui/tokens';

export const MAP_HEIGHT = 200;

interface AttendanceMarkerProps {
  attendance: Attendance;
  label: string | undefined;
}

/** A check-in is labelled on the left and a check-out on the right, so that both stay legible. */
function AttendanceMarker({ attendance: { type, inside }, label }: AttendanceMarkerProps) {
  const { colors } = useTheme();
  const isCheckIn = type === 'check_in';
  const backgroundColor = inside ? colors.success : colors.warning;
  return (
    <Row gap="xs">
      <Row justify="flex-end" style={styles.side}>
        {label && isCheckIn && <MapLabel text={label} />}
      </Row>
      <View style={[styles.dot, { backgroundColor, borderColor: colors.background }]}>
        <Icon source={isCheckIn ? LogIn : LogOut} size={14} color="background" />
      </View>
      <Row style={styles.side}>{label && !isCheckIn && <MapLabel text={label} />}</Row>
    </Row>
  );
}

export function ReviewMap({ review: { store, attendances } }: { review: VisitReview }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { scheme } = useTheme();
  const points = sortAttendances(attendances).flatMap((attendance) => {
    const { lat, lng } = attendance;
    return lat === null || lng === null ? [] : [{ attendance, lat, lng }];
  });
  const markers = points.map(({ attendance, lat, lng }, index) => {
    const { id, type, at, utcOffsetMinutes } = attendance;
    // Labels of re-entries would cover each other. The timeline lists them all.
    const isLabelled = index === 0 || (index === points.length - 1 && type === 'check_out');
    const time = formatTime(at, utcOffsetMinutes);
    const label = isLabelled ? t(`review.marker.${type}`, { time }) : undefined;
    return {
      key: `${id}/${label}/${scheme}`,
      coordinates: { lat, lng },
      content: <AttendanceMarker attendance={attendance} label={label} />,
    };
  });
  return (
    <View style={styles.map}>
      <GeofenceMap geofence={store} markers={markers} points={points} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, marginHorizontal: -GUTTER },
  // Equal sides keep the dot on the coordinates.
  side: { width: 120 },
  dot: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
