import {
  calculateDistanceM,
  DEFAULT_RADIUS_M,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  type Store,
} from '@field-visit/domain';
import { readCode, readRequiredText, readText } from './cells';
import type { Cells } from './file/source-table';
import { readPosition, readRadiusM } from './geofence-cells';
import { mergeCode, type Identity } from './record-index';

// The app shows, and so users copy, coordinates rounded to about a metre.
const MIN_POSITION_CHANGE_M = 1;

export type StoreFields = Pick<
  Store,
  'name' | 'address' | 'lat' | 'lng' | 'code' | 'chain' | 'radiusM'
>;

export function getStoreIdentity(store: Pick<Store, 'name' | 'address' | 'code'>): Identity {
  return { identifiers: [store.code], description: [store.name, store.address] };
}

export function readStore(cells: Cells) {
  return {
    name: readRequiredText(cells, 'name', MAX_NAME_LENGTH),
    address: readRequiredText(cells, 'address', MAX_LABEL_LENGTH),
    ...readPosition(cells),
    code: readCode(cells, 'code', MAX_NAME_LENGTH),
    chain: readText(cells, 'chain', MAX_NAME_LENGTH),
    radiusM: readRadiusM(cells),
  };
}

/** A blank cell never erases a stored value. */
export function mergeStore(
  fields: ReturnType<typeof readStore>,
  stored: StoreFields | undefined,
): StoreFields {
  const isPositionKept = stored && calculateDistanceM(fields, stored) < MIN_POSITION_CHANGE_M;
  const { lat, lng } = isPositionKept ? stored : fields;
  return {
    name: fields.name,
    address: fields.address,
    lat,
    lng,
    code: mergeCode(fields.code, stored?.code ?? null),
    chain: fields.chain ?? stored?.chain ?? null,
    radiusM: fields.radiusM ?? stored?.radiusM ?? DEFAULT_RADIUS_M,
  };
}
