import { randomUUID } from 'node:crypto';
import range from 'lodash-es/range';
import { addApplicant } from '../../dev/seed/applications';
import { withApproval } from '../../dev/seed/approvals';
import { nameKeysOf } from '../../domain/people/nameKeys';
import { LARGEST_ATTACHMENT } from '../../domain/support/attachments';
import { formatDate } from '../../domain/time/format';
import { MOST_MATCHES } from '../../functions/src/customers/find';
import { MOST_MESSAGES } from '../../functions/src/support/conversation';
import { reply, say } from '../support/conversation';
import { addCustomer, newPerson } from '../support/customers';
import { addPayer, noticeTitles } from '../support/payments';
import { pdfText } from '../support/pdfText';
import { migrate, openReleasedBank } from '../support/releasedBank';
import { storedIn } from '../support/releasedData';
import { accountOf, lastCode, openTestBank, outcomeOf } from '../support/testBank';
import { cutOffAfter } from './simulation/faults';

const reason = 'Checked by phone, for our eyes only';
const ADDRESS = { street: '4 Mill Lane', town: 'Brecon', postcode: 'ld37aa' };

let bank, agent;

beforeAll(async () => {
  bank = await openTestBank();
  ({ agent } = bank);
});

const found = async (query, by = agent) =>
  (await by.call('findCustomers', { query })).matches.map(({ userId }) => userId);
const messagesOf = async ({ call }) => (await call('getSupportThread', {})).messages;
const linesOf = async customer => (await messagesOf(customer)).map(({ body }) => body);
const businessOf = async ({ call }) => (await call('getProfile', {})).business;

async function conversationOf({ call }, input = {}) {
  const { base64, ...rest } = await call('getConversation', input);
  return { ...rest, text: pdfText(Buffer.from(base64, 'base64')) };
}

describe('finding a customer', () => {
  test('works from any detail, as a caller would give it', async () => {
    const { userId, accountNumber, call } = await addCustomer(bank, {
      fullName: "Siân Mair O'Neill",
      businessName: 'Tŷ Gwyn & Sons Ltd',
      email: 'sian@example.com',
      mobile: '+447700900111',
    });
    const complaint = { id: randomUUID(), topic: 'fees', body: 'Too dear' };
    const { reference } = await call('makeComplaint', complaint);
    for (const query of [
      'oneill',
      'Mrs O’NEILL, sian',
      'ty gwyn and sons limited',
      ' Sian@Example.com ',
      '+44 (0)7700 900 111',
      accountNumber,
      `99-04-12 ${accountNumber}`,
      reference.toLowerCase().replace(/\d{3}/, ' $& '),
    ])
      expect([query, await found(query)]).toEqual([query, [userId]]);
    for (const query of ['sian jo oneill', '00000000', 'C0000000', '../users', '%'])
      expect([query, await found(query)]).toEqual([query, []]);
  });

  test('reaches an applicant, and follows a change of name, mobile number or e-mail address', async () => {
    const person = { ...newPerson(), fullName: 'Ada Quill', businessName: 'Quill Ink Ltd' };
    const { userId } = await addApplicant(bank, person);
    expect([await found('ada'), await found('ink')]).toEqual([[userId], [userId]]);

    const names = { fullName: 'Ada Thorne', businessName: 'Thorne Press Ltd' };
    await agent.call('amendCustomer', { userId, ...names, reason });
    expect((await bank.db.doc(`threads/${userId}`).get()).get('customerName')).toBe('Ada Thorne');
    await withApproval(bank, 'changeMobile', { userId, mobile: '07700 900112', reason });
    for (const query of ['ada thorne', 'press', '07700900112'])
      expect(await found(query)).toEqual([userId]);
    for (const query of ['quill', person.mobile]) expect(await found(query)).toEqual([]);

    const holder = await addCustomer(bank);
    await withApproval(bank, 'changeEmail', {
      userId: holder.userId,
      email: 'new@example.com',
      reason,
    });
    expect([await found('new@example.com'), await found(holder.email)]).toEqual([
      [holder.userId],
      [],
    ]);
  });

  test('a common name is cut short, and a second word narrows it', async () => {
    const { userId } = await addCustomer(bank, { fullName: 'Zara Evans' });
    const stored = (await bank.db.doc(`users/${userId}`).get()).data();
    const batch = bank.db.batch();
    for (const n of range(2 * MOST_MATCHES + 10)) {
      const [id, fullName] = [`0-${n}`, n % 2 ? `Zara Other${n}` : `Other${n} Evans`];
      batch.create(bank.db.doc(`users/${id}`), {
        ...stored,
        id,
        fullName,
        nameKeys: nameKeysOf(fullName),
      });
    }
    await batch.commit();
    const { matches, hasMore } = await agent.call('findCustomers', { query: 'evans' });
    expect([matches.length, hasMore]).toEqual([MOST_MATCHES, true]);
    expect(await found('evans zara')).toEqual([userId]);
  });

  test('reaches the customers of release 1.0.0', async () => {
    const old = await openReleasedBank();
    const { userId, email, mobile } = old.nia;
    for (const query of [
      'Nia Pritchard',
      'Harbour Joinery Ltd',
      email,
      mobile,
      storedIn('complaints')[0].reference,
    ])
      expect([query, await found(query, old.agent)]).toEqual([query, [userId]]);
    await migrate(old);
    for (const query of ['pritchard', 'harbour'])
      expect(await found(query, old.agent)).toEqual([userId]);
  });
});

test('an agent sees where a payment went, and the device that confirmed it, even once that is gone', async () => {
  const payer = await addPayer(bank);
  const { userId, accountId, payee } = payer;
  await payer.pay(12_000);
  const customer = await agent.call('getCustomer', { userId });
  expect(customer).toMatchObject({
    dob: '1987-05-14',
    mobile: payer.mobile,
    business: { address: '1 Sample Yard, Ludlow, SY8 1AA' },
    accounts: [{ id: accountId }],
    devices: [{ biometricsOn: true }],
  });
  expect(JSON.stringify(customer)).not.toMatch(/publicKey/);

  await payer.call('signOut', {});
  const { items } = await agent.call('listCustomerTransactions', { accountId, search: 'timber' });
  const about = { kind: 'transaction', id: items[0].id };
  expect((await agent.call('getSupportSubject', { userId, about })).details).toMatchObject({
    Amount: expect.stringContaining('£120.00'),
    'Account number': payee.accountNumber,
    'Confirmed on': expect.stringContaining(`${customer.devices[0].name}, signed in`),
    'Confirmed by': 'Biometrics',
  });
});

test('each thing done for a customer leaves one line, without the reason', async () => {
  const payer = await addPayer(bank);
  const { userId, accountId, payee } = payer;
  await say(payer, 'Help!');
  const amendment = {
    userId,
    fullName: 'Nia Pritchard',
    dob: '1987-05-15',
    address: ADDRESS,
    turnoverPence: 0,
    reason,
  };
  const calls = [
    ['amendCustomer', amendment],
    ['removeCustomerPayee', { userId, payeeId: payee.id, reason }],
    ['changeMobile', { userId, mobile: '07700 900113', reason }],
    ['freezeAccount', { accountId, reason }],
    ['resolveSupportCase', { userId, seenSeq: 1 }],
  ];
  for (const [name, input] of calls) {
    await withApproval(bank, name, input);
    await outcomeOf(withApproval(bank, name, input));
  }

  const [, ...lines] = await messagesOf(payer);
  expect(lines.map(({ body }) => body)).toEqual([
    "We've changed your details.\nYour date of birth is now recorded as 15 May 1987.\nYour trading address is now 4 Mill Lane, Brecon, LD3 7AA.\nYour yearly turnover is now £0.",
    `We've removed ${payee.name} from your payees.`,
    expect.stringContaining('ending 113'),
    expect.stringContaining("We've frozen your current account"),
    expect.stringContaining('resolved'),
  ]);
  expect(lines.map(({ agentName }) => agentName)).toEqual(Array(5).fill('Sam'));
  expect(await businessOf(payer)).toMatchObject({ turnoverPence: 0 });
  expect((await agent.call('listCustomerPayees', { userId, kind: 'domestic' })).items).toEqual([]);
  expect(await agent.call('getSupportCase', { userId })).toMatchObject({ openSince: null });
});

test('a change and its line share one commit, and a call of two commits leaves one line', async () => {
  const customer = await addCustomer(bank);
  const { userId, accountId } = customer;
  const freeze = commits =>
    agent.call('freezeAccount', { accountId, reason }, cutOffAfter(bank, commits));
  const lines = async () =>
    (await agent.call('getSupportCase', { userId })).messages.map(({ body }) => body);

  await expect(freeze(0)).rejects.toThrow();
  expect(await lines()).toEqual([]);
  await freeze(1);
  await withApproval(bank, 'changeEmail', { userId, email: 'moved@example.com', reason });
  const { waivedThrough } = await withApproval(bank, 'waiveFees', { accountId, count: 1, reason });
  expect(await lines()).toEqual([
    expect.stringMatching(/^We've frozen/),
    "We've changed your e-mail address to moved@example.com.",
    `We've waived your monthly fee up to ${formatDate(waivedThrough)}.`,
  ]);
});

describe('goodwill and redress', () => {
  const creditFor = ({ accountId }, amountPence) => ({
    id: randomUUID(),
    accountId,
    kind: 'goodwill',
    amountPence,
    reference: 'The long wait',
    reason,
  });

  test('are paid once, stay out of Sales, and are told in the thread', async () => {
    const customer = await addCustomer(bank);
    const credit = creditFor(customer, 2500);
    const [entry, again] = await Promise.all(
      [1, 2].map(() => agent.call('creditCustomer', credit)),
    );
    expect(again.id).toBe(entry.id);
    expect(entry).toMatchObject({ counterparty: 'Goodwill from Coppice', category: 'other' });
    for (const change of [{ amountPence: 2600 }, { kind: 'redress' }])
      expect(await outcomeOf(agent.call('creditCustomer', { ...credit, ...change }))).toBe(
        'conflict',
      );
    expect((await accountOf(bank, customer)).balancePence).toBe(2500);
    expect(await messagesOf(customer)).toMatchObject([
      {
        body: expect.stringMatching(/^We've paid £25.00 .*\nFor: The long wait$/),
        about: { id: entry.id },
      },
    ]);
  });

  test('wait for a second agent over £250', async () => {
    const customer = await addCustomer(bank);
    const credit = { ...creditFor(customer, 25_001), kind: 'redress' };
    expect(await outcomeOf(agent.call('creditCustomer', credit))).toBe('needs_approval');
    expect(await linesOf(customer)).toEqual([]);
    await withApproval(bank, 'creditCustomer', credit);
    expect((await accountOf(bank, customer)).balancePence).toBe(25_001);
  });
});

test('a note is saved once, and nothing of it reaches the customer', async () => {
  const customer = await addCustomer(bank);
  const { userId } = customer;
  await say(customer, 'Hello');
  const changes = async () => (await bank.db.doc(`users/${userId}/live/changes`).get()).data();
  const before = await changes();
  const note = { userId, id: randomUUID(), body: 'Hard of hearing.\nWrite, not phone.' };
  await agent.call('addCustomerNote', note);
  await agent.call('addCustomerNote', note);

  expect((await agent.call('listCustomerNotes', { userId })).items).toMatchObject([
    { body: note.body, agentId: agent.userId },
  ]);
  expect(await changes()).toEqual(before);
  expect(await linesOf(customer)).toEqual(['Hello']);
  expect((await conversationOf(customer)).text).not.toMatch(/hearing/);
});

describe("a customer's own change", () => {
  async function proofFor({ call }, purpose = 'changeBusiness') {
    await call('requestProofCode', { purpose });
    return { by: 'code', code: lastCode(bank) };
  }

  test('needs a proof made for it', async () => {
    const customer = await addCustomer(bank);
    const proof = await proofFor(customer, 'liftStop');
    const change = customer.call('changeBusinessDetails', { address: ADDRESS, proof });
    expect(await outcomeOf(change)).not.toBe('answered');
    expect((await businessOf(customer)).address).toMatch(/^1 Sample Yard/);
  });

  test('can be repeated after a lost answer, and raises one alert', async () => {
    const customer = await addCustomer(bank);
    const change = { address: ADDRESS, proof: await proofFor(customer) };
    await customer.call('changeBusinessDetails', change);
    await customer.call('changeBusinessDetails', change);
    expect((await businessOf(customer)).address).toBe('4 Mill Lane, Brecon, LD3 7AA');
    expect(await noticeTitles(customer)).toEqual(['Your trading address has changed']);

    const withSpentProof = { turnoverPence: 1, proof: change.proof };
    expect(await outcomeOf(customer.call('changeBusinessDetails', withSpentProof))).toBe(
      'code_expired',
    );
  });

  test('to a turnover over our limit is recorded, and joins the queue', async () => {
    const customer = await addCustomer(bank);
    const turnoverPence = 650_000_001;
    await customer.call('changeBusinessDetails', {
      turnoverPence,
      proof: await proofFor(customer),
    });
    expect(await businessOf(customer)).toMatchObject({ turnoverPence });
    const { items } = await agent.call('listSupportQueue', {});
    expect(items.map(({ userId }) => userId)).toContain(customer.userId);
  });
});

describe('the conversation as a PDF', () => {
  test('has every word, who wrote it, and what was attached', async () => {
    const customer = await addCustomer(bank);
    expect(await outcomeOf(customer.call('getConversation', {}))).toBe('not_found');
    const document = { key: 'document-1', name: 'Invoice 7.pdf', sizeBytes: 240_000 };
    const tooLarge = { document: { ...document, sizeBytes: LARGEST_ATTACHMENT + 1 } };
    expect(await outcomeOf(say(customer, '', tooLarge))).toBe('invalid_input');
    expect(await say(customer, '', { document })).toMatchObject({ document });
    await say(
      customer,
      range(150)
        .map(n => `Line ${n}.`)
        .join('\n'),
    );
    await reply(agent, customer, `<b>Tŷ Gwyn</b> ${'Q'.repeat(3900)}`);

    const { text, earlierSeq } = await conversationOf(customer);
    expect(text).toMatch(/Nia Pritchard +15 Jan 2026.*\s+Attached: Invoice 7.pdf \(240 KB\)/);
    expect(text.match(/Line \d+\./g)).toEqual(range(150).map(n => `Line ${n}.`));
    expect(text).toMatch(/Sam at Coppice.*\s+<b>Tŷ Gwyn<\/b>/);
    expect(text.match(/Q/g)).toHaveLength(3900);
    expect(earlierSeq).toBeNull();
  });

  test('comes in parts that leave nothing out, when it is long', async () => {
    const customer = await addCustomer(bank);
    const { serverTime, ...first } = await say(customer, 'Number 1.');
    const batch = bank.db.batch();
    for (const seq of range(2, MOST_MESSAGES + 4)) {
      const message = { ...first, id: `m${seq}`, seq, body: `Number ${seq}.` };
      batch.create(bank.db.doc(`threads/${customer.userId}/messages/m${seq}`), message);
    }
    await batch.commit();

    const latest = await conversationOf(customer);
    const earlier = await conversationOf(customer, { beforeSeq: latest.earlierSeq });
    expect([earlier.fileName, earlier.earlierSeq]).toEqual(['Coppice-messages-1-to-3.pdf', null]);
    expect((earlier.text + latest.text).match(/Number \d+\./g)).toEqual(
      range(1, MOST_MESSAGES + 4).map(n => `Number ${n}.`),
    );
  });
});
