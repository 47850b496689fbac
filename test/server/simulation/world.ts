import * as logger from 'firebase-functions/logger';
import { LAUNCH_PRICES } from '../../../dev/seed/fees';
import { isRefusal } from '../../../domain/core/refusal';
import { SECOND } from '../../../domain/time/clock';
import { openTestBank } from '../../support/testBank';

/**
 * A bank, its customers and the network outside it. The diary holds what each of them asked for and
 * was told, which is what the auditor holds the books against.
 */
export async function openWorld(dice, start) {
  const bank = await openTestBank(start);
  const diary = [{ type: 'prices', at: 0, effectiveFrom: '', ...LAUNCH_PRICES }];
  const note = (type, facts) =>
    void diary.push({ ...facts, type, at: bank.clock.now(), number: diary.length });
  const happened = {};
  const saw = what => void (happened[what] = (happened[what] ?? 0) + 1);
  const network = { taken: new Set(), reported: new Set() };

  bank.securityClock = bank.clock;
  bank.network = {
    ...bank.network,
    async send({ id, amountPence }) {
      network.taken.add(id);
      note('sent', { id, amountPence });
    },
    sendBack: async ({ id }) => note('sentBack', { id }),
  };

  return {
    bank,
    dice,
    diary,
    note,
    happened,
    saw,
    network,
    customers: [],
    undecidedCheques: [],
    feesRanAt: bank.clock.now(),
    /** Requests that will arrive again, perhaps months later. */
    echoes: [],
    /** For `catch`: counts a refusal with one of these codes, and throws anything else. */
    refusedWith:
      (...codes) =>
      error =>
        isRefusal(error, ...codes) ? saw(error.code) : Promise.reject(error),
  };
}

export const asAgent = ({ bank }, name, input) =>
  bank.agent.call(name, { ...input, reason: 'Simulated' });

export const pricesNow = async ({ bank }) =>
  (await bank.agent.call('getPriceList', {})).versions[0];

/** Time only moves forward here, so that the diary is in order. `perhapsSlow` moves it back. */
export const goTo = ({ bank: { clock } }, moment) =>
  clock.advance(Math.max(SECOND, moment - clock.now()));

/** Gives how much a job did. If it passed anything over, this throws the error that it logged. */
export async function inFull(run) {
  const { done, failed } = await run;
  if (failed > 0) throw logger.error.mock.lastCall.at(-1);
  return done;
}
