// Each row is a promise, a mistake that breaks it and no other, and a sandbox with that mistake.
import { randomUUID } from 'node:crypto';
import noop from 'lodash-es/noop';
import { mediaOn, memoryShelf } from '../../providers/example/sandboxes';

/** Replaces some methods of every adapter. `change` gets the sound adapter, and whom it is for. */
export const adapted = change => sandbox => {
  const changing =
    connect =>
    (...args) => {
      const sound = connect(...args);
      return { ...sound, ...change(sound, ...args) };
    };
  return {
    ...sandbox,
    connect: changing(sandbox.connect),
    connectFailing: changing(sandbox.connectFailing),
  };
};

const altering = (method, alter) =>
  adapted(sound => ({ [method]: input => sound[method]({ ...input, ...alter(input) }) }));

const alteringEvents = alter =>
  adapted(sound => ({
    async readEvent(request) {
      const event = await sound.readEvent(request);
      return event && { ...event, ...alter(event) };
    },
  }));

export const swallowingErrors = method =>
  adapted(sound => ({ [method]: input => sound[method](input).catch(noop) }));

/** The vendor gets a different id from each instance, so only one instance's repeats are dropped. */
const idsOfItsOwn = method =>
  adapted(sound => {
    const instance = randomUUID();
    return { [method]: input => sound[method]({ ...input, id: `${input.id}_${instance}` }) };
  });

const neverRetrying = method => sandbox => {
  const failed = new Set();
  return adapted(sound => ({
    async [method](input) {
      if (failed.has(input.id)) return;
      await sound[method](input).catch(error => {
        failed.add(input.id);
        throw error;
      });
    },
  }))(sandbox);
};

const refusingRewording = sandbox => {
  const words = new Map();
  return adapted(sound => ({
    async send(text) {
      if ((words.get(text.id) ?? text.body) !== text.body) throw new Error('That id is in use');
      words.set(text.id, text.body);
      await sound.send(text);
    },
  }))(sandbox);
};

const sms = [
  [
    'Delivers the words unchanged',
    'loses Welsh letters',
    altering('send', ({ body }) => ({ body: body.replace(/[ŵŷ]/g, '?') })),
  ],
  ['Sends a repeated id only once', 'knows only its own repeats', idsOfItsOwn('send')],
  ['Treats new words under an old id as a repeat', 'refuses them', refusingRewording],
  ['Sends every new id', 'shortens ids', altering('send', ({ id }) => ({ id: id.slice(0, 64) }))],
  ['Rejects when a text is not accepted', 'swallows errors', swallowingErrors('send')],
  ['Sends an id that failed before', 'counts a failure as sent', neverRetrying('send')],
];

/** `addSuffix` changes the id that the vendor gets. Outcomes are still reported under ours. */
const suffixingIds = addSuffix => sandbox =>
  alteringEvents(({ paymentId }) => ({ paymentId: paymentId?.split('_')[0] }))(addSuffix(sandbox));

const silentOnRepeats = sandbox => {
  const sent = new Set();
  return adapted(sound => ({
    async send(payment) {
      if (!sent.has(payment.id)) await sound.send(payment);
      sent.add(payment.id);
    },
  }))(sandbox);
};

const neverRepeating = sandbox => ({
  ...sandbox,
  settle: webhook => sandbox.settle(request => webhook(request).then(() => ({ status: 204 }))),
});

function rejectingReturns(sandbox) {
  let paymentId;
  function returnPayment(payment) {
    paymentId = payment.id;
    return sandbox.otherBank.returnPayment(payment);
  }
  const isReturn = ({ type, reference }) => type === 'incoming' && !reference;
  return alteringEvents(event => isReturn(event) && { type: 'rejected', paymentId })({
    ...sandbox,
    otherBank: { ...sandbox.otherBank, returnPayment },
  });
}

const trusting = isTrusted =>
  adapted(sound => ({
    readEvent: async request =>
      (await sound.readEvent(request)) ??
      (request.rawBody.length > 0 && isTrusted(request.headers['x-signature'])
        ? JSON.parse(request.rawBody)
        : null),
  }));

function trustingUsedSignatures(sandbox) {
  const used = new Set();
  const settle = webhook =>
    sandbox.settle(request => {
      used.add(request.headers['x-signature']);
      return webhook(request);
    });
  return trusting(signature => used.has(signature))({ ...sandbox, settle });
}

const PROVABLY = "Reads no request that is not provably the network's";
const REPEATS = 'Repeats an event under the same id until it gets a 204';

const network = [
  [
    'Pays the payee the amount, with its reference',
    'takes pence for pounds',
    altering('send', ({ amountPence }) => ({ amountPence: amountPence * 100 })),
  ],
  [
    'Delivers exactly the quoted amount abroad',
    'converts at its own rate',
    altering('send', ({ amountReceived }) => amountReceived && { amountReceived: '113.50' }),
  ],
  ['Pays a repeated id only once', 'knows only its own repeats', suffixingIds(idsOfItsOwn('send'))],
  [
    'Pays a repeated id only once',
    'pays it again for another amount',
    suffixingIds(altering('send', ({ id, amountPence }) => ({ id: `${id}_${amountPence}` }))),
  ],
  [
    'Reports the true outcome of each payment',
    'calls every payment completed',
    alteringEvents(({ type }) => type === 'rejected' && { type: 'completed' }),
  ],
  ['Reports the outcome again for a repeated id', 'says nothing', silentOnRepeats],
  ...['send', 'sendBack'].flatMap(method => [
    [
      'Rejects when a request is not accepted',
      `hides ${method}'s errors`,
      swallowingErrors(method),
    ],
    [
      'Acts on an id that failed before',
      `counts a failed ${method} as done`,
      neverRetrying(method),
    ],
  ]),
  [
    'Reports an incoming payment with its account and pence',
    'loses the hundreds of pounds',
    alteringEvents(({ amountPence }) => amountPence && { amountPence: amountPence % 10_000 }),
  ],
  [
    'Gives each incoming payment its own id',
    'uses the reference',
    alteringEvents(({ reference }) => reference && { id: reference }),
  ],
  [REPEATS, 'sends each event once', neverRepeating],
  [REPEATS, "uses the delivery's id", alteringEvents(({ id }) => id && { id: randomUUID() })],
  ['Sends a payment back only once', 'knows only its own repeats', idsOfItsOwn('sendBack')],
  ['Reports a returned payment as an incoming one', 'calls it rejected', rejectingReturns],
  [
    'Gives each outcome of a name check',
    "leaves out the account's type",
    altering('checkName', () => ({ accountType: undefined })),
  ],
  [
    "Passes on another bank's name check",
    'leaves out the name',
    alteringEvents(() => ({ name: undefined })),
  ],
  [PROVABLY, 'checks a signature only if there is one', trusting(signature => !signature)],
  [PROVABLY, 'takes any signature', trusting(Boolean)],
  [PROVABLY, 'does not tie the signature to the body', trustingUsedSignatures],
];

const withShelf = change => () => {
  const sound = memoryShelf();
  return mediaOn({ ...sound, ...change(sound) }, 'blob');
};

const treating = (person, as) => sandbox => ({
  ...sandbox,
  connect: who => sandbox.connect(who === person ? as : who),
});

const UNGUESSABLE = "Gives keys that can't be guessed";
const SIZE = 'Takes a file of 10 MB, and refuses a larger one';

const media = [
  [
    'Gives the sender each kind of file back unchanged',
    'gives a thumbnail',
    withShelf(() => ({ uriOf: async () => 'data:,thumbnail' })),
  ],
  ['Shows a file to staff', 'treats staff as customers', treating('staff', 'otherCustomer')],
  ['Shows a file to nobody else', 'lets any customer in', treating('otherCustomer', 'staff')],
  ['Shows a file to nobody else', 'lets a visitor in', treating('visitor', 'staff')],
  [
    'Gives keys that the server accepts',
    'gives paths',
    withShelf(() => ({ newUuid: () => `uploads/${randomUUID()}` })),
  ],
  [UNGUESSABLE, 'uses the clock', withShelf(() => ({ newUuid: () => process.hrtime.bigint() }))],
  [UNGUESSABLE, 'gives the same file the same key', withShelf(() => ({ newUuid: () => 'same' }))],
  [SIZE, 'has no limit', withShelf(() => ({ sizeOf: async () => 0 }))],
  [
    SIZE,
    'has a lower limit',
    withShelf(sound => ({ sizeOf: async uri => (await sound.sizeOf(uri)) + 1 })),
  ],
  ['Scans each PDF before staff open it', 'scans none', withShelf(() => ({ textOf: () => '' }))],
  [
    'Rejects when an upload fails',
    'swallows errors',
    withShelf(sound => ({ keep: (key, uri) => sound.keep(key, uri).catch(noop) })),
  ],
];

export const FAULTY = { sms, network, media };
