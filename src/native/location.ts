import Geolocation from '@react-native-community/geolocation';
import noop from 'lodash-es/noop';
import once from 'lodash-es/once';
import { PermissionsAndroid, Platform } from 'react-native';
import { MINUTE } from '../../domain/time/clock';
import { withinTime } from '../../domain/time/withinTime';
import type { Device } from '../types/device';

// On iOS the library would otherwise allow updates in the background.
Geolocation.setRNConfiguration({
  skipPermissionRequests: Platform.OS === 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

/**
 * Waits until permission is given or refused. iOS reports that to the first request, and then only
 * when it changes, so the library would never answer a second. Nor does it answer if the prompt is
 * dismissed, as it is when the phone locks.
 */
const permissionAnswered = once(() =>
  withinTime(MINUTE, new Promise<void>(Geolocation.requestAuthorization)).catch(noop),
);

/** The library would ask again at every tap until the customer allowed a precise position. */
async function isAllowedOnAndroid(): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) return true;
  const answers = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return answers[ACCESS_COARSE_LOCATION] === 'granted';
}

export const locate: Device['locate'] = async timeout => {
  // The library asks for permission itself, but on iOS its timeout runs while the prompt is read.
  if (Platform.OS === 'ios') await permissionAnswered();
  if (Platform.OS === 'android' && !(await isAllowedOnAndroid())) return { failure: 'refused' };
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ point: [coords.latitude, coords.longitude] }),
      error => resolve({ failure: error.code === error.PERMISSION_DENIED ? 'refused' : 'noFix' }),
      { timeout, maximumAge: 2 * MINUTE, enableHighAccuracy: false },
    ),
  );
};
