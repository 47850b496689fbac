import { useLastUpdated } from '../../hooks/useLastUpdated';
import { useOnline } from '../../hooks/useOnline';
import type { Reading } from '../../hooks/useRead';
import { Button, Callout } from '../ui';
import { OfflineNote } from './Problem';

/** Says how old the data on screen is, whenever it may be out of date. */
export function Freshness({ reading }: { reading: Reading<unknown> }) {
  const isOnline = useOnline();
  const lastUpdated = useLastUpdated(reading);
  if (!lastUpdated) return null;

  const text = `Last updated ${lastUpdated}.`;
  if (!isOnline) return <OfflineNote text={text} />;
  const title = reading.error ? "We couldn't update this" : "We're still updating this";
  return (
    <Callout alert tone="amber" icon="sync-problem" title={title} text={text}>
      <Button label="Retry" kind="outline" onPress={reading.retry} />
    </Callout>
  );
}
