import { Refusal } from '../../../domain/core/refusal';
import { CODE_LIFE } from '../../../domain/signIn/policy';
import { isAddressTaken, saveLogin } from '../access/addresses';
import type { Customer } from '../access/gate';
import { changedAtOf } from '../access/logins';
import { endSessions, sessionsOf } from '../access/sessions';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { users } from '../people/records';
import { anyApproved, latestApplications } from './records';

/** The bank's own records decide whose an address is, so two people can't both take it. */
const reserveAddress = (bank: Bank, caller: Customer, email: string) =>
  transact(bank, async tx => {
    const ref = users(bank).doc(caller.uid);
    const { user, latest } = await readAll(tx, {
      user: ref,
      latest: latestApplications(bank, caller.user),
    });
    if (user?.hasPassword) throw new Refusal('conflict', "You've already created your sign-in.");
    if (!anyApproved(latest)) {
      throw new Refusal('against_rules', 'You can create a sign-in once you are approved.');
    }
    if (await isAddressTaken(tx, bank, caller.uid, email)) {
      throw new Refusal(
        'conflict',
        "We can't use that e-mail address. Try another, or message us.",
      );
    }
    // Other sessions needed only a texted code, and one could be setting a password too, so they
    // end.
    await endSessions(tx, bank, caller.uid, 'signInCreated', { except: caller.session.id });
    tx.update(ref, { email, hasReservedEmail: true });
  });

/** Each step is safe to repeat, and the password can't be used to sign in until the last has run. */
export async function createSignIn(
  bank: Bank,
  caller: Customer,
  login: { email: string; password: string },
) {
  await reserveAddress(bank, caller, login.email);
  const saved = await saveLogin(bank, caller.uid, login);

  return transact(bank, async tx => {
    await endSessions(tx, bank, caller.uid, 'signInCreated', { except: caller.session.id });
    tx.update(users(bank).doc(caller.uid), {
      hasPassword: true,
      loginChangedAt: changedAtOf(saved),
    });
    tx.update(sessionsOf(bank, caller.uid).doc(caller.session.id), {
      mayEnrolUntil: bank.securityClock.now() + CODE_LIFE,
    });
    markChanged(tx, bank, caller.uid, 'profile');
    return {};
  });
}
