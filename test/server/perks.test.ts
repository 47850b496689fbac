import { addCustomer } from '../support/customers';
import { openTestBank, outcomeOf } from '../support/testBank';

const OFFER = {
  id: 'cards',
  partner: 'Quillmarsh Print',
  title: '250 business cards for £5',
  terms: 'One order for each business.',
  expiresAt: '2026-06-30',
};

let bank, customer;

beforeEach(async () => {
  bank = await openTestBank();
  customer = await addCustomer(bank);
  await bank.agent.call('publishPerk', { ...OFFER, code: 'CARDS-250' });
});

const listed = async () => (await customer.call('listPerks', {})).perks;
const reveal = (who = customer) => who.call('revealPerkCode', { perkId: OFFER.id });

test('an offer is listed without its code, to the end of its last UK day', async () => {
  bank.clock.set('2026-06-30T22:59:59Z');
  expect(await listed()).toEqual([OFFER]);
  expect(await reveal()).toMatchObject({ code: 'CARDS-250' });

  bank.clock.set('2026-06-30T23:00Z');
  expect(await listed()).toEqual([]);
  await expect(reveal()).rejects.toThrow('This offer ended on 30 Jun 2026.');
});

test('publishing an id again replaces its offer', async () => {
  await bank.agent.call('publishPerk', { ...OFFER, title: 'Free cards', code: 'FREE' });
  expect(await listed()).toEqual([{ ...OFFER, title: 'Free cards' }]);
  expect(await reveal()).toMatchObject({ code: 'FREE' });
});

test('a code needs an open current account', async () => {
  expect(await outcomeOf(reveal(bank.agent))).toBe('not_allowed');
  await bank.agent.call('closeAccount', { accountId: customer.accountId, reason: 'Asked to' });
  expect(await outcomeOf(reveal())).toBe('not_allowed');
});

test('past a hundred offers a new one is refused, but one on offer can still be changed', async () => {
  const batch = bank.db.batch();
  for (let n = 1; n < 100; n += 1) batch.set(bank.db.doc(`perks/p${n}`), { ...OFFER, id: `p${n}` });
  await batch.commit();
  const publish = id => outcomeOf(bank.agent.call('publishPerk', { ...OFFER, id, code: 'NEW' }));
  expect([await publish('another'), await publish(OFFER.id)]).toEqual(['over_limit', 'answered']);
});
