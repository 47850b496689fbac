// For changes that an open session is not enough for: the customer proves again that it is them.
import type { Proof, signInCalls } from '../../../domain/signIn/calls';
import { PROOF_PURPOSES, type ProofPurpose } from '../../../domain/signIn/wording';
import type { Customer } from '../access/gate';
import type { Handlers } from '../access/handler';
import { requireTwoFactors } from '../access/logins';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';
import { sendCodeAfterPassword } from './codeAfterPassword';
import { transactUnlessPasswordChanged } from './passwordChanges';
import { issueChallenge, onceProved } from './proof';

interface Asked {
  purpose: ProofPurpose;
  subject?: string;
}

/** A proof is good for one purpose and subject, in the session that asked for it. */
const inSession = ({ purpose, subject = '' }: Asked, { session }: Customer) =>
  `${purpose}:${session.id}:${subject}`;

export const freshProofHandlers = {
  requestProofCode: (bank, caller, { passwordToken, ...asked }) =>
    sendCodeAfterPassword(bank, caller.user, {
      kind: 'confirm',
      purpose: inSession(asked, caller),
      action: PROOF_PURPOSES[asked.purpose],
      passwordToken,
    }),

  requestProofChallenge: (bank, caller, asked) =>
    issueChallenge(bank, caller, inSession(asked, caller)),
} satisfies Partial<Handlers<typeof signInCalls>>;

/**
 * `transact`, but `work` runs only on a right proof, which the same commit uses up. A repeat after a
 * lost answer therefore gets `code_expired`, so look first whether the change has been made.
 */
export async function transactWithProof<Result>(
  bank: Bank,
  caller: Customer,
  asked: Asked,
  proof: Proof,
  work: (tx: Tx) => Promise<Result>,
) {
  const attempt = {
    purpose: inSession(asked, caller),
    proof,
    publicKey: caller.session.publicKey,
  };
  if (asked.purpose !== 'enrol') requireTwoFactors(caller.user);
  return transactUnlessPasswordChanged(
    bank,
    caller.user,
    onceProved(bank, caller.uid, attempt, work),
  );
}
