import { createHmac } from 'node:crypto';
import { Refusal } from '../../../domain/core/refusal';
import { countOf } from '../../../domain/text/words';
import { type Instant, MINUTE } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { type CombinedRead, documentAt } from '../core/documents';

interface Outstanding {
  /** What an answer allows, such as one payment of one amount. It is good for nothing else. */
  purpose: string;
  issuedAt: Instant;
}

/** One person's tries, shared by every kind of proof, and what they have been asked to prove. */
export interface ProofState {
  subject: string;
  wrongTries: number;
  lockedUntil: Instant;
  code: (Outstanding & { mobile: string; salt: string; hash: string }) | null;
  challenge: (Outstanding & { text: string }) | null;
}

export const proofStateDoc = (bank: Bank, subject: string) =>
  documentAt<ProofState>(bank, `guards/${subject}`);

/** A stranger has only typed the number. They are counted apart, so can't use up a customer's codes. */
export type Asker = 'customer' | 'stranger';

type CodeTally = Partial<Record<Asker, Instant[]>>;

/** When a mobile number was sent each code that nobody has yet answered. */
export const codesSentTo = (bank: Bank, mobile: string) =>
  documentAt<CodeTally>(bank, `codesSent/${mobile}`);

/** When one caller had each code sent, to whichever numbers. */
export const codesAskedBy = (bank: Bank, subject: string) =>
  documentAt<CodeTally>(bank, `codesAsked/${subject}`);

/** For `readAll`. The subject is usually a user's id. */
export function proofStateOf(bank: Bank, subject: string): CombinedRead<ProofState> {
  const ref = proofStateDoc(bank, subject);
  return {
    refs: [ref],
    build: dataAt =>
      dataAt(ref) ?? { subject, wrongTries: 0, lockedUntil: 0, code: null, challenge: null },
  };
}

export const hashCode = (code: string, salt: string): string =>
  createHmac('sha256', salt).update(code).digest('hex');

export const inMinutes = (waitMs: number): string => countOf(Math.ceil(waitMs / MINUTE), 'minute');

export const lockedOut = (waitMs: number): Refusal =>
  new Refusal(
    'locked_out',
    `Sign-in is locked after three wrong codes. Try again in ${inMinutes(waitMs)}.`,
    { waitMs },
  );

export function refuseIfLockedOut(proofState: ProofState, now: Instant): void {
  if (proofState.lockedUntil > now) throw lockedOut(proofState.lockedUntil - now);
}
