import { Linking, Platform } from 'react-native';
import { withoutExtension } from '../../domain/people/phoneNumbers';
import type { Links } from '../types/device';

const MAPS = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';

export const links: Links = {
  call: number => Linking.openURL(`tel:${withoutExtension(number).replace(/[^\d+]/g, '')}`),
  directions: destination => Linking.openURL(MAPS + encodeURIComponent(destination)),
  website: url => Linking.openURL(url),
  settings: () => Linking.openSettings(),
};
