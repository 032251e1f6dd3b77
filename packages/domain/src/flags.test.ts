import { describe, expect, it } from 'vitest';
import { buildAttendance } from '../test/builders';
import { listVisitFlags } from './flags';

describe('listVisitFlags', () => {
  it.each([
    [{}, []],
    [{ inside: false }, ['outside_geofence']],
    [{ inside: null }, ['location_unavailable']],
    [{ isClockAdjusted: true }, ['clock_adjusted']],
    [{ inside: null, isBackdated: true }, ['backdated_check_out']],
  ])('for an attendance with %o gives %o', (fields, expected) => {
    const evidence = { visit: { status: 'checked_out' }, attendances: [buildAttendance(fields)] };

    expect(listVisitFlags(evidence)).toEqual(expected);
  });
});
