import { randomUUID } from 'node:crypto';
import { notFound } from '../../../domain/core/refusal';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { raiseSecurityAlert } from '../notices/securityAlert';
import { users } from '../people/records';
import { proofStateOf, saveProofState } from '../signIn/proofState';

export const changeMobile = (bank: Bank, userId: string, mobile: string) =>
  transact(bank, async tx => {
    const userRef = users(bank).doc(userId);
    const { user, proofState } = await readAll(tx, {
      user: userRef,
      proofState: proofStateOf(bank, userId),
    });
    if (!user) throw notFound('customer');
    if (user.mobile === mobile) return {};

    tx.update(userRef, { mobile });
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
