// Whose an e-mail address is. The bank's own records decide, because any Auth user can set any address.
import { randomUUID } from 'node:crypto';
import { Filter } from 'firebase-admin/firestore';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';
import { users } from '../people/records';
import { type Login, loginIdOf } from './logins';

const HOLDS_ADDRESS = Filter.or(
  Filter.where('hasPassword', '==', true),
  Filter.where('hasReservedEmail', '==', true),
);

export async function isAddressTaken(tx: Tx, bank: Bank, userId: string, email: string) {
  const holders = await tx.get(
    users(bank).where('email', '==', email).where(HOLDS_ADDRESS).limit(2),
  );
  return holders.docs.some(({ id }) => id !== userId);
}

/**
 * Makes or updates a user's login, at an address that their record already holds. A new one with no
 * password given gets one that nobody knows, which the customer replaces through a reset e-mail.
 */
export async function saveLogin(
  bank: Bank,
  userId: string,
  login: { email: string; password?: string },
): Promise<Login> {
  const uid = loginIdOf(userId);
  const found = (await bank.auth.getUsers([{ uid }, { email: login.email }])).users;
  // Any other Auth user with this address set it directly through Firebase, so has no claim to it.
  const holder = found.find(each => each.uid !== uid);
  if (holder) await bank.auth.updateUser(holder.uid, { email: `${randomUUID()}@unproved.invalid` });
  return found.some(each => each.uid === uid)
    ? bank.auth.updateUser(uid, login)
    : bank.auth.createUser({ uid, password: randomUUID(), ...login });
}
