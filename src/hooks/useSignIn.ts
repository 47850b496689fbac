import {
  beginSignIn,
  finishSignIn,
  sendPasswordReset,
  signOut,
  unlock,
  unlockByBiometrics,
} from '../services/signInService';
import { useAction, useCall } from './useAction';

export const useBeginSignIn = () => useAction(beginSignIn);
export const useResendSignInCode = () => useCall('requestSignInCode');
export const useFinishSignIn = () => useAction(finishSignIn);
export const useRequestUnlockCode = () => useCall('requestUnlockCode');
export const useUnlock = () => useAction(unlock);
export const useUnlockByBiometrics = () => useAction(unlockByBiometrics);
export const useSendPasswordReset = () => useAction(sendPasswordReset);
export const useSignOut = () => useAction(signOut);
