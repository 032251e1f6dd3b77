import { toCalendarDate, type CalendarDate } from '@field-visit/domain';
import { useEffect, useState } from 'react';
import { useServices } from '@/services/context';
import { useOnForeground } from './use-app-state';

const DATE_CHECK_INTERVAL_MS = 15_000;

function useClockValue<Value>(intervalMs: number, readValue: (now: Date) => Value): Value {
  const { clock } = useServices();
  const [value, setValue] = useState(() => readValue(clock.getNow()));
  useEffect(() => {
    const timer = setInterval(() => setValue(readValue(clock.getNow())), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, readValue]);
  // Timers stop in the background.
  useOnForeground(() => setValue(readValue(clock.getNow())));
  return value;
}

const readInstant = (now: Date) => now;

/** Re-renders the caller every `intervalMs`, so keep the caller small. */
export function useNow(intervalMs: number): Date {
  return useClockValue(intervalMs, readInstant);
}

/** The phone's local date. It re-renders the caller only when the date changes. */
export function useToday(): CalendarDate {
  return useClockValue(DATE_CHECK_INTERVAL_MS, toCalendarDate);
}
