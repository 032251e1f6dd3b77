import { test } from '@playwright/test';
import { spawnTestServer } from '../../apps/server/test/spawn-test-server.cjs';

/** Gives each test of the calling file its own server, with no users and an empty Library. */
export function setUpEmptyServer() {
  // `spawnTestServer` replaces the shared server's addresses in the environment.
  const initialEnvironment = { ...process.env };
  let stopServer;
  test.beforeEach(async () => {
    stopServer = await spawnTestServer();
  });
  test.afterEach(async ({ page }) => {
    await page.close();
    await stopServer();
    Object.assign(process.env, initialEnvironment);
  });
}
