import {
  groupBy,
  listDistinct,
  listFlagObservations,
  MAX_TRAVEL_SPEED_KMH,
  MIN_TRAVEL_DISTANCE_M,
  type AttendanceEvidence,
  type FlagObservation,
  type PhotoMatch,
} from '@field-visit/domain';
import { sql } from 'kysely';
import { selectTeamMemberIds } from '../../authorization/access-rules';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import type { VisitQuery } from '../visits/visit-query';

// Rounded up, so that a sum of degrees times this is never below the true distance.
const METRES_PER_DEGREE = 111_200;
const MAX_TRAVEL_SPEED_MPS = MAX_TRAVEL_SPEED_KMH / 3.6;

type CandidateAttendance = AttendanceEvidence & { isCancelled: boolean };

/**
 * The attendances of `visitQuery` that may raise a flag; `listFlagObservations` decides.
 * `OFFSET 0` keeps each lateral subquery an index lookup, whatever the planner estimates.
 */
async function listCandidateAttendances(database: Database, visitQuery: VisitQuery) {
  const { rows } = await sql<CandidateAttendance>`
    WITH selected_visits AS ${visitQuery.select(['visits.id', 'promoterId', 'planDate'])},
    day_attendances AS (
      SELECT attendance.*,
        lag(lat) OVER route AS previous_lat,
        lag(lng) OVER route AS previous_lng,
        lag(accuracy_m) OVER route AS previous_accuracy_m,
        lag(at) OVER route AS previous_at
      FROM (SELECT DISTINCT promoter_id, plan_date FROM selected_visits) AS day,
        LATERAL (
          SELECT attendances.*, is_cancelled, lat IS NOT NULL AND NOT is_backdated AS has_fix
          FROM visits, LATERAL (
            SELECT * FROM attendances WHERE visit_id = visits.id OFFSET 0
          ) AS attendances
          WHERE promoter_id = day.promoter_id AND plan_date = day.plan_date
          OFFSET 0
        ) AS attendance
      WINDOW route AS (
        PARTITION BY day.promoter_id, day.plan_date, has_fix ORDER BY at, sequence_number, id
      )
    )
    SELECT id, visit_id, type, sequence_number, at, utc_offset_minutes, lat, lng, accuracy_m,
      distance_m, inside, is_mock_location, is_backdated, is_clock_adjusted, clock_offset_ms,
      synced_at, is_cancelled,
      CASE WHEN has_fix AND previous_at IS NOT NULL THEN json_build_object(
        'lat', previous_lat, 'lng', previous_lng, 'accuracyM', previous_accuracy_m, 'at', previous_at
      ) END AS previous_position
    FROM day_attendances
    WHERE visit_id IN (SELECT id FROM selected_visits) AND (
      inside IS NOT TRUE OR is_mock_location OR is_backdated OR is_clock_adjusted OR is_cancelled
      OR (abs(lat - previous_lat) + abs(lng - previous_lng)) * ${METRES_PER_DEGREE} > greatest(
        ${MIN_TRAVEL_DISTANCE_M}::float8,
        date_part('epoch', at - previous_at) * ${MAX_TRAVEL_SPEED_MPS}::float8
      )
    )
    ORDER BY at, id
  `.execute(database);
  return rows;
}

async function listDuplicatePhotos(database: Database, visitQuery: VisitQuery) {
  const { rows } = await sql<{ id: string; visitId: string }>`
    SELECT photo.id, photo.visit_id
    FROM ${visitQuery.select('visits.id')} AS visit,
      LATERAL (
        SELECT id, visit_id, captured_at FROM media_items AS item
        WHERE visit_id = visit.id AND kind = 'photo' AND deleted_at IS NULL AND EXISTS (
          SELECT FROM media_items AS other
          WHERE other.sha256 = item.sha256 AND other.visit_id <> item.visit_id
            AND other.deleted_at IS NULL
          OFFSET 0
        )
        OFFSET 0
      ) AS photo
    ORDER BY photo.captured_at, photo.id
  `.execute(database);
  return rows;
}

/**
 * The flags of every visit in `visitQuery`, by visit id, in two queries. A visit with no flag has
 * no key. The caller authorizes `visitQuery`; an observation names nothing of another promoter.
 */
export async function getFlagObservationsByVisit(
  database: Database,
  visitQuery: VisitQuery,
): Promise<Map<string, FlagObservation[]>> {
  const getVisitId = (row: { visitId: string }) => row.visitId;
  const attendances = groupBy(await listCandidateAttendances(database, visitQuery), getVisitId);
  const photos = groupBy(await listDuplicatePhotos(database, visitQuery), getVisitId);

  const observationsByVisit = new Map<string, FlagObservation[]>();
  for (const visitId of listDistinct([...attendances.keys(), ...photos.keys()])) {
    const visitAttendances = attendances.get(visitId) ?? [];
    const observations = listFlagObservations({
      isCancelled: visitAttendances.some(({ isCancelled }) => isCancelled),
      attendances: visitAttendances,
      duplicatePhotoIds: (photos.get(visitId) ?? []).map(({ id }) => id),
    });
    if (observations.length > 0) observationsByVisit.set(visitId, observations);
  }
  return observationsByVisit;
}

/** For each of `mediaIds`, the earliest other visit with the same bytes that `actor` may read. */
export function listPhotoMatches(
  database: Database,
  actor: Actor,
  mediaIds: string[],
): Promise<PhotoMatch[]> {
  return database
    .selectFrom('mediaItems as item')
    .innerJoin('mediaItems as other', (join) =>
      join.onRef('other.sha256', '=', 'item.sha256').onRef('other.visitId', '<>', 'item.visitId'),
    )
    .innerJoin('visits', 'visits.id', 'other.visitId')
    .innerJoin('stores', 'stores.id', 'visits.storeId')
    .distinctOn('item.id')
    .select(['item.id as mediaId', 'other.visitId', 'planDate', 'stores.name as storeName'])
    .where('item.id', '=', anyOf(mediaIds))
    .where('other.deletedAt', 'is', null)
    .where('promoterId', 'in', selectTeamMemberIds(database, actor))
    .orderBy('item.id')
    .orderBy('other.capturedAt')
    .orderBy('other.id')
    .execute();
}
