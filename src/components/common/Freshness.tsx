import { formatMoment, formatTime } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { useToday } from '../../hooks/useBankTime';
import { useOnline } from '../../hooks/useOnline';
import type { Reading } from '../../hooks/useRead';
import { Button, Callout } from '../ui';
import { OfflineNote } from './OfflineNote';

/** Says how old the data on screen is, whenever it can't be brought up to date. */
export function Freshness({ reading: { updatedAt, error, retry } }: { reading: Reading<unknown> }) {
  const isOnline = useOnline();
  const today = useToday();
  if (updatedAt === undefined || (isOnline && !error)) return null;

  const when =
    ukDate(updatedAt) === today ? `today at ${formatTime(updatedAt)}` : formatMoment(updatedAt);
  const text = `Last updated ${when}.`;
  return isOnline ? (
    <Callout alert tone="amber" icon="sync-problem" title="We couldn't update this" text={text}>
      <Button label="Retry" kind="outline" onPress={retry} />
    </Callout>
  ) : (
    <OfflineNote text={text} />
  );
}
