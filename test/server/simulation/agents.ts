import { requestIn } from '../../../dev/seed/approvals';

const reason = 'Simulated';

export const asAgent = ({ bank }, name, input, inBank = bank) =>
  bank.agent.call(name, { ...input, reason }, inBank);

/**
 * Makes an agent's call, and has a second agent approve it if the bank asks for one. Now and then
 * they decline it first, or approve it twice. `isApproved` is for the diary.
 */
export async function withTwoAgents(world, name, input, inBank = world.bank) {
  const { bank, approver, dice, saw } = world;
  const ask = () => bank.agent.call(name, input, inBank);

  async function approve(error) {
    let request = requestIn(error);
    if (world.isFirstOr(10, 'approval declined')) {
      await approver.call('declineCall', { ...request, reason });
      request = await ask().catch(requestIn);
      saw('approval declined');
    }
    const { answer } = await approver.call('approveCall', request, inBank);
    if (dice.chance(20)) await approver.call('approveCall', request);
    return { ...answer, isApproved: true };
  }

  const answer = await ask().then(own => ({ ...own, isApproved: false }), approve);
  saw(name);
  return answer;
}
