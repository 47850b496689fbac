import type { Proof } from '../../../domain/signIn/calls';
import { PROOF_PURPOSES, type ProofPurpose } from '../../../domain/signIn/wording';
import { useBiometricProof, useFirstCode, useRequestProofCode } from '../../hooks/useSignIn';
import { Sheet, Text } from '../ui';
import { ConfirmingCode } from './ConfirmingCode';
import { ProofButtons } from './ProofButtons';

interface ProofSheetProps {
  purpose: ProofPurpose;
  /** What the proof is bound to, if the call binds it to anything. */
  subject?: string;
  /** The button under the code, such as "Close my account". */
  confirmLabel: string;
  /** Makes the call that needs the proof. If it rejects, the sheet shows why and stays open. */
  onProof(proof: Proof): Promise<unknown>;
  /** Called when the customer backs out, and after `onProof` has succeeded. */
  onClose(): void;
}

/** Takes a fresh proof, by biometrics or a texted code. It is open for as long as it is rendered. */
export function ProofSheet({ purpose, subject, confirmLabel, onProof, onClose }: ProofSheetProps) {
  const finish = (proof: Proof) => onProof(proof).then(onClose);
  const sign = useBiometricProof(purpose, finish, subject);
  const firstCode = useFirstCode('requestProofCode');
  const requestCode = useRequestProofCode();
  return (
    <Sheet title="Confirm it's you" onClose={onClose}>
      {firstCode.isSuccess ? (
        <ConfirmingCode
          sent={firstCode.data}
          confirmLabel={confirmLabel}
          onSubmit={code => finish({ by: 'code', code })}
          onRequest={password => requestCode.mutateAsync({ purpose, subject, ...password })}
          onLeave={onClose}
        />
      ) : (
        <>
          <Text>We check that it's you before we {PROOF_PURPOSES[purpose]}.</Text>
          <ProofButtons
            signing={sign}
            requestingCode={firstCode}
            onBiometrics={() => sign.mutate()}
            onCode={() => firstCode.mutate({ purpose, subject })}
          />
        </>
      )}
    </Sheet>
  );
}
