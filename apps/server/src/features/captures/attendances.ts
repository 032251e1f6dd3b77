import {
  ATTENDANCE_TYPES,
  buildMissingFieldError,
  checkGeofence,
  isClockOffsetExcessive,
  MAX_INT32,
  type Attendance,
} from '@field-visit/domain';
import type * as z from 'zod';
import {
  booleanField,
  buildEnumField,
  buildIntegerField,
  buildNumberField,
  buildObjectField,
  compileParser,
  latitudeField,
  longitudeField,
  timestampField,
  uuidField,
} from '../../http/protocol-fields';
import { normalizeTimestamp, requireReplay, type CaptureTable } from './capture-table';

const MAX_ACCURACY_M = 100_000;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const FIX_FIELDS = ['lat', 'lng', 'accuracyM'] as const;
const CLIENT_FIELDS = [
  'type',
  'sequenceNumber',
  'at',
  'utcOffsetMinutes',
  'lat',
  'lng',
  'accuracyM',
  'isMockLocation',
  'isBackdated',
] as const;

const attendanceSchema = buildObjectField({
  id: uuidField,
  visitId: uuidField,
  type: buildEnumField(ATTENDANCE_TYPES),
  sequenceNumber: buildIntegerField(0, MAX_INT32).nullish(),
  at: timestampField,
  utcOffsetMinutes: buildIntegerField(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES).nullish(),
  lat: latitudeField.nullish(),
  lng: longitudeField.nullish(),
  accuracyM: buildNumberField(0, MAX_ACCURACY_M).nullish(),
  isMockLocation: booleanField.nullish(),
  isBackdated: booleanField.nullish(),
  isClockAdjusted: booleanField.nullish(),
  clockOffsetMs: buildIntegerField(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER).nullish(),
});

type AttendanceRecord = z.infer<typeof attendanceSchema>;

const parseAttendance = compileParser(attendanceSchema);

/** A check-in has a whole fix. A check-out has a whole fix or none. */
function requireWholeFix(attendance: AttendanceRecord): void {
  const missingFields = FIX_FIELDS.filter((field) => (attendance[field] ?? null) === null);
  if (attendance.type === 'check_out' && missingFields.length === FIX_FIELDS.length) return;
  if (missingFields[0]) throw buildMissingFieldError(missingFields[0]);
}

export const attendanceTable: CaptureTable<Attendance, AttendanceRecord> = {
  name: 'attendances',

  parseRecord(record) {
    const attendance = parseAttendance(record);
    requireWholeFix(attendance);
    return attendance;
  },

  buildRow(attendance, { geofence, receivedAt, clockOffsetMs }) {
    const { lat = null, lng = null, accuracyM = null } = attendance;
    const hasFix = lat !== null && lng !== null && accuracyM !== null;
    // The device's own `distanceM` and `inside` are not trusted.
    const geofenceResult = hasFix
      ? checkGeofence({ lat, lng, accuracyM }, geofence)
      : { distanceM: null, inside: null };
    const clock = isClockOffsetExcessive(clockOffsetMs)
      ? { isClockAdjusted: true, clockOffsetMs }
      : {
          isClockAdjusted: attendance.isClockAdjusted ?? false,
          clockOffsetMs: attendance.clockOffsetMs ?? null,
        };
    return {
      id: attendance.id,
      visitId: attendance.visitId,
      type: attendance.type,
      sequenceNumber: attendance.sequenceNumber ?? null,
      at: normalizeTimestamp(attendance.at),
      utcOffsetMinutes: attendance.utcOffsetMinutes ?? null,
      lat,
      lng,
      accuracyM,
      ...geofenceResult,
      isMockLocation: attendance.isMockLocation ?? null,
      isBackdated: attendance.isBackdated ?? false,
      ...clock,
      syncedAt: receivedAt,
    };
  },

  async reconcileRow(database, row) {
    const stored = await database
      .selectFrom('attendances')
      .selectAll()
      .where('id', '=', row.id)
      .executeTakeFirstOrThrow();
    requireReplay(stored, row, CLIENT_FIELDS);
  },
};
