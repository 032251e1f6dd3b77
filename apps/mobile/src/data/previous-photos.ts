import { addCalendarDays, toCalendarDate } from '@field-visit/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { buildAuthorizationHeader } from '@/api/api-client';
import { getMediaFileName } from '@/sync/outbox';
import { useRuntime, useUserRuntime } from './contexts';
import { listDeferredKinds } from './data-saver';
import type { PlanView } from './plan';
import { findVisitPreviousAnswers } from './previous-answers';
import type { Runtime } from './runtime';
import type { UserRuntime } from './user-runtime';

/** The photo `mediaId`, which an earlier visit took at the store of the visit `visitId`. */
export interface PreviousPhoto {
  visitId: string;
  mediaId: string;
}

/** Downloads the photo only if this phone has neither taken nor cached it. */
async function loadPhotoUri(
  { sessions }: Runtime,
  { services, api, userId }: UserRuntime,
  { visitId, mediaId }: PreviousPhoto,
): Promise<string> {
  const { files, imageCache, clock } = services;
  const url = api.buildUrl(`/visits/${visitId}/previous-photos/${mediaId}`);
  const localUri =
    (await files.findFileUri(getMediaFileName({ id: mediaId, kind: 'photo' }))) ??
    (await imageCache.findFileUri(url));
  if (localUri) return localUri;

  const accessToken = await sessions.getUnexpiredAccessToken(userId, clock.getNow());
  await imageCache.prefetchImage(url, buildAuthorizationHeader(accessToken));
  const downloadedUri = await imageCache.findFileUri(url);
  if (!downloadedUri) throw new Error(`The previous photo ${mediaId} could not be downloaded`);
  return downloadedUri;
}

/** Undefined until the photo is on this phone. */
export function usePreviousPhotoUri(photo: PreviousPhoto): string | undefined {
  const runtime = useRuntime();
  const userRuntime = useUserRuntime();
  return useQuery({
    queryKey: ['previous-photo', photo],
    queryFn: () => loadPhotoUri(runtime, userRuntime, photo),
  }).data;
}

/** The previous photos of the open visit, and of the planned visits of today and tomorrow. */
function listUpcomingPhotos(plan: PlanView, now: Date): PreviousPhoto[] {
  const today = toCalendarDate(now);
  const dates = [today, addCalendarDays(today, 1)];
  return plan.visits
    .filter(
      ({ visit, isOpen }) =>
        isOpen || (visit.status === 'planned' && dates.includes(visit.planDate)),
    )
    .flatMap((detail) =>
      detail.templates
        .flatMap(({ id }) =>
          Object.values(findVisitPreviousAnswers(plan, detail, id)?.photoIds ?? {}),
        )
        .map((mediaId) => ({ visitId: detail.visit.id, mediaId })),
    );
}

/** Keeps the upcoming overlays available offline. It runs again when `planVersion` changes. */
export function usePreviousPhotoPrefetch(plan: PlanView, planVersion: unknown): void {
  const runtime = useRuntime();
  const userRuntime = useUserRuntime();

  const prefetchPhotos = useEffectEvent(async (signal: AbortSignal) => {
    const { network, clock } = runtime.services;
    const settings = runtime.settings.state.getState();
    if (listDeferredKinds(settings, await network.getStatus()).includes('photo')) return;
    for (const photo of listUpcomingPhotos(plan, clock.getNow())) {
      // After a failed download, the next plan or the camera tries again.
      if (!signal.aborted) await loadPhotoUri(runtime, userRuntime, photo).catch(() => undefined);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void prefetchPhotos(controller.signal);
    return () => controller.abort();
  }, [planVersion]);
}
