import Geolocation from '@react-native-community/geolocation';
import { MINUTE } from '../../domain/time/clock';
import type { Device } from '../types/device';

// On iOS the library would otherwise allow updates in the background.
Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

/** The library asks for permission itself. On Android its timeout starts once that is given. */
export const locate: Device['locate'] = timeout =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ point: [coords.latitude, coords.longitude] }),
      error => resolve({ failure: error.code === error.PERMISSION_DENIED ? 'refused' : 'noFix' }),
      { timeout, maximumAge: 2 * MINUTE, enableHighAccuracy: false },
    ),
  );
