import type { ComponentProps } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { OfflineNote, Problem } from '../common';
import { Button } from '../ui';

/** A main action that needs the bank, under the reason that it failed or can't be tried. */
export function OnlineAction({
  error,
  ...button
}: { error: unknown } & ComponentProps<typeof Button>) {
  const isOnline = useOnline();
  return (
    <>
      {isOnline ? <Problem error={error} /> : <OfflineNote text="Connect to carry on." />}
      <Button {...button} disabled={!isOnline} />
    </>
  );
}
