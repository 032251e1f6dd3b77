module.exports = function stopServer() {
  return globalThis.stopTestServer();
};
