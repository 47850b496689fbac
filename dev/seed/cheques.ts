import { randomUUID } from 'node:crypto';
import { sampleCodeLine } from '../otherBanks';
import type { AreaSeed } from './areaSeed';
import { LAUNCH_PRICES } from './fees';
import type { AccountHolder } from './people';

/** A deposit with no photos behind its keys. */
export const sampleDeposit = ({ accountId }: AccountHolder, amountPence: number) => ({
  accountId,
  amountPence,
  idempotencyKey: randomUUID(),
  payerName: 'J Hale',
  frontKey: `sample-${randomUUID()}`,
  backKey: `sample-${randomUUID()}`,
  shownChargePence: LAUNCH_PRICES.chequeChargePence,
});

/** The input of `clearCheque`, with a code line that only this cheque has. */
export const sampleClearing = (chequeId: string) => ({
  chequeId,
  codeLine: sampleCodeLine(chequeId),
});

export const chequeSeed: AreaSeed = {
  async samples(_bank, { agent, nia }) {
    const deposit = async (pence: number) =>
      (await nia.call('depositCheque', sampleDeposit(nia, pence))).id;
    await agent.call('rejectCheque', {
      chequeId: await deposit(18_000),
      reason: "It hasn't been signed.",
    });
    await agent.call('clearCheque', sampleClearing(await deposit(64_000)));
    await deposit(32_550);
  },
};
