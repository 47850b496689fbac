// These walk the contract, so every field of a new call is covered as soon as it is declared.
import * as v from 'valibot';
import { actAs, SCRIPT_SESSION } from '../../dev/seed/actor';
import { CALL_NAMES, contract } from '../../domain/contract';
import { serve } from '../../functions/src/serve';
import { awkwardText } from '../support/awkwardText';
import { countReads } from '../support/countReads';
import { addCustomer } from '../support/customers';
import { exampleOf, fieldsOf } from '../support/schemaExamples';
import { fc } from '../support/seeded';
import {
  byPassword,
  everyDocument,
  inSession,
  openTestBank,
  outcomeOf,
  VISITOR,
} from '../support/testBank';

const HUGE = 'x'.repeat(30_000_000);
const GATE_READS = 3;
const AWKWARD_TEXT = [
  '__proto__',
  '../a/b',
  'a\ud83d',
  'a\u0000b',
  '.',
  `𠮷${fc.sample(awkwardText(3), 1)}`,
];

// A branch's id is whatever its bank's file says, and is never part of a path.
const isDocumentId = path => /(^id|\.id|Id)$/.test(path) && path !== 'branchId';

function badValuesFor({ path, schema }) {
  switch (schema.type) {
    case 'string':
      return [7, { a: 1 }, HUGE, ...(isDocumentId(path) ? ['a/b', '..', '__a__', ''] : [])];
    case 'number':
      return ['7', -1, 0.5, 2 ** 53, NaN];
    case 'array':
      return ['text', Array(20_000).fill(exampleOf(schema.item))];
    default:
      return [7, 'unheard of'];
  }
}

let bank, customer, callers, before;

beforeAll(async () => {
  bank = await openTestBank();
  customer = await addCustomer(bank, { pence: 1_000_000 });
  const inScript = who => inSession({ ...who, sessionId: SCRIPT_SESSION });
  callers = {
    visitor: VISITOR,
    password: byPassword(customer),
    locked: inScript(customer),
    customer: inScript(customer),
    agent: inScript(bank.agent),
  };
  before = await everyDocument(bank);
});

const call = (name, input) => serve(bank, name, callers[contract[name].access], input);

test.each(CALL_NAMES)(
  '%s refuses a bad value in any field, before it reads anything',
  async name => {
    for (const field of fieldsOf(contract[name].input)) {
      for (const value of badValuesFor(field)) {
        let refusal;
        const reads = await countReads(() =>
          call(name, field.around(value)).catch(error => (refusal = error)),
        );
        const tried = `${field.path} = ${String(value).slice(0, 20)}`;
        expect({ tried, code: refusal?.code, message: refusal?.message }).toEqual({
          tried,
          code: 'invalid_input',
          message: expect.stringMatching(/^[A-Z].{8,200}$/),
        });
        expect(reads).toBeLessThanOrEqual(GATE_READS);
      }
    }
  },
);

test('none of those refusals changed anything', async () => {
  expect(await everyDocument(bank)).toEqual(before);
});

test.each(CALL_NAMES)(
  '%s answers or refuses unknown ids and awkward text, and never breaks',
  async name => {
    const { input } = contract[name];
    const awkward = fieldsOf(input).flatMap(({ around }) => AWKWARD_TEXT.map(around));
    for (const example of [exampleOf(input), ...awkward.filter(each => v.is(input, each))]) {
      await actAs(bank, customer.userId);
      await expect(outcomeOf(call(name, example))).resolves.toEqual(expect.any(String));
    }
  },
);
