const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    // jest-expo stubs the network globals, so Node's own are exposed for tests to inject.
    this.global.nodeGlobals = { fetch, FormData, WebSocket };
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.timers.push(timer);
      return timer;
    };
  }

  /**
   * The query cache's expiry and the request timeouts outlive the screens. A phone ends them with
   * the process. Here they would keep Jest's worker alive, so they end with the test file.
   */
  async teardown() {
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
