import type { CurrentAccount } from '../../../domain/home/calls';
import { formatDate } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { useCharges } from '../../hooks/useFees';
import { alongWith, type Reading } from '../../hooks/useRead';
import { PagedList, Placeholder, PriceListRow } from '../common';
import { TransactionRow } from '../transactions/TransactionRow';
import { AnnouncedPrices } from './AnnouncedPrices';
import { ComingFees } from './ComingFees';
import { FeeSummary } from './FeeSummary';
import { Shortfall } from './Shortfall';

/** The fees ahead, from Home's answer, above the charges and refunds so far. */
export function FeeList({ current, home }: { current: CurrentAccount; home: Reading<unknown> }) {
  const charges = useCharges(current.account.id);
  return (
    <PagedList
      reading={alongWith(charges, home)}
      what="your past charges"
      header={
        <>
          <FeeSummary current={current} />
          <Shortfall current={current} />
          <AnnouncedPrices />
          <ComingFees current={current} />
          <PriceListRow />
        </>
      }
      headingOf={() => 'Charges and refunds'}
      renderItem={item => (
        <TransactionRow transaction={item} aside={formatDate(ukDate(item.postedAt))} />
      )}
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
