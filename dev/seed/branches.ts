import type { AreaSeed } from './areaSeed';

export const branchSeed: AreaSeed = {};
