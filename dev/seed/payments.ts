import type { AreaSeed } from './areaSeed';

export const paymentSeed: AreaSeed = {};
