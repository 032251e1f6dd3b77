import { PERMANENCE_SAMPLE_INTERVAL_MS } from '@field-visit/domain';
import { useEffect, useEffectEvent } from 'react';
import { savePermanenceSample } from '../actions/attendances';
import { useUserRuntime } from '../contexts';
import { useOpenVisit } from '../plan-provider';
import { useIsAppInForeground } from '../use-app-state';
import { acquireFix } from './acquire-fix';

// Longer than the fix timeout, so that two attempts never overlap.
const CHECK_INTERVAL_MS = 30_000;

/** Samples the position every 10 minutes while a visit is open and the app is in the foreground. */
export function usePermanenceSampling(): void {
  const { services, localStore } = useUserRuntime();
  const openVisit = useOpenVisit();
  const openVisitId = openVisit?.visit.id;
  const isInForeground = useIsAppInForeground();

  const sampleIfDue = useEffectEvent(async (signal: AbortSignal) => {
    const nowMs = services.clock.getNow().getTime();
    const hasRecentSample = openVisit?.permanenceSamples.some(
      ({ at }) => Math.abs(nowMs - Date.parse(at)) < PERMANENCE_SAMPLE_INTERVAL_MS,
    );
    if (!openVisit || hasRecentSample) return;
    const { fix } = await acquireFix(services, await services.location.getPermission(), signal);
    if (fix && !signal.aborted) await savePermanenceSample(localStore, openVisit, fix);
  });

  useEffect(() => {
    if (!openVisitId || !isInForeground) return;
    const controller = new AbortController();
    // A missed sample is tried again at the next check, and never interrupts the promoter.
    const checkSample = () => void sampleIfDue(controller.signal).catch(() => undefined);
    const timer = setInterval(checkSample, CHECK_INTERVAL_MS);
    checkSample();
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  }, [openVisitId, isInForeground]);
}
