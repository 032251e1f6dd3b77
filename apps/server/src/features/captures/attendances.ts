import {
  attendanceSchema,
  checkGeofence,
  isClockOffsetExcessive,
  type Attendance,
} from '@field-visit/domain';
import type { InferType } from 'yup';
import { normalizeTimestamp, requireReplay, type CaptureTable } from './capture-table';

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

export const attendanceTable: CaptureTable<Attendance, InferType<typeof attendanceSchema>> = {
  name: 'attendances',
  schema: attendanceSchema,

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
