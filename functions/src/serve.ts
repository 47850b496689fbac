import { GrpcStatus } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { type Answer, type CallName, definitionOf } from '../../domain/contract';
import { CALL_LIMITS } from '../../domain/core/limits';
import { Refusal } from '../../domain/core/refusal';
import { fitLine } from '../../domain/text/clean';
import { audited } from './access/audit';
import { admit, type Identity } from './access/gate';
import type { Bank } from './core/bank';
import { withinLimit } from './core/tally';
import { handlers } from './handlers';

const LONGEST_FIELD_NAME = 60;

function parseInput(schema: v.GenericSchema, data: unknown): unknown {
  // Valibot's own messages quote the input, which could be huge or secret, so they are blanked.
  const parsed = v.safeParse(schema, data, { abortEarly: true, message: '' });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  const field = fitLine(v.getDotPath(issue) ?? '', LONGEST_FIELD_NAME);
  const fallback = field ? `Check the value of "${field}".` : "We couldn't read that request.";
  throw new Refusal('invalid_input', issue.message || fallback);
}

const lostToContention = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED;

/** Answers one call: admit the caller, parse the input, apply the limit, handle, trim the output. */
export async function serve<Name extends CallName>(
  bank: Bank,
  name: Name,
  identity: Identity | null,
  data: unknown,
): Promise<Answer<Name>> {
  const definition = definitionOf(name);
  const caller = await admit(bank, definition.access, identity);
  const input = parseInput(definition.input, data);
  // `handlers` is checked against the contract call by call; a name in a variable loses that link.
  const handler = handlers[name] as (
    bank: Bank,
    caller: Identity,
    input: unknown,
  ) => Promise<unknown>;
  const handle = (inBank: Bank) => handler(inBank, caller, input);
  const run = (inBank: Bank) =>
    definition.limit
      ? withinLimit(inBank, CALL_LIMITS[definition.limit], [name, caller.uid], handle)
      : handle(inBank);

  try {
    const output = await (definition.access === 'agent'
      ? audited(bank, { agentId: caller.uid, call: name, input }, run)
      : run(bank));
    const answer = v.safeParse(definition.output, output, { abortEarly: true });
    // Only the path is named: this is logged, and Valibot's own error holds the whole answer.
    if (!answer.success)
      throw new Error(`${name} broke its contract at ${v.getDotPath(answer.issues[0])}`);
    return { ...answer.output, serverTime: bank.clock.now() } as Answer<Name>;
  } catch (error) {
    throw lostToContention(error) ? new Refusal('busy', "We're busy just now. Try again.") : error;
  }
}
