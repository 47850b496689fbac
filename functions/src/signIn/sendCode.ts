import { randomInt, randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import ipaddr from 'ipaddr.js';
import { Refusal } from '../../../domain/core/refusal';
import type { CodeSent } from '../../../domain/signIn/calls';
import {
  CODE_LENGTH,
  CODE_LIFE,
  CODE_TRIES,
  type CodeKind,
  CODES_FOR_STRANGERS,
  CODES_PER_NUMBER,
  RESEND_AFTER,
} from '../../../domain/signIn/policy';
import type { Instant } from '../../../domain/time/clock';
import type { Identity } from '../access/gate';
import type { Bank } from '../core/bank';
import { type CombinedRead, readAll, type Tx } from '../core/documents';
import { connected } from '../core/providers';
import { clearTally, type Tally, tallyOf } from '../core/tally';
import { transact } from '../core/transact';
import { type UserRecord, users } from '../people/records';
import {
  clearProofState,
  hashCode,
  proofStateOf,
  refuseIfLockedOut,
  saveProofState,
} from './proofState';

interface CodeRequest {
  kind: CodeKind;
  /** Whose tries the code counts against: the user's id, unless it is for a stranger. */
  subject: string;
  mobile: string;
  purpose: string;
  /** Ends the sentence "123456 is your Coppice code to …". */
  action: string;
}

type Tallies = CombinedRead<Tally[]>;

/** What is needed to take back a stored code. */
interface Issued {
  salt: string;
  wrongTries: number;
  issuedAt: Instant;
  /** When each tally counted it. */
  countedAt: Instant[];
}

const sentTo = (mobile: string, kind: CodeKind) => ['codesSentTo', mobile, kind];

const together = (tallies: CombinedRead<Tally>[]): Tallies => ({
  refs: tallies.flatMap(({ refs }) => refs),
  build: dataAt => tallies.map(tally => tally.build(dataAt)),
});

/** Resets a number's count of one kind of code. A right answer shows that its owner asked for them. */
export function forgetCodesSent(tx: Tx, bank: Bank, mobile: string, kind: CodeKind): void {
  clearTally(tx, bank, CODES_PER_NUMBER[kind], sentTo(mobile, kind));
}

/** Gives a user back their three tries and their allowance of codes. It needs no read. */
export function liftLockOut(tx: Tx, bank: Bank, { id, mobile }: UserRecord): void {
  clearProofState(tx, bank, id);
  for (const kind of Object.keys(CODES_PER_NUMBER) as CodeKind[])
    forgetCodesSent(tx, bank, mobile, kind);
}

function storeCode(bank: Bank, request: CodeRequest, counts: Tallies, code: string) {
  const { kind, subject, mobile, purpose } = request;
  return transact(bank, async tx => {
    const { proofState, tallies, user } = await readAll(tx, {
      proofState: proofStateOf(bank, subject),
      tallies: counts,
      user: kind === 'stranger' ? null : users(bank).doc(subject),
    });
    // Changing the number cancels any stored code, so no code for an old number outlives the change.
    if (user && user.mobile !== mobile) {
      throw new Refusal('conflict', 'Your mobile number has just changed. Ask for the code again.');
    }
    const issuedAt = bank.securityClock.now();
    refuseIfLockedOut(proofState, issuedAt);
    const { wrongTries, code: earlier } = proofState;
    const triesLeft = CODE_TRIES - wrongTries;
    if (earlier?.purpose === purpose && issuedAt - earlier.issuedAt < RESEND_AFTER) {
      return { issued: null, age: Math.max(0, issuedAt - earlier.issuedAt), triesLeft };
    }
    const countedAt = tallies.map(tally => tally.count(tx));
    const salt = randomUUID();
    saveProofState(tx, bank, {
      ...proofState,
      code: { kind, purpose, mobile, salt, hash: hashCode(code, salt), issuedAt },
    });
    return { issued: { salt, wrongTries, issuedAt, countedAt }, age: 0, triesLeft };
  });
}

/** A text that the provider didn't take shouldn't make the customer wait, or count against them. */
function withdrawCode(bank: Bank, subject: string, counts: Tallies, issued: Issued) {
  const { salt, wrongTries, issuedAt, countedAt } = issued;
  return transact(bank, async tx => {
    const { proofState, tallies } = await readAll(tx, {
      proofState: proofStateOf(bank, subject),
      tallies: counts,
    });
    if (proofState.code?.salt === salt) saveProofState(tx, bank, { ...proofState, code: null });
    // A code that was guessed at stays counted, or an outage would allow guessing without end.
    if (proofState.wrongTries > wrongTries || proofState.lockedUntil > issuedAt) return;
    countedAt.forEach((moment, place) => tallies[place]?.uncount(tx, moment));
  });
}

/**
 * Texts a new code, which replaces any earlier one and does not reset the wrong tries. Asked again
 * too soon, it sends nothing and describes the current code.
 */
async function sendCode(
  bank: Bank,
  request: CodeRequest,
  alsoCounted: CombinedRead<Tally>[] = [],
): Promise<CodeSent> {
  const { kind, subject, mobile, action } = request;
  const sms = connected(bank, 'sms');
  const counts = together([
    tallyOf(bank, CODES_PER_NUMBER[kind], sentTo(mobile, kind)),
    ...alsoCounted,
  ]);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { issued, age, triesLeft } = await storeCode(bank, request, counts, code);

  if (issued) {
    const body = `${code} is your Coppice code to ${action}. Never share it, even with us.`;
    try {
      await sms.send({ id: randomUUID(), to: mobile, body });
    } catch (error) {
      logger.error('A code was not sent', error);
      await withdrawCode(bank, subject, counts, issued);
      throw new Refusal('provider_failed', "We couldn't send your code. Try again in a moment.");
    }
  }
  return {
    mobileEnding: mobile.slice(-3),
    expiresInMs: CODE_LIFE - age,
    resendInMs: RESEND_AFTER - age,
    triesLeft,
  };
}

/** Texts a code to a user's confirmed number. */
export const sendCodeTo = (
  bank: Bank,
  { id, mobile }: UserRecord,
  request: Pick<CodeRequest, 'kind' | 'purpose' | 'action'>,
) => sendCode(bank, { ...request, subject: id, mobile });

/** One IPv6 subscriber has every address that shares its first 64 bits. */
const SUBSCRIBER_BYTES = 8;

/** The same for every network address of one subscriber, however it is written. */
export const subscriberAt = (address: string): string =>
  ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, SUBSCRIBER_BYTES).join('.')
    : 'unknown';

/** Texts a code to whatever number someone with no session has typed. Anyone can make new ids. */
export function sendCodeToStranger(
  bank: Bank,
  { uid, address }: Identity,
  request: Omit<CodeRequest, 'kind'>,
) {
  const { perCaller, perAddress, wholeBank } = CODES_FOR_STRANGERS;
  return sendCode(bank, { ...request, kind: 'stranger' }, [
    tallyOf(bank, perCaller, ['codesAskedBy', uid]),
    ...(address ? [tallyOf(bank, perAddress, ['codesAskedFrom', subscriberAt(address)])] : []),
    tallyOf(bank, wholeBank, ['codesForStrangers']),
  ]);
}
