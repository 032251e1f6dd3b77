import { describe, expect, it } from 'vitest';
import { buildAttendance, buildPosition } from '../test/builders';
import { listFlagObservations, listVisitFlags } from './flags';

function buildEvidence(attendanceFields = {}, fields = {}) {
  return {
    isCancelled: false,
    attendances: [buildAttendance({ previousPosition: null, ...attendanceFields })],
    duplicatePhotoIds: [],
    ...fields,
  };
}

function buildTravelEvidence({ distanceM, minuteCount, accuracyM = 10 }) {
  const at = '2027-01-13T16:00:00.000Z';
  return buildEvidence({
    ...buildPosition(distanceM, accuracyM),
    at: new Date(Date.parse(at) + minuteCount * 60_000).toISOString(),
    previousPosition: { ...buildPosition(0, accuracyM), at },
  });
}

const listFlags = (evidence) => listVisitFlags(listFlagObservations(evidence));

describe('listFlagObservations', () => {
  it.each([
    [{}, []],
    [{ inside: false }, ['outside_geofence']],
    [{ inside: null }, ['location_unavailable']],
    [{ isClockAdjusted: true }, ['clock_adjusted']],
    [{ inside: null, isBackdated: true }, ['backdated_check_out']],
    [{ isMockLocation: true }, ['mock_location']],
    [{ isMockLocation: null }, []],
  ])('for an attendance with %o gives %o', (fields, expected) => {
    expect(listFlags(buildEvidence(fields))).toEqual(expected);
  });

  it.each([
    [{ distanceM: 20_000, minuteCount: 6 }, []],
    [{ distanceM: 20_100, minuteCount: 6 }, ['impossible_travel']],
    [{ distanceM: 1010, minuteCount: 0 }, []],
    [{ distanceM: 1030, minuteCount: 0 }, ['impossible_travel']],
    [{ distanceM: 1300, minuteCount: 0, accuracyM: 200 }, []],
  ])('for travel of %o gives %o', (travel, expected) => {
    expect(listFlags(buildTravelEvidence(travel))).toEqual(expected);
  });

  it('reports the distance and duration of impossible travel', () => {
    const evidence = buildTravelEvidence({ distanceM: 48_000, minuteCount: 5 });

    expect(listFlagObservations(evidence)).toMatchObject([
      { distanceM: expect.closeTo(48_000, 0), durationMs: 300_000, attendanceType: 'check_in' },
    ]);
  });

  it('flags a cancelled visit that has an attendance', () => {
    const evidence = buildEvidence({}, { isCancelled: true });

    expect(listFlags(evidence)).toEqual(['captured_after_cancellation']);
  });
});
