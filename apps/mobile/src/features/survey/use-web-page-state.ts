import { useEffect, useState } from 'react';

const LOAD_TIMEOUT_MS = 30_000;

type PageState = 'loading' | 'loaded' | 'failed' | 'crashed';

/** Follows one web view. `canLoad` is false while the view is not mounted. */
export function useWebPageState(canLoad: boolean) {
  const [pageState, setPageState] = useState<PageState>('loading');
  const finishLoading = (outcome: PageState) =>
    setPageState((currentState) => (currentState === 'loading' ? outcome : currentState));

  useEffect(() => {
    if (!canLoad || pageState !== 'loading') return;
    const timer = setTimeout(() => setPageState('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [canLoad, pageState]);

  return { pageState, setPageState, finishLoading };
}
