import type { Bank } from '../../functions/src/core/bank';
import type { CUSTOMERS } from '../logins';
import type { AccountHolder, SeededAgent } from './people';

export type Cast = Record<keyof typeof CUSTOMERS, AccountHolder> & { agent: SeededAgent };

export interface AreaSeed {
  /** What a bank publishes before it opens. Every test starts with it, so it must be quick. */
  reference?(bank: Bank, agent: SeededAgent): Promise<unknown>;
  /** What only `npm run dev` starts with. */
  samples?(bank: Bank, cast: Cast): Promise<unknown>;
}
