import type { Plan } from '@field-visit/domain';
import { createContext, useEffect, useMemo, type PropsWithChildren } from 'react';
import { useRequiredContext } from '@/services/context';
import { pruneOldVisits } from './actions/maintenance';
import { useLocalState, useUserRuntime } from './contexts';
import { mergePlan, PLAN_RESOURCE, type PlanView, type VisitDetail } from './plan';
import { usePreviousPhotoPrefetch } from './previous-photos';
import { useSnapshot, type SnapshotQuery } from './use-snapshot';

const PlanContext = createContext<PlanView | null>(null);
const PlanQueryContext = createContext<SnapshotQuery<Plan> | null>(null);

/** Merges the user's own plan once for all screens. */
export function PlanProvider({ children }: PropsWithChildren) {
  const userRuntime = useUserRuntime();
  const { userId } = userRuntime;
  const query = useSnapshot(PLAN_RESOURCE);
  const { snapshot } = query;
  const outbox = useLocalState((state) => state.outbox);
  const acknowledged = useLocalState((state) => state.acknowledged);
  const visitCopies = useLocalState((state) => state.visitCopies);
  const templateCopies = useLocalState((state) => state.templateCopies);

  const plan = useMemo(
    () => mergePlan(userId, snapshot, { outbox, acknowledged, visitCopies, templateCopies }),
    [userId, snapshot, outbox, acknowledged, visitCopies, templateCopies],
  );

  usePreviousPhotoPrefetch(plan, snapshot);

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
