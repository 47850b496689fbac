import { Platform } from 'react-native';
import Sensor, { type BiometryType } from 'react-native-biometrics';
import type { Biometrics } from '../../types/device';
import { keychainKey } from './keychainKey';
import { keystoreKey } from './keystoreKey';

const LABELS: Record<BiometryType, string> = {
  FaceID: 'Face ID',
  TouchID: 'Touch ID',
  Biometrics: 'fingerprint or face',
};

const sensor = new Sensor();
const key = Platform.OS === 'ios' ? keychainKey : keystoreKey(sensor);

export const biometrics: Biometrics = {
  async label() {
    const { biometryType } = await sensor.isSensorAvailable();
    return biometryType ? LABELS[biometryType] : null;
  },
  async enrol(promptMessage) {
    // The library rejects when the sensor gives up or is locked out.
    const check = await sensor.simplePrompt({ promptMessage }).catch(() => null);
    return check?.success ? key.create() : null;
  },
  sign: key.sign,
  forget: key.forget,
};
