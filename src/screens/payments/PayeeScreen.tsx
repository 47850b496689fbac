import { useState } from 'react';
import { isActive } from '../../../domain/accounts/status';
import { payeeDetails, payeeTitle, paymentCard } from '../../../domain/payments/wording';
import { Problem, Screen } from '../../components/common';
import { OnlineAction } from '../../components/payments/OnlineAction';
import { NAME_CHECKS, PAYEE_EMBLEMS } from '../../components/payments/paymentLook';
import { RenamePayeeSheet } from '../../components/payments/RenamePayeeSheet';
import { DetailCard, Question, Row, Rows } from '../../components/ui';
import { useHome } from '../../hooks/useHome';
import { usePayee, useRemovePayee } from '../../hooks/usePayments';
import { replaceScreen } from '../../navigation/replaceScreens';
import type { ScreenProps } from '../../types/navigation';

export function PayeeScreen({ navigation, route }: ScreenProps<'Payee'>) {
  const account = useHome().data?.current?.account;
  const reading = usePayee(route.params.payee.id);
  const { payee = route.params.payee, lastPayment } = reading.data ?? {};
  const remove = useRemovePayee();
  const [doing, setDoing] = useState<'rename' | 'remove' | null>(null);
  const close = () => setDoing(null);

  return (
    <Screen
      title="Payee"
      onRefresh={reading.retry}
      footer={
        account &&
        isActive(account) && (
          <OnlineAction
            label="Pay"
            error={null}
            onPress={() => navigation.navigate('PayAmount', { accountId: account.id, payee })}
          />
        )
      }
    >
      <Row
        emblem={PAYEE_EMBLEMS[payee.kind]}
        title={payeeTitle(payee)}
        status={payee.kind === 'domestic' ? NAME_CHECKS[payee.nameCheck] : undefined}
      />
      <DetailCard
        details={{
          'Account name': !!payee.nickname && payee.name,
          ...payeeDetails(payee),
          Currency: payee.kind === 'international' && payee.currency,
          'Last reference': lastPayment?.reference,
        }}
      />
      <Rows>
        {lastPayment && (
          <Row
            emblem={{ icon: 'send', tone: 'green' }}
            title="Last payment"
            subtitle={paymentCard(lastPayment).subtitle}
            onPress={() => navigation.navigate('Payment', { paymentId: lastPayment.id })}
          />
        )}
        <Row
          emblem={{ icon: 'edit', tone: 'teal' }}
          title="Rename"
          singleTap
          onPress={() => setDoing('rename')}
        />
        <Row
          emblem={{ icon: 'person-remove', tone: 'red' }}
          title="Remove"
          singleTap
          onPress={() => setDoing('remove')}
        />
      </Rows>
      <Problem error={remove.error ?? reading.error} />
      {doing === 'rename' && <RenamePayeeSheet payee={payee} onClose={close} />}
      {doing === 'remove' && (
        <Question
          destructive
          title={`Remove ${payeeTitle(payee)}?`}
          text="Your past payments to them stay in your records. To pay them again, you'll need to add their details."
          confirmLabel="Yes, remove"
          busy={remove.isPending}
          onCancel={close}
          onConfirm={() =>
            remove.mutate(
              { payeeId: payee.id },
              { onSettled: close, onSuccess: () => replaceScreen(route) },
            )
          }
        />
      )}
    </Screen>
  );
}
