import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { createVacancyMap } from './VacancyMap';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  CircleLayer: 'CircleLayer',
  MapView: 'MapView',
  ShapeSource: 'ShapeSource',
  SymbolLayer: 'SymbolLayer',
  StyleURL: { Street: 'street', Dark: 'dark' },
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

const VacancyMap = createVacancyMap('pk.token');
const MAP_PRESS = { geometry: { type: 'Point', coordinates: [106.8, 47.8] } };

function buildMap(props) {
  const center = { lat: 47.9, lng: 106.9 };
  return <VacancyMap center={center} zoom={11} pins={[{ id: 'a', ...center }]} {...props} />;
}

function getProps(componentName) {
  return screen.UNSAFE_getByType(componentName).props;
}

test('sets the access token', () => {
  expect(setAccessToken).toHaveBeenCalledWith('pk.token');
});

test('turns telemetry off', () => {
  render(buildMap());
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('keeps the camera still when an equal centre is passed again', () => {
  render(buildMap());
  const initialCoordinate = getProps('Camera').centerCoordinate;
  screen.rerender(buildMap());
  expect(getProps('Camera').centerCoordinate).toBe(initialCoordinate);
});

test('reports a pressed pin', async () => {
  const onPinsPress = jest.fn();
  render(buildMap({ onPinsPress }), { createNodeMock: () => ({}) });
  const { onPress, shape } = screen.UNSAFE_getByProps({ id: 'vacancies' }).props;
  await act(() => onPress({ features: shape.features }));
  expect(onPinsPress).toHaveBeenCalledWith(['a']);
});

test('reports the coordinates of a press on the map', () => {
  const onMapPress = jest.fn();
  render(buildMap({ onMapPress }));
  getProps('MapView').onPress(MAP_PRESS);
  expect(onMapPress).toHaveBeenCalledWith({ lat: 47.8, lng: 106.8 });
});

test('disables panning and zooming when it is not interactive', () => {
  render(buildMap({ isInteractive: false }));
  expect(getProps('MapView')).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});
