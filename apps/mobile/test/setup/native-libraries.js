// Only third-party native code is mocked here. The app's own modules run unchanged.
const { configure } = require('@testing-library/react-native');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// FlashList renders nothing until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

globalThis.FormData = globalThis.nodeGlobals.FormData;

// React Native's own mock reports a large-text phone.
const { Dimensions } = require('react-native');
Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });

configure({ asyncUtilTimeout: 20_000 });

// Responses from the real server arrive at any time, so updates cannot all be wrapped in act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};
