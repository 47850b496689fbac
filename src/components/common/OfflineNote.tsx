import { useOnline } from '../../hooks/useOnline';
import { Callout } from '../ui';

/** Shows only while offline. `text` says what that means for this screen. */
export function OfflineNote({ text }: { text: string }) {
  const isOnline = useOnline();
  return isOnline ? null : (
    <Callout alert tone="amber" icon="cloud-off" title="You're offline" text={text} />
  );
}
