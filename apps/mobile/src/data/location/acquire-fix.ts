import { isUsableAccuracy, type Position } from '@field-visit/domain';
import type { LocationPermission, LocationReading } from '@/services/location';
import type { Services } from '@/services/services';

const FIX_TIMEOUT_MS = 20_000;
const MAX_READING_AGE_MS = 30_000;
const MIN_TIMESTAMP_ADVANCE_MS = 3_000;
const MAX_OFFSET_JITTER_MS = 2_000;

export interface Fix extends Position {
  isMockLocation: boolean | null;
  /** The device's clock when the fix arrived. */
  receivedAtMs: number;
  /** The device's clock minus the location provider's. */
  clockOffsetMs: number;
}

export type LocationProblem =
  'permission_denied' | 'permission_approximate' | 'services_off' | 'timeout' | 'imprecise';

export type FixResult =
  { fix: Fix; problem?: undefined } | { fix?: undefined; problem: LocationProblem };

type LocationServices = Pick<Services, 'location' | 'clock'>;

/**
 * A reading is fresh if its timestamp agrees with the clock. If the clock is wrong, it is fresh
 * when timestamps have advanced at the clock's rate, which those of a cached reading cannot do.
 */
function isFresh(fix: Fix, earlierFixes: Fix[]): boolean {
  const getTimestampMs = ({ receivedAtMs, clockOffsetMs }: Fix) => receivedAtMs - clockOffsetMs;
  return (
    Math.abs(fix.clockOffsetMs) <= MAX_READING_AGE_MS ||
    earlierFixes.some(
      (earlierFix) =>
        getTimestampMs(fix) - getTimestampMs(earlierFix) >= MIN_TIMESTAMP_ADVANCE_MS &&
        Math.abs(fix.clockOffsetMs - earlierFix.clockOffsetMs) <= MAX_OFFSET_JITTER_MS,
    )
  );
}

function watchForFix({ location, clock }: LocationServices, signal: AbortSignal) {
  return new Promise<FixResult>((resolve) => {
    const earlierFixes: Fix[] = [];
    let problem: LocationProblem = 'timeout';

    function handleReading({ timestampMs, ...reading }: LocationReading): void {
      const receivedAtMs = clock.getNow().getTime();
      const fix = {
        ...reading,
        receivedAtMs,
        clockOffsetMs: Math.round(receivedAtMs - timestampMs),
      };
      if (isFresh(fix, earlierFixes)) {
        if (isUsableAccuracy(fix.accuracyM)) finishWatch({ fix });
        else problem = 'imprecise';
      }
      earlierFixes.push(fix);
    }

    function finishWatch(result: FixResult): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', abandonWatch);
      // Deferred, because a reading can arrive before `watch` is assigned.
      void Promise.resolve().then(async () => (await watch)?.());
      resolve(result);
    }

    const abandonWatch = () => finishWatch({ problem });
    const timer = setTimeout(abandonWatch, FIX_TIMEOUT_MS);
    signal.addEventListener('abort', abandonWatch);
    const watch = location.watchPosition(handleReading).catch(abandonWatch);
  });
}

/** Waits for a fresh fix of usable accuracy, or says why there is none. It never prompts. */
export async function acquireFix(
  services: LocationServices,
  permission: LocationPermission,
  signal: AbortSignal,
): Promise<FixResult> {
  // iOS reports the permission as denied while location services are off.
  if (!(await services.location.isEnabled())) return { problem: 'services_off' };
  if (permission === 'approximate') return { problem: 'permission_approximate' };
  if (permission !== 'granted') return { problem: 'permission_denied' };
  return signal.aborted ? { problem: 'timeout' } : watchForFix(services, signal);
}
