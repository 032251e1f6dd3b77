import { addCalendarDays, ApiError, type CalendarDate } from '@field-visit/domain';
import { requireReadableVisit } from '../../authorization/access-rules';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import { listCaptures } from '../captures/queries';
import { findMediaRow } from '../media/queries';
import { listReadableTemplates } from '../templates/queries';
import { toVisit, type VisitRow } from '../visits/queries';
import { listPreviousAnswers } from './queries';

/** Includes yesterday's visits, because a phone's date can be a day behind `today`. */
export function canStillBeAnswered(visit: VisitRow, today: CalendarDate): boolean {
  if (visit.lastAttendanceType === 'check_in') return true;
  return !visit.isCancelled && visit.planDate >= addCalendarDays(today, -1);
}

/** The only way to another team's media: a visit's previous photo, while it can be answered. */
export async function requirePreviousPhoto(
  database: Database,
  actor: Actor,
  { visitId, mediaId, today }: { visitId: string; mediaId: string; today: CalendarDate },
) {
  const row = await requireReadableVisit(database, actor, visitId);
  const visits = canStillBeAnswered(row, today) ? [toVisit(row)] : [];
  const { responses } = await listCaptures(database, [visitId]);
  const templates = await listReadableTemplates(database, actor, visits, responses);
  const previousAnswers = await listPreviousAnswers(database, { visits, templates, responses });
  const photoIds = previousAnswers.flatMap((previous) => Object.values(previous.photoIds));
  const item = photoIds.includes(mediaId) ? await findMediaRow(database, mediaId) : undefined;
  if (!item) {
    throw new ApiError('not_found', `mediaId ${mediaId} is not a previous photo of ${visitId}`);
  }
  return item;
}
