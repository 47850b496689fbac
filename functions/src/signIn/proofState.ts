import { createHmac } from 'node:crypto';
import { Refusal } from '../../../domain/core/refusal';
import type { CodeKind } from '../../../domain/signIn/policy';
import { DAY, type Instant } from '../../../domain/time/clock';
import { formatWait } from '../../../domain/time/format';
import type { Bank } from '../core/bank';
import { collectionAt, type CombinedRead, type Tx } from '../core/documents';
import { deletedAfter, type Expiring } from '../core/expiry';

interface Outstanding {
  /** What an answer allows, such as one payment of one amount. It is good for nothing else. */
  purpose: string;
  issuedAt: Instant;
}

/**
 * One person's wrong tries, for codes and biometrics together, and their outstanding code or
 * challenge.
 */
export interface ProofState extends Expiring {
  subject: string;
  wrongTries: number;
  lockedUntil: Instant;
  /** One that release 1.0.0 stored has no `kind`. */
  code: (Outstanding & { kind?: CodeKind; mobile: string; salt: string; hash: string }) | null;
  challenge: (Outstanding & { text: string }) | null;
}

const proofStates = (bank: Bank) => collectionAt<ProofState>(bank, 'guards');

/**
 * Far longer than a code or a lock-out lasts, so waiting for deletion gives a guesser no extra
 * tries.
 */
const KEPT_FOR = DAY;

export function saveProofState(tx: Tx, bank: Bank, state: ProofState): void {
  const expiry = deletedAfter(Math.max(bank.securityClock.now(), state.lockedUntil) + KEPT_FOR);
  tx.set(proofStates(bank).doc(state.subject), { ...state, ...expiry });
}

const cleanState = (subject: string): ProofState => ({
  subject,
  wrongTries: 0,
  lockedUntil: 0,
  code: null,
  challenge: null,
});

/** Forgets their wrong tries, any lock-out, and any code or challenge. It needs no read. */
export function clearProofState(tx: Tx, bank: Bank, subject: string): void {
  saveProofState(tx, bank, cleanState(subject));
}

/** For `readAll`. The subject is usually a user's id. */
export function proofStateOf(bank: Bank, subject: string): CombinedRead<ProofState> {
  const ref = proofStates(bank).doc(subject);
  return {
    refs: [ref],
    build: dataAt => dataAt(ref) ?? cleanState(subject),
  };
}

export const hashCode = (code: string, salt: string): string =>
  createHmac('sha256', salt).update(code).digest('hex');

export const lockedOut = (waitMs: number): Refusal =>
  new Refusal(
    'locked_out',
    `Sign-in is locked after three wrong codes. Try again in ${formatWait(waitMs)}.`,
    { waitMs },
  );

export function refuseIfLockedOut(proofState: ProofState, now: Instant): void {
  if (proofState.lockedUntil > now) throw lockedOut(proofState.lockedUntil - now);
}
