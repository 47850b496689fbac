import fc from 'fast-check';

/** Set SEED to try other cases, or to repeat a failure. */
export const SEED = Number(process.env.SEED ?? 650);

fc.configureGlobal({ seed: SEED, numRuns: 500 });

export { fc };
