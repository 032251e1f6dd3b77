const { configure } = require('@testing-library/react-native');
const { Dimensions } = require('react-native');

globalThis.FormData = globalThis.nodeGlobals.FormData;

// React Native's own mock reports a large-text phone.
Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });

configure({ asyncUtilTimeout: 20_000 });

// Responses from the real server arrive at any time, so updates cannot all be wrapped in act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};
