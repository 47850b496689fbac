import { randomUUID } from 'node:crypto';
import { OWN_ACCOUNTS } from '../../dev/otherBanks';
import { closingSubject } from '../../domain/closing/rules';

/** The input of `requestClosing`, with a code. `to` is the bank details for the balance, or null. */
export async function closingRequest({ call, accountId }, readCode, to = OWN_ACCOUNTS.nia) {
  const payeeId = to && (await call('addPayee', to)).payee.id;
  const subject = closingSubject(accountId, payeeId);
  await call('requestProofCode', { purpose: 'closeAccount', subject });
  const proof = { by: 'code', code: await readCode() };
  return { accountId, payeeId, idempotencyKey: randomUUID(), proof };
}
