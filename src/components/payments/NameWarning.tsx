import type { NameCheck } from '../../../domain/payments/model';
import { Problem } from '../common';
import { Button, Callout, DetailCard, Sheet } from '../ui';
import { NAME_CHECKS } from './paymentLook';

interface NameWarningProps {
  nameCheck: NameCheck;
  typedName: string;
  actualName: string | null;
  busy: boolean;
  error: unknown;
  onUseName(name: string): void;
  onCarryOn(): void;
  onEdit(): void;
}

/** Warns that a payee's name didn't match, and asks the customer what to do. */
export function NameWarning(props: NameWarningProps) {
  const { nameCheck, typedName, actualName, busy, error, onUseName, onCarryOn, onEdit } = props;
  const { label, tone, text } = NAME_CHECKS[nameCheck];
  return (
    <Sheet title={label} onClose={onEdit}>
      <Callout alert tone={tone} icon="warning-amber" text={text} />
      <DetailCard details={{ 'You entered': typedName, 'Name on the account': actualName }} />
      <Problem error={error} />
      {actualName !== null && (
        <Button label={`Use ${actualName}`} busy={busy} onPress={() => onUseName(actualName)} />
      )}
      <Button
        label="Change the details"
        kind={actualName === null ? 'primary' : 'outline'}
        disabled={busy}
        onPress={onEdit}
      />
      <Button label="Continue anyway" kind="link" disabled={busy} onPress={onCarryOn} />
    </Sheet>
  );
}
