import type { Coordinates } from './entities';

// A fraction is required, because "19,39" could otherwise be one number or two.
const PAIR_PATTERN = /^\(?([-+]?\d{1,3}[.,]\d+)[,;\s]+([-+]?\d{1,3}[.,]\d+)\)?$/;
// About one metre.
const DISPLAYED_DECIMAL_COUNT = 5;

/** Parses "latitude, longitude" as map applications copy it, with decimal points or commas. */
export function parseCoordinatePair(text: string): Coordinates | undefined {
  const [, lat, lng] = PAIR_PATTERN.exec(text.trim().replace(/\u2212/g, '-')) ?? [];
  if (lat === undefined || lng === undefined) return undefined;
  const pair = { lat: Number(lat.replace(',', '.')), lng: Number(lng.replace(',', '.')) };
  return Math.abs(pair.lat) <= 90 && Math.abs(pair.lng) <= 180 ? pair : undefined;
}

export function formatCoordinatePair({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(DISPLAYED_DECIMAL_COUNT)}, ${lng.toFixed(DISPLAYED_DECIMAL_COUNT)}`;
}
