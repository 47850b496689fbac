import { useAppSelector } from '../../store';
import { Callout } from '../ui';

/** Shows only after the phone has destroyed its key. `next` says what to do about it here. */
export function LostKeyNote({ next }: { next: string }) {
  if (!useAppSelector(state => state.biometrics.hasLostKey)) return null;
  return (
    <Callout
      alert
      tone="amber"
      icon="fingerprint"
      title="We've turned biometrics off"
      text={`The faces or fingerprints on this phone have changed. ${next}`}
    />
  );
}
