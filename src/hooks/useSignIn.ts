import type { Proof } from '../../domain/signIn/calls';
import type { ProofPurpose } from '../../domain/signIn/wording';
import { signForPurpose } from '../services/biometricService';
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
export const useRequestProofCode = () => useCall('requestProofCode');

/** Shows the phone's prompt, and hands its signature on. Cancelling the prompt does nothing. */
export const useBiometricProof = (
  purpose: ProofPurpose,
  onProof: (proof: Proof) => Promise<unknown>,
) =>
  useAction(async runtime => {
    const proof = await signForPurpose(runtime, purpose);
    if (proof) await onProof(proof);
  });
