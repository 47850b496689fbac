import * as v from 'valibot';
import type { Input, Output } from '../../../domain/contract';
import { nameCheckSchema } from '../../../domain/payments/model';
import { Problem } from '../common';
import { Button, Callout, DetailCard, Sheet } from '../ui';
import { ACCOUNT_TYPES, NAME_CHECKS } from './paymentLook';

interface NameWarningProps {
  entered: Input<'addPayee'>;
  verdict: Output<'addPayee'>;
  busy: boolean;
  error: unknown;
  /** Checks again with this change. */
  onRetry(change: Partial<Input<'addPayee'>>): void;
  onEdit(): void;
}

/** Warns that a payee's name didn't match, and asks the customer what to do. */
export function NameWarning({ entered, verdict, busy, error, onRetry, onEdit }: NameWarningProps) {
  const { nameCheck, actualName } = verdict;
  const { label, tone, text } = NAME_CHECKS[nameCheck];
  const otherType = entered.accountType === 'personal' ? 'business' : 'personal';
  return (
    <Sheet title={label} onClose={onEdit}>
      <Callout alert tone={tone} icon="warning-amber" text={text} />
      <DetailCard
        details={{
          'You entered': entered.name,
          'Name on the account': actualName,
          'Their account is': nameCheck === 'wrong_type' && ACCOUNT_TYPES[otherType],
        }}
      />
      <Problem error={error} />
      {actualName !== null && (
        <Button
          label={`Use ${actualName}`}
          busy={busy}
          onPress={() => onRetry({ name: actualName })}
        />
      )}
      <Button
        label="Change the details"
        kind={actualName === null ? 'primary' : 'outline'}
        disabled={busy}
        onPress={onEdit}
      />
      {nameCheck === 'wrong_type' && (
        <Button
          label={`Use this ${otherType} account`}
          kind="link"
          disabled={busy}
          onPress={() => onRetry({ accountType: otherType })}
        />
      )}
      {v.is(nameCheckSchema, nameCheck) && (
        <Button
          label="Continue anyway"
          kind="link"
          disabled={busy}
          onPress={() => onRetry({ despite: nameCheck })}
        />
      )}
    </Sheet>
  );
}
