import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { howToLift, needsAgentToLift, STOP_EFFECT } from '../../../domain/accounts/stop';
import { useLiftStop, usePaymentStop } from '../../hooks/useStops';
import { ProofSheet } from '../signIn/ProofSheet';
import { Button, Callout } from '../ui';

export const STOPPED = { tone: 'red', icon: 'gpp-maybe', title: 'Payments are stopped' } as const;

function LiftButton() {
  const lift = useLiftStop();
  const [isProving, setIsProving] = useState(false);
  return (
    <>
      <Button kind="outline" label="Lift the stop" onPress={() => setIsProving(true)} />
      {isProving && (
        <ProofSheet
          purpose="liftStop"
          confirmLabel="Allow payments again"
          onProof={lift.mutateAsync}
          onClose={() => setIsProving(false)}
        />
      )}
    </>
  );
}

/** Shows only while payments are stopped, with the way to start them again. */
export function PaymentsStopped({ alert }: { alert?: boolean }) {
  const navigation = useNavigation();
  const stop = usePaymentStop();
  if (!stop) return null;
  return needsAgentToLift(stop) ? (
    <Callout {...STOPPED} alert={alert} text={`${STOP_EFFECT} ${howToLift(stop)}`}>
      <Button
        kind="outline"
        label="Ask us to lift it"
        onPress={() => navigation.navigate('Messages', undefined, { pop: true })}
      />
    </Callout>
  ) : (
    <Callout {...STOPPED} alert={alert} text={STOP_EFFECT}>
      <LiftButton />
    </Callout>
  );
}
