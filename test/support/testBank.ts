import { randomUUID } from 'node:crypto';
import { emulatedServices } from '../../dev/functions/emulatedServices';
import { loginIdOf } from '../../functions/src/access/logins';
import { startSession } from '../../functions/src/access/sessions';
import { accounts } from '../../functions/src/accounts/records';
import { readMany, readOne } from '../../functions/src/core/documents';
import { transactionsOf } from '../../functions/src/ledger/records';
import { serve } from '../../functions/src/serve';
import { takeExemptIndexesNeeded } from './exemptions';
import { DECLARED_INDEXES, indexesUsedBy } from './indexes';
import { openBank } from './openBank';

const opened = [];

afterAll(async () => {
  const needed = [];
  for (const bank of opened.splice(0)) {
    needed.push(...(await indexesUsedBy(bank)));
    await bank.wipe();
    await bank.close();
  }
  expect(DECLARED_INDEXES).toEqual(expect.arrayContaining(needed));
  expect(takeExemptIndexesNeeded()).toEqual([]);
});

function stoppedClock(iso) {
  let time = Date.parse(iso);
  return {
    now: () => time,
    set: to => (time = Date.parse(to)),
    advance: ms => (time += ms),
  };
}

/**
 * A bank in an emulator project of its own, with its reference data published by `bank.agent`.
 * Both clocks stand still until they are set, and texts collect in `bank.texts`.
 */
export async function openTestBank(iso = '2026-01-15T10:00Z') {
  const texts = [];
  const bank = {
    ...emulatedServices(`demo-${randomUUID().slice(0, 8)}`),
    clock: stoppedClock(iso),
    securityClock: stoppedClock(iso),
    texts,
    sms: { send: async text => void texts.push(text) },
  };
  opened.push(bank);
  return Object.assign(bank, { agent: await openBank(bank, iso) });
}

export const VISITOR = { uid: 'visitor', provider: 'anonymous', sessionId: null };
export const byPassword = ({ userId }) => ({
  uid: loginIdOf(userId),
  provider: 'password',
  sessionId: null,
});
export const inSession = ({ userId, sessionId }) => ({
  uid: userId,
  provider: 'custom',
  sessionId,
});

/** Another session for the customer. `on` is for a call to another instance of the bank. */
export async function newPhone(bank, { userId }, name = 'Phone') {
  const grant = await startSession(bank, userId, name);
  return {
    ...grant,
    call: (call, input = {}, on = bank) => serve(on, call, inSession(grant), input),
  };
}

export const lastCode = bank => bank.texts.at(-1).body.slice(0, 6);

export const accountOf = (bank, { accountId }) => readOne(accounts(bank).doc(accountId));

/** Oldest first. */
export const ledgerOf = (bank, { accountId }) =>
  readMany(transactionsOf(bank, accountId).orderBy('postedAt'));

/** The code of the refusal that a call ends in, or "answered". Any other failure is thrown. */
export const outcomeOf = call =>
  call.then(
    () => 'answered',
    error => (error.name === 'Refusal' ? error.code : Promise.reject(error)),
  );

/** Every document in the project, by path, but for the audit records of refused calls. */
export async function everyDocument({ projectId }) {
  const root = `projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  const documents = (await response.json()).flatMap(({ document }) => document ?? []);
  return Object.fromEntries(
    documents
      .filter(({ name, fields }) => !(name.includes('/audit/') && fields.refusal))
      .map(({ name, fields }) => [name.slice(root.length + 1), fields]),
  );
}
