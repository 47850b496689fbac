import type { CodeKind } from '../../../domain/signIn/policy';
import type { Bank } from '../core/bank';
import type { UserRecord } from '../people/records';
import { requirePassword } from './passwordChanges';
import { sendCodeTo } from './sendCode';

interface Asked {
  kind: CodeKind;
  purpose: string;
  action: string;
  passwordToken?: string;
}

/**
 * Texts a code to someone who has a session. Whoever holds their phone can read its texts too, so the
 * password is the second factor, and is needed each time. An applicant has none yet, and can't pay.
 */
export async function sendCodeAfterPassword(
  bank: Bank,
  user: UserRecord,
  { passwordToken, ...request }: Asked,
) {
  if (user.hasPassword) await requirePassword(bank, user, passwordToken);
  return sendCodeTo(bank, user, request);
}
