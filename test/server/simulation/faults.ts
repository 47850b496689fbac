import { at } from '../../../dev/seed/postings';
import { HOUR } from '../../../domain/time/clock';

class Injected extends Error {}

const fail = () => Promise.reject(new Injected());

/** The bank replaces a provider's own error with one that only names the request. */
const wasInjected = error =>
  error instanceof Injected || /network\.sendBack failed/.test(error.message);

/** The bank on a server that dies after this many commits. */
export const cutOffAfter = (bank, commits) => ({
  ...bank,
  db: Object.assign(Object.create(bank.db), {
    runTransaction: work =>
      bank.db.runTransaction(async tx => {
        const result = await work(tx);
        return commits-- > 0 ? result : fail();
      }),
  }),
});

/** The bank on a server that stalls before its first transaction, while `meanwhile` is done. */
export function stalledFor(bank, meanwhile) {
  let stall;
  const runTransaction = work => (stall ??= meanwhile()).then(() => bank.db.runTransaction(work));
  return { ...bank, db: Object.assign(Object.create(bank.db), { runTransaction }) };
}

export const withSmsDown = bank => ({ ...bank, sms: { send: fail } });

export const withNetworkDown = bank => ({
  ...bank,
  network: { ...bank.network, send: fail, sendBack: fail },
});

/** Now and then, the bank on a server whose clock is behind. */
export function perhapsSlow({ bank, dice, saw }) {
  if (!dice.chance(25)) return bank;
  saw('slow clock');
  return at(bank, bank.clock.now() - dice.between(1, 2 * HOUR));
}

/** Each is a first try whose answer, if it has one, never reaches the sender. */
const FIRST_TRIES = {
  'response lost': bank => bank,
  'commit failed': bank => cutOffAfter(bank, 0),
  'cut off part-way': (bank, dice) => cutOffAfter(bank, dice.between(1, 2)),
  'network down': withNetworkDown,
  'network silent': bank => ({
    ...bank,
    network: { ...bank.network, send: payment => bank.network.send(payment).then(fail) },
  }),
};

/** Sends a request as phones and networks do: again if it goes unanswered, and sometimes anyway. */
export async function persistently(world, send, bank = world.bank) {
  const { dice, saw, echoes } = world;
  if (dice.chance(40)) {
    const [fault, faulty] = dice.pick(Object.entries(FIRST_TRIES));
    await send(faulty(bank, dice)).then(
      () => saw('response lost'),
      error => (wasInjected(error) ? saw(fault) : Promise.reject(error)),
    );
  }
  if (dice.chance(15)) echoes.push(send);
  return send(bank);
}

export async function replay({ bank, dice, echoes, saw }) {
  const [send] = echoes.splice(dice.between(0, echoes.length - 1), 1);
  if (!send) return;
  await send(bank);
  saw('replay');
}
