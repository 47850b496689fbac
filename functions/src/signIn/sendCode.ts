import { randomInt, randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { Refusal } from '../../../domain/core/refusal';
import type { CodeSent } from '../../../domain/signIn/calls';
import {
  CODE_LENGTH,
  CODE_LIFE,
  CODE_TRIES,
  CODES_PER_NUMBER,
  CODES_PER_STRANGER,
  RESEND_AFTER,
} from '../../../domain/signIn/policy';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { connected } from '../core/providers';
import { clearTally, tallyOf } from '../core/tally';
import { transact } from '../core/transact';
import { hashCode, proofStateOf, refuseIfLockedOut, saveProofState } from './proofState';

/** Someone with no session can type any number, so their codes are counted apart from its owner's. */
const ASKERS = ['customer', 'stranger'] as const;

type Asker = (typeof ASKERS)[number];

interface CodeRequest {
  subject: string;
  mobile: string;
  purpose: string;
  /** Ends the sentence "123456 is your Coppice code to …". */
  action: string;
  asker?: Asker;
}

/** What is needed to take back a stored code. */
interface Issued {
  salt: string;
  wrongTries: number;
  countedAt: { toNumber: Instant; byStranger?: Instant };
}

const sentTo = (mobile: string, asker: Asker) => ['codesSentTo', mobile, asker];

/** Resets the number's count of codes. A right answer shows that its owner asked for them. */
export function forgetCodesSentTo(tx: Tx, bank: Bank, mobile: string): void {
  for (const asker of ASKERS) clearTally(tx, bank, CODES_PER_NUMBER, sentTo(mobile, asker));
}

/** The person's tries, and each tally that this request counts against. */
const readTriesAndTallies = (
  tx: Tx,
  bank: Bank,
  { subject, mobile, asker = 'customer' }: CodeRequest,
) =>
  readAll(tx, {
    proofState: proofStateOf(bank, subject),
    toNumber: tallyOf(bank, CODES_PER_NUMBER, sentTo(mobile, asker)),
    byStranger:
      asker === 'stranger' ? tallyOf(bank, CODES_PER_STRANGER, ['codesAskedBy', subject]) : null,
  });

function storeCode(bank: Bank, request: CodeRequest, code: string) {
  const { mobile, purpose } = request;
  return transact(bank, async tx => {
    const { proofState, toNumber, byStranger } = await readTriesAndTallies(tx, bank, request);
    const now = bank.securityClock.now();
    refuseIfLockedOut(proofState, now);
    const { wrongTries } = proofState;
    const triesLeft = CODE_TRIES - wrongTries;
    if (proofState.code?.purpose === purpose && now - proofState.code.issuedAt < RESEND_AFTER) {
      return { issued: null, age: Math.max(0, now - proofState.code.issuedAt), triesLeft };
    }
    const countedAt = { toNumber: toNumber.count(tx), byStranger: byStranger?.count(tx) };
    const salt = randomUUID();
    saveProofState(tx, bank, {
      ...proofState,
      code: { purpose, mobile, salt, hash: hashCode(code, salt), issuedAt: now },
    });
    return { issued: { salt, wrongTries, countedAt }, age: 0, triesLeft };
  });
}

/** A text that the provider didn't take shouldn't make the customer wait, or count against them. */
function withdrawCode(bank: Bank, request: CodeRequest, { salt, wrongTries, countedAt }: Issued) {
  return transact(bank, async tx => {
    const { proofState, toNumber, byStranger } = await readTriesAndTallies(tx, bank, request);
    if (proofState.code?.salt === salt) saveProofState(tx, bank, { ...proofState, code: null });
    // A code that was guessed at stays counted, or an outage would allow guessing without end.
    if (proofState.wrongTries > wrongTries || proofState.lockedUntil > countedAt.toNumber) return;
    toNumber.uncount(tx, countedAt.toNumber);
    if (countedAt.byStranger) byStranger?.uncount(tx, countedAt.byStranger);
  });
}

/**
 * Texts a new code, which replaces any earlier one and does not reset the wrong tries. Asked again
 * too soon, it sends nothing and describes the current code.
 */
export async function sendCode(bank: Bank, request: CodeRequest): Promise<CodeSent> {
  const sms = connected(bank, 'sms');
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { issued, age, triesLeft } = await storeCode(bank, request, code);

  if (issued) {
    const body = `${code} is your Coppice code to ${request.action}. Never share it, even with us.`;
    try {
      await sms.send({ id: randomUUID(), to: request.mobile, body });
    } catch (error) {
      logger.error('A code was not sent', error);
      await withdrawCode(bank, request, issued);
      throw new Refusal('provider_failed', "We couldn't send your code. Try again in a moment.");
    }
  }
  return {
    mobileEnding: request.mobile.slice(-3),
    expiresInMs: CODE_LIFE - age,
    resendInMs: RESEND_AFTER - age,
    triesLeft,
  };
}
