import { effectOnPayer } from '../../../domain/fees/priceNotice';
import { priceChanges, type PriceVersion } from '../../../domain/fees/prices';
import { formatDate } from '../../../domain/time/format';
import { useToday } from '../../hooks/useBankTime';
import { useOwnAccount } from '../../hooks/useHome';
import { usePriceList } from '../../hooks/usePrices';
import { Callout } from '../ui';

function Announcement({ before, after }: { before: PriceVersion; after: PriceVersion }) {
  const today = useToday();
  const current = useOwnAccount();
  const payer = current?.priceSteps.length ? current : null;
  const changes = priceChanges(before, after);
  if (changes.length === 0) return null;
  const effect = payer && effectOnPayer(before, after, payer, today).join(' ');
  return (
    <Callout
      tone="violet"
      icon="campaign"
      title={`Changing on ${formatDate(after.effectiveFrom)}`}
      text={[...changes, effect].filter(Boolean).join('\n')}
    />
  );
}

/** Each change that has been announced and has not yet started. */
export function AnnouncedPrices() {
  const today = useToday();
  const versions = usePriceList().data?.versions ?? [];
  return versions.map((after, n) => {
    const before = versions[n - 1];
    return before && after.effectiveFrom > today ? (
      <Announcement key={after.effectiveFrom} before={before} after={after} />
    ) : null;
  });
}
