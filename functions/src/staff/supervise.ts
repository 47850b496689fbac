import { randomInt } from 'node:crypto';
import type { CallName } from '../../../domain/contract';
import type { AgentRules } from '../../../domain/core/define';
import { CALL_LIMITS } from '../../../domain/core/limits';
import { Refusal } from '../../../domain/core/refusal';
import type { Agent } from '../access/gate';
import type { Bank } from '../core/bank';
import { derivedId } from '../core/derivedId';
import { readAll } from '../core/documents';
import { tallyOf } from '../core/tally';
import { transact, withHook } from '../core/transact';
import type { UserRecord } from '../people/records';
import { TooMuchForOneAgent, withinOwnAuthority } from './amounts';
import { customersNamedIn, readCustomers, refuseOwnAffairs } from './ownAffairs';
import { approvalKeysOf, approvals, named, statusOf } from './records';

interface AgentCall {
  call: CallName;
  agent: Agent;
  input: object;
}

/** Saves the call for a second agent, unless it is waiting already, and refuses it for now. */
const askForApproval = (
  bank: Bank,
  { call, agent, input }: AgentCall,
  customers: UserRecord[],
  amountPence: number | null,
) =>
  transact(bank, async tx => {
    const request = { call, input: JSON.stringify(input), amountPence };
    const keyRef = approvalKeysOf(bank, agent.uid).doc(derivedId(JSON.stringify(request)));
    const { key, tally } = await readAll(tx, {
      key: keyRef,
      tally: tallyOf(bank, CALL_LIMITS.agentUpdates, ['approvals', agent.uid]),
    });
    const { earlier } = await readAll(tx, {
      earlier: key ? approvals(bank).doc(String(key.number)) : null,
    });
    const waitFor = (approvalNumber: number) =>
      new Refusal('needs_approval', 'Nothing has changed yet: a second agent must approve this.', {
        approvalNumber,
      });

    if (earlier && statusOf(bank, earlier) === 'waiting') return waitFor(earlier.number);
    tally.count(tx);
    const number = randomInt(1e9, 1e10);
    tx.set(keyRef, { number });
    tx.create(approvals(bank).doc(String(number)), {
      ...request,
      number,
      customers: customers.map(named),
      requestedBy: named(agent.user),
      requestedAt: bank.clock.now(),
      status: 'waiting',
      decidedBy: null,
      reason: null,
      answer: null,
    });
    return waitFor(number);
  });

/** Runs an agent's call under the rules for staff: their own affairs, and approval. */
export async function supervise<Result>(
  bank: Bank,
  { approval }: AgentRules,
  made: AgentCall,
  run: (bank: Bank) => Promise<Result>,
): Promise<Result> {
  const customers = await customersNamedIn(bank, made.input);
  refuseOwnAffairs(made.agent, customers);
  if (!approval) return run(bank);
  if (approval === 'always') return askForApproval(bank, made, customers, null);

  try {
    return await run(withHook(bank, withinOwnAuthority(bank, made.agent)));
  } catch (error) {
    if (!(error instanceof TooMuchForOneAgent)) throw error;
    const affected = await readCustomers(bank, [
      ...customers.map(({ id }) => id),
      ...error.userIds,
    ]);
    refuseOwnAffairs(made.agent, affected);
    return askForApproval(bank, made, affected, error.amountPence);
  }
}
