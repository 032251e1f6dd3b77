import type { Plan } from '@field-visit/domain';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useRequiredContext } from '@/services/context';
import { pruneOldVisits } from './actions/prune-visits';
import { useLocalState, useUserRuntime } from './contexts';
import { PLAN_RESOURCE, type PlanView, type VisitDetail } from './plan';
import { createPlanMerger } from './plan-merger';
import { usePreviousPhotoPrefetch } from './previous-photos';
import { useSnapshot, type SnapshotQuery } from './use-snapshot';

const PlanContext = createContext<PlanView | null>(null);
const PlanQueryContext = createContext<SnapshotQuery<Plan> | null>(null);

/** Loads the rest of the local store once Today has rendered with the stored plan. */
function useVisitLoading(isPlanRestored: boolean): void {
  const { localStore } = useUserRuntime();
  const [readError, setReadError] = useState<Error | null>(null);
  useEffect(() => {
    if (isPlanRestored) localStore.loadAllVisits().catch(setReadError);
  }, [localStore, isPlanRestored]);
  // The error boundary offers a retry. Unread captures must not be shown as absent.
  if (readError) throw readError;
}

/** Merges the user's own plan once for all screens. */
export function PlanProvider({ children }: PropsWithChildren) {
  const userRuntime = useUserRuntime();
  const snapshotQuery = useSnapshot(PLAN_RESOURCE);
  const { snapshot } = snapshotQuery;
  const partitions = useLocalState((state) => state.partitions);
  const visitCopies = useLocalState((state) => state.visitCopies);
  const templateCopies = useLocalState((state) => state.templateCopies);
  const unloadedVisitIds = useLocalState((state) => state.unloadedVisitIds);

  const mergePlan = useMemo(() => createPlanMerger(userRuntime.userId), [userRuntime]);
  const plan = useMemo(
    () => mergePlan(snapshot, { partitions, visitCopies, templateCopies, unloadedVisitIds }),
    [mergePlan, snapshot, partitions, visitCopies, templateCopies, unloadedVisitIds],
  );
  const isRestoring = snapshotQuery.isRestoring || unloadedVisitIds.size > 0;
  const query = useMemo(() => ({ ...snapshotQuery, isRestoring }), [snapshotQuery, isRestoring]);

  useVisitLoading(!snapshotQuery.isRestoring);
  usePreviousPhotoPrefetch(plan, isRestoring ? null : snapshot);

  useEffect(() => {
    // A failed prune loses nothing, and the next snapshot tries again.
    if (snapshot) pruneOldVisits(userRuntime, snapshot).catch(() => undefined);
  }, [userRuntime, snapshot]);

  return (
    <PlanQueryContext value={query}>
      <PlanContext value={plan}>{children}</PlanContext>
    </PlanQueryContext>
  );
}

export function usePlan(): PlanView {
  return useRequiredContext(PlanContext, 'PlanContext');
}

export function usePlanQuery(): SnapshotQuery<Plan> {
  return useRequiredContext(PlanQueryContext, 'PlanQueryContext');
}

export function useVisitDetail(visitId: string): VisitDetail | undefined {
  return usePlan().visits.find(({ visit }) => visit.id === visitId);
}

export function useOpenVisit(): VisitDetail | undefined {
  return usePlan().visits.find(({ isOpen }) => isOpen);
}
