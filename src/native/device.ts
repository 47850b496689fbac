import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import upperFirst from 'lodash-es/upperFirst';
import { Platform } from 'react-native';
import { getNumberFormatSettings } from 'react-native-localize';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { Device } from '../types/device';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { documents } from './documents';
import { files } from './keptFiles';
import { keyboard } from './keyboard';
import { links } from './links';
import { locate } from './location';
import { watchNetwork } from './network';
import { notifications } from './notifications';
import { copyText, shareText } from './text';
import { newUuid } from './uuid';

function modelName(): string {
  if (Platform.OS === 'android')
    return `${upperFirst(Platform.constants.Brand)} ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const phoneDevice: Device = {
  name: modelName(),
  safeArea: initialWindowMetrics,
  storage: createAsyncStorage('coppice'),
  watchNetwork,
  newUuid,
  locate,
  hasDecimalComma: () => getNumberFormatSettings().decimalSeparator === ',',
  copyText,
  shareText,
  biometrics,
  camera,
  documents,
  files,
  keyboard,
  links,
  notifications,
};
