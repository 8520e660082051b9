import { MINUTE_MS, SECOND_MS } from '@garaa/domain/common/dates';
import Geolocation from '@react-native-community/geolocation';
import type { LocationProvider } from '../types';

// A network fix is accurate enough for sorting by distance, and unlike GPS it works indoors.
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 8 * SECOND_MS,
  maximumAge: 5 * MINUTE_MS,
};

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return {
    requestPosition: () =>
      new Promise((resolve) => {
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
      }),
  };
}
