import { plusDays } from '../../domain/time/calendar';
import { today } from '../../functions/src/core/bank';
import type { AreaSeed } from './areaSeed';
import { sampleDirectory } from './branchNetwork';

export const branchSeed: AreaSeed = {
  async samples(bank, { agent }) {
    const inDays = (days: number) => plusDays(today(bank), days);
    await agent.call('publishBranches', { file: sampleDirectory() });
    for (const closure of [
      { branchId: 'CPC-LL16', from: inDays(0), to: inDays(9), reason: 'Flood repairs' },
      { branchId: 'CPC-LL18', from: inDays(4), to: inDays(4), reason: 'Staff training' },
      { branchId: 'CPC-M4', from: inDays(84), to: null, reason: 'Joining our other city branch' },
    ]) {
      await agent.call('closeBranch', closure);
    }
  },
};
