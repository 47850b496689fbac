import { OWN_ACCOUNTS } from '../../../../dev/otherBanks';
import { DAY, MINUTE } from '../../../../domain/time/clock';
import { jobs } from '../../../../functions/src/jobs';
import { closingRequest } from '../../../support/closing';
import { accountOf, lastCode } from '../../../support/testBank';
import { asAgent, withTwoAgents } from '../agents';
import { cutOffAfter, persistently } from '../faults';
import { inFull } from '../world';
import { decideCheque } from './cheques';
import { payIn } from './counter';
import { reportOutcome, resendPayments } from './network';

const MOST_TURNS = 30;
const reason = 'Simulated';

/** Starts a closing, or says where its balance goes: in the app, or now and then to an agent. */
export async function ask(world, holder, to = OWN_ACCOUNTS.nia) {
  const { accountId } = holder;
  if (world.isFirstOr(25, 'recordClosingRequest')) {
    await withTwoAgents(world, 'recordClosingRequest', { accountId, reason, ...(to && { to }) });
  } else {
    const input = await closingRequest(holder, () => lastCode(world.bank), to);
    await persistently(world, inBank => holder.call('requestClosing', input, inBank));
  }
  holder.status = 'closing';
  world.note('closingAsked', { accountId, to: to?.accountNumber });
}

/** The network never sees a balance go to its holder's current account, so this notes what they were told. */
async function noteComingSweep({ diary, note, saw }, { call, accountId, sweepsInto }) {
  const { account, waitingFor, payOutPence } = await call('getClosing', { accountId });
  if (waitingFor || payOutPence === 0) return;
  const id = `sweep ${diary.length}`;
  note('moved', { id, from: accountId, to: sweepsInto, amountPence: payOutPence });
  saw(`${account.kind} account swept`);
}

/** Runs the job, sometimes after a run that dies, and notes what the network and customers then see. */
export async function runClosings(world) {
  const { bank, customers, savers, dice, diary, note } = world;
  const holders = [...customers, ...savers];
  for (const holder of holders.filter(each => each.status === 'closing' && each.sweepsInto))
    await noteComingSweep(world, holder);

  const before = diary.length;
  if (dice.chance(25)) await jobs.closeAccounts.run(cutOffAfter(bank, dice.between(0, 1)));
  await inFull(jobs.closeAccounts.run(bank));

  for (const { id, at, amountPence, from, to: destination } of diary.slice(before)) {
    const { accountId } = holders.find(({ accountNumber }) => accountNumber === from);
    const payOut = { id, key: id, accountId, amountPence, kind: 'domestic', createdAt: at };
    note('paid', { ...payOut, destination, limit: 'payments', isPayOut: true });
  }
  for (const holder of holders.filter(({ status }) => ['closing', 'on notice'].includes(status))) {
    if ((await accountOf(bank, holder)).status !== 'closed') continue;
    holder.status = 'closed';
    note('status', { accountId: holder.accountId, status: 'closed' });
  }
  bank.clock.advance(5 * MINUTE);
}

export const writeOff = (world, { accountId }) =>
  persistently(world, inBank =>
    withTwoAgents(world, 'writeOffAccount', { accountId, reason }, inBank).then(
      ({ writtenOffPence: amountPence, closesOn, isApproved }) =>
        world.note('writtenOff', { id: accountId, accountId, amountPence, closesOn, isApproved }),
      world.refusedWith('against_rules', 'account_inactive'),
    ),
  );

/** How each thing that a closing can wait for is brought about. */
const ENDS_THE_WAIT = {
  destination: (world, holder) => ask(world, holder),

  allowance: ({ bank }) => bank.clock.advance(DAY),

  async pending(world) {
    await resendPayments(world);
    for (const id of world.network.unreported) await reportOutcome(world, id, 'completed');
    while (world.undecidedCheques.length > 0) await decideCheque(world);
  },

  release: (world, { accountId }) =>
    persistently(world, inBank =>
      withTwoAgents(world, 'releaseClosingBalance', { accountId, reason }, inBank).then(
        ({ releasedPence: amountPence, isApproved }) =>
          world.note('released', { id: accountId, accountId, amountPence, isApproved }),
        world.refusedWith('conflict', 'account_inactive'),
      ),
    ),

  async payOut(world, _holder, { account }) {
    const outcome = world.isFirstOr(10, 'pay-out rejected') ? 'rejected' : 'completed';
    await reportOutcome(world, account.closing.paymentId, outcome);
    world.saw(`pay-out ${outcome}`);
  },

  async debt(world, holder, { payOutPence }) {
    const ending = world.leastSeen(['closing debt repaid', 'closing debt written off']);
    if (ending === 'closing debt written off') await writeOff(world, holder);
    else await payIn(world, holder, 'cash', -payOutPence);
    world.saw(ending);
  },

  async dispute(world, { userId, openCases }) {
    for (const caseId of openCases)
      await asAgent(world, 'decideDispute', { userId, caseId, reimbursePence: 0 });
    openCases.clear();
  },
};

/** Does whatever a closing waits for, until it is over. */
export async function seeThrough(world, holder) {
  for (let turn = 0; holder.status !== 'closed'; turn += 1) {
    if (turn > 0) {
      const closing = await holder.call('getClosing', { accountId: holder.accountId });
      if (turn > MOST_TURNS) throw new Error(`A closing still waits for: ${closing.waitingFor}`);
      await ENDS_THE_WAIT[closing.waitingFor]?.(world, holder, closing);
    }
    await runClosings(world);
  }
}

/** Call this once the bank has paid something that it owed, which sets a closed account closing again. */
export async function followIfReopened(world, holder) {
  if (holder.status !== 'closed' || (await accountOf(world.bank, holder)).status === 'closed')
    return;
  holder.status = 'closing';
  world.note('status', { accountId: holder.accountId, status: 'active' });
  world.saw('paid after closing');
  const closeAgain = () => seeThrough(world, holder);
  world.afterDays(world.dice.between(0, 10), closeAgain);
}
