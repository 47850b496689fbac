import { randomUUID } from 'node:crypto';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { raiseSecurityAlert } from '../notices/securityAlert';
import { knownUser } from '../people/knownUser';
import { users } from '../people/records';
import { proofStateOf, saveProofState } from '../signIn/proofState';

export const changeMobile = (bank: Bank, userId: string, mobile: string) =>
  transact(bank, async tx => {
    const { user, proofState } = await readAll(tx, {
      user: knownUser(bank, userId),
      proofState: proofStateOf(bank, userId),
    });
    if (user.mobile === mobile) return {};

    tx.update(users(bank).doc(userId), { mobile });
    // Cancels any code that was texted to the old number.
    saveProofState(tx, bank, { ...proofState, code: null });
    markChanged(tx, bank, userId, 'profile');
    raiseSecurityAlert(tx, bank, userId, {
      id: `mobile_${randomUUID()}`,
      title: 'Your mobile number has changed',
      body: `We now text your codes to the number ending ${mobile.slice(-3)}.`,
      oldMobile: user.mobile,
    });
    return {};
  });
