import { sortAttendances, type Attendance, type VisitReview } from '@field-visit/domain';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitRegion, type Insets } from '@/components/map/fit-region';
import { GeofenceMap, isWithinMapRange } from '@/components/map/geofence-map';
import { MapLabel, STORE_PIN_INSETS } from '@/components/map/markers';
import { useFormat } from '@/i18n/use-format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { useTheme } from '@/ui/theme';
import { GUTTER, radii } from '@/ui/tokens';

export const MAP_HEIGHT = 200;

// An upper estimate, because a label is measured only after the map is drawn.
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_BASE_INSET = 42;
// The larger bottom inset keeps a label off the map provider's attribution.
const DOT_INSETS: Insets = { top: 24, right: 24, bottom: 44, left: 24 };

type LabelSide = 'left' | 'right';

function calculateInsets(label: string | undefined, labelSide: LabelSide): Insets {
  if (label === undefined) return DOT_INSETS;
  return { ...DOT_INSETS, [labelSide]: LABEL_BASE_INSET + label.length * LABEL_CHARACTER_WIDTH };
}

interface AttendanceMarkerProps {
  attendance: Attendance;
  label: string | undefined;
  labelSide: LabelSide;
}

function AttendanceMarker({
  attendance: { type, inside },
  label,
  labelSide,
}: AttendanceMarkerProps) {
  const { colors } = useTheme();
  const isCheckIn = type === 'check_in';
  const backgroundColor = inside ? colors.success : colors.warning;
  return (
    <Row gap="xs">
      <Row justify="flex-end" style={styles.side}>
        {label && labelSide === 'left' && <MapLabel text={label} />}
      </Row>
      <View style={[styles.dot, { backgroundColor, borderColor: colors.background }]}>
        <Icon source={isCheckIn ? LogIn : LogOut} size={14} color="background" />
      </View>
      <Row style={styles.side}>{label && labelSide === 'right' && <MapLabel text={label} />}</Row>
    </Row>
  );
}

export function ReviewMap({ review: { store, attendances } }: { review: VisitReview }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { scheme } = useTheme();
  const { width } = useWindowDimensions();
  const points = sortAttendances(attendances).flatMap((attendance) => {
    const { lat, lng } = attendance;
    return lat === null || lng === null ? [] : [{ attendance, lat, lng }];
  });
  // The check-in's label and the check-out's point away from each other, so neither is covered.
  const [firstPoint = store, ...laterPoints] = points;
  const isFirstPointWest = firstPoint.lng <= (laterPoints.at(-1) ?? store).lng;
  const firstLabelSide: LabelSide = isFirstPointWest ? 'left' : 'right';
  const laterLabelSide: LabelSide = isFirstPointWest ? 'right' : 'left';
  const markers = points.map(({ attendance, lat, lng }, index) => {
    const { id, type, at, utcOffsetMinutes } = attendance;
    // Labels of re-entries would cover each other. The timeline lists them all.
    const isLabelled = index === 0 || (index === points.length - 1 && type === 'check_out');
    const time = formatTime(at, utcOffsetMinutes);
    const label = isLabelled ? t(`review.marker.${type}`, { time }) : undefined;
    const labelSide = index === 0 ? firstLabelSide : laterLabelSide;
    return {
      key: `${id}/${label}/${labelSide}/${scheme}`,
      coordinates: { lat, lng },
      insets: calculateInsets(label, labelSide),
      content: <AttendanceMarker attendance={attendance} label={label} labelSide={labelSide} />,
    };
  });
  const fittedMarkers = [
    { coordinates: store, insets: STORE_PIN_INSETS },
    ...markers.filter(({ coordinates }) => isWithinMapRange(coordinates, store)),
  ];
  const region = fitRegion(store, fittedMarkers, { width, height: MAP_HEIGHT });
  return (
    <View style={styles.map}>
      <GeofenceMap geofence={store} markers={markers} points={points} region={region} />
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
