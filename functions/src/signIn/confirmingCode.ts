import { PASSWORD_COVERS_CODES_FOR } from '../../../domain/signIn/policy';
import type { Customer } from '../access/gate';
import { sessionsOf } from '../access/sessions';
import type { Bank } from '../core/bank';
import { transact } from '../core/transact';
import { requirePassword } from './passwordChanges';
import { sendCodeTo } from './sendCode';

/**
 * Texts a code that confirms something in an open session. Whoever snatches an unlocked phone can read
 * its texts too, so the code is a second factor only if the password was given a short while ago.
 */
export async function sendConfirmingCode(
  bank: Bank,
  { uid, user, session }: Customer,
  { passwordToken, ...request }: { purpose: string; action: string; passwordToken?: string },
) {
  const now = bank.securityClock.now();
  const { passwordAt = session.createdAt } = session;
  if (user.hasPassword && now - passwordAt >= PASSWORD_COVERS_CODES_FOR) {
    await requirePassword(bank, user, passwordToken);
    await transact(bank, async tx => {
      tx.update(sessionsOf(bank, uid).doc(session.id), { passwordAt: now });
    });
  }
  return sendCodeTo(bank, user, { ...request, kind: 'confirm' });
}
