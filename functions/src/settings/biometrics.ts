import { createPublicKey } from 'node:crypto';
import attempt from 'lodash-es/attempt';
import isError from 'lodash-es/isError';
import { Refusal } from '../../../domain/core/refusal';
import type { Customer } from '../access/gate';
import { editSession } from '../access/sessions';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { spendProof, spki } from '../signIn/proof';
import { proofStateOf } from '../signIn/proofState';
import { sendCode } from '../signIn/sendCode';

const SHORTEST_KEY_BITS = 2048;

const enrolling = ({ session }: Customer) => `enrol:${session.id}`;

function isStrongKey(publicKey: string): boolean {
  const key = attempt(() => createPublicKey(spki(publicKey)));
  if (isError(key) || key.asymmetricKeyType !== 'rsa') return false;
  return (key.asymmetricKeyDetails?.modulusLength ?? 0) >= SHORTEST_KEY_BITS;
}

export const sendEnrolmentCode = (bank: Bank, caller: Customer) =>
  sendCode(bank, {
    subject: caller.uid,
    mobile: caller.user.mobile,
    purpose: enrolling(caller),
    action: 'let a face or fingerprint unlock the app and confirm payments',
  });

/** A key can confirm payments, so an open session is not enough to enrol one: it takes a code. */
export async function enrolKey(bank: Bank, caller: Customer, publicKey: string, code: string) {
  if (!isStrongKey(publicKey))
    throw new Refusal('invalid_input', "We can't use the key that this phone made.");
  // A retry after a lost answer, whose code is already spent.
  if (caller.session.publicKey === publicKey) return {};

  return transact(bank, async tx => {
    const { proofState } = await readAll(tx, { proofState: proofStateOf(bank, caller.uid) });
    const session = await editSession(tx, bank, caller.uid, caller.session.id);
    const proof = { by: 'code', code } as const;
    const refusal = spendProof(tx, bank, proofState, { purpose: enrolling(caller), proof });
    if (!refusal) session?.setKey(publicKey);
    return refusal ?? {};
  });
}

export const withdrawKey = (bank: Bank, { uid, session }: Customer) =>
  transact(bank, async tx => {
    (await editSession(tx, bank, uid, session.id))?.setKey(null);
    return {};
  });
