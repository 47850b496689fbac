import type { settingsCalls } from '../../../domain/settings/calls';
import type { Handlers } from '../core/handler';
import { enrolKey, sendEnrolmentCode, withdrawKey } from './biometrics';

export const settingsHandlers: Handlers<typeof settingsCalls> = {
  requestBiometricsCode: sendEnrolmentCode,
  turnOnBiometrics: (bank, caller, { publicKey, code }) => enrolKey(bank, caller, publicKey, code),
  turnOffBiometrics: withdrawKey,
};
