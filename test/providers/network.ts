import assert from 'node:assert/strict';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import mapValues from 'lodash-es/mapValues';
import pick from 'lodash-es/pick';
import uniqBy from 'lodash-es/uniqBy';
import * as v from 'valibot';
import { nameVerdictSchema } from '../../domain/payments/model';
import { derivedId } from '../../functions/src/core/derivedId';
import type { NetworkRequest, OutgoingPayment } from '../../functions/src/core/paymentNetwork';
import { PROVIDER_DEADLINE } from '../../functions/src/core/providers';
import { eventSchema } from '../../functions/src/payments/eventSchema';
import { deliveryOf, type NetworkSandbox, questionsFor } from './networkSandbox';
import { inTime, repeatedly, type Suite } from './suite';

type Event = v.InferOutput<typeof eventSchema>;

const newReference = () => randomBytes(8).toString('hex').toUpperCase();

const paymentTo = ({ accounts }: NetworkSandbox, to: 'open' | 'closed'): OutgoingPayment => ({
  id: randomUUID(),
  payer: accounts.ours,
  payee: {
    ...accounts[to],
    id: randomUUID(),
    businessId: randomUUID(),
    kind: 'domestic',
    iban: null,
    bic: null,
    country: 'GB',
    countryName: 'United Kingdom',
    currency: 'GBP',
    nameCheck: 'unavailable',
  },
  amountPence: randomInt(100, 10_000),
  currency: 'GBP',
  amountReceived: null,
  reference: newReference(),
  purpose: null,
});

function paymentAbroad(sandbox: NetworkSandbox): OutgoingPayment {
  const { payee, ...payment } = paymentTo(sandbox, 'open');
  const { abroad } = sandbox.accounts;
  const country = abroad.iban.slice(0, 2);
  return {
    ...payment,
    payee: {
      ...payee,
      ...abroad,
      kind: 'international',
      sortCode: null,
      accountNumber: null,
      country,
      countryName: new Intl.DisplayNames('en', { type: 'region' }).of(country) ?? country,
      currency: 'EUR',
    },
    amountPence: 10_000,
    currency: 'EUR',
    amountReceived: '113.57',
    purpose: 'goods',
  };
}

/** Settles, answering each request with `status`. The events are as the server would read them. */
async function listen(sandbox: NetworkSandbox, status = 204) {
  const requests: NetworkRequest[] = [];
  const events: Event[] = [];
  await sandbox.settle(async request => {
    requests.push(request);
    const read = v.safeParse(eventSchema, await sandbox.connect().readEvent(request));
    if (read.success) events.push(read.output);
    return { status };
  });
  return { requests, events, incoming: events.filter(event => event.type === 'incoming') };
}

/** Sends a payment, and gives each different outcome that is then reported for it. */
async function outcomesOf(sandbox: NetworkSandbox, payment: OutgoingPayment) {
  await sandbox.connect().send(payment);
  const { events } = await listen(sandbox);
  const own = events.filter(event => 'paymentId' in event && event.paymentId === payment.id);
  return [...new Set(own.map(({ type }) => type))];
}

async function assertDelivered(sandbox: NetworkSandbox, payment: OutgoingPayment) {
  await outcomesOf(sandbox, payment);
  const [delivery] = await sandbox.deliveriesOf(payment.id);
  assert.deepEqual({ ...delivery }, deliveryOf(payment));
}

async function assertPaidOnce(sandbox: NetworkSandbox, { id }: OutgoingPayment) {
  await listen(sandbox);
  const { length } = await sandbox.deliveriesOf(id);
  assert.equal(length, 1, `It was paid ${length} times`);
}

async function assertSentBackOnce(sandbox: NetworkSandbox, id: string) {
  await listen(sandbox);
  const times = await sandbox.timesSentBack(id);
  assert.equal(times, 1, `It was sent back ${times} times`);
}

async function payIn({ accounts, otherBank }: NetworkSandbox, reference = newReference()) {
  const { name, ...to } = accounts.ours;
  await otherBank.pay({ ...to, kind: 'domestic', amountPence: 12_345, reference });
  return { to, amountPence: 12_345, reference };
}

/** Settles, and gives each different incoming payment with this reference. There must be one. */
async function incomingWith(sandbox: NetworkSandbox, reference: string, status?: number) {
  const { incoming } = await listen(sandbox, status);
  const own = incoming.filter(event => event.reference === reference);
  const [first, ...others] = uniqBy(own, 'id');
  assert(first, 'No event that the server can read reported the payment');
  return [first, ...others] as const;
}

async function toSendBack(sandbox: NetworkSandbox) {
  const [{ id }] = await incomingWith(sandbox, (await payIn(sandbox)).reference);
  return { id, reason: 'account_closed' } as const;
}

/** Two requests that the network really made, about different payments. */
async function genuineRequests(sandbox: NetworkSandbox) {
  await Promise.all([payIn(sandbox), payIn(sandbox)]);
  const [one, other] = uniqBy((await listen(sandbox)).requests, ({ rawBody }) => String(rawBody));
  assert(one && other, 'The network did not report two payments');
  return [one, other] as const;
}

export const networkSuite: Suite<NetworkSandbox> = {
  deadlineMs: PROVIDER_DEADLINE,
  checks: {
    'Pays the payee the amount, with its reference': sandbox =>
      assertDelivered(sandbox, paymentTo(sandbox, 'open')),

    'Delivers exactly the quoted amount abroad': sandbox =>
      assertDelivered(sandbox, paymentAbroad(sandbox)),

    async 'Pays a repeated id only once'(sandbox) {
      // A closing account's pay-out has an id in this form. After a restore, its amount can differ.
      const payment = { ...paymentTo(sandbox, 'open'), id: derivedId(randomUUID()) };
      const larger = { ...payment, amountPence: payment.amountPence + 1 };
      await repeatedly(() => sandbox.connect().send(payment));
      await assertPaidOnce(sandbox, payment);
      await sandbox.connect().send(payment);
      await Promise.allSettled([sandbox.connect().send(larger)]);
      await assertPaidOnce(sandbox, payment);
    },

    async 'Reports the true outcome of each payment'(sandbox) {
      assert.deepEqual(await outcomesOf(sandbox, paymentTo(sandbox, 'open')), ['completed']);
      const doomed = paymentTo(sandbox, 'closed');
      assert.deepEqual(await outcomesOf(sandbox, doomed), ['rejected']);
      assert.equal((await sandbox.deliveriesOf(doomed.id)).length, 0, 'A rejected one was paid');
    },

    async 'Reports the outcome again for a repeated id'(sandbox) {
      const payment = paymentTo(sandbox, 'open');
      const first = await outcomesOf(sandbox, payment);
      assert.deepEqual(await outcomesOf(sandbox, payment), first);
    },

    async 'Rejects when a request is not accepted'(sandbox) {
      const failing = sandbox.connectFailing();
      await assert.rejects(failing.send(paymentTo(sandbox, 'open')), 'send');
      await assert.rejects(failing.sendBack(await toSendBack(sandbox)), 'sendBack');
    },

    async 'Acts on an id that failed before'(sandbox) {
      const [payment, returned] = [paymentTo(sandbox, 'open'), await toSendBack(sandbox)];
      for (const network of [sandbox.connectFailing(), sandbox.connect()])
        await Promise.allSettled([network.send(payment), network.sendBack(returned)]);
      await assertPaidOnce(sandbox, payment);
      await assertSentBackOnce(sandbox, returned.id);
    },

    async 'Reports an incoming payment with its account and pence'(sandbox) {
      const paid = await payIn(sandbox);
      const [event] = await incomingWith(sandbox, paid.reference);
      assert.deepEqual(pick(event, Object.keys(paid)), paid);
    },

    async 'Gives each incoming payment its own id'(sandbox) {
      const { reference } = await payIn(sandbox);
      await payIn(sandbox, reference);
      const { length } = await incomingWith(sandbox, reference);
      assert.equal(length, 2, `Two payments that look alike had ${length} ids between them`);
    },

    async 'Repeats an event under the same id until it gets a 204'(sandbox) {
      const { reference } = await payIn(sandbox);
      const ids = new Set<string>();
      for (const status of [500, 401, 204])
        for (const { id } of await incomingWith(sandbox, reference, status)) ids.add(id);
      assert.equal(ids.size, 1, `One payment came under ${ids.size} ids`);
    },

    async 'Sends a payment back only once'(sandbox) {
      const returned = await toSendBack(sandbox);
      await repeatedly(() => sandbox.connect().sendBack(returned));
      await assertSentBackOnce(sandbox, returned.id);
    },

    async 'Reports a returned payment as an incoming one'(sandbox) {
      const payment = paymentTo(sandbox, 'open');
      await outcomesOf(sandbox, payment);
      await sandbox.otherBank.returnPayment(payment);
      const { events, incoming } = await listen(sandbox);
      const isRejection = (event: Event) =>
        event.type === 'rejected' && event.paymentId === payment.id;
      assert(!events.some(isRejection), 'It was reported as rejected');
      const refund = incoming.find(({ amountPence }) => amountPence === payment.amountPence);
      assert.deepEqual(refund?.to, pick(payment.payer, 'sortCode', 'accountNumber'));
    },

    async 'Gives each outcome of a name check'(sandbox) {
      for (const [nameCheck, question] of Object.entries(questionsFor(sandbox))) {
        const revealed = nameCheck === 'close' && { actualName: sandbox.accounts.open.name };
        const verdict = v.parse(nameVerdictSchema, await sandbox.connect().checkName(question));
        assert.deepEqual(verdict, { nameCheck, ...revealed });
      }
    },

    async "Passes on another bank's name check"(sandbox) {
      const question = { ...sandbox.accounts.ours, accountType: 'business' } as const;
      await sandbox.otherBank.checkName(question);
      const asked = (await listen(sandbox, 200)).events.find(({ type }) => type === 'nameCheck');
      assert.deepEqual(asked, { type: 'nameCheck', ...question });
    },

    async "Reads no request that is not provably the network's"(sandbox) {
      const [{ headers, rawBody }, other] = await genuineRequests(sandbox);
      const plain = pick(headers, 'content-type', 'content-length', 'host');
      const garbled: Record<string, string> = mapValues(headers, value =>
        [...String(value)].reverse().join(''),
      );
      const impostors = {
        'no signature': { headers: plain, rawBody },
        'a made-up signature': { headers: { ...garbled, ...plain }, rawBody },
        "another request's signature": { headers, rawBody: other.rawBody },
        'no body': { headers, rawBody: Buffer.alloc(0) },
      };
      for (const [flaw, request] of Object.entries(impostors))
        assert.equal(await sandbox.connect().readEvent(request), null, `It read one with ${flaw}`);
    },

    async 'Answers in time'(sandbox, deadlineMs) {
      const [request] = await genuineRequests(sandbox);
      const returned = await toSendBack(sandbox);
      await inTime(deadlineMs, 'checkName', sandbox.connect().checkName(sandbox.accounts.open));
      await inTime(deadlineMs, 'send', sandbox.connect().send(paymentTo(sandbox, 'open')));
      await inTime(deadlineMs, 'sendBack', sandbox.connect().sendBack(returned));
      await inTime(deadlineMs, 'readEvent', sandbox.connect().readEvent(request));
    },
  },
};
