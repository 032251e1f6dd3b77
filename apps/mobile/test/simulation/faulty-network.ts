import { setImmediate } from 'node:timers/promises';

export const NETWORK_FAULTS = [
  'dropRequest',
  'dropResponse',
  'delayRequest',
  'delayResponse',
  'duplicateRequest',
  'expireToken',
  'captivePortal',
];

/** Ignores the signal, because a request outlives the client that gave up on it. */
async function fetchBuffered(url, init) {
  const response = await fetch(url, { ...init, signal: undefined });
  const text = await response.text();
  return { status: response.status, headers: response.headers, text: async () => text };
}

/** The link between all simulated phones and the real server. Time passes only on command. */
export function createFaultyNetwork() {
  const delayedDeliveries = [];
  const requestsInFlight = new Set();

  function deliverRequest(url, init) {
    const request = fetchBuffered(url, init).finally(() => requestsInFlight.delete(request));
    requestsInFlight.add(request);
    return request;
  }

  async function sendRequest(fault, url, init) {
    switch (fault) {
      case 'dropRequest':
        throw new TypeError('The request was dropped');
      case 'dropResponse':
        await deliverRequest(url, init);
        throw new TypeError('The response was dropped');
      case 'delayRequest':
        delayedDeliveries.push(() => deliverRequest(url, init));
        throw new TypeError('The request timed out');
      case 'delayResponse': {
        const response = await deliverRequest(url, init);
        return new Promise((resolve) => delayedDeliveries.push(() => resolve(response)));
      }
      case 'duplicateRequest':
        return (await Promise.all([deliverRequest(url, init), deliverRequest(url, init)]))[1];
      case 'expireToken':
        return deliverRequest(url, {
          ...init,
          headers: { ...init.headers, authorization: 'Bearer expired' },
        });
      case 'captivePortal':
        return { status: 200, headers: new Headers(), text: async () => '<html>Log in</html>' };
      default:
        return deliverRequest(url, init);
    }
  }

  /** Resolves when every phone has finished, or waits for a delayed response. */
  async function waitUntilIdle() {
    // The app's own steps are microtasks, so they have all run by the next immediate.
    do {
      await Promise.allSettled(requestsInFlight);
      await setImmediate();
    } while (requestsInFlight.size > 0);
  }

  return {
    sendRequest,
    waitUntilIdle,
    hasDelayedDeliveries: () => delayedDeliveries.length > 0,

    /** Delivers one delayed request or response, not necessarily the oldest. */
    async releaseDelivery(index) {
      const [deliver] = delayedDeliveries.splice(index % Math.max(1, delayedDeliveries.length), 1);
      await deliver?.();
    },
  };
}
