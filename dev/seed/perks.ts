import type { AreaSeed } from './areaSeed';

export const perkSeed: AreaSeed = {};
