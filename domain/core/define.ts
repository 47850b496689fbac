import type * as v from 'valibot';
import type { Area } from './changes';
import type { CALL_LIMITS } from './limits';

/** London. */
export const REGION = 'europe-west2';

/**
 * Who may make a call.
 * - visitor: any token, an anonymous one too.
 * - password: a token from an e-mail address and password, and no other kind.
 * - locked: a session, even one that has gone idle.
 * - customer: a session that is not idle.
 * - agent: the same, with a staff document.
 */
export type Access = 'visitor' | 'password' | 'locked' | 'customer' | 'agent';

export interface CallDefinition {
  access: Access;
  /** Every call that sends a text, asks a provider or adds to an agent's queue needs one. */
  limit?: keyof typeof CALL_LIMITS;
  input: v.GenericSchema;
  output: v.GenericSchema<unknown, object>;
  /** Marks a read, and lists the areas whose changes make its answer stale. */
  watches?: readonly Area[];
  /** Marks a call that builds a PDF or an export. It is served apart, where it can slow no other. */
  makesFile?: true;
}

export const defineCalls = <const Calls extends Record<string, CallDefinition>>(calls: Calls) =>
  calls;
