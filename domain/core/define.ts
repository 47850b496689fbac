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

/** Every agent has `support`. The others are listed in their staff document. */
export const ROLES = ['support', 'accounts', 'money', 'applications', 'publishing'] as const;

export type Role = (typeof ROLES)[number];

export interface AgentRules {
  access: 'agent';
  role: Role;
  /**
   * When the call waits for a second agent.
   * - always: before its handler runs.
   * - byAmount: if its transaction moves more than one agent may. That transaction is then aborted,
   *   so the handler must change nothing before it.
   */
  approval?: 'always' | 'byAmount';
}

interface OtherAccess {
  access: Exclude<Access, 'agent'>;
  role?: never;
  approval?: never;
}

export type CallDefinition = (AgentRules | OtherAccess) & {
  /** Every call that sends a text, asks a provider or adds to an agent's queue needs one. */
  limit?: keyof typeof CALL_LIMITS;
  input: v.GenericSchema;
  output: v.GenericSchema<unknown, object>;
  /** Marks a read, and lists the areas whose changes make its answer stale. */
  watches?: readonly Area[];
  /** Marks a call that builds a PDF or an export. It is served apart, where it can slow no other. */
  makesFile?: true;
};

export const defineCalls = <const Calls extends Record<string, CallDefinition>>(calls: Calls) =>
  calls;
