import { randomUUID } from 'node:crypto';
import omit from 'lodash-es/omit';
import { report } from '../../dev/functions/pretendNetwork';
import { PASSWORD } from '../../dev/logins';
import { CALL_NAMES, definitionOf } from '../../domain/contract';
import { MINUTE } from '../../domain/time/clock';
import { sessionsOf } from '../../functions/src/access/sessions';
import { jobs } from '../../functions/src/jobs';
import { MIGRATIONS } from '../../functions/src/migrations';
import { serve } from '../../functions/src/serve';
import { loginOpenedBy } from '../support/passwords';
import { incomingTo } from '../support/payments';
import { migrate, openReleasedBank } from '../support/releasedBank';
import { cachedQueries, savedState, storedIn } from '../support/releasedData';
import { exampleOf } from '../support/schemaExamples';
import { accountOf, everyDocument, inSession, lastCode, ledgerOf } from '../support/testBank';

const [attempt] = savedState.payment.attempts;
const onOldPhone = inSession(savedState.session.current);

/** Only the fields that a call can't do without. */
function inputFor(name, known) {
  const required = Object.entries(definitionOf(name).input.entries).filter(
    ([, schema]) => !['optional', 'nullish'].includes(schema.type),
  );
  return Object.fromEntries(required.map(([key, schema]) => [key, exampleOf(schema, known, key)]));
}

const signInWithPassword = async (bank, email) => ({
  uid: await loginOpenedBy(bank, email, PASSWORD),
  provider: 'password',
  sessionId: null,
});

describe.each([
  ['before', async () => undefined],
  ['after', migrate],
])('what 1.0.0 stored, %s the migrations run', (_when, prepare) => {
  let bank, nia, accountId;
  const balance = async () => (await accountOf(bank, nia)).balancePence;

  beforeAll(async () => {
    bank = await openReleasedBank();
    await prepare(bank);
    ({ nia } = bank);
    ({ accountId } = nia);
  });

  test('answers every read in the contract', async () => {
    const known = {
      accountId,
      userId: nia.userId,
      applicationId: storedIn('applications').find(({ userId }) => userId === nia.userId).id,
      caseId: storedIn('complaints')[0].id,
      chequeId: storedIn('cheques')[0].id,
      complaintId: storedIn('complaints')[0].id,
      payeeId: storedIn('payees')[0].id,
      paymentId: attempt.paymentId,
      transactionId: storedIn('transactions').find(({ cause }) => cause === 'monthlyFee').id,
    };
    for (const name of CALL_NAMES.filter(call => definitionOf(call).watches)) {
      const caller = definitionOf(name).access === 'agent' ? bank.agent : nia;
      const answer = caller.call(name, inputFor(name, { ...known, id: known.transactionId }));
      expect([name, await answer.catch(error => error)]).toEqual([
        name,
        expect.objectContaining({ serverTime: bank.clock.now() }),
      ]);
    }
  });

  test('gives the customer the answers that 1.0.0 gave', async () => {
    // These were cached before the payment and the cheque in doubt changed them.
    const changed = ['getHome', 'getInsights', 'listPayees'];
    for (const { queryKey, state } of cachedQueries) {
      const [name, input] = queryKey;
      if (changed.includes(name)) continue;
      const answer = await serve(bank, name, onOldPhone, input);
      const items = state.data.pages?.[0].items;
      if (items) expect(answer.items.slice(-items.length)).toMatchObject(items);
      // The directory's `version` is a fingerprint of its whole calendar, which now has more in it.
      else expect(answer).toMatchObject(omit(state.data, 'version'));
    }
    const { balancePence } = storedIn('accounts').find(({ id }) => id === accountId);
    expect((await nia.call('getHome', {})).current.account).toMatchObject({ balancePence });
    expect((await nia.call('listPayees', { kind: 'domestic' })).items).toMatchObject([
      { name: 'Fenland Timber Ltd' },
    ]);
    expect((await bank.michal.call('getHome', {})).unread.replies).toBe(1);
  });

  test('finds old transactions by their words', async () => {
    for (const [search, counterparty] of [
      ['Michał', 'Michał Wójcik'],
      ['oak', 'Michał Wójcik'],
      ['Alder & Finch', 'Alder & Finch Homes'],
    ]) {
      const { items } = await nia.call('listTransactions', { accountId, search });
      expect([search, items]).toMatchObject([search, [{ counterparty }]]);
    }
  });

  test("keeps the agent's queues", async () => {
    const queue = async (name, input = {}) => (await bank.agent.call(name, input)).items;
    const [{ id: applicationId }] = await queue('listApplications', { status: 'info_needed' });
    for (const answer of [
      await bank.agent.call('getApplicationCase', { applicationId }),
      await bank.carys.call('getApplicationStatus', { applicationId }),
    ])
      expect(JSON.stringify(answer)).toContain('Do you trade from home?');
    expect(await queue('listChequeQueue')).toMatchObject([{ amountPence: 40_100 }]);
    expect(await queue('listSubmittedPayments')).toMatchObject([{ id: attempt.paymentId }]);
    expect(await queue('listSupportQueue', { queue: 'complaints' })).toHaveLength(1);
    expect(await queue('listOpenLoans')).toHaveLength(1);
  });

  test('settles the instructions in doubt without doing any twice', async () => {
    const before = await balance();
    const { paymentId, idempotencyKey } = attempt;
    const call = (name, input) => serve(bank, name, onOldPhone, input);
    expect(await call('settlePayment', { paymentId, idempotencyKey })).toMatchObject({
      status: 'submitted',
      amountPence: 123_400,
    });
    await report(bank, { type: 'completed', paymentId });
    expect(await call('getPayment', { paymentId })).toMatchObject({ status: 'completed' });

    const { id } = await call('depositCheque', savedState.cheque.unanswered);
    expect(storedIn('cheques').map(cheque => cheque.id)).toContain(id);
    await call('moveSavings', savedState.savings.unanswered);
    await call('moveSavings', savedState.savings.unanswered);
    expect(before - (await balance())).toBe(123_400 + 25_000);
  });

  test('signs in with the old password and a code', async () => {
    bank.securityClock.advance(MINUTE);
    const identity = await signInWithPassword(bank, nia.email);
    await serve(bank, 'requestSignInCode', identity, {});
    const answer = { code: lastCode(bank), deviceName: 'New phone' };
    const grant = await serve(bank, 'answerSignInCode', identity, answer);
    const home = await serve(bank, 'getHome', inSession(grant), {});
    expect(home.current.account.id).toBe(accountId);
  });

  test('carries on with the thread, the category choices and the next fee', async () => {
    const message = { id: randomUUID(), body: 'Any news?' };
    const { messages } = await nia.call('getSupportThread', {});
    expect((await nia.call('sendSupportMessage', message)).seq).toBe(messages.at(-1).seq + 1);

    for (const [payerName, category] of [
      ['Michał Wójcik', 'supplies'],
      ['Alder & Finch Homes', 'other'],
    ]) {
      bank.clock.advance(MINUTE);
      await report(bank, incomingTo(await accountOf(bank, nia), { payerName }));
      expect((await ledgerOf(bank, nia)).at(-1)).toMatchObject({
        counterparty: payerName,
        category,
      });
    }

    const before = await balance();
    bank.clock.set('2026-02-10T10:00Z');
    for (const job of Object.values(jobs)) expect(await job.run(bank)).toMatchObject({ failed: 0 });
    expect(before - (await balance())).toBe(650);
  });
});

test('the migrations leave nothing to upgrade, and running them afresh changes nothing', async () => {
  const bank = await openReleasedBank();
  await migrate(bank);
  for (const migration of MIGRATIONS) {
    const { docs } = await bank.db.collectionGroup(migration.collection).get();
    const left = docs.filter(doc => migration.needsUpgrade(doc.data(), doc.ref));
    expect(left.map(doc => doc.ref.path)).toEqual([]);
  }

  const migrated = await everyDocument(bank);
  await bank.db.doc('migrations/progress').delete();
  await migrate(bank);
  expect(await everyDocument(bank)).toEqual(migrated);
});

test('a customer with more sessions than the limit keeps the ten last used', async () => {
  const bank = await openReleasedBank();
  const sessions = sessionsOf(bank, bank.nia.userId);
  await bank.db.recursiveDelete(sessions);
  const ids = Array.from({ length: 12 }, (_, n) => `phone${10 + n}`);
  for (const [age, id] of ids.entries()) {
    const at = bank.securityClock.now() - age * MINUTE;
    await sessions
      .doc(id)
      .create({ id, deviceName: 'iPhone', createdAt: at, lastActiveAt: at, publicKey: null });
  }
  await migrate(bank);
  expect((await sessions.get()).docs.map(({ id }) => id)).toEqual(ids.slice(0, 10));
});
