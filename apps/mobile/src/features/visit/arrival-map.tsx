import { checkGeofence, offsetCoordinates, type Store } from '@field-visit/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { calculateMidpoint, GeofenceMap } from '@/components/map/geofence-map';
import { MapLabel, PositionDot } from '@/components/map/markers';
import type { Fix } from '@/data/location/acquire-fix';
import { useFormat } from '@/i18n/use-format';
import type { MapMarker } from '@/services/map';
import { IconButton } from '@/ui/button';
import { navigateBack } from '@/ui/headers';
import { useIsShort } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

interface ArrivalMapProps {
  store: Store;
  fix: Fix | undefined;
  onLocateAgain: () => void;
}

export function ArrivalMap({ store, fix, onLocateAgain }: ArrivalMapProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { top } = useSafeAreaInsets();
  const isShort = useIsShort();

  function buildLabelMarker(): MapMarker {
    const geofenceResult = fix && checkGeofence(fix, store);
    if (fix && geofenceResult?.inside === false) {
      const text = formatDistance(geofenceResult.distanceM);
      const content = <MapLabel text={text} isStrong />;
      return { key: `distance ${text}`, coordinates: calculateMidpoint(store, fix), content };
    }
    const text = formatDistance(store.radiusM);
    // On a small map, a label at the top of the circle would cover the pin.
    const coordinates = isShort
      ? offsetCoordinates(store, 0, store.radiusM)
      : offsetCoordinates(store, store.radiusM, 0);
    return { key: `radius ${text}`, coordinates, content: <MapLabel text={text} /> };
  }

  const positionMarkers = fix
    ? [{ key: 'position', coordinates: fix, content: <PositionDot /> }]
    : [];
  return (
    <View style={styles.map}>
      <GeofenceMap
        geofence={store}
        points={fix ? [fix] : []}
        markers={[buildLabelMarker(), ...positionMarkers]}
      />
      <View style={[styles.backButton, { top: top + spacing.sm }]}>
        <IconButton
          variant="floating"
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={navigateBack}
        />
      </View>
      {fix && (
        <View style={styles.locateButton}>
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label={t('location.locateAgain')}
            onPress={onLocateAgain}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The panel's rounded corners overlap the map.
  map: { flex: 1, minHeight: 180, marginBottom: -radii.sheet },
  backButton: { position: 'absolute', left: spacing.lg },
  locateButton: { position: 'absolute', right: spacing.lg, bottom: radii.sheet + spacing.lg },
});
