import type { Geofence } from '@field-visit/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { buildGeofenceCircle } from '@/components/map/geofence-shapes';
import { StorePin } from '@/components/map/markers';
import type { MapRegion, MapViewProps } from '@/services/map';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { CAPPED_FONT_SCALE, MAP_SHADOW, radii, spacing } from '@/ui/tokens';

const MAX_PLACEMENT_SPAN_M = 4_000;
const MIN_SPAN_M = 100;
const MAX_SPAN_M = 8_000_000;
const ZOOM_FACTOR = 2.5;
// The map takes every touch, so it must leave some of the form in view to scroll by.
const WINDOW_HEIGHT_FRACTION = 0.3;
const MIN_MAP_HEIGHT = 220;

/** Further out, one pixel is too many metres: the user is still looking for the street. */
export function isPlacementZoom({ spanM }: MapRegion): boolean {
  return spanM <= MAX_PLACEMENT_SPAN_M;
}

interface PinMapProps {
  MapView: ComponentType<MapViewProps>;
  region: MapRegion;
  /** Undefined until the pin is placed. */
  geofence: Geofence | undefined;
  isLocating: boolean;
  onRegionChange: (region: MapRegion) => void;
  onLocate: () => void;
}

/** While it can be placed, the pin is drawn over the map's centre and the map moves under it. */
export function PinMap(props: PinMapProps) {
  const { MapView, region, geofence, isLocating, onRegionChange, onLocate } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  const { colors } = theme;
  const height = Math.max(MIN_MAP_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const isPlacing = isPlacementZoom(region);
  const hint = isPlacing
    ? { icon: Move, text: t('stores.map.moveHint') }
    : { icon: ZoomIn, text: t('stores.map.zoomHint') };
  const markers =
    geofence && !isPlacing ? [{ key: 'store', coordinates: geofence, content: <StorePin /> }] : [];

  function scaleSpan(factor: number): void {
    const spanM = Math.min(MAX_SPAN_M, Math.max(MIN_SPAN_M, region.spanM * factor));
    onRegionChange({ center: region.center, spanM });
  }

  return (
    <View
      style={[
        styles.frame,
        { height, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapView
          region={region}
          circle={geofence && buildGeofenceCircle(geofence, theme)}
          lines={[]}
          markers={markers}
          onRegionChange={onRegionChange}
        />
        {isPlacing && (
          <Column align="center" justify="center" style={styles.pinOverlay}>
            <StorePin />
          </Column>
        )}
      </View>
      <Row gap="sm" style={[styles.hint, { backgroundColor: colors.surfaceRaised }]}>
        <Icon source={isLocating ? LocateFixed : hint.icon} size={16} />
        <Text variant="chip" maxFontSizeMultiplier={CAPPED_FONT_SCALE} style={styles.hintText}>
          {isLocating ? t('location.locating') : hint.text}
        </Text>
      </Row>
      <Column gap="sm" style={styles.zoomButtons}>
        <IconButton
          variant="floating"
          icon={Plus}
          label={t('stores.map.zoomIn')}
          onPress={() => scaleSpan(1 / ZOOM_FACTOR)}
        />
        <IconButton
          variant="floating"
          icon={Minus}
          label={t('stores.map.zoomOut')}
          onPress={() => scaleSpan(ZOOM_FACTOR)}
        />
      </Column>
      <View style={styles.locateButton}>
        <IconButton
          variant="floating"
          icon={LocateFixed}
          label={t('stores.map.usePosition')}
          isDisabled={isLocating}
          onPress={onLocate}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  pinOverlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hint: {
    alignSelf: 'flex-start',
    minHeight: 32,
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    boxShadow: MAP_SHADOW,
    pointerEvents: 'none',
  },
  hintText: { flexShrink: 1 },
  // The bottom left corner holds the map provider's attribution.
  zoomButtons: { position: 'absolute', right: spacing.sm, bottom: 64 },
  locateButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
