import type { Input } from '../../../domain/contract';
import { MINUTE } from '../../../domain/time/clock';
import type { Customer } from '../access/gate';
import { loginIdOf } from '../access/logins';
import { endSessions } from '../access/sessions';
import type { Bank } from '../core/bank';
import { transact } from '../core/transact';
import { users } from '../people/records';
import { recordPasswordChange, requirePassword } from '../signIn/passwordChanges';

/** Cloud Functions gives up on a call after this long. */
const LONGEST_CALL = MINUTE;

/** If it stops once Firebase Auth has the new password, that is noticed later as a reset would be. */
export async function changePassword(
  bank: Bank,
  { uid, user, session }: Customer,
  { passwordToken, newPassword }: Input<'changePassword'>,
) {
  await requirePassword(bank, user, passwordToken);
  // This commit comes first so that, of two phones changing the password at once, only one goes on.
  await transact(bank, async tx => {
    await endSessions(tx, bank, uid, 'passwordChanged', { except: session.id });
    const passwordChangingUntil = bank.securityClock.now() + LONGEST_CALL;
    tx.update(users(bank).doc(uid), { passwordChangingUntil });
  });
  const login = await bank.auth.updateUser(loginIdOf(uid), { password: newPassword });
  await recordPasswordChange(bank, uid, login, session.id);
  return {};
}
