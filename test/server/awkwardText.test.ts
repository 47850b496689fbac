// Takes awkward text all the way to Firestore and back. test/domain/text.test.ts tries the schema
// of every field, and badInput.test.ts sends a few of these through every call.
import { randomUUID } from 'node:crypto';
import { report } from '../../dev/functions/pretendNetwork';
import { OTHER_BANKS } from '../../dev/otherBanks';
import { cleanLine, cleanText } from '../../domain/text/clean';
import { awkwardText, EMOJI, isUnclean, pasted, stringsIn } from '../support/awkwardText';
import { addPayer, incomingTo } from '../support/payments';
import { fc } from '../support/seeded';
import { accountOf, everyDocument, ledgerOf, openTestBank } from '../support/testBank';

let bank, payer;

beforeAll(async () => {
  bank = await openTestBank();
  payer = await addPayer(bank);
});

afterEach(async () => {
  expect(stringsIn(await everyDocument(bank)).filter(isUnclean)).toEqual([]);
});

/** The letters keep it from being refused as empty. */
const forAwkwardText = check =>
  fc.assert(
    fc.asyncProperty(awkwardText(8), text => check(`Nia ${text}`)),
    { numRuns: 6, endOnFailure: true, examples: [['\ud83d'], ['𠮷田商店']] },
  );

const latestEntry = async () => (await ledgerOf(bank, payer)).at(-1);

async function found(search) {
  const { items } = await payer.call('listTransactions', { accountId: payer.accountId, search });
  return items.map(({ id }) => id);
}

test('money from any payer is credited, and can be found, noted and categorised', () =>
  forAwkwardText(async text => {
    const before = await accountOf(bank, payer);
    await report(bank, incomingTo(payer, { payerName: text, reference: text }));
    expect((await accountOf(bank, payer)).balancePence).toBe(before.balancePence + 10_000);

    const { id: transactionId } = await latestEntry();
    await payer.call('setCategory', { transactionId, category: 'other' });
    expect(await payer.call('setNote', { transactionId, note: text })).toMatchObject({
      counterparty: cleanLine(text),
      reference: cleanLine(text),
      note: cleanText(text).trim(),
    });
    expect(await found(text)).toContain(transactionId);
  }));

test.each([
  ['an invisible', '\u200b\u3164', 'Unnamed payer'],
  ['a huge', `A${EMOJI.welshFlag.repeat(100_000)}`, `A${EMOJI.welshFlag.repeat(19)}`],
])('money from a payer with %s name is credited', async (_kind, payerName, counterparty) => {
  const [accountNumber] = fc.sample(pasted(payer.accountNumber), 1);
  await report(bank, incomingTo(payer, { payerName, accountNumber }));
  expect(await latestEntry()).toMatchObject({ counterparty, amountPence: 10_000 });
});

test('the network’s own ids break nothing, and go back to it exactly as they came', () =>
  forAwkwardText(async text => {
    const sendBack = vi.spyOn(bank.network, 'sendBack').mockResolvedValue();
    await report(bank, incomingTo(payer, { id: text, sortCode: text, accountNumber: text }));
    expect(sendBack.mock.lastCall[0]).toEqual({ id: text, reason: 'no_such_account' });
    expect(await report(bank, { type: 'completed', paymentId: `a/${text}` })).toEqual({
      status: 204,
    });
  }));

test('a bank can hold any name for a payee, and reject their payment for any reason', () =>
  forAwkwardText(async text => {
    vi.spyOn(bank.network, 'checkName').mockResolvedValueOnce({
      nameCheck: 'close',
      actualName: text,
    });
    const details = { ...OTHER_BANKS.fixings, despite: 'close' };
    const { payee, actualName } = await payer.call('addPayee', details);
    const { id: paymentId } = await payer.pay(100, payee.id);
    await report(bank, { type: 'rejected', paymentId, reason: text });

    const { rejectReason } = await payer.call('getPayment', { paymentId });
    expect([actualName, rejectReason]).toEqual(Array(2).fill(cleanLine(text)));
  }));

test('any message is delivered, once however often it is sent', () =>
  forAwkwardText(async body => {
    const message = { id: randomUUID(), body, photoKey: null, about: null };
    const sent = await payer.call('sendSupportMessage', message);
    expect((await payer.call('sendSupportMessage', message)).seq).toBe(sent.seq);
    const reply = { id: randomUUID(), userId: payer.userId, seenSeq: sent.seq, body };
    await bank.agent.call('replyToSupportCase', reply);

    const { messages } = await payer.call('getSupportThread', {});
    expect(messages.slice(-2).map(each => each.body)).toEqual(Array(2).fill(cleanText(body)));
  }));

test('a branch file is published whatever its values hold', async () => {
  const Branch = fc.sample(awkwardText(8), 30).map((text, n) => ({
    Identification: `${n}-${text}`,
    // Long enough that the cut at 300 falls among the awkward characters.
    Name: `Ludlow ${'x'.repeat(290)}${text}`,
    PostalAddress: { AddressLine: [`1 High Street ${text}`], TownName: text, PostCode: text },
  }));
  const file = JSON.stringify({ data: [{ Brand: [{ BrandName: 'Coppice', Branch }] }] });
  expect(await bank.agent.call('publishBranches', { file })).toMatchObject({ published: 30 });
  expect(stringsIn(await payer.call('listBranches', {})).filter(isUnclean)).toEqual([]);
});
