import type { Input } from '../../../domain/contract';
import type { Customer } from '../access/gate';
import { loginIdOf } from '../access/logins';
import { endSessions } from '../access/sessions';
import type { Bank } from '../core/bank';
import { transact } from '../core/transact';
import { beginLoginChange, recordPasswordChange, requirePassword } from '../signIn/passwordChanges';

export async function changePassword(
  bank: Bank,
  { uid, user, session }: Customer,
  { passwordToken, newPassword }: Input<'changePassword'>,
) {
  await requirePassword(bank, user, passwordToken);
  // This commit comes first so that, of two phones changing the password at once, only one goes on.
  await transact(bank, async tx => {
    await endSessions(tx, bank, uid, 'passwordChanged', { except: session.id });
    beginLoginChange(tx, bank, uid);
  });
  const login = await bank.auth.updateUser(loginIdOf(uid), { password: newPassword });
  await recordPasswordChange(bank, uid, login, session.id);
  return {};
}
