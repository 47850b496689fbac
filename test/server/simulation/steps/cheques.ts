import { sampleClearing, sampleDeposit } from '../../../../dev/seed/cheques';
import { perhapsSlow, persistently } from '../faults';
import { pricesNow } from '../world';
import { refusalOf } from './payments';

export async function depositCheque(world, customer, amountPence = world.dice.pence(550_000)) {
  const { chequeChargePence } = await pricesNow(world);
  const input = { ...sampleDeposit(customer, amountPence), shownChargePence: chequeChargePence };
  const asked = { limit: 'cheques', accountId: customer.accountId, amountPence };
  let isTaken = false;

  // A deposit that was refused can be replayed, and taken, much later.
  function hear({ id }) {
    world.note('deposited', { ...asked, id, key: input.idempotencyKey });
    if (!isTaken) world.undecidedCheques.push(id);
    isTaken = true;
  }
  await persistently(world, bank =>
    customer
      .call('depositCheque', input, bank)
      .then(hear, refusalOf(world, asked, 'against_rules', 'conflict')),
  );
}

export async function decideCheque(world) {
  const { bank, dice, echoes, undecidedCheques } = world;
  const chequeId = dice.chance(50) ? undecidedCheques.pop() : undecidedCheques.shift();
  if (!chequeId) return;
  const decisions = {
    cleared: inBank => bank.agent.call('clearCheque', sampleClearing(chequeId), inBank),
    rejected: inBank => bank.agent.call('rejectCheque', { chequeId, reason: 'Unsigned' }, inBank),
  };
  const [decision, opposite] = dice.shuffle(Object.keys(decisions));
  if (dice.chance(30)) await bank.agent.call('reviewCheque', { chequeId });
  await persistently(world, decisions[decision], perhapsSlow(world));
  world.note(decision, { id: chequeId });
  world.saw(`cheque ${decision}`);
  if (dice.chance(10)) {
    echoes.push(inBank => decisions[opposite](inBank).catch(world.refusedWith('conflict')));
  }
}
