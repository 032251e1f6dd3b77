import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  __esModule: true,
  default: {
    configure: jest.fn(),
    fetch: jest.fn(),
    refresh: jest.fn(async () => ({})),
    addEventListener: jest.fn(),
  },
  NetInfoStateType: { wifi: 'wifi' },
}));

const API_URL = 'https://api.example.com';

describe('createNetworkMonitor', () => {
  it("tests reachability against the app's own server", () => {
    createNetworkMonitor(API_URL);

    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${API_URL}/health`);
  });

  it.each([
    ['wifi', true, { isConnected: true, isWifi: true }],
    ['cellular', true, { isConnected: true, isWifi: false }],
    ['unknown', null, { isConnected: true, isWifi: false }],
    ['none', false, { isConnected: false, isWifi: false }],
  ])('maps type %s with isConnected %s to %j', async (type, isConnected, expectedStatus) => {
    NetInfo.fetch.mockResolvedValue({ type, isConnected });

    expect(await createNetworkMonitor(API_URL).getStatus()).toEqual(expectedStatus);
  });

  it.each([
    ['active', 1],
    ['background', 0],
  ])('when the app state becomes %s, refreshes the status %i times', (appState, refreshCount) => {
    createNetworkMonitor(API_URL);
    NetInfo.refresh.mockClear();

    AppState.addEventListener.mock.lastCall[1](appState);

    expect(NetInfo.refresh).toHaveBeenCalledTimes(refreshCount);
  });

  it('reports changes to a listener', () => {
    const listener = jest.fn();
    createNetworkMonitor(API_URL).subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ type: 'wifi', isConnected: true });

    expect(listener).toHaveBeenCalledWith({ isConnected: true, isWifi: true });
  });
});
