import type { Server } from './validation';

const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Makes `server.close()` resolve as soon as the requests in flight are answered, and at the latest
 * after `DRAIN_TIMEOUT_MS`. By itself it also waits out each connection's keep-alive timeout.
 */
export function registerConnectionDrain(server: Server): void {
  const httpServer = server.server;
  server.addHook('preClose', (done) => {
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    httpServer.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    });
    done();
  });
}
