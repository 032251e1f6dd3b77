import {
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  parseCoordinatePair,
  type Coordinates,
} from '@field-visit/domain';
import { buildValueError, requireRange, requireValue, RowError } from './cells';
import type { Cells } from './file/source-table';

// About one centimetre. A workbook holds binary fractions that a CSV of the same data rounds.
const STORED_DECIMAL_COUNT = 7;

// Spanish and Portuguese write west as O, and Portuguese writes east as L.
const AXES = {
  lat: { limit: 90, positiveLetters: 'N', negativeLetters: 'S' },
  lng: { limit: 180, positiveLetters: 'EL', negativeLetters: 'WO' },
};

const NUMBER = String.raw`(\d+(?:\.\d+)?(?:E[-+]?\d+)?)`;
/** -99.1557, 99.1557° W or 99°09'20.5"W, once spaces are removed and commas are points. */
const DEGREES_PATTERN = new RegExp(
  `^([-+]?)${NUMBER}(?:[°º](?:${NUMBER}['′’](?:${NUMBER}(?:["″”]|''))?)?)?([NSELWO]?)$`,
);
const RADIUS_PATTERN = new RegExp(String.raw`^${NUMBER}(?:M|MTS?|MET(?:ER|RE|RO)S)?\.?$`);

function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0.
  return Number(degrees.toFixed(STORED_DECIMAL_COUNT)) + 0;
}

/** Upper case, with no spaces, a decimal point and a plain minus sign. */
function normalizeNumberText(text: string): string {
  return text.toUpperCase().replace(/ /g, '').replace(/,/g, '.').replace(/[−–]/, '-');
}

function readDegrees(cells: Cells, field: keyof typeof AXES): number {
  const text = requireValue(field, cells[field] ?? null);
  const { limit, positiveLetters, negativeLetters } = AXES[field];
  const [, sign, degrees, minutes = '0', seconds = '0', letter = ''] =
    DEGREES_PATTERN.exec(normalizeNumberText(text)) ?? [];
  if (degrees === undefined || !(positiveLetters + negativeLetters).includes(letter)) {
    throw buildValueError('invalid', field, text);
  }
  const isNegative = sign === '-' || (letter !== '' && negativeLetters.includes(letter));
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return requireRange(field, isNegative ? -magnitude : magnitude, -limit, limit);
}

function readPair(text: string): Coordinates {
  const pair = parseCoordinatePair(text);
  if (!pair) throw buildValueError('invalid', 'coordinates', text);
  return pair;
}

/** From the latitude and longitude cells, or from one cell that holds both. */
export function readPosition(cells: Cells): Coordinates {
  const { lat, lng } =
    cells.coordinates !== undefined && cells.lat === undefined
      ? readPair(cells.coordinates)
      : { lat: readDegrees(cells, 'lat'), lng: readDegrees(cells, 'lng') };
  // Other systems export an unknown position as 0, 0.
  if (lat === 0 && lng === 0) throw new RowError({ code: 'missing', field: 'lat' });
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

export function readRadiusM({ radiusM: text }: Cells): number | null {
  if (text === undefined) return null;
  const [, numberText] = RADIUS_PATTERN.exec(normalizeNumberText(text)) ?? [];
  if (numberText === undefined) throw buildValueError('invalid', 'radiusM', text);
  // "1.000" and "1,000" can only be a thousand, because 1 is out of range.
  const radiusM = Math.round(Number(numberText.replace(/^1\.(\d{3})$/, '1$1')));
  return requireRange('radiusM', radiusM, MIN_RADIUS_M, MAX_RADIUS_M);
}
