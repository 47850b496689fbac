import { randomUUID } from 'node:crypto';
import { withTwoAgents } from '../agents';
import { persistently } from '../faults';

export async function payIn(
  world,
  { accountId },
  kind = world.dice.pick(['cash', 'cheque']),
  amountPence = world.dice.pence(900_000),
) {
  const slip = { accountId, kind, amountPence };
  const input = { ...slip, branchId: 'rhyl', idempotencyKey: randomUUID() };
  let isTaken = false;

  // A slip that was refused can be replayed, and taken, much later.
  function hear({ causeId: id, isApproved }) {
    world.note('paidIn', { ...slip, id, isApproved });
    world.saw(`${kind} at a counter`);
    if (kind === 'cheque' && !isTaken) world.undecidedCheques.push(id);
    isTaken = true;
  }
  await persistently(world, inBank =>
    withTwoAgents(world, 'creditCounterDeposit', input, inBank).then(
      hear,
      world.refusedWith('account_inactive', 'against_rules'),
    ),
  );
}
