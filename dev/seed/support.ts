import type { AreaSeed } from './areaSeed';

export const supportSeed: AreaSeed = {};
