import { chequeCard, chequeDetails, type ChequeStatus } from '../../../domain/cheques/model';
import { formatPence } from '../../../domain/money/format';
import { chequeLook } from '../../components/cheques/chequeLook';
import { Loaded, Receipt, Screen } from '../../components/common';
import { AskAbout } from '../../components/support/AskAbout';
import { Callout, DetailCard } from '../../components/ui';
import { useCheque } from '../../hooks/useCheques';
import type { ScreenProps } from '../../types/navigation';

const UNTIL_CLEARED = 'You can spend the money once it clears. Keep the paper cheque until then.';

const MEANINGS: Record<ChequeStatus, string> = {
  uploaded: `We have your photos. ${UNTIL_CLEARED}`,
  in_review: `We're checking it now. ${UNTIL_CLEARED}`,
  cleared: 'The money is in your account.',
  rejected: "There's no charge, and it doesn't count towards your daily limit.",
};

export function ChequeScreen({ route }: ScreenProps<'Cheque'>) {
  const { chequeId } = route.params;
  const reading = useCheque(chequeId);
  return (
    <Screen
      title="Cheque"
      onRefresh={reading.retry}
      footer={
        reading.data && <AskAbout kind="cheque" id={chequeId} {...chequeCard(reading.data)} />
      }
    >
      <Loaded reading={reading} what="this cheque">
        {cheque => (
          <>
            <Receipt
              {...chequeLook(cheque)}
              amount={formatPence(cheque.amountPence)}
              title={chequeCard(cheque).title}
            />
            <Callout
              tone={cheque.status === 'rejected' ? 'red' : 'blue'}
              title={cheque.rejectReason ?? undefined}
              text={MEANINGS[cheque.status]}
            />
            <DetailCard details={chequeDetails(cheque)} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
