// The functions as a deploy builds them, over HTTP. Set-up and checking are done in this process.
import pick from 'lodash-es/pick';
import { writeOffsets } from '../../dev/functions/movableClock';
import { signed } from '../../dev/functions/signedEvents';
import { OTHER_BANKS } from '../../dev/otherBanks';
import { DAY, MINUTE } from '../../domain/time/clock';
import { transact } from '../../functions/src/core/transact';
import { jobs } from '../../functions/src/jobs';
import { queueText } from '../../functions/src/texts/queue';
import { FAULTS, startVendor } from '../providers/example/vendor';
import { addCustomer } from '../support/customers';
import { addPayer, incomingTo, noticeTitles } from '../support/payments';
import { accountOf, everyDocument, openTestBank, outcomeOf } from '../support/testBank';
import { deploy } from './release/deploy';
import { DUE_BY, DUE_WORK, MADE_AT } from './release/dueWork';

const cleanups = [];

let bank, vendor, connected, shipped, readLog;

beforeAll(async () => {
  [bank, vendor] = await Promise.all([openTestBank(), startVendor()]);
  cleanups.push(vendor.close);
  ({ connected, shipped, readLog } = await deploy(bank, vendor, cleanups));
  await goTo(MADE_AT);
});

afterAll(() => cleanups.reverse().forEach(cleanup => cleanup()));

/** Sets both clocks, here and in the connected functions. */
async function goTo(iso) {
  const offset = bank.clock.set(iso) - Date.now();
  bank.securityClock.set(iso);
  await writeOffsets(bank.db, { businessMs: offset, securityMs: offset });
}

const fromVendor = event => signed(event, vendor.key);
const statusOf = async (request, { webhook } = connected) => (await webhook(request)).status;
const twice = async act => [await act(), await act()];

const textsTo = ({ mobile }, words) =>
  vendor.texts.filter(({ to, body }) => to === mobile && body.includes(words));
const latestCodeTo = customer => textsTo(customer, 'code to sign in').at(-1)?.body.slice(0, 6);

async function balancesOf(customer) {
  const { balancePence, availablePence } = await accountOf(bank, customer);
  return [balancePence, availablePence];
}

/** Two texts with the same words, of which the older has the later id. */
const queueNews = ({ userId }) =>
  transact(bank, async tx => {
    const now = bank.clock.now();
    const text = { userId, body: 'Some news', staleAt: now + DAY };
    queueText(tx, bank, { ...text, cause: 'news_9', sendAt: now - 2 * MINUTE });
    queueText(tx, bank, { ...text, cause: 'news_10', sendAt: now + 2 * MINUTE });
  });

describe('the webhook', () => {
  test('credits a signed payment once, however often it comes', async () => {
    const customer = await addCustomer(bank);
    const request = fromVendor(incomingTo(customer, { payerName: 'Tŷ Dŵr Café' }));
    expect(await Promise.all([statusOf(request), statusOf(request)])).toEqual([204, 204]);
    expect(await statusOf(request)).toBe(204);

    const { current } = await (await connected.inSession(customer))('getHome');
    expect(current.account.balancePence).toBe(10_000);
    expect(JSON.stringify(current)).toContain('Tŷ Dŵr Café');
    expect(await noticeTitles(customer)).toHaveLength(1);
  });

  test('refuses a request that is unsigned, forged, tampered with or empty, and changes nothing', async () => {
    const event = incomingTo(await addCustomer(bank));
    const { headers, rawBody } = fromVendor(event);
    const before = await everyDocument(bank);
    expect({
      unsigned: await statusOf({ headers: { 'content-type': 'application/json' }, rawBody }),
      forged: await statusOf(signed(event, 'another key')),
      tampered: await statusOf({
        headers,
        rawBody: JSON.stringify({ ...event, amountPence: 1e6 }),
      }),
      untyped: await statusOf({ headers: {}, rawBody }),
      empty: await statusOf({ headers }),
      visited: (await fetch(connected.urls.paymentNetworkEvents)).status,
      cutShort: await statusOf({ headers, rawBody: rawBody.subarray(0, 20) }),
    }).toEqual({
      unsigned: 401,
      forged: 401,
      tampered: 401,
      untyped: 401,
      empty: 401,
      visited: 401,
      cutShort: 400,
    });
    expect(await everyDocument(bank)).toEqual(before);
  });

  test("answers another bank's name check, and keeps an unreadable event for an agent", async () => {
    const { businessName, sortCode, accountNumber } = await addCustomer(bank);
    const question = { type: 'nameCheck', name: 'Harbor Joinery Ltd', sortCode, accountNumber };
    const answer = await connected.webhook(fromVendor(question));
    expect(await answer.json()).toEqual({ nameCheck: 'close', actualName: businessName });

    expect(await statusOf(fromVendor(incomingTo({})))).toBe(204);
    const { items } = await (await connected.inSession(bank.agent))('listNetworkExceptions');
    expect(items).toMatchObject([{ problem: 'unreadable' }]);
  });
});

describe.each(['hourly', 'everyMinute'])('the %s function, run twice', schedule => {
  const names = Object.keys(jobs).filter(name => jobs[name].schedule === schedule);
  const work = {};
  const seenBefore = {};

  beforeAll(async () => {
    for (const name of names) {
      await goTo(MADE_AT);
      work[name] = await DUE_WORK[name](bank, vendor);
    }
    await goTo(DUE_BY);
    for (const name of names) seenBefore[name] = await work[name].look();
    expect(await twice(() => connected.run(schedule))).toEqual([200, 200]);
  });

  test.each(names)('has %s do its work once', async name => {
    const { look, before, after } = work[name];
    expect([seenBefore[name], await look()]).toEqual([before, after]);
  });
});

describe('an outage', () => {
  const seen = {};

  /** Readies a customer for whom the vendor has this fault, and gives all that they will try. */
  async function ready(fault) {
    const payer = await addPayer(bank, { pence: 10_000 });
    const { mobile, accountNumber } = payer;
    const [call, signIn] = [await connected.inSession(payer), await connected.byPassword(payer)];
    const confirmation = await payer.signed(await payer.review(2500));
    const stray = incomingTo(payer, { id: `FP/${accountNumber}`, accountNumber: '00000000' });
    const payee = { ...OTHER_BANKS.fixings, name: `Supplier ${accountNumber}` };
    await queueNews(payer);
    for (const words of [mobile, accountNumber]) vendor.faults.set(words, fault);

    return async () => {
      const [code, { nameCheck }, { status }, strayStatus] = await Promise.all([
        outcomeOf(signIn('requestSignInCode')),
        call('addPayee', payee),
        call('confirmPayment', confirmation),
        statusOf(fromVendor(stray)),
      ]);
      const during = { code, nameCheck, status, strayStatus, balances: await balancesOf(payer) };
      seen[fault] = { payer, call, signIn, confirmation, stray, payee, during };
    };
  }

  // Every fault is met at once, so that the deadline is waited for only once.
  beforeAll(async () => {
    await goTo('2026-02-02T11:00Z');
    const attempts = [];
    for (const fault of Object.keys(FAULTS)) attempts.push(await ready(fault));
    const [run] = await Promise.all([connected.run('everyMinute'), ...attempts.map(go => go())]);
    expect(run).toBe(500);

    vendor.faults.clear();
    await goTo('2026-02-02T11:10Z');
    expect(await connected.run('everyMinute')).toBe(200);
    await vendor.deliverEvents(async each => (await twice(() => connected.webhook(each)))[0]);
    expect(vendor.events).toEqual([]);
  });

  describe.each(Object.keys(FAULTS))('in which the vendor %s', fault => {
    test('refuses a code, and lets the customer sign in afterwards', async () => {
      const { payer, signIn, during } = seen[fault];
      expect(during.code).toBe('provider_failed');
      await signIn('requestSignInCode');
      const code = latestCodeTo(payer);
      const { token } = await signIn('answerSignInCode', { code, deviceName: 'Phone' });
      expect(await outcomeOf((await connected.withToken(token))('getProfile'))).toBe('answered');
    });

    test('leaves a name unchecked until it is over', async () => {
      const { call, payee, during } = seen[fault];
      expect(during.nameCheck).toBe('unavailable');
      expect((await call('addPayee', payee)).nameCheck).toBe('no_match');
    });

    test('holds a payment, and then pays it once', async () => {
      const { payer, call, confirmation, during } = seen[fault];
      expect(during).toMatchObject({ status: 'submitted', balances: [10_000, 7500] });
      expect((await call('confirmPayment', confirmation)).status).toBe('completed');
      expect(await balancesOf(payer)).toEqual([7500, 7500]);
      const paid = vendor.paid.filter(each => each.payer.accountNumber === payer.accountNumber);
      expect(paid).toMatchObject([{ id: confirmation.paymentId, amountPence: 2500 }]);
    });

    test('has money for no account come again, and then sends it back once', async () => {
      const { stray, during } = seen[fault];
      expect([during.strayStatus, await statusOf(fromVendor(stray))]).toEqual([500, 204]);
      expect(vendor.sentBack.filter(({ id }) => id.includes(stray.id))).toEqual([
        { id: stray.id, reason: 'no_such_account' },
      ]);
    });

    test('delivers a queued text once', () => {
      expect(textsTo(seen[fault].payer, 'Some news')).toHaveLength(1);
    });
  });

  test("is logged, without the vendor's words or its key", () => {
    expect(readLog()).toContain('sms.send did not answer in time');
    expect(readLog()).toContain('network.sendBack failed');
    for (const secret of ['Vendor refused', 'Coppice code', vendor.key])
      expect(readLog()).not.toContain(secret);
  });
});

describe('the shipped entry, which has no providers', () => {
  let payer, call;

  beforeAll(async () => {
    await goTo(new Date().toISOString());
    payer = await addPayer(bank, { pence: 10_000 });
    call = await shipped.inSession(payer);
  });

  /** A call's rate limit counts it even if it is refused. */
  const allButTallies = async () =>
    Object.entries(await everyDocument(bank)).filter(([path]) => !path.startsWith('tallies/'));

  test('says why it refuses whatever needs one, and changes nothing', async () => {
    const signIn = await shipped.byPassword(payer);
    const confirmation = await payer.signed(await payer.review(2500));
    const before = await allButTallies();

    await expect(signIn('requestSignInCode')).rejects.toMatchObject({
      code: 'not_set_up',
      message: "We can't send texts at the moment, so we can't send your code.",
    });
    const noNetwork = {
      code: 'not_set_up',
      message: "We can't reach other banks at the moment. Nothing has been paid.",
    };
    await expect(call('confirmPayment', confirmation)).rejects.toMatchObject(noNetwork);
    await expect(call('addPayee', OTHER_BANKS.fixings)).rejects.toMatchObject(noNetwork);
    expect(await statusOf(fromVendor(incomingTo(payer)), shipped)).toBe(401);
    expect(await allButTallies()).toEqual(before);
  });

  test('still pays another Coppice account', async () => {
    const payee = await addCustomer(bank);
    const { businessName: name, sortCode, accountNumber } = payee;
    const { id } = (await call('addPayee', { name, sortCode, accountNumber })).payee;
    await call('confirmPayment', await payer.signed(await payer.review(700, id)));
    expect(await balancesOf(payee)).toEqual([700, 700]);
  });

  test('fails its run, and leaves a waiting text and payment as they were', async () => {
    const { userId } = payer;
    bank.clock.advance(-10 * MINUTE);
    const sendAt = bank.clock.now();
    const text = { userId, cause: 'alert_1', body: 'A warning', sendAt, staleAt: sendAt + DAY };
    await transact(bank, async tx => queueText(tx, bank, { ...text, urgent: true }));
    const paths = [`texts/${userId}_alert_1`, `payments/${(await payer.pay(100)).id}`];
    const waiting = async () => Object.values(pick(await everyDocument(bank), paths));
    const before = await waiting();
    expect(before).toHaveLength(2);

    expect(await shipped.run('everyMinute')).toBe(500);
    expect(await waiting()).toEqual(before);
  });
});
