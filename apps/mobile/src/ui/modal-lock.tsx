import { createContext, use, useEffect, useId, useState, type PropsWithChildren } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

type ModalLock = StoreApi<{ ownerId: string | null }>;

const ModalLockContext = createContext<ModalLock | null>(null);

/** iOS cannot present a modal while a sibling is on screen, so siblings take turns. */
export function ModalLockProvider({ children }: PropsWithChildren) {
  const [lock] = useState((): ModalLock => createStore(() => ({ ownerId: null as string | null })));
  return <ModalLockContext value={lock}>{children}</ModalLockContext>;
}

/** Whether the caller may present its modal. It holds the lock while `isRequested`. */
export function useModalLock(isRequested: boolean): boolean {
  const lock = use(ModalLockContext);
  if (!lock) throw new Error('ModalLockContext has no provider above this component');
  const id = useId();
  const ownerId = useStore(lock, (state) => state.ownerId);

  useEffect(() => {
    if (isRequested && lock.getState().ownerId === null) lock.setState({ ownerId: id });
  }, [lock, id, isRequested, ownerId]);

  useEffect(
    () => () => {
      if (isRequested && lock.getState().ownerId === id) lock.setState({ ownerId: null });
    },
    [lock, id, isRequested],
  );

  return isRequested && ownerId === id;
}
