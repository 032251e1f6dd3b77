import { offsetCoordinates } from '@field-visit/domain';
import type { UserClient } from '../api-client';
import { deriveDemoId } from './ids';
import type { DemoVisit } from './visits';

const DISTANT_OFFSET_M = 240_000;

/** A re-entry far from the store, minutes after the routine visit ended. */
function buildDistantReEntry(visit: DemoVisit) {
  return (['check_in', 'check_out'] as const).map((type, index) => {
    const instant = new Date(`${visit.planDate}T09:${10 + index}`);
    return {
      id: deriveDemoId(`${visit.id}/distant/${type}`),
      visitId: visit.id,
      type,
      sequenceNumber: 3 + index,
      at: instant.toISOString(),
      utcOffsetMinutes: -instant.getTimezoneOffset(),
      ...offsetCoordinates(visit.store, DISTANT_OFFSET_M, 0),
      accuracyM: 12,
    };
  });
}

/** Gives the latest two routine visits the same photo, and the latest one impossible travel. */
export async function seedFlaggedEvidence(
  promoter: UserClient,
  pastVisits: DemoVisit[],
  readPhoto: (name: string) => Promise<Buffer>,
): Promise<void> {
  const [earlierVisit, laterVisit] = pastVisits.filter((visit) => visit.isRoutine).slice(-2);
  if (!earlierVisit || !laterVisit) return;
  const bytes = await readPhoto(laterVisit.id);
  for (const { id: visitId, planDate } of [earlierVisit, laterVisit]) {
    const id = deriveDemoId(`${visitId}/repeated-photo`);
    const capturedAt = new Date(`${planDate}T08:25`).toISOString();
    const response = await promoter.uploadMedia(visitId, { id, kind: 'photo', capturedAt }, bytes);
    if (!response.ok) throw new Error(`A demo photo was rejected: ${await response.text()}`);
  }
  await promoter.saveRecords('attendances', buildDistantReEntry(laterVisit));
}
