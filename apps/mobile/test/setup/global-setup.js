const { spawnTestServer } = require('../../../server/test/spawn-test-server.cjs');

module.exports = async function startServer() {
  globalThis.stopTestServer = await spawnTestServer();
};
