import { parseInput, permanenceSampleSchema, type PermanenceSample } from '@field-visit/domain';
import { normalizeTimestamp, requireReplay, type CaptureTable } from './capture-table';

export const permanenceSampleTable: CaptureTable<PermanenceSample> = {
  name: 'permanence_samples',

  buildRow(record) {
    const { id, visitId, at, lat, lng, inside } = parseInput(permanenceSampleSchema, record);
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
