const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/** jest-expo stubs the network globals, so Node's own are exposed for tests to inject. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, FormData, WebSocket };
  }
};
