import { MINUTE_MS } from '@garaa/domain/common/dates';
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationProvider, PositionResult } from '../types';

const POSITION_OPTIONS = {
  // A network fix is accurate enough for sorting by distance, and unlike GPS it works indoors.
  enableHighAccuracy: false,
  // On iOS this includes the time that the permission prompt is open. Callers time out sooner.
  timeout: 2 * MINUTE_MS,
  maximumAge: 5 * MINUTE_MS,
};

/** The library's own request prompts again each time if the user allowed only an approximate fix. */
async function requestAndroidPermission(): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) return true;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return results[ACCESS_COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

function readPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'available',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

export function createLocationProvider(): LocationProvider {
  const isAndroid = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return {
    async requestPosition() {
      // The request rejects if the app has left the foreground.
      const isAllowed = !isAndroid || (await requestAndroidPermission().catch(() => false));
      return isAllowed ? readPosition() : { status: 'denied' };
    },
  };
}
