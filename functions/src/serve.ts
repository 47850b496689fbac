import { GrpcStatus } from 'firebase-admin/firestore';
import once from 'lodash-es/once';
import * as v from 'valibot';
import { type Answer, type CallName, definitionOf } from '../../domain/contract';
import { Refusal } from '../../domain/core/refusal';
import { fitLine } from '../../domain/text/clean';
import { audited } from './access/audit';
import { admit, type Agent, type Identity, requireRole } from './access/gate';
import { whileAdmitted } from './access/recheck';
import type { Bank } from './core/bank';
import { handle } from './handlers';

const LONGEST_FIELD_NAME = 60;

function inputOf(parsed: v.SafeParseResult<v.GenericSchema>): object {
  if (parsed.success) return parsed.output as object;
  const [issue] = parsed.issues;
  const field = fitLine(v.getDotPath(issue) ?? '', LONGEST_FIELD_NAME);
  const fallback = field ? `Check the value of "${field}".` : "We couldn't read that request.";
  throw new Refusal('invalid_input', issue.message || fallback);
}

const lostToContention = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED;

/** Answers one call: admit the caller, check the input, apply any rules for staff, and handle it. */
export async function serve<Name extends CallName>(
  bank: Bank,
  name: Name,
  identity: Identity | null,
  data: unknown,
): Promise<Answer<Name>> {
  const definition = definitionOf(name);
  // Valibot's own messages quote the input, which could be huge or secret, so they are blanked.
  const parse = once(() => v.safeParse(definition.input, data, { abortEarly: true, message: '' }));

  async function answer(inBank: Bank): Promise<object> {
    const caller = await admit(inBank, definition.access, identity);
    if (definition.role) requireRole(caller as Agent, definition.role);
    const input = inputOf(parse());
    const run = (under: Bank) => handle(under, name, caller, input);
    if (definition.access !== 'agent') return whileAdmitted(inBank, caller, run);
    const { supervise } = await import('./staff/supervise');
    return whileAdmitted(inBank, caller, under =>
      supervise(under, definition, { call: name, agent: caller as Agent, input }, run),
    );
  }

  function answerOnRecord(agentId: string) {
    const { success, output } = parse();
    return audited(bank, { agentId, call: name, input: success ? output : null }, answer);
  }

  try {
    // A token that names no session leaves no audit record, since anyone can get any number of those.
    const output = await (definition.access === 'agent' && identity?.sessionId
      ? answerOnRecord(identity.uid)
      : answer(bank));
    return { ...output, serverTime: bank.clock.now() } as Answer<Name>;
  } catch (error) {
    throw lostToContention(error) ? new Refusal('busy', "We're busy just now. Try again.") : error;
  }
}
