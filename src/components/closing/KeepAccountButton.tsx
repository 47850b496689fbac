import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ClosingPlan } from '../../../domain/closing/calls';
import { formatPence } from '../../../domain/money/format';
import { useCancelClosing } from '../../hooks/useClosing';
import { OnlineAction } from '../payments/OnlineAction';
import { Question } from '../ui';

/** A change of mind, which first says what it will cost. */
export function KeepAccountButton({ plan: { account, skippedFeesPence } }: { plan: ClosingPlan }) {
  const navigation = useNavigation();
  const cancel = useCancelClosing();
  const [isAsking, setIsAsking] = useState(false);

  function keep() {
    setIsAsking(false);
    cancel.mutate({ accountId: account.id }, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      <OnlineAction
        label="Keep my account"
        kind="outline"
        error={cancel.error}
        busy={cancel.isPending}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Question
          title="Keep your account?"
          text={
            skippedFeesPence > 0
              ? `We'll take the ${formatPence(skippedFeesPence)} of monthly fees that you skipped while it was closing.`
              : "It carries on as before, and there's nothing extra to pay."
          }
          confirmLabel="Yes, keep it"
          cancelLabel="Carry on closing"
          onConfirm={keep}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
