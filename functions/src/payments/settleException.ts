import { BANK } from '../../../domain/accounts/bankDetails';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { NETWORK_PROBLEMS } from '../../../domain/payments/exceptions';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import type { ReturnedPayment } from '../core/paymentNetwork';
import { connected } from '../core/providers';
import { transact } from '../core/transact';
import { confirmRejection, correctOutcome } from './correct';
import { type ExceptionRecord, networkExceptions } from './exceptions';
import { prepareCredit, readHistory } from './incoming';
import { coppiceAccountIdOf, returnedPayments } from './records';

type Decision = Input<'settleNetworkException'>;

const alreadyHandled = () =>
  new Refusal('conflict', 'That payment has since been credited or sent back. Dismiss this.');

async function readUnsettled(tx: Tx, bank: Bank, { exceptionId, settlement }: Decision) {
  const { exception } = await readAll(tx, { exception: networkExceptions(bank).doc(exceptionId) });
  if (!exception) throw notFound('event');
  if (exception.settlement) throw new Refusal('conflict', 'That event is already settled.');
  if (!NETWORK_PROBLEMS[exception.problem].settlements.includes(settlement))
    throw new Refusal('against_rules', "That event can't be settled in that way.");
  return exception;
}

function incomingIn({ incoming }: ExceptionRecord) {
  if (incoming) return incoming;
  throw new Refusal(
    'against_rules',
    'That is not an incoming payment with an id. Ask the network to send it again.',
  );
}

async function creditByHand(tx: Tx, bank: Bank, exception: ExceptionRecord, decision: Decision) {
  const { accountNumber, amountPence } = decision;
  if (!accountNumber || !amountPence)
    throw new Refusal('invalid_input', 'Give the account number and the amount to credit.');
  const incoming = incomingIn(exception);
  const accountId = await coppiceAccountIdOf(bank, { sortCode: BANK.sortCode, accountNumber });
  if (!accountId) throw notFound('account');
  // Crediting a repeat says that the network gave two payments one id, so this one gets its own.
  const id = exception.problem === 'conflicting_repeat' ? exception.id : incoming.id;
  const { credited, returned } = await readHistory(tx, bank, id);
  if (credited || returned) throw alreadyHandled();
  (await prepareCredit(tx, bank, accountId, { ...incoming, id, amountPence })).complete();
}

/** It is recorded first, so that it can never be credited, and stays queued until the network has it. */
async function sendBack(bank: Bank, decision: Decision) {
  const network = connected(bank, 'network');
  const toReturn = await transact(bank, async tx => {
    const { id, networkId } = incomingIn(await readUnsettled(tx, bank, decision));
    const { credited, returned } = await readHistory(tx, bank, id);
    if (credited) throw alreadyHandled();
    if (returned) return returned;
    const refused: ReturnedPayment = { id: networkId, reason: 'no_such_account' };
    tx.create(returnedPayments(bank).doc(id), refused);
    return refused;
  });
  await network.sendBack(toReturn).catch(() => {
    throw new Refusal('provider_failed', "The network didn't take it back. Try again.");
  });
}

export async function settleException(bank: Bank, decision: Decision) {
  const { settlement } = decision;
  if (settlement === 'send_back') await sendBack(bank, decision);
  return transact(bank, async tx => {
    const exception = await readUnsettled(tx, bank, decision);
    if (settlement === 'apply' || settlement === 'cover')
      await correctOutcome(tx, bank, exception, { coversShortfall: settlement === 'cover' });
    if (settlement === 'credit') await creditByHand(tx, bank, exception, decision);
    if (settlement === 'dismiss' && exception.problem === 'paid_after_rejection')
      await confirmRejection(tx, bank, exception);
    tx.update(networkExceptions(bank).doc(exception.id), { settlement });
    return {};
  });
}
