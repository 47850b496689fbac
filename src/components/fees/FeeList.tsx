import { useNavigation } from '@react-navigation/native';
import type { CurrentAccount } from '../../../domain/home/calls';
import { useFeeHistory } from '../../hooks/useFees';
import { alongWith, type Reading } from '../../hooks/useRead';
import { CloseAccountRow } from '../closing/CloseAccountRow';
import { PagedList, Placeholder, PriceListRow } from '../common';
import { Row, ROW_HEIGHT, Rows } from '../ui';
import { AnnouncedPrices } from './AnnouncedPrices';
import { ComingFees } from './ComingFees';
import { FeeHistoryRow } from './FeeHistoryRow';
import { FeeSummary } from './FeeSummary';
import { Shortfall } from './Shortfall';

const HEADER_HEIGHT = 400;

/** The fees ahead, from Home's answer, above the charges and refunds so far. */
export function FeeList({ current, home }: { current: CurrentAccount; home: Reading<unknown> }) {
  const navigation = useNavigation();
  const { history } = useFeeHistory(current.account.id);
  return (
    <PagedList
      reading={alongWith(history, home)}
      what="your past charges"
      header={
        <>
          <FeeSummary current={current} />
          <Shortfall current={current} />
          <AnnouncedPrices />
          <Rows>
            <Row
              emblem={{ icon: 'receipt-long', tone: 'blue' }}
              title="What you have paid"
              subtitle="Totals for a tax year or any dates"
              onPress={() => navigation.navigate('FeesPaid')}
            />
            <PriceListRow />
            <CloseAccountRow />
          </Rows>
          <ComingFees current={current} />
        </>
      }
      otherHeight={HEADER_HEIGHT + current.comingFees.length * ROW_HEIGHT}
      headingOf={() => 'Charges and refunds'}
      renderItem={item => <FeeHistoryRow item={item} />}
      empty={
        <Placeholder
          icon="savings"
          title="No charges yet"
          text="Every fee and refund will be listed here."
        />
      }
    />
  );
}
