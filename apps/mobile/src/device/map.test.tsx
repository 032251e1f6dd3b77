import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ThemeProvider } from '@/ui/theme';
import { NativeMapView } from './map';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="native-map" {...props} />;
  }
  return { __esModule: true, default: MapView };
});

const INITIAL_REGION = { center: { lat: 0, lng: 0 }, spanM: 500 };
const PANNED_REGION = {
  latitude: 0.01,
  longitude: 0.02,
  latitudeDelta: 0.02,
  longitudeDelta: 0.01,
};

function ControlledMap({ onRegionChange }) {
  const [region, setRegion] = useState(INITIAL_REGION);
  const changeRegion = (nextRegion) => {
    setRegion(nextRegion);
    onRegionChange(nextRegion);
  };
  return <NativeMapView region={region} lines={[]} markers={[]} onRegionChange={changeRegion} />;
}

function renderReadyMap() {
  const onRegionChange = jest.fn();
  render(<ControlledMap onRegionChange={onRegionChange} />);
  fireEvent(screen.getByTestId('native-map'), 'mapReady');
  mockAnimateToRegion.mockClear();
  return { map: screen.getByTestId('native-map'), onRegionChange };
}

it('reports a gesture with the span of the shorter side', () => {
  const { map, onRegionChange } = renderReadyMap();

  fireEvent(map, 'touchStart');
  fireEvent(map, 'regionChangeComplete', PANNED_REGION);

  expect(onRegionChange).toHaveBeenCalledWith({
    center: { lat: 0.01, lng: 0.02 },
    spanM: expect.closeTo(1112, 0),
  });
});

it('does not animate to the region that it has just reported', () => {
  const { map } = renderReadyMap();

  fireEvent(map, 'touchStart');
  fireEvent(map, 'regionChangeComplete', PANNED_REGION);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('does not report its own animation', () => {
  const { map, onRegionChange } = renderReadyMap();

  fireEvent(map, 'regionChangeComplete', PANNED_REGION);

  expect(onRegionChange).not.toHaveBeenCalled();
});

it('creates the native map again when the color scheme changes', () => {
  const buildMap = (scheme) => (
    <ThemeProvider scheme={scheme}>
      <ControlledMap />
    </ThemeProvider>
  );
  render(buildMap('light'));
  const lightMap = screen.getByTestId('native-map');

  screen.rerender(buildMap('dark'));

  expect(screen.getByTestId('native-map') === lightMap).toBe(false);
});
