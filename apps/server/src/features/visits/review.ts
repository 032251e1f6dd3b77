import { listVisitFlags, type VisitReview } from '@field-visit/domain';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import { listAlerts } from '../alerts/queries';
import { listCaptures } from '../captures/queries';
import { getFlagObservationsByVisit, listPhotoMatches } from '../flags/queries';
import { listPreviousAnswers } from '../previous-answers/queries';
import { getStore } from '../stores/queries';
import { listReadableTemplates } from '../templates/queries';
import { getUser } from '../users/queries';
import { toVisit, type VisitRow } from './queries';

async function listRemovedMediaIds(database: Database, visitId: string): Promise<string[]> {
  const tombstones = await database
    .selectFrom('mediaItems')
    .select('id')
    .where('visitId', '=', visitId)
    .where('deletedAt', 'is not', null)
    .orderBy('id')
    .execute();
  return tombstones.map(({ id }) => id);
}

export async function getVisitReview(
  database: Database,
  actor: Actor,
  row: VisitRow,
): Promise<VisitReview> {
  const visit = toVisit(row);
  const captures = await listCaptures(database, [visit.id]);
  const templates = await listReadableTemplates(database, actor, [visit], captures.responses);
  const visitQuery = database.selectFrom('visits').where('visits.id', '=', visit.id);
  const flagObservations =
    (await getFlagObservationsByVisit(database, visitQuery)).get(visit.id) ?? [];
  const duplicatePhotoIds = flagObservations.flatMap((observation) =>
    observation.flag === 'duplicate_photo' ? observation.mediaIds : [],
  );
  return {
    visit,
    promoter: await getUser(database, visit.promoterId),
    store: await getStore(database, visit.storeId),
    templates,
    previousAnswers: await listPreviousAnswers(database, {
      visits: [visit],
      templates,
      responses: captures.responses,
    }),
    ...captures,
    alerts: await listAlerts(database, [visit.id]),
    flags: listVisitFlags(flagObservations),
    flagObservations,
    photoMatches: await listPhotoMatches(database, actor, duplicatePhotoIds),
    removedMediaIds: await listRemovedMediaIds(database, visit.id),
  };
}
