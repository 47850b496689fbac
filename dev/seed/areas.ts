import type { Bank } from '../../functions/src/core/bank';
import { AGENT } from '../logins';
import { applicationSeed } from './applications';
import type { AreaSeed } from './areaSeed';
import { branchSeed } from './branches';
import { chequeSeed } from './cheques';
import { feeSeed } from './fees';
import { paymentSeed } from './payments';
import { addAgent } from './people';
import { perkSeed } from './perks';
import { productSeed } from './products';
import { supportSeed } from './support';

export const AREA_SEEDS: AreaSeed[] = [
  feeSeed,
  supportSeed,
  branchSeed,
  applicationSeed,
  paymentSeed,
  chequeSeed,
  perkSeed,
  productSeed,
];

/** Makes the first agent, and has them publish the reference data. */
export async function openForBusiness(bank: Bank) {
  const agent = await addAgent(bank, AGENT);
  await Promise.all(AREA_SEEDS.map(area => area.reference?.(bank, agent)));
  return agent;
}
