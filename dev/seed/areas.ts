import type { Bank } from '../../functions/src/core/bank';
import { AGENT } from '../logins';
import type { Actor } from './actor';
import { applicationSeed } from './applications';
import type { AreaSeed } from './areaSeed';
import { branchSeed } from './branches';
import { chequeSeed } from './cheques';
import { closingSeed } from './closing';
import { feeSeed } from './fees';
import { paymentSeed } from './payments';
import { addAgent } from './people';
import { perkSeed } from './perks';
import { productSeed } from './products';
import { supportSeed } from './support';
import { termsSeed } from './terms';

export const AREA_SEEDS: AreaSeed[] = [
  feeSeed,
  supportSeed,
  termsSeed,
  branchSeed,
  applicationSeed,
  paymentSeed,
  chequeSeed,
  perkSeed,
  productSeed,
  closingSeed,
];

/** Publishes the reference data that the bank lacks, and leaves what it has as it is. */
export const publishMissingReference = (bank: Bank, agent: Actor) =>
  Promise.all(
    AREA_SEEDS.flatMap(area => Object.entries(area.reference ?? {})).map(
      async ([path, publish]) => {
        if (!(await bank.db.doc(path).get()).exists) await publish(bank, agent);
      },
    ),
  );

/** Makes the first agent, and has them publish the reference data. */
export async function openForBusiness(bank: Bank) {
  const agent = await addAgent(bank, AGENT);
  await publishMissingReference(bank, agent);
  return agent;
}
