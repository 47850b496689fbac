import { Linking, Platform } from 'react-native';
import type { Links } from '../types/device';

const MAPS = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';

export const links: Links = {
  call: phoneNumber => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  directions: destination => Linking.openURL(MAPS + encodeURIComponent(destination)),
  website: url => Linking.openURL(url),
  settings: () => Linking.openSettings(),
};
