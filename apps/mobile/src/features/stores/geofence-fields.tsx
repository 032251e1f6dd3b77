import {
  calculateDistanceM,
  formatCoordinatePair,
  parseCoordinatePair,
  type Coordinates,
  type Store,
} from '@field-visit/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { frameCircle } from '@/components/map/geofence-shapes';
import { useLocation } from '@/data/location/use-location';
import { useServices } from '@/services/context';
import type { MapRegion } from '@/services/map';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/text-field';
import { isPlacementZoom, PinMap } from './pin-map';
import { PositionProblem } from './position-problem';
import { RadiusSlider } from './radius-slider';
import type { StoreForm } from './use-store-form';

const CONTINENT_REGION: MapRegion = { center: { lat: 5, lng: -75 }, spanM: 8_000_000 };
const CITY_SPAN_M = 16_000;
// A zoom shifts the map's centre by rounding alone.
const MIN_PIN_MOVE_M = 1;

/** A new store is probably near the last one that was added. */
function getUnplacedRegion(stores: Store[]): MapRegion {
  if (stores.length === 0) return CONTINENT_REGION;
  const { lat, lng } = stores.reduce((latest, store) =>
    store.createdAt > latest.createdAt ? store : latest,
  );
  return { center: { lat, lng }, spanM: CITY_SPAN_M };
}

/** The pin, set from the map, the current position or typed coordinates, and its radius. */
export function GeofenceFields({ form, otherStores }: { form: StoreForm; otherStores: Store[] }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const location = useLocation();
  const { pin, positionText, radiusM } = form.draft;
  const [region, setRegion] = useState(() =>
    pin ? frameCircle({ ...pin, radiusM }) : getUnplacedRegion(otherStores),
  );

  function placePin({ lat, lng }: Coordinates): void {
    form.changeDraft({ pin: { lat, lng }, positionText: formatCoordinatePair({ lat, lng }) });
  }

  function moveMap(nextRegion: MapRegion): void {
    setRegion(nextRegion);
    const hasMoved = !pin || calculateDistanceM(pin, nextRegion.center) >= MIN_PIN_MOVE_M;
    if (hasMoved && isPlacementZoom(nextRegion)) placePin(nextRegion.center);
  }

  function typePosition(text: string): void {
    const typedPin = parseCoordinatePair(text);
    form.changeDraft({ pin: typedPin, positionText: text });
    if (typedPin) setRegion(frameCircle({ ...typedPin, radiusM }));
  }

  async function placePinAtPosition(): Promise<void> {
    const fix = (await location.locate())?.fix;
    if (!fix) return;
    placePin(fix);
    setRegion(frameCircle({ ...fix, radiusM }));
  }

  return (
    <>
      {MapView ? (
        <PinMap
          MapView={MapView}
          region={region}
          geofence={pin && { ...pin, radiusM }}
          isLocating={location.isLocating}
          onRegionChange={moveMap}
          onLocate={() => void placePinAtPosition()}
        />
      ) : (
        <Button
          variant="tonal"
          icon={LocateFixed}
          label={t(location.isLocating ? 'location.locating' : 'stores.map.usePosition')}
          isLoading={location.isLocating}
          onPress={() => void placePinAtPosition()}
        />
      )}
      {location.problem && <PositionProblem problem={location.problem} />}
      <TextField
        {...form.getInputProps('pin')}
        label={t('stores.position')}
        placeholder={t('stores.positionPlaceholder')}
        value={positionText}
        onChangeText={typePosition}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <RadiusSlider
        radiusM={radiusM}
        onChange={(nextRadiusM) => form.changeDraft({ radiusM: nextRadiusM })}
        onChangeEnd={(nextRadiusM) => {
          if (pin) setRegion(frameCircle({ ...pin, radiusM: nextRadiusM }));
        }}
      />
    </>
  );
}
