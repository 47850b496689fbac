import { Refusal } from '../../../domain/contract/refusal';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, readOne } from '../core/documents';
import type { Customer } from '../core/gate';
import { transact } from '../core/transact';
import { users } from '../people/records';
import { sessionsOf } from '../signIn/sessions';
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
    const { docs } = await tx.get(users(bank).where('email', '==', email));
    const others = docs.map(doc => doc.data()).filter(({ id }) => id !== caller.uid);
    if (others.some(other => other.hasPassword || other.hasReservedEmail)) {
      throw new Refusal(
        'conflict',
        "We can't use that e-mail address. Try another, or message us.",
      );
    }
    tx.update(ref, { email, hasReservedEmail: true });
  });

/** Takes the address off an Auth user who gave it to themselves, without the bank. */
async function freeAddress(bank: Bank, holderId: string): Promise<void> {
  const holder = await readOne(users(bank).doc(holderId));
  const email = holder?.hasPassword ? holder.email : `${holderId}@unproved.invalid`;
  await bank.auth.updateUser(holderId, { email });
}

/** Each step can be repeated, and the password counts for nothing until the last. */
export async function createSignIn(
  bank: Bank,
  caller: Customer,
  login: { email: string; password: string },
) {
  const { uid, session } = caller;
  await reserveAddress(bank, caller, login.email);

  const found = (await bank.auth.getUsers([{ uid }, { email: login.email }])).users;
  const holder = found.find(each => each.uid !== uid);
  if (holder) await freeAddress(bank, holder.uid);
  if (found.some(each => each.uid === uid)) await bank.auth.updateUser(uid, login);
  else await bank.auth.createUser({ uid, ...login });

  await transact(bank, async tx => {
    // Any other session was had for a texted code, which is no longer enough.
    const { docs } = await tx.get(sessionsOf(bank, uid));
    for (const other of docs) if (other.id !== session.id) tx.delete(other.ref);
    const biometricsOn = docs.some(
      kept => kept.id === session.id && kept.data().publicKey !== null,
    );
    tx.update(users(bank).doc(uid), { hasPassword: true, biometricsOn });
    markChanged(tx, bank, uid, 'profile');
  });
  return { token: await bank.auth.createCustomToken(uid, { sessionId: session.id }) };
}
