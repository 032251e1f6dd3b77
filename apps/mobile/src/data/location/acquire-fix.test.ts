import { buildPosition } from '@field-visit/domain/test';
import { acquireFix } from './acquire-fix';

const HOUR_MS = 3_600_000;

/** Each reading is `{ afterMs, ageMs, accuracyM }`. Resolves once the 20 s deadline has passed. */
async function acquireWithReadings(readings, { permission = 'granted', isEnabled = true } = {}) {
  const stopWatch = jest.fn();
  const location = {
    isEnabled: async () => isEnabled,
    async watchPosition(onReading) {
      for (const { afterMs = 0, ageMs = 0, accuracyM = 10 } of readings) {
        const emitReading = () =>
          onReading({ ...buildPosition(0, accuracyM), timestampMs: Date.now() - ageMs });
        setTimeout(emitReading, afterMs);
      }
      return stopWatch;
    },
  };
  const services = { location, clock: { getNow: () => new Date() } };
  const result = acquireFix(services, permission, new AbortController().signal);
  await jest.advanceTimersByTimeAsync(20_000);
  return { ...(await result), stopWatch };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('acquireFix', () => {
  it.each([
    [[], { permission: 'denied' }, 'permission_denied'],
    [[], { permission: 'approximate' }, 'permission_approximate'],
    [[], { isEnabled: false }, 'services_off'],
    [[], {}, 'timeout'],
    [[{ accuracyM: 201 }], {}, 'imprecise'],
    [[{ ageMs: 600_000 }], {}, 'timeout'],
  ])('with readings %j and %j reports %s', async (readings, conditions, expectedProblem) => {
    expect((await acquireWithReadings(readings, conditions)).problem).toBe(expectedProblem);
  });

  it('waits past an imprecise reading for a precise one', async () => {
    const { fix } = await acquireWithReadings([
      { accuracyM: 900 },
      { afterMs: 2000, accuracyM: 200 },
    ]);

    expect(fix.accuracyM).toBe(200);
  });

  it('accepts live readings on a phone whose clock is an hour ahead, and measures the offset', async () => {
    const { fix } = await acquireWithReadings([
      { ageMs: HOUR_MS },
      { afterMs: 3000, ageMs: HOUR_MS },
    ]);

    expect(fix.clockOffsetMs).toBe(HOUR_MS);
  });

  it('ends the watch after a timeout', async () => {
    expect((await acquireWithReadings([])).stopWatch).toHaveBeenCalledTimes(1);
  });
});
