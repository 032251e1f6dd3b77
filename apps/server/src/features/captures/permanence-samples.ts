import { permanenceSampleSchema, type PermanenceSample } from '@field-visit/domain';
import type { InferType } from 'yup';
import { normalizeTimestamp, requireReplay, type CaptureTable } from './capture-table';

export const permanenceSampleTable: CaptureTable<
  PermanenceSample,
  InferType<typeof permanenceSampleSchema>
> = {
  name: 'permanence_samples',
  schema: permanenceSampleSchema,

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
