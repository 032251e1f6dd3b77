import { findLastAttendance } from '@field-visit/domain';
import {
  buildAttendance,
  buildCheckOut,
  buildPosition,
  buildSample,
} from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, getReview, sendRecord } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();
const NO_FIX = { lat: null, lng: null, accuracyM: null };
const HOUR_MS = 3_600_000;

describe('syncing an attendance', () => {
  it('recomputes distanceM and inside from the coordinates', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const checkIn = buildAttendance({ visitId: visit.id, ...buildPosition(900), inside: true });

    await promoter.saveRecords('attendances', [checkIn]);

    const { attendances } = await getReview(promoter, visit);
    expect(attendances).toMatchObject([{ inside: false, distanceM: expect.closeTo(900) }]);
  });

  it('stores a replay once', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const checkIn = buildAttendance({ visitId: visit.id });
    await promoter.saveRecords('attendances', [checkIn, checkIn]);

    await promoter.saveRecords('attendances', [checkIn]);

    expect((await getReview(promoter, visit)).attendances).toHaveLength(1);
  });

  it('refuses a stored id with different client fields', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const checkIn = buildAttendance({ visitId: visit.id });
    await promoter.saveRecords('attendances', [checkIn]);

    const result = await sendRecord(promoter, 'attendances', { ...checkIn, accuracyM: 99 });

    expect(result.error).toMatchObject({
      code: 'record_conflict',
      details: { field: 'accuracyM' },
    });
  });

  it.each([
    ['check_out', 200],
    ['check_in', 400],
  ])('answers a %s without a fix with %d', async (type, expectedStatus) => {
    const { promoter, visit } = await createPlannedVisit(api);
    const attendance = buildAttendance({ visitId: visit.id, type, ...NO_FIX });

    expect((await sendRecord(promoter, 'attendances', attendance)).status).toBe(expectedStatus);
  });

  it('flags a device clock that is an hour ahead', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const sentAt = new Date(Date.now() + HOUR_MS).toISOString();

    await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })], { sentAt });

    expect((await getReview(promoter, visit)).flags).toEqual(['clock_adjusted']);
  });

  it('does not flag work that is merely sent late', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const at = new Date(Date.now() - 5 * HOUR_MS).toISOString();

    await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id, at })]);

    expect((await getReview(promoter, visit)).flags).toEqual([]);
  });

  it('is accepted and flagged at a cancelled visit', async () => {
    const { promoter, supervisor, visit } = await createPlannedVisit(api);
    await supervisor.saveRecords('visits', [{ ...visit, status: 'cancelled' }]);

    await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);

    expect(await getReview(supervisor, visit)).toMatchObject({
      visit: { status: 'cancelled' },
      flags: ['captured_after_cancellation'],
    });
  });

  it.each([
    { checkOutFields: { sequenceNumber: 2, at: '2027-01-13T08:00:00Z' } },
    { checkOutFields: { sequenceNumber: 1, at: '2027-01-13T08:00:00Z' } },
    { checkOutFields: { sequenceNumber: 1, at: '2027-01-13T10:00:00Z' } },
    { checkOutFields: { sequenceNumber: null, at: '2027-01-13T08:00:00Z' } },
    { checkOutFields: { sequenceNumber: null, at: '2027-01-13T11:00:00Z' } },
  ])('orders $checkOutFields as the phone does', async ({ checkOutFields }) => {
    const { promoter, visit } = await createPlannedVisit(api);
    const checkIn = buildAttendance({ visitId: visit.id, at: '2027-01-13T10:00:00Z' });
    const checkOut = buildCheckOut({ visitId: visit.id, ...checkOutFields });
    const isOpenOnPhone = findLastAttendance([checkIn, checkOut]) === checkIn;

    await Promise.all(
      [checkOut, checkIn].map((record) => sendRecord(promoter, 'attendances', record)),
    );

    const review = await getReview(promoter, visit);
    expect(review.visit.status).toBe(isOpenOnPhone ? 'in_progress' : 'checked_out');
  });
});

describe('syncing a permanence sample', () => {
  it('stores a replay once', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const sample = buildSample({ visitId: visit.id });
    await promoter.saveRecords('permanence_samples', [sample]);

    await promoter.saveRecords('permanence_samples', [sample]);

    expect((await getReview(promoter, visit)).permanenceSamples).toEqual([sample]);
  });
});
