import { useState } from 'react';
import { formatSortCode } from '../../../domain/accounts/model';
import type { ClosingPlan } from '../../../domain/closing/calls';
import { closingSubject } from '../../../domain/closing/rules';
import { formatPence } from '../../../domain/money/format';
import type { Payee } from '../../../domain/payments/model';
import { ACCOUNT_NAMES } from '../../../domain/statements/model';
import { expectedPence } from '../../components/closing/BeforeItCloses';
import { Loaded, Receipt, Screen } from '../../components/common';
import { SendButton } from '../../components/instructions/SendButton';
import { ProofSheet } from '../../components/signIn/ProofSheet';
import { Callout, DetailCard } from '../../components/ui';
import { useClosing } from '../../hooks/useClosing';
import { useInstructionForm } from '../../hooks/useInstructions';
import type { ScreenProps } from '../../types/navigation';

const CONSEQUENCES = {
  current:
    "From now you can't make payments or pay in cheques, and no monthly fee falls due. You can change your mind until the money leaves, which may be within a minute. If you do, any fees that you skipped fall due. Money sent to a closed account goes back, so tell your customers.",
  savings:
    "From now you can't move money in or out. You can change your mind until the money leaves, which may be within a minute.",
};

function Summary({ plan, payee }: { plan: ClosingPlan; payee: Payee | null }) {
  const { account, interestPence, feeDuePence, pending } = plan;
  const amountPence = expectedPence(plan);
  return (
    <>
      <Receipt
        emblem={{ icon: 'logout', tone: 'red' }}
        status={{ label: amountPence < 0 ? 'You owe' : "We'll send you", tone: 'grey' }}
        amount={formatPence(Math.abs(amountPence))}
        title={`${ACCOUNT_NAMES[account.kind]} ${account.accountNumber}`}
      />
      <DetailCard
        details={{
          To: plan.goesToCurrentAccount ? 'Your Coppice current account' : payee?.name,
          Account: payee && `${formatSortCode(payee.sortCode ?? '')} · ${payee.accountNumber}`,
          'Includes interest of': interestPence > 0 && formatPence(interestPence),
          'After a fee already due of': feeDuePence > 0 && formatPence(feeDuePence),
          'Still pending, after charges': pending.netPence !== 0 && formatPence(pending.netPence),
          'Charge for closing': 'None',
        }}
      />
      {!account.closing && <Callout text={CONSEQUENCES[account.kind]} />}
    </>
  );
}

export function ReviewClosingScreen({ route }: ScreenProps<'ReviewClosing'>) {
  const { accountId, payee } = route.params;
  const payeeId = payee?.id ?? null;
  const reading = useClosing(accountId);
  const request = useInstructionForm('closing');
  const [isProving, setIsProving] = useState(false);
  const kind = reading.data?.account.kind;
  return (
    <Screen
      title="Review closing"
      footer={
        kind && (
          <SendButton
            instruction={request}
            kind="destructive"
            label="Close my account"
            onPress={() => setIsProving(true)}
          />
        )
      }
    >
      <Loaded reading={reading} what="what closing involves">
        {plan => <Summary plan={plan} payee={payee} />}
      </Loaded>
      {isProving && kind && (
        <ProofSheet
          purpose="closeAccount"
          subject={closingSubject(accountId, payeeId)}
          confirmLabel="Confirm closing"
          onProof={proof => request.sendOrReject({ accountId, kind, payeeId, proof })}
          onClose={() => setIsProving(false)}
        />
      )}
    </Screen>
  );
}
