import { Linking, Platform } from 'react-native';
import { openDirections } from './directions';

describe('openDirections', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['ios', 'https://maps.apple.com/?daddr=19.394120,-99.155710'],
    ['android', 'geo:19.394120,-99.155710?q=19.394120,-99.155710'],
  ])('opens the maps app of %s', async (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    await openDirections({ lat: 19.39412, lng: -99.15571 });

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });
});
