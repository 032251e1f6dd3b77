// CommonJS, because Jest and Playwright both load it in their global setup.
const { fork } = require('node:child_process');
const { once } = require('node:events');

/** Starts `serve.ts`, publishes its addresses in the environment, and returns a stop function. */
async function spawnTestServer(serveArguments = []) {
  const child = fork(require.resolve('./serve.ts'), serveArguments, {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), exit]);
  if (child.exitCode !== null) throw new Error(`The test server exited with ${child.exitCode}`);

  process.env.TEST_API_URL = addresses.apiUrl;
  process.env.TEST_ADMINISTRATION_URL = addresses.administrationUrl;
  return async function stopTestServer() {
    child.disconnect();
    await exit;
  };
}

module.exports = { spawnTestServer };
