import { randomInt, randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { Refusal } from '../../../domain/core/refusal';
import type { CodeSent } from '../../../domain/signIn/calls';
import {
  CODE_LENGTH,
  CODE_LIFE,
  CODE_TRIES,
  CODES_PER_NUMBER,
  RESEND_AFTER,
} from '../../../domain/signIn/policy';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { type CombinedRead, readAll, type Tx } from '../core/documents';
import { connected } from '../core/providers';
import { transact } from '../core/transact';
import {
  type Asker,
  codesAskedBy,
  codesSentTo,
  hashCode,
  inMinutes,
  proofStateDoc,
  proofStateOf,
  refuseIfLockedOut,
} from './proofState';

interface CodeRequest {
  subject: string;
  mobile: string;
  purpose: string;
  /** Ends the sentence "123456 is your Coppice code to …". */
  action: string;
  asker?: Asker;
}

interface Tally {
  sentAt: Instant[];
  save(sentAt: Instant[]): void;
}

/** The person's tries, and the recent codes in each tally that this request counts against. */
async function readStanding(tx: Tx, bank: Bank, request: CodeRequest, now: Instant) {
  const { subject, mobile, asker = 'customer' } = request;
  const refs = [codesSentTo(bank, mobile)];
  if (asker === 'stranger') refs.push(codesAskedBy(bank, subject));
  const tallies: CombinedRead<Tally[]> = {
    refs,
    build: dataAt =>
      refs.map(ref => ({
        sentAt: dataAt(ref)?.[asker]?.filter(at => now - at < CODES_PER_NUMBER.window) ?? [],
        save: sentAt => tx.set(ref, { [asker]: sentAt }, { merge: true }),
      })),
  };
  return readAll(tx, { proofState: proofStateOf(bank, subject), tallies });
}

function storeCode(bank: Bank, request: CodeRequest, code: string, salt: string, now: Instant) {
  const { subject, mobile, purpose } = request;
  return transact(bank, async tx => {
    const { proofState, tallies } = await readStanding(tx, bank, request, now);
    refuseIfLockedOut(proofState, now);
    const triesLeft = CODE_TRIES - proofState.wrongTries;
    if (proofState.code?.purpose === purpose && now - proofState.code.issuedAt < RESEND_AFTER) {
      return { isNew: false, age: Math.max(0, now - proofState.code.issuedAt), triesLeft };
    }
    const full = tallies.find(({ sentAt }) => sentAt.length >= CODES_PER_NUMBER.limit);
    if (full) {
      const waitMs = Math.min(...full.sentAt) + CODES_PER_NUMBER.window - now;
      const message = `We've sent several codes already. Try again in ${inMinutes(waitMs)}.`;
      throw new Refusal('rate_limited', message, { waitMs });
    }
    tx.set(proofStateDoc(bank, subject), {
      ...proofState,
      code: { purpose, mobile, salt, hash: hashCode(code, salt), issuedAt: now },
    });
    for (const { sentAt, save } of tallies) save([...sentAt, now]);
    return { isNew: true, age: 0, triesLeft };
  });
}

/** A text that never left shouldn't make the customer wait, or count against their number. */
function withdrawCode(bank: Bank, request: CodeRequest, salt: string, issuedAt: Instant) {
  return transact(bank, async tx => {
    const { proofState, tallies } = await readStanding(tx, bank, request, issuedAt);
    if (proofState.code?.salt !== salt) return;
    tx.set(proofStateDoc(bank, request.subject), { ...proofState, code: null });
    for (const { sentAt, save } of tallies) save(sentAt.slice(0, -1));
  });
}

/**
 * Texts a new code, which replaces any earlier one and brings no new tries. Asked again too soon,
 * it sends nothing and describes the code that stands.
 */
export async function sendCode(bank: Bank, request: CodeRequest): Promise<CodeSent> {
  const sms = connected(bank, 'sms');
  const now = bank.securityClock.now();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomUUID();
  const { isNew, age, triesLeft } = await storeCode(bank, request, code, salt, now);

  if (isNew) {
    const body = `${code} is your Coppice code to ${request.action}. Never share it, even with us.`;
    try {
      await sms.send({ id: randomUUID(), to: request.mobile, body });
    } catch {
      // The provider's error is left out, as it may quote the text.
      logger.error('The SMS provider did not take a code');
      await withdrawCode(bank, request, salt, now);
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
