import type { AreaSeed } from './areaSeed';

export const chequeSeed: AreaSeed = {};
