import type { Bank } from '../../functions/src/core/bank';
import type { CUSTOMERS } from '../logins';
import type { Actor } from './actor';
import type { AccountHolder, SeededAgent } from './people';

export type Cast = Record<keyof typeof CUSTOMERS, AccountHolder> & { agent: SeededAgent };

export interface AreaSeed {
  /**
   * What a bank publishes before it opens, by the path of the document that each makes. A saved dev
   * bank is given any that it lacks. Every test starts with these, so they must be quick.
   */
  reference?: Record<string, (bank: Bank, agent: Actor) => Promise<unknown>>;
  /** What only `npm run dev` starts with. */
  samples?(bank: Bank, cast: Cast): Promise<unknown>;
}
