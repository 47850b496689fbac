import { useEffect } from 'react';
import type { Input } from '../../domain/contract';
import type { Proof } from '../../domain/signIn/calls';
import type { ProofPurpose } from '../../domain/signIn/wording';
import { signForPurpose } from '../services/biometricService';
import { unlessPasswordFirst } from '../services/passwordFirst';
import {
  beginSignIn,
  finishSignIn,
  proveOwnPassword,
  sendPasswordReset,
} from '../services/signInService';
import { endAbandonedSessions, signOut } from '../services/signOutService';
import {
  beginUnlock,
  requestUnlockCode,
  unlock,
  unlockByBiometrics,
} from '../services/unlockService';
import { useAction, useCall } from './useAction';
import { useRuntime } from './useRuntime';

export const useBeginSignIn = () => useAction(beginSignIn);
export const useResendSignInCode = () => useCall('requestSignInCode');
export const useFinishSignIn = () => useAction(finishSignIn);
export const useBeginUnlock = () => useAction(beginUnlock);
export const useRequestUnlockCode = () => useAction(requestUnlockCode);
export const useResendUnlockCode = () => useCall('requestUnlockCode');
export const useUnlock = () => useAction(unlock);
export const useUnlockByBiometrics = () => useAction(unlockByBiometrics);
export const useSendPasswordReset = () => useAction(sendPasswordReset);
export const useSignOut = () => useAction(signOut);
export const useRequestProofCode = () => useCall('requestProofCode');
export const useProveOwnPassword = () => useAction(proveOwnPassword);

/** Asks for a code without the password. It gives null if the bank wants that first. */
export const useFirstCode = <Name extends 'requestPaymentCode' | 'requestProofCode'>(name: Name) =>
  useAction(({ call }, input: Input<Name>) =>
    unlessPasswordFirst(call<'requestPaymentCode' | 'requestProofCode'>(name, input)),
  );

/** Shows the phone's prompt, and hands its signature on. Cancelling the prompt does nothing. */
export const useBiometricProof = (
  purpose: ProofPurpose,
  onProof: (proof: Proof) => Promise<unknown>,
  subject?: string,
) =>
  useAction(async runtime => {
    const proof = await signForPurpose(runtime, purpose, subject);
    if (proof) await onProof(proof);
  });

export function useEndAbandonedSessions(): void {
  const runtime = useRuntime();
  useEffect(() => endAbandonedSessions(runtime), [runtime]);
}
