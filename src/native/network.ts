import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../types/device';

// The library would otherwise poll a Google address. Our own calls show whether the bank answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online, so that a call is at least tried. */
export const watchNetwork: Device['watchNetwork'] = listener =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
