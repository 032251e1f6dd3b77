import { useRef, useState } from 'react';

export interface Action<Arguments extends unknown[]> {
  /** Ignored while an earlier call is running. Never throws. */
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
  /** The latest call's failure, which the screen must show. */
  error: Error | null;
}

/** Runs what a button does: once per tap sequence, with its progress and failure as state. */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const [state, setState] = useState({ isRunning: false, error: null as Error | null });
  // State would update too late for a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function runOnce(actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    let error: Error | null = null;
    try {
      await perform(...actionArguments);
    } catch (thrownValue) {
      error = thrownValue instanceof Error ? thrownValue : new Error(String(thrownValue));
    }
    isRunningRef.current = false;
    setState({ isRunning: false, error });
  }

  return { ...state, run: (...actionArguments) => void runOnce(actionArguments) };
}
