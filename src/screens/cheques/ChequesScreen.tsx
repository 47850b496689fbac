import { formatPence } from '../../../domain/money/format';
import { formatDate } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { UNNAMED } from '../../../domain/transactions/model';
import { chequeLook } from '../../components/cheques/chequeLook';
import { PagedList, Placeholder, Screen } from '../../components/common';
import { Button, Row } from '../../components/ui';
import { useCheques } from '../../hooks/useCheques';
import type { ScreenProps } from '../../types/navigation';

export function ChequesScreen({ navigation }: ScreenProps<'Cheques'>) {
  const deposit = () => navigation.navigate('DepositCheque', undefined, { pop: true });
  return (
    <Screen
      title="Cheques"
      scrolls={false}
      footer={<Button label="Deposit cheque" icon="photo-camera" onPress={deposit} />}
    >
      <PagedList
        reading={useCheques()}
        what="your cheques"
        renderItem={cheque => (
          <Row
            {...chequeLook(cheque)}
            title={cheque.payerName ?? UNNAMED.cheque}
            subtitle={formatDate(ukDate(cheque.createdAt))}
            figure={formatPence(cheque.amountPence)}
            onPress={() => navigation.navigate('Cheque', { chequeId: cheque.id })}
          />
        )}
        empty={
          <Placeholder
            icon="photo-camera"
            title="No cheques yet"
            text="Photograph one to pay it in, then follow it here."
          />
        }
      />
    </Screen>
  );
}
