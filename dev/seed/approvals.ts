import type { CallName, Input, Output } from '../../domain/contract';
import { isRefusal } from '../../domain/core/refusal';
import type { Bank } from '../../functions/src/core/bank';
import { inTurn } from '../../functions/src/core/inTurn';
import { users } from '../../functions/src/people/records';
import { SECOND_AGENT } from '../logins';
import { actAs, type Actor } from './actor';
import { addAgent } from './people';

/** The agent who approves. They are added when first needed, as most tests need only one agent. */
export const secondAgent = (bank: Bank): Promise<Actor> =>
  inTurn(bank, SECOND_AGENT.email, async () => {
    const [known] = (await users(bank).where('email', '==', SECOND_AGENT.email).limit(1).get())
      .docs;
    return known ? actAs(bank, known.id) : addAgent(bank, SECOND_AGENT);
  });

/** For a call's `catch`: what `approveCall` and `declineCall` need. Any other failure is thrown. */
export function requestIn(error: unknown): { approvalNumber: number } {
  const approvalNumber = isRefusal(error, 'needs_approval') && error.figures.approvalNumber;
  if (!approvalNumber) throw error;
  return { approvalNumber };
}

/** Makes a call as `bank.agent`, has the second agent approve it if it needs that, and answers. */
export const withApproval = <Name extends CallName>(
  bank: Bank & { agent: Actor },
  name: Name,
  input: Input<Name>,
  inBank: Bank = bank,
): Promise<Output<Name>> =>
  bank.agent.call(name, input, inBank).catch(async (error: unknown) => {
    const request = requestIn(error);
    const { answer } = await (await secondAgent(bank)).call('approveCall', request, inBank);
    return answer as Output<Name>;
  });
