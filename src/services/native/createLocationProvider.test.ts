import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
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

describe('on Android', () => {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

  function answerPrompt(coarseResult) {
    return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      [ACCESS_COARSE_LOCATION]: coarseResult,
      [ACCESS_FINE_LOCATION]: 'denied',
    });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest
      .mocked(Geolocation.getCurrentPosition)
      .mockImplementation((onSuccess) => onSuccess({ coords: { latitude: 47, longitude: 106 } }));
  });
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['granted', 'available'],
    ['denied', 'denied'],
    ['never_ask_again', 'denied'],
  ])('reports an approximate location that is %s as %s', async (coarseResult, expectedStatus) => {
    answerPrompt(coarseResult);

    expect((await createLocationProvider().requestPosition()).status).toBe(expectedStatus);
  });

  test('does not prompt again once an approximate location is allowed', async () => {
    const requestMultiple = answerPrompt('granted');
    jest
      .mocked(PermissionsAndroid.check)
      .mockImplementation(async (permission) => permission === ACCESS_COARSE_LOCATION);

    await createLocationProvider().requestPosition();

    expect(requestMultiple).not.toHaveBeenCalled();
    expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
      expect.objectContaining({ skipPermissionRequests: true }),
    );
  });
});
