import without from 'lodash-es/without';
import { SCRIPT_SESSION } from '../../dev/seed/actor';
import { addAgent } from '../../dev/seed/people';
import { CALL_NAMES, contract } from '../../domain/contract';
import { ROLES } from '../../domain/core/define';
import { IDLE_LOCK } from '../../domain/signIn/policy';
import { startSession } from '../../functions/src/access/sessions';
import { serve } from '../../functions/src/serve';
import { addCustomer, newPerson } from '../support/customers';
import {
  byPassword,
  everyDocument,
  inSession,
  openTestBank,
  outcomeOf,
  VISITOR,
} from '../support/testBank';
import { WHO_MAY_CALL } from './whoMayCall';

const NO_SESSION = {
  'no token': 'signed_out',
  visitor: 'signed_out',
  password: 'signed_out',
  revoked: 'session_ended',
  borrowed: 'session_ended',
};

/** For each level, who is turned away and with what. */
const REFUSED = {
  visitor: { 'no token': 'signed_out' },
  password: {
    'no token': 'signed_out',
    visitor: 'signed_out',
    revoked: 'signed_out',
    stranger: 'not_allowed',
  },
  locked: NO_SESSION,
  customer: { ...NO_SESSION, locked: 'session_locked' },
  agent: {
    ...NO_SESSION,
    locked: 'session_locked',
    'locked agent': 'session_locked',
    customer: 'not_allowed',
  },
};

const MALFORMED = [undefined, null, 7, 'text', true, [1], { unheardOf: 1 }];

let bank, callers, before;

/** For each role, an agent who has all the others. */
const lacking = {};

beforeAll(async () => {
  bank = await openTestBank();
  const customer = await addCustomer(bank, { pence: 10_000 });
  const idle = await startSession(bank, customer.userId, 'Phone');
  callers = {
    'no token': null,
    visitor: VISITOR,
    stranger: byPassword({ userId: 'stranger' }),
    password: byPassword(customer),
    revoked: inSession({ ...customer, sessionId: 'gone' }),
    borrowed: inSession({ ...bank.agent, sessionId: idle.sessionId }),
    locked: inSession(idle),
    'locked agent': inSession(await startSession(bank, bank.agent.userId, 'Desk')),
    customer: inSession({ ...customer, sessionId: SCRIPT_SESSION }),
    agent: inSession({ ...bank.agent, sessionId: SCRIPT_SESSION }),
  };
  for (const role of ROLES) lacking[role] = await addAgent(bank, newPerson(), without(ROLES, role));
  bank.securityClock.advance(IDLE_LOCK);
  before = await everyDocument(bank);
  expect(before).toHaveProperty([`users/${customer.userId}/live/changes`]);
});

test('whoMayCall.ts has a row for each call in the contract, in alphabetical order', () => {
  expect(Object.keys(WHO_MAY_CALL)).toEqual(CALL_NAMES.toSorted());
});

describe.each(Object.entries(WHO_MAY_CALL))('%s', (name, needed) => {
  const access = ROLES.includes(needed) ? 'agent' : needed;

  test(`refuses everyone below ${needed}, and malformed input`, async () => {
    const outcomes = {};
    for (const who of Object.keys(REFUSED[access]))
      outcomes[who] = await outcomeOf(serve(bank, name, callers[who], {}));
    expect(outcomes).toEqual(REFUSED[access]);

    if (access === 'agent') expect(contract[name].role).toBe(needed);
    if (access === 'agent' && needed !== 'support') {
      expect(await outcomeOf(lacking[needed].call(name, {}))).toBe('not_allowed');
    }

    // Input is read only once the caller is admitted, so this also shows that their level is enough.
    for (const input of MALFORMED) {
      await expect(serve(bank, name, callers[access], input)).rejects.toMatchObject({
        code: 'invalid_input',
        message: expect.stringMatching(/^[A-Z].{8,}/),
      });
    }
  });
});

test('none of those refusals changed anything', async () => {
  expect(await everyDocument(bank)).toEqual(before);
});
