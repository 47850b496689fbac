import type { Instant } from '../../../domain/time/clock';
import type { AccountRecord } from '../accounts/records';
import type { UserRecord } from '../people/records';
import { refuseNewPayeeAfterReset } from './afterReset';
import type { BlockedPayees } from './blockedPayees';
import { requireAllowedPayee } from './nominated';
import type { PayeeRecord } from './records';

interface Payer {
  user: UserRecord;
  account: AccountRecord;
  blocked: BlockedPayees;
}

/** The rules on who can be paid. They are checked at a payment's review, and again as it is confirmed. */
export function requireMayPay({ user, account, blocked }: Payer, payee: PayeeRecord, now: Instant) {
  requireAllowedPayee(account, payee);
  blocked.refuse(payee);
  refuseNewPayeeAfterReset(user, payee, now);
}
