import { randomUUID, timingSafeEqual, verify } from 'node:crypto';
import { Refusal } from '../../../domain/core/refusal';
import type { Proof } from '../../../domain/signIn/calls';
import { CODE_LIFE, CODE_TRIES, LOCK_OUT } from '../../../domain/signIn/policy';
import { countOf } from '../../../domain/text/words';
import type { Customer } from '../access/gate';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import {
  hashCode,
  lockedOut,
  type ProofState,
  proofStateOf,
  refuseIfLockedOut,
  saveProofState,
} from './proofState';
import { forgetCodesSent } from './sendCode';

interface Attempt {
  purpose: string;
  proof: Proof;
  /** The calling device's biometric key. Without one, no signature is right. */
  publicKey?: string | null;
}

const WORDING = {
  code: {
    wrong: "That code isn't right.",
    expired: 'That code has expired or been used. Ask for a new one.',
  },
  biometrics: {
    wrong: "We couldn't confirm that it was you.",
    expired: 'That check has expired or been used. Try again.',
  },
};

export const spki = (publicKey: string) =>
  ({ key: Buffer.from(publicKey, 'base64'), format: 'der', type: 'spki' }) as const;

/** Gives the text that the device must sign, after a biometric prompt, for this purpose. */
export async function issueChallenge(bank: Bank, { uid, session }: Customer, purpose: string) {
  if (!session.publicKey) {
    throw new Refusal('against_rules', 'Biometrics are not set up on this phone. Use a code.');
  }
  return transact(bank, async tx => {
    const { proofState } = await readAll(tx, { proofState: proofStateOf(bank, uid) });
    const issuedAt = bank.securityClock.now();
    refuseIfLockedOut(proofState, issuedAt);
    const text = `${purpose}:${randomUUID()}`;
    saveProofState(tx, bank, { ...proofState, challenge: { purpose, issuedAt, text } });
    return { challenge: text };
  });
}

function isRight({ code, challenge }: ProofState, { proof, publicKey }: Attempt): boolean {
  if (proof.by === 'code') {
    if (!code) return false;
    return timingSafeEqual(Buffer.from(hashCode(proof.code, code.salt)), Buffer.from(code.hash));
  }
  if (!challenge || !publicKey) return false;
  return verify(
    'sha256',
    Buffer.from(challenge.text),
    spki(publicKey),
    Buffer.from(proof.signature, 'base64'),
  );
}

/** Judges a proof without writing. `record` then uses it up, or counts the wrong try. */
function judgeProof(bank: Bank, proofState: ProofState, attempt: Attempt) {
  const now = bank.securityClock.now();
  refuseIfLockedOut(proofState, now);
  const { wrong, expired } = WORDING[attempt.proof.by];
  const code = attempt.proof.by === 'code' ? proofState.code : null;
  const asked = attempt.proof.by === 'code' ? code : proofState.challenge;
  if (asked?.purpose !== attempt.purpose || now - asked.issuedAt >= CODE_LIFE) {
    throw new Refusal('code_expired', expired);
  }
  const isAccepted = isRight(proofState, attempt);

  function record(tx: Tx): Refusal | null {
    const cleared = { ...proofState, wrongTries: 0, code: null, challenge: null };
    if (isAccepted) {
      saveProofState(tx, bank, cleared);
      if (code?.kind) forgetCodesSent(tx, bank, code.mobile, code.kind);
      return null;
    }
    const triesLeft = CODE_TRIES - proofState.wrongTries - 1;
    if (triesLeft === 0) {
      saveProofState(tx, bank, { ...cleared, lockedUntil: now + LOCK_OUT });
      return lockedOut(LOCK_OUT);
    }
    saveProofState(tx, bank, { ...proofState, wrongTries: proofState.wrongTries + 1 });
    const message = `${wrong} You have ${countOf(triesLeft, 'try', 'tries')} left.`;
    return new Refusal('wrong_code', message, { triesLeft });
  }

  return { isAccepted, record };
}

/**
 * Uses up a right proof, in the caller's transaction. A wrong one gives a refusal, which the
 * caller must return from `transact`, not throw, so that the try is counted.
 */
export const spendProof = (tx: Tx, bank: Bank, proofState: ProofState, attempt: Attempt) =>
  judgeProof(bank, proofState, attempt).record(tx);

/**
 * The work of a transaction that needs a proof. `work` runs only if the proof is right, and can read
 * as well as write. If it throws, the proof is not used up.
 */
export const onceProved =
  <Result>(bank: Bank, subject: string, attempt: Attempt, work: (tx: Tx) => Promise<Result>) =>
  async (tx: Tx): Promise<Result | Refusal> => {
    const { proofState } = await readAll(tx, { proofState: proofStateOf(bank, subject) });
    const { isAccepted, record } = judgeProof(bank, proofState, attempt);
    const result = isAccepted ? await work(tx) : null;
    return record(tx) ?? (result as Result);
  };

/** Checks a proof in a transaction of its own, and throws unless it is right. */
export async function requireProof(bank: Bank, subject: string, attempt: Attempt): Promise<void> {
  await transact(
    bank,
    onceProved(bank, subject, attempt, async () => null),
  );
}
