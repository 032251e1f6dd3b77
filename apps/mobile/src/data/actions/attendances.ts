import {
  calculateNextSequenceNumber,
  checkGeofence,
  findLastAttendance,
  indexById,
  isClockOffsetExcessive,
  type Attendance,
  type AttendanceType,
  type Timestamp,
} from '@field-visit/domain';
import type { LocalStore } from '@/sync/local-store';
import { listLocalRecords } from '@/sync/merge';
import { appendEntry } from '@/sync/outbox';
import { getVisitChanges } from '@/sync/partitions';
import type { Transaction } from '@/sync/transaction';
import type { Fix } from '../location/acquire-fix';
import type { VisitDetail } from '../plan';
import { copyVisit } from './visit-copies';

/** Includes attendances saved since `detail` was rendered, as after a double tap. */
function listCurrentAttendances(transaction: Transaction, detail: VisitDetail): Attendance[] {
  const changes = getVisitChanges(transaction.state, detail.visit.id);
  const localAttendances = listLocalRecords('attendances', changes);
  return [...indexById([...localAttendances, ...detail.attendances]).values()];
}

/** Returns false, and writes nothing, if the visit's last attendance already has this type. */
function appendAttendance(
  transaction: Transaction,
  detail: VisitDetail,
  type: AttendanceType,
  fix: Fix | null,
  backdatedAt?: Timestamp,
): boolean {
  const attendances = listCurrentAttendances(transaction, detail);
  if (findLastAttendance(attendances)?.type === type) return false;

  const isClockAdjusted = fix !== null && isClockOffsetExcessive(fix.clockOffsetMs);
  const at = backdatedAt === undefined ? transaction.now : new Date(backdatedAt);
  const record: Attendance = {
    id: transaction.createId(),
    visitId: detail.visit.id,
    type,
    sequenceNumber: calculateNextSequenceNumber(attendances),
    at: at.toISOString(),
    // A negation would give -0 in UTC, which does not survive JSON.
    utcOffsetMinutes: 0 - at.getTimezoneOffset(),
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    ...(fix ? checkGeofence(fix, detail.store) : { distanceM: null, inside: null }),
    isMockLocation: fix?.isMockLocation ?? null,
    isBackdated: backdatedAt !== undefined,
    isClockAdjusted,
    clockOffsetMs: isClockAdjusted ? fix.clockOffsetMs : null,
    syncedAt: null,
  };
  copyVisit(transaction, detail, { isCheckedOut: type === 'check_out' });
  appendEntry(transaction, { table: 'attendances', op: 'upsert', record });
  return true;
}

function appendSample(transaction: Transaction, detail: VisitDetail, fix: Fix): void {
  const record = {
    id: transaction.createId(),
    visitId: detail.visit.id,
    at: transaction.now.toISOString(),
    lat: fix.lat,
    lng: fix.lng,
    inside: checkGeofence(fix, detail.store).inside,
  };
  copyVisit(transaction, detail, { isCheckedOut: false });
  appendEntry(transaction, { table: 'permanence_samples', op: 'upsert', record });
}

/** Also re-enters a visit. The first permanence sample is saved with the check-in. */
export function saveCheckIn(localStore: LocalStore, detail: VisitDetail, fix: Fix): Promise<void> {
  return localStore.transact((transaction) => {
    if (appendAttendance(transaction, detail, 'check_in', fix)) {
      appendSample(transaction, detail, fix);
    }
  });
}

export async function saveCheckOut(localStore: LocalStore, detail: VisitDetail, fix: Fix | null) {
  await localStore.transact((transaction) =>
    appendAttendance(transaction, detail, 'check_out', fix),
  );
}

/** Has no position, because the current one says nothing about where the promoter was `at`. */
export async function saveBackdatedCheckOut(
  localStore: LocalStore,
  detail: VisitDetail,
  at: Timestamp,
) {
  await localStore.transact((transaction) =>
    appendAttendance(transaction, detail, 'check_out', null, at),
  );
}

/** Writes nothing if the visit was closed while the fix was being acquired. */
export function savePermanenceSample(localStore: LocalStore, detail: VisitDetail, fix: Fix) {
  return localStore.transact((transaction) => {
    const lastAttendance = findLastAttendance(listCurrentAttendances(transaction, detail));
    if (lastAttendance?.type === 'check_in') appendSample(transaction, detail, fix);
  });
}
