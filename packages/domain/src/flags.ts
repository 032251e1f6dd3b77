import type { Attendance, AttendanceType, CalendarDate, Timestamp } from './entities';
import { calculateDistanceM, type Position } from './geofence';

/** Shorter distances are within the error of a fix taken indoors. */
export const MIN_TRAVEL_DISTANCE_M = 1000;
export const MAX_TRAVEL_SPEED_KMH = 200;

const HOUR_MS = 3_600_000;

/** In display order: the flags that bear most on a visit's evidence come first. */
export const VISIT_FLAGS = [
  'mock_location',
  'impossible_travel',
  'duplicate_photo',
  'outside_geofence',
  'location_unavailable',
  'clock_adjusted',
  'backdated_check_out',
  'captured_after_cancellation',
] as const;

export type VisitFlag = (typeof VISIT_FLAGS)[number];

interface TimedPosition extends Position {
  at: Timestamp;
}

export interface AttendanceEvidence extends Attendance {
  /** The promoter's preceding attendance with a fix, at any of their visits of that date. */
  previousPosition: TimedPosition | null;
}

interface FlagEvidence {
  isCancelled: boolean;
  attendances: readonly AttendanceEvidence[];
  /** The visit's photos whose bytes are also stored under another visit. */
  duplicatePhotoIds: readonly string[];
}

type AttendanceFinding =
  | { flag: 'impossible_travel'; distanceM: number; durationMs: number }
  | { flag: 'outside_geofence'; distanceM: number; accuracyM: number }
  | { flag: 'clock_adjusted'; clockOffsetMs: number | null }
  | { flag: 'mock_location' | 'location_unavailable' | 'backdated_check_out' };

export type AttendanceObservation = AttendanceFinding & {
  attendanceType: AttendanceType;
  at: Timestamp;
  utcOffsetMinutes: number | null;
};

/** One occurrence of a flag, with the figures that explain it. */
export type FlagObservation =
  | AttendanceObservation
  | { flag: 'duplicate_photo'; mediaIds: string[] }
  | { flag: 'captured_after_cancellation' };

/** The other visit that holds a copy of photo `mediaId`. Sent only to a user who may read it. */
export interface PhotoMatch {
  mediaId: string;
  visitId: string;
  storeName: string;
  planDate: CalendarDate;
}

/** The accuracy of both fixes is taken off the distance, in the promoter's favour. */
function findImpossibleTravel(attendance: AttendanceEvidence): AttendanceFinding | undefined {
  const { previousPosition, lat, lng, accuracyM, at } = attendance;
  if (!previousPosition || lat === null || lng === null || accuracyM === null) return undefined;
  const distanceM = calculateDistanceM(previousPosition, { lat, lng });
  const durationMs = Date.parse(at) - Date.parse(previousPosition.at);
  const certainDistanceM = distanceM - accuracyM - previousPosition.accuracyM;
  const reachableDistanceM = (MAX_TRAVEL_SPEED_KMH * 1000 * durationMs) / HOUR_MS;
  if (certainDistanceM <= Math.max(MIN_TRAVEL_DISTANCE_M, reachableDistanceM)) return undefined;
  return { flag: 'impossible_travel', distanceM, durationMs };
}

function listAttendanceObservations(attendance: AttendanceEvidence): AttendanceObservation[] {
  const { type, at, utcOffsetMinutes, inside, distanceM, accuracyM, clockOffsetMs } = attendance;
  const findings: AttendanceFinding[] = [];
  const travelFinding = findImpossibleTravel(attendance);
  if (travelFinding) findings.push(travelFinding);
  if (attendance.isMockLocation) findings.push({ flag: 'mock_location' });
  if (inside === false && distanceM !== null && accuracyM !== null) {
    findings.push({ flag: 'outside_geofence', distanceM, accuracyM });
  }
  if (attendance.isClockAdjusted) findings.push({ flag: 'clock_adjusted', clockOffsetMs });
  if (attendance.isBackdated) findings.push({ flag: 'backdated_check_out' });
  else if (inside === null) findings.push({ flag: 'location_unavailable' });
  return findings.map((finding) => ({ ...finding, attendanceType: type, at, utcOffsetMinutes }));
}

/** In the order of `VISIT_FLAGS`. Flags inform the supervisor, and never block a promoter. */
export function listFlagObservations(evidence: FlagEvidence): FlagObservation[] {
  const { isCancelled, attendances, duplicatePhotoIds } = evidence;
  const observations: FlagObservation[] = attendances.flatMap(listAttendanceObservations);
  if (duplicatePhotoIds.length > 0) {
    observations.push({ flag: 'duplicate_photo', mediaIds: [...duplicatePhotoIds] });
  }
  if (isCancelled && attendances.length > 0) {
    observations.push({ flag: 'captured_after_cancellation' });
  }
  return observations.sort(
    (first, second) => VISIT_FLAGS.indexOf(first.flag) - VISIT_FLAGS.indexOf(second.flag),
  );
}

export function listVisitFlags(observations: readonly FlagObservation[]): VisitFlag[] {
  return VISIT_FLAGS.filter((flag) => observations.some((item) => item.flag === flag));
}
