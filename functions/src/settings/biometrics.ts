import { createPublicKey } from 'node:crypto';
import attempt from 'lodash-es/attempt';
import isError from 'lodash-es/isError';
import { Refusal } from '../../../domain/core/refusal';
import type { Customer } from '../access/gate';
import { editSessions } from '../access/sessions';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';
import { transact } from '../core/transact';
import { transactWithProof } from '../signIn/freshProof';
import { transactUnlessPasswordChanged } from '../signIn/passwordChanges';
import { spki } from '../signIn/proof';

const SHORTEST_KEY_BITS = 2048;

async function setKey(tx: Tx, bank: Bank, { uid, session }: Customer, publicKey: string | null) {
  (await editSessions(tx, bank, uid)).setKey(session.id, publicKey);
  return {};
}

function isStrongKey(publicKey: string): boolean {
  const key = attempt(() => createPublicKey(spki(publicKey)));
  if (isError(key) || key.asymmetricKeyType !== 'rsa') return false;
  return (key.asymmetricKeyDetails?.modulusLength ?? 0) >= SHORTEST_KEY_BITS;
}

/**
 * A key can confirm payments, so an open session is not enough to enrol one: it takes the password and
 * a code. Those that have just signed the customer in stand for that once.
 */
export async function enrolKey(bank: Bank, caller: Customer, publicKey: string, code?: string) {
  if (!isStrongKey(publicKey))
    throw new Refusal('invalid_input', "We can't use the key that this phone made.");
  // A retry after a lost answer, whose code is already spent.
  if (caller.session.publicKey === publicKey) return {};
  const enrol = (tx: Tx) => setKey(tx, bank, caller, publicKey);
  if (code)
    return transactWithProof(bank, caller, { purpose: 'enrol' }, { by: 'code', code }, enrol);

  if (bank.securityClock.now() >= (caller.session.mayEnrolUntil ?? 0)) {
    throw new Refusal('code_expired', 'Turning on biometrics needs a new code.');
  }
  return transactUnlessPasswordChanged(bank, caller.user, enrol);
}

export const withdrawKey = (bank: Bank, caller: Customer) =>
  transact(bank, tx => setKey(tx, bank, caller, null));
