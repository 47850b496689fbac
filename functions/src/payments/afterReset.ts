import { Refusal } from '../../../domain/core/refusal';
import { WAIT_AFTER_RESET } from '../../../domain/signIn/policy';
import { type Instant, MINUTE } from '../../../domain/time/clock';
import { formatMoment } from '../../../domain/time/format';
import type { UserRecord } from '../people/records';
import type { PayeeRecord } from './records';

/**
 * A stolen phone often opens both its owner's texts and their e-mail, and so can reset the password.
 * The thief's own account is a new payee, so the wait gives the owner time to stop payments.
 */
export function refuseNewPayeeAfterReset(
  { passwordResetAt }: UserRecord,
  { addedAt }: PayeeRecord,
  now: Instant,
): void {
  if (passwordResetAt === undefined) return;
  const allowedAt = Math.min(passwordResetAt, addedAt) + WAIT_AFTER_RESET;
  if (now >= allowedAt) return;
  const from = formatMoment(Math.ceil(allowedAt / MINUTE) * MINUTE);
  throw new Refusal(
    'against_rules',
    `Your password was reset recently. In case that wasn't you, this new payee can't be paid until ${from}. You can still pay your older payees.`,
    { waitMs: allowedAt - now },
  );
}
