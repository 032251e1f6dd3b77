import type { PermanenceSample } from '@field-visit/domain';
import {
  booleanField,
  buildObjectField,
  compileParser,
  latitudeField,
  longitudeField,
  timestampField,
  uuidField,
} from '../../http/protocol-fields';
import { normalizeTimestamp, requireReplay, type CaptureTable } from './capture-table';

const sampleSchema = buildObjectField({
  id: uuidField,
  visitId: uuidField,
  at: timestampField,
  lat: latitudeField,
  lng: longitudeField,
  inside: booleanField,
});

export const permanenceSampleTable: CaptureTable<PermanenceSample, PermanenceSample> = {
  name: 'permanence_samples',
  parseRecord: compileParser(sampleSchema),

  buildRow({ id, visitId, at, lat, lng, inside }) {
    return { id, visitId, at: normalizeTimestamp(at), lat, lng, inside };
  },

  async reconcileRow(database, row) {
    const stored = await database
      .selectFrom('permanenceSamples')
      .selectAll()
      .where('id', '=', row.id)
      .executeTakeFirstOrThrow();
    requireReplay(stored, row, ['at', 'lat', 'lng', 'inside']);
  },
};
