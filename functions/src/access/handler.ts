import type * as v from 'valibot';
import type { CallDefinition } from '../../../domain/core/define';
import type { Bank } from '../core/bank';
import type { Callers } from './gate';

/**
 * A handler gets an admitted caller and parsed input. Fields of its output that the contract
 * doesn't list are dropped.
 */
export type Handler<Call extends CallDefinition> = (
  bank: Bank,
  caller: Callers[Call['access']],
  input: v.InferOutput<Call['input']>,
) => Promise<v.InferInput<Call['output']>>;

export type Handlers<Calls extends Record<string, CallDefinition>> = {
  [Name in keyof Calls]: Handler<Calls[Name]>;
};
