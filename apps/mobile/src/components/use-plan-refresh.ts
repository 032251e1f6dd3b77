import { useUserRuntime } from '@/data/contexts';

/** What a promoter's pull to refresh does: sends the unsent work, and downloads the plan. */
export function usePlanRefresh(): () => Promise<unknown> {
  const { syncEngine, refreshSnapshots } = useUserRuntime();
  return () => {
    void syncEngine.resume();
    return refreshSnapshots();
  };
}
