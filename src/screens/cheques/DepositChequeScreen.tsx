import { DepositForm } from '../../components/cheques/DepositForm';
import { NotLoaded, Screen } from '../../components/common';
import { WithActiveAccount } from '../../components/payments/WithActiveAccount';
import { usePrices } from '../../hooks/usePrices';

const TITLE = 'Deposit cheque';

export function DepositChequeScreen() {
  const prices = usePrices();
  return (
    <WithActiveAccount title={TITLE}>
      {({ account }) =>
        prices.data ? (
          <DepositForm title={TITLE} accountId={account.id} prices={prices.data} />
        ) : (
          <Screen title={TITLE}>
            <NotLoaded reading={prices} what="the charge and limits" />
          </Screen>
        )
      }
    </WithActiveAccount>
  );
}
