import type { Payee } from '../../../domain/payments/model';
import { Callout } from '../ui';
import { NAME_CHECKS } from './paymentLook';

const ABROAD = "We can't check names at banks abroad, so be sure of the details before you pay.";

export function NameCheckNote({ payee: { kind, nameCheck } }: { payee: Payee }) {
  const { label, tone, text } = NAME_CHECKS[nameCheck];
  return (
    <Callout
      tone={tone}
      icon={nameCheck === 'match' ? 'verified-user' : 'warning-amber'}
      title={label}
      text={kind === 'international' ? ABROAD : text}
    />
  );
}
