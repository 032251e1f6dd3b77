import { buildAttendance, buildCheckOut, buildPosition } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { assignVisit, createPlannedVisit, getReview } from '../../../test/factories';
import { buildMediaFields, createJpeg } from '../../../test/media';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

const START_MS = Date.now() - 3 * 3_600_000;
const getTimestamp = (minute) => new Date(START_MS + minute * 60_000).toISOString();

describe('attendance flags', () => {
  it.each([
    [{}, []],
    [{ isMockLocation: true }, ['mock_location']],
    [buildPosition(900), ['outside_geofence']],
    [{ lat: null, lng: null, accuracyM: null }, ['location_unavailable']],
    [{ isClockAdjusted: true }, ['clock_adjusted']],
    [{ isBackdated: true }, ['backdated_check_out']],
  ])('a check-out with %o gives %o', async (fields, expected) => {
    const { promoter, supervisor, visit } = await createPlannedVisit(api);

    await promoter.saveRecords('attendances', [buildCheckOut({ visitId: visit.id, ...fields })]);

    expect((await getReview(supervisor, visit)).flags).toEqual(expected);
  });
});

describe('impossible travel', () => {
  /** A check-out at minute 30, then a check-in at a store 48 km away at `arrivalMinute`. */
  async function createTravel(arrivalMinute, checkOutFields = {}) {
    const context = await createPlannedVisit(api);
    const { lat, lng } = buildPosition(48_040);
    const { visit: secondVisit } = await assignVisit(context, { store: { lat, lng } });
    const visitId = context.visit.id;
    await context.promoter.saveRecords('attendances', [
      buildAttendance({ visitId: secondVisit.id, lat, lng, at: getTimestamp(arrivalMinute) }),
      buildAttendance({ visitId, at: getTimestamp(0) }),
      buildCheckOut({ visitId, at: getTimestamp(30), ...checkOutFields }),
    ]);
    return { ...context, secondVisit };
  }

  it('flags the arrival, with the distance and the duration', async () => {
    const { supervisor, secondVisit } = await createTravel(35);

    expect((await getReview(supervisor, secondVisit)).flagObservations).toMatchObject([
      { flag: 'impossible_travel', distanceM: expect.closeTo(48_000, 0), durationMs: 300_000 },
    ]);
  });

  it('does not flag the departure', async () => {
    const { supervisor, visit } = await createTravel(35);

    expect((await getReview(supervisor, visit)).flags).toEqual([]);
  });

  it('does not flag travel below the speed limit', async () => {
    const { supervisor, secondVisit } = await createTravel(60);

    expect((await getReview(supervisor, secondVisit)).flags).toEqual([]);
  });

  it('skips a backdated check-out, whose time is not that of its fix', async () => {
    const { supervisor, secondVisit } = await createTravel(35, { isBackdated: true });

    expect((await getReview(supervisor, secondVisit)).flags).toEqual([]);
  });
});

describe('duplicate photos', () => {
  async function uploadSamePhoto(...contexts) {
    const bytes = await createJpeg();
    const mediaIds = [];
    for (const { promoter, visit } of contexts) {
      const fields = buildMediaFields();
      await promoter.uploadMedia(visit.id, fields, bytes);
      mediaIds.push(fields.id);
    }
    return mediaIds;
  }

  it("names the other visit when it is in the supervisor's team", async () => {
    const first = await createPlannedVisit(api, { store: { name: 'Alba Portales' } });
    const second = { ...first, ...(await assignVisit(first)) };

    const [, mediaId] = await uploadSamePhoto(first, second);

    expect(await getReview(first.supervisor, second.visit)).toMatchObject({
      flags: ['duplicate_photo'],
      photoMatches: [{ mediaId, visitId: first.visit.id, storeName: 'Alba Portales' }],
    });
  });

  it("reports a match in another team's visit without naming it", async () => {
    const [first, second] = [await createPlannedVisit(api), await createPlannedVisit(api)];

    const [, mediaId] = await uploadSamePhoto(first, second);

    const { flagObservations, photoMatches } = await getReview(second.supervisor, second.visit);
    expect(flagObservations).toEqual([{ flag: 'duplicate_photo', mediaIds: [mediaId] }]);
    expect(photoMatches).toEqual([]);
  });

  it('does not flag one photo used twice in the same visit', async () => {
    const context = await createPlannedVisit(api);

    await uploadSamePhoto(context, context);

    expect((await getReview(context.supervisor, context.visit)).flags).toEqual([]);
  });

  it('does not flag a photo whose copy was removed', async () => {
    const [first, second] = [await createPlannedVisit(api), await createPlannedVisit(api)];
    const [id] = await uploadSamePhoto(first, second);

    const record = { id, visitId: first.visit.id };
    await first.promoter.sendEntries([{ table: 'media_items', op: 'delete', record }]);

    expect((await getReview(second.supervisor, second.visit)).flags).toEqual([]);
  });
});
