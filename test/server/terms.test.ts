import { addNewcomer, submissionFor } from '../../dev/seed/applications';
import { SAMPLE_TERMS } from '../../dev/seed/terms';
import { serve } from '../../functions/src/serve';
import { latestEdition } from '../../functions/src/terms/records';
import { newPerson } from '../support/customers';
import { openTestBank, outcomeOf, VISITOR } from '../support/testBank';

const kind = 'privacyNotice';

let bank, newcomer;

beforeEach(async () => {
  bank = await openTestBank();
  newcomer = await addNewcomer(bank, newPerson());
});

const submit = terms => newcomer.call('submitApplication', { ...submissionFor(newcomer), terms });
const textOf = async version =>
  (await serve(bank, 'getTermsText', VISITOR, { kind, version })).text;

test('an application is taken only under the latest versions, which are recorded and kept', async () => {
  const publish = text => bank.agent.call('publishTerms', { kind, text });
  await publish('Second');
  expect(await publish('Second')).toMatchObject({ version: 2, publishedOn: '2026-01-15' });
  expect(await outcomeOf(submit(SAMPLE_TERMS))).toBe('expired');

  const terms = { ...SAMPLE_TERMS, [kind]: 2 };
  const { id: applicationId } = await submit(terms);
  await publish('Third');
  expect(await bank.agent.call('getApplicationCase', { applicationId })).toMatchObject({ terms });
  expect((await newcomer.call('listAcceptedTerms', {})).accepted).toContainEqual({
    kind,
    version: 2,
    acceptedAt: bank.clock.now(),
  });
  expect(await Promise.all([1, 2, 3, 4].map(textOf))).toEqual([
    expect.stringMatching(/^This is a sample/),
    'Second',
    'Third',
    null,
  ]);
});

test('a bank that has not published all three documents takes no application', async () => {
  await latestEdition(bank, kind).delete();
  expect(await outcomeOf(submit(SAMPLE_TERMS))).toBe('not_set_up');
});
