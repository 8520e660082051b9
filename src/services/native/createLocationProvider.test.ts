import Geolocation from '@react-native-community/geolocation';
import { createLocationProvider } from './createLocationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

test('returns the coordinates of the position', async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((onSuccess) => onSuccess({ coords: { latitude: 47.9, longitude: 106.9 } }));

  expect(await createLocationProvider().requestPosition()).toEqual({
    status: 'available',
    coordinates: { lat: 47.9, lng: 106.9 },
  });
});

test.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'unavailable'],
])('reports %s as %s', async (errorName, expectedStatus) => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_onSuccess, onError) =>
      onError({ code: ERROR_CODES[errorName], ...ERROR_CODES }),
    );

  expect(await createLocationProvider().requestPosition()).toEqual({ status: expectedStatus });
});

test('asks for foreground access only', () => {
  createLocationProvider();
  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});
