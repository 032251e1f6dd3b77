import type { Attendance, AttendanceType, VisitStatus } from './entities';

export const PERMANENCE_SAMPLE_INTERVAL_MS = 10 * 60_000;
const MAX_CLOCK_OFFSET_MS = 10 * 60_000;

/** The fields that pairing depends on. */
export type AttendanceTiming = Pick<Attendance, 'type' | 'sequenceNumber' | 'at'>;

interface AttendancePair<Item = Attendance> {
  checkIn: Item;
  checkOut: Item | null;
}

/**
 * Orders one visit's attendances by `sequenceNumber`, then by `at`. If any number is absent, all
 * go by `at`. The database trigger `update_last_attendance_type` applies the same order.
 */
export function sortAttendances<Item extends AttendanceTiming>(
  attendances: readonly Item[],
): Item[] {
  const isNumbered = attendances.every((attendance) => attendance.sequenceNumber !== null);
  return [...attendances].sort(
    (first, second) =>
      (isNumbered ? Number(first.sequenceNumber) - Number(second.sequenceNumber) : 0) ||
      Date.parse(first.at) - Date.parse(second.at) ||
      Number(first.type === 'check_out') - Number(second.type === 'check_out'),
  );
}

/** A check-in during an open pair, and a check-out with no open pair, are ignored. */
export function pairAttendances<Item extends AttendanceTiming>(
  attendances: readonly Item[],
): AttendancePair<Item>[] {
  const pairs: AttendancePair<Item>[] = [];
  for (const attendance of sortAttendances(attendances)) {
    const lastPair = pairs.at(-1);
    const isOpen = lastPair?.checkOut === null;
    if (attendance.type === 'check_in' && !isOpen) {
      pairs.push({ checkIn: attendance, checkOut: null });
    } else if (attendance.type === 'check_out' && isOpen) {
      lastPair.checkOut = attendance;
    }
  }
  return pairs;
}

export function calculatePairDurationMs(
  { checkIn, checkOut }: AttendancePair<AttendanceTiming>,
  now: Date,
): number {
  const endMs = checkOut ? Date.parse(checkOut.at) : now.getTime();
  return Math.max(0, endMs - Date.parse(checkIn.at));
}

export function calculatePermanenceMs(attendances: readonly AttendanceTiming[], now: Date): number {
  return pairAttendances(attendances).reduce(
    (totalMs, pair) => totalMs + calculatePairDurationMs(pair, now),
    0,
  );
}

export function findLastAttendance(attendances: readonly Attendance[]): Attendance | undefined {
  return sortAttendances(attendances).at(-1);
}

export function calculateNextSequenceNumber(attendances: readonly Attendance[]): number {
  return Math.max(0, ...attendances.map((attendance) => attendance.sequenceNumber ?? 0)) + 1;
}

export function deriveVisitStatus(visit: {
  isCancelled: boolean;
  lastAttendanceType: AttendanceType | null;
}): VisitStatus {
  if (visit.isCancelled) return 'cancelled';
  if (visit.lastAttendanceType === null) return 'planned';
  return visit.lastAttendanceType === 'check_in' ? 'in_progress' : 'checked_out';
}

export function isClockOffsetExcessive(clockOffsetMs: number): boolean {
  return Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS;
}
