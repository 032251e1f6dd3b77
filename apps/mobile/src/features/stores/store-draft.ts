import {
  DEFAULT_RADIUS_M,
  formatCoordinatePair,
  storeSchema,
  type Coordinates,
  type Store,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { listFormErrors } from '@/components/form-errors';

export interface StoreDraft {
  name: string;
  chain: string;
  code: string;
  address: string;
  /** As typed. `pin` is undefined while this is not a coordinate pair. */
  positionText: string;
  pin: Coordinates | undefined;
  radiusM: number;
}

export function createStoreDraft(store: Store | undefined): StoreDraft {
  return {
    name: store?.name ?? '',
    chain: store?.chain ?? '',
    code: store?.code ?? '',
    address: store?.address ?? '',
    positionText: store ? formatCoordinatePair(store) : '',
    pin: store && { lat: store.lat, lng: store.lng },
    radiusM: store?.radiusM ?? DEFAULT_RADIUS_M,
  };
}

export function toStoreFields({ name, chain, code, address, radiusM }: StoreDraft) {
  return {
    name: name.trim(),
    chain: chain.trim() || null,
    code: code.trim() || null,
    address: address.trim(),
    radiusM,
  };
}

const FIELDS_SCHEMA = storeSchema.omit(['id', 'lat', 'lng']);

/** The text for each invalid field, by its name in `StoreDraft`. */
export function listDraftErrors(t: TFunction, draft: StoreDraft, otherStores: Store[]) {
  const fields = toStoreFields(draft);
  const errors = listFormErrors(t, FIELDS_SCHEMA, fields);
  if (!draft.pin) {
    const isBlank = draft.positionText.trim() === '';
    errors.set('pin', t(isBlank ? 'stores.positionMissing' : 'stores.positionInvalid'));
  }
  const code = fields.code?.toLowerCase();
  const codeOwner = code && otherStores.find((store) => store.code?.toLowerCase() === code);
  if (codeOwner) errors.set('code', t('stores.codeTaken', { name: codeOwner.name }));
  return errors;
}
