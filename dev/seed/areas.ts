import type { Bank } from '../../functions/src/core/bank';
import { AGENT } from '../logins';
import type { AreaSeed } from './areaSeed';
import { branchSeed } from './branches';
import { feeSeed } from './fees';
import { addAgent } from './people';
import { supportSeed } from './support';

export const AREA_SEEDS: AreaSeed[] = [feeSeed, supportSeed, branchSeed];

/** Makes the first agent, and has them publish the reference data. */
export async function openForBusiness(bank: Bank) {
  const agent = await addAgent(bank, AGENT);
  await Promise.all(AREA_SEEDS.map(area => area.reference?.(bank, agent)));
  return agent;
}
