import type { Coordinates } from '@field-visit/domain';
import { Linking, Platform } from 'react-native';

/** Android offers every installed app that handles `geo:`, and rejects if there is none. */
export async function openDirections({ lat, lng }: Coordinates): Promise<void> {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}`
      : `geo:${destination}?q=${destination}`,
  );
}
