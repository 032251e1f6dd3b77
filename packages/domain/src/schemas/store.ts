import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_RADIUS_M, MIN_RADIUS_M } from '../limits';
import {
  buildIntegerSchema,
  buildObjectSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  latitudeSchema,
  longitudeSchema,
  uuidSchema,
} from './fields';

export const storeSchema = buildObjectSchema({
  id: uuidSchema.required(),
  name: buildRequiredTextSchema(MAX_NAME_LENGTH),
  chain: buildTextSchema(MAX_NAME_LENGTH).nullable(),
  code: buildTextSchema(MAX_NAME_LENGTH).nullable(),
  address: buildRequiredTextSchema(MAX_LABEL_LENGTH),
  lat: latitudeSchema.required(),
  lng: longitudeSchema.required(),
  radiusM: buildIntegerSchema(MIN_RADIUS_M, MAX_RADIUS_M).nullable(),
});
