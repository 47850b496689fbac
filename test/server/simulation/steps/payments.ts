import { isRefusal } from '../../../../domain/core/refusal';
import { lastCode } from '../../../support/testBank';
import { persistently, withNetworkDown } from '../faults';
import { activeTrader, notClosed } from '../world';
import { receive, reportOutcome } from './network';

const CANNOT_PAY = ['over_limit', 'insufficient_funds', 'account_inactive', 'payments_stopped'];
const TOO_LATE = ['conflict', 'expired', 'code_expired', 'against_rules'];

/** For `catch`. The auditor checks that an amount said to be over the limit really was. */
export const refusalOf =
  (world, asked, ...codes) =>
  error => {
    if (isRefusal(error, 'over_limit')) world.note('overLimit', asked);
    return world.refusedWith(...CANNOT_PAY, ...codes)(error);
  };

/** Reviews and authorises a payment, and gives the two requests that the phone can then make. */
export async function prepare(
  world,
  payer,
  amountPence,
  { review = payer.review, toAccountId } = {},
) {
  const { bank, dice, note } = world;
  const asked = { limit: 'payments', accountId: payer.accountId, amountPence };
  const payment = await review(amountPence).catch(refusalOf(world, asked));
  if (!payment) return null;

  const { id, kind, createdAt, feePence } = payment;
  const input = { ...(await payer.signed(payment)), accountId: payer.accountId };
  if (dice.chance(15)) {
    await payer.call('requestPaymentCode', { paymentId: id });
    input.proof = { by: 'code', code: lastCode(bank) };
  }
  const key = input.idempotencyKey;
  function hear({ status }) {
    const isPaid = status !== 'awaiting_confirmation';
    note(isPaid ? 'paid' : 'notPaid', { ...asked, key, id, kind, createdAt, toAccountId });
    return isPaid;
  }
  return {
    id,
    feePence,
    confirm: inBank =>
      payer.call('confirmPayment', input, inBank).then(hear, refusalOf(world, asked, ...TOO_LATE)),
    settle: () => payer.call('settlePayment', { paymentId: id, idempotencyKey: key }).then(hear),
  };
}

export async function pay(world, ...details) {
  const prepared = await prepare(world, ...details);
  return prepared && persistently(world, prepared.confirm);
}

export async function payInTheUk(world, payer) {
  if (await pay(world, payer, world.dice.pence(2_600_000))) world.saw('UK payment');
}

const abroad = ({ bank }, payer) => ({
  async review(amountPence) {
    await bank.agent.call('publishRates', { rates: [{ currency: 'EUR', rate: '1.1642' }] });
    return payer.quote(amountPence);
  },
});

export async function payAbroad(world, payer) {
  if (await pay(world, payer, world.dice.pence(2_000_000), abroad(world, payer))) {
    world.saw('international payment');
  }
}

/** A payment for a longer story, with its money paid in first. With no outcome it stays pending. */
export async function concludedPayment(
  world,
  outcome,
  { payer = activeTrader(world), isAbroad } = {},
) {
  const amountPence = world.dice.between(100, 60_000);
  await receive(world, payer, amountPence);
  const prepared = await prepare(world, payer, amountPence, isAbroad ? abroad(world, payer) : {});
  if (!(await prepared?.confirm())) return null;
  const { id, feePence } = prepared;
  if (outcome) await reportOutcome(world, id, outcome);
  return { id, payer, accountId: payer.accountId, amountPence, feePence };
}

export async function payAnotherCustomer(world, payer) {
  const { dice } = world;
  const other = dice.pick(notClosed(world).filter(each => each !== payer));
  const { businessName: name, sortCode, accountNumber, accountId: toAccountId } = other;
  const { payee } = await payer.call('addPayee', { name, sortCode, accountNumber });
  const review = amountPence => payer.review(amountPence, payee.id);
  if (await pay(world, payer, dice.pence(200_000), { review, toAccountId })) {
    world.saw('internal payment');
  }
}

/** Each would pass alone, so only the checks at confirmation can stop the second. */
export async function reviewTwoThenConfirm(world, payer) {
  const [, availablePence, allowancePence] = await payer.balancesAndAllowance();
  const amountPence = Math.max(1, Math.min(availablePence, allowancePence));
  const both = [await prepare(world, payer, amountPence), await prepare(world, payer, amountPence)];
  if (both.includes(null)) return;
  for (const { confirm } of both.reverse()) await persistently(world, confirm);
  world.saw('two payments reviewed together');
}

/** The phone gives up waiting. Its confirmation arrives before it settles, or after. */
export async function timeOut(world, payer) {
  const prepared = await prepare(world, payer, world.dice.pence(100_000));
  if (!prepared) return;
  if (world.dice.chance(50)) await prepared.confirm();
  world.saw((await prepared.settle()) ? 'settled as paid' : 'settled as not sent');
  await persistently(world, prepared.confirm);
}

export async function payWithNetworkDown(world, payer) {
  const prepared = await prepare(world, payer, world.dice.pence(100_000));
  if (await prepared?.confirm(withNetworkDown(world.bank))) world.saw('network down');
}
