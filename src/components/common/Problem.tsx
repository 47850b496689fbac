import { useOnline } from '../../hooks/useOnline';
import { NoAnswer } from '../../services/noAnswer';
import { problemText } from '../../utils/problem';
import { Callout } from '../ui';

/** Shows only while offline. `text` says what that means for this screen. */
export function OfflineNote({ text }: { text: string }) {
  const isOnline = useOnline();
  return isOnline ? null : (
    <Callout alert tone="amber" icon="cloud-off" title="You're offline" text={text} />
  );
}

/** Why an action failed, beside the button that started it. */
export function Problem({ error }: { error: unknown }) {
  const isOnline = useOnline();
  if (!error) return null;
  if (!isOnline && error instanceof NoAnswer)
    return <OfflineNote text="Connect, then try again." />;
  return <Callout alert tone="red" icon="error-outline" text={problemText(error)} />;
}
