import { describe, expect, it } from 'vitest';
import { buildAttendance } from '../test/builders';
import { calculatePermanenceMs, deriveVisitStatus, findLastAttendance } from './attendance';

const toTimestamp = (time) => `2027-01-13T${time}:00.000Z`;

/** Each step is `[type, time]`, numbered in the given order. */
function buildAttendances(...steps) {
  return steps.map(([type, time], index) =>
    buildAttendance({ type, at: toTimestamp(time), sequenceNumber: index + 1 }),
  );
}

function calculateMinutes(attendances, time = '12:00') {
  return calculatePermanenceMs(attendances, new Date(toTimestamp(time))) / 60_000;
}

describe('calculatePermanenceMs', () => {
  it('adds every pair', () => {
    const attendances = buildAttendances(
      ['check_in', '10:00'],
      ['check_out', '10:30'],
      ['check_in', '11:00'],
      ['check_out', '11:05'],
    );

    expect(calculateMinutes(attendances)).toBe(35);
  });

  it('counts an open pair up to now', () => {
    expect(calculateMinutes(buildAttendances(['check_in', '10:00']), '10:24')).toBe(24);
  });

  it('adds no time for a second check-in during an open pair', () => {
    const attendances = buildAttendances(
      ['check_in', '10:00'],
      ['check_in', '10:10'],
      ['check_out', '10:30'],
    );

    expect(calculateMinutes(attendances)).toBe(30);
  });

  it('is zero when the clock moved back before the check-out', () => {
    expect(calculateMinutes(buildAttendances(['check_in', '10:00'], ['check_out', '08:30']))).toBe(
      0,
    );
  });
});

describe('findLastAttendance', () => {
  it('prefers the sequence number to the time', () => {
    const attendances = buildAttendances(['check_in', '10:00'], ['check_out', '08:30']);

    expect(findLastAttendance(attendances).type).toBe('check_out');
  });

  it('uses the time when a sequence number is absent', () => {
    const [checkIn, checkOut] = buildAttendances(['check_in', '10:00'], ['check_out', '10:30']);

    const lastAttendance = findLastAttendance([{ ...checkOut, sequenceNumber: null }, checkIn]);

    expect(lastAttendance.type).toBe('check_out');
  });
});

describe('deriveVisitStatus', () => {
  it.each([
    [false, null, 'planned'],
    [false, 'check_in', 'in_progress'],
    [false, 'check_out', 'checked_out'],
    [true, 'check_in', 'cancelled'],
  ])('for isCancelled=%s after %s is %s', (isCancelled, lastAttendanceType, expected) => {
    expect(deriveVisitStatus({ isCancelled, lastAttendanceType })).toBe(expected);
  });
});
