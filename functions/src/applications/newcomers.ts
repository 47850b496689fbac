// A newcomer's token says only who asked for a code. Firebase lets a client attach any address or
// password to it, so it never chooses, makes or changes a user.
import { randomUUID } from 'node:crypto';
import { isAdult, TOO_YOUNG } from '../../../domain/applications/fields';
import type { newcomerCalls } from '../../../domain/applications/newcomerCalls';
import { Refusal } from '../../../domain/core/refusal';
import { withNameKeys } from '../../../domain/people/nameKeys';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Identity } from '../access/gate';
import type { Handlers } from '../access/handler';
import { sessionsOf, startSession } from '../access/sessions';
import { type Bank, today } from '../core/bank';
import { readMany, readOne } from '../core/documents';
import { PAGE_SIZE } from '../core/paging';
import { transact } from '../core/transact';
import { type UserRecord, users } from '../people/records';
import { requireProof } from '../signIn/proof';
import { sendCodeToStranger } from '../signIn/sendCode';
import { createSignIn } from './createSignIn';
import { recognise } from './matches';

const subjectOf = ({ uid }: Identity) => `newcomer_${uid}`;
const holding = (mobile: string) => `mobile:${mobile}`;

const proveMobile = (bank: Bank, caller: Identity, mobile: string, code: string) =>
  requireProof(bank, subjectOf(caller), { purpose: holding(mobile), proof: { by: 'code', code } });

const noMatch = () =>
  new Refusal(
    'not_found',
    "Those details don't match an application. Go back and check them or, if you have a password, sign in.",
  );

export function requireAdult(bank: Bank, dob: IsoDate): void {
  if (!isAdult(dob, today(bank))) throw new Refusal('against_rules', `${TOO_YOUNG}.`);
}

/** Anyone can type an address, so it is looked for only among those who proved this number. */
async function findApplicant(bank: Bank, given: Pick<UserRecord, 'mobile' | 'email' | 'dob'>) {
  const matches = await readMany(
    users(bank)
      .where('mobile', '==', given.mobile)
      .where('email', '==', given.email)
      .where('dob', '==', given.dob)
      .where('hasPassword', '==', false)
      .limit(PAGE_SIZE),
  );
  return matches.find(user => user.applicationIds) ?? matches[0];
}

async function readmit(bank: Bank, { id }: UserRecord, deviceName: string) {
  const grant = await startSession(bank, id, deviceName);
  // Creating a sign-in ends other sessions, but would miss this one if it happened since the
  // look-up.
  if (!(await readOne(users(bank).doc(id)))?.hasPassword) return grant;
  await sessionsOf(bank, id).doc(grant.sessionId).delete();
  throw noMatch();
}

export const newcomerHandlers: Handlers<typeof newcomerCalls> = {
  requestMobileCode: (bank, caller, { mobile }) =>
    sendCodeToStranger(bank, caller, {
      subject: subjectOf(caller),
      mobile,
      purpose: holding(mobile),
      action: 'open your application',
    }),

  async confirmMobile(bank, caller, { code, deviceName, ...person }) {
    requireAdult(bank, person.dob);
    await proveMobile(bank, caller, person.mobile, code);
    // Someone who starts again with the same details is a returning applicant, and keeps their
    // user.
    const returning = await findApplicant(bank, person);
    if (returning) {
      // Until they submit, what they typed last is their name.
      if (!returning.applicationIds)
        await users(bank).doc(returning.id).update(withNameKeys(person));
      return readmit(bank, returning, deviceName);
    }

    const id = randomUUID();
    await transact(bank, async tx => {
      tx.create(users(bank).doc(id), {
        ...withNameKeys(person),
        ...(await recognise(tx, bank, person)),
        id,
        biometricsOn: false,
        hasPassword: false,
        businessId: null,
        accountIds: {},
        createdAt: bank.clock.now(),
      });
    });
    return startSession(bank, id, deviceName);
  },

  async returnToApplication(bank, caller, { code, deviceName, ...given }) {
    await proveMobile(bank, caller, given.mobile, code);
    const user = await findApplicant(bank, given);
    if (!user) throw noMatch();
    return readmit(bank, user, deviceName);
  },

  createSignIn,
};
