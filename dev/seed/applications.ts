import type { AreaSeed } from './areaSeed';

export const applicationSeed: AreaSeed = {};
