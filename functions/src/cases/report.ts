import { blocksPayee, PROBLEM_LABELS, problemsWith } from '../../../domain/cases/disputes';
import { type Dispute, problemSchema } from '../../../domain/cases/model';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { hasWords } from '../../../domain/support/messages';
import { accountIdOf } from '../../../domain/transactions/model';
import { endSessions } from '../access/sessions';
import { requireOwnAccount } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readAll, readOne, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { transactionsOf } from '../ledger/records';
import { blockedPayeesOf } from '../payments/blockedPayees';
import { readPayment } from '../payments/records';
import type { UserRecord } from '../people/records';
import { placeStop } from '../stops/stop';
import { idInUse } from '../support/messages';
import { casesOf } from '../support/records';
import { cardFor } from '../support/subjects';
import { acknowledge, addOpeningWords, newCase, ofKind, readsForOpening } from './cases';

/** Enough for all that an intruder could pay in an hour. */
const MOST_OPEN = 200;

/** At most one for each problem, because a second is refused unless the first was withdrawn. */
export async function disputesOver(tx: Tx, bank: Bank, userId: string, transactionId: string) {
  const { docs } = await tx.get(
    casesOf(bank, userId)
      .where('entry.id', '==', transactionId)
      .where('status', 'in', ['received', 'investigating', 'answered'])
      .limit(problemSchema.options.length),
  );
  return docs.map(doc => ofKind('dispute', doc.data()));
}

interface Reporter {
  user: UserRecord;
  /** The phone that the report came from. It alone stays signed in after a payment is disowned. */
  sessionId?: string;
  /** The agent who took the report, by phone or from a message. */
  takenBy?: string;
}

/** Opens a dispute. The same commit stops payments or blocks the payee, if the problem asks it. */
export async function reportProblem(
  bank: Bank,
  reporter: Reporter,
  report: Input<'reportProblem'>,
) {
  const { user, sessionId, takenBy } = reporter;
  const { id, transactionId, problem, body } = report;
  const accountId = accountIdOf(transactionId);
  requireOwnAccount(user, accountId, 'transaction');
  // Read without a lock: an entry's amount and a payment's payee never change.
  const entry = await readOne(transactionsOf(bank, accountId).doc(transactionId));
  if (!entry) throw notFound('transaction');
  const { cause, causeId, counterparty, amountPence, postedAt } = entry;
  const [about, payment] = await Promise.all([
    cardFor(bank, user, { kind: 'transaction', id: transactionId }),
    blocksPayee(problem, entry) ? readPayment(bank, user.id, causeId) : null,
  ]);

  return transact(bank, async tx => {
    const { open, sent, made, blocked } = await readAll(tx, {
      ...readsForOpening(bank, user.id, id),
      blocked: blockedPayeesOf(bank, user.id),
    });
    const isRepeat =
      made?.kind === 'dispute' &&
      made.entry.id === transactionId &&
      made.problem === problem &&
      made.body === body;
    if (isRepeat) return made;
    const isFromMessage = takenBy && !made && sent && !sent.fromAgent;
    if (sent && !isFromMessage) throw idInUse();
    if (!problemsWith(entry).includes(problem)) {
      throw new Refusal('against_rules', "That can't be reported about this transaction.");
    }
    const earlier = await disputesOver(tx, bank, user.id, transactionId);
    const same = earlier.find(each => each.problem === problem);
    if (same) {
      throw new Refusal('conflict', `You've already reported this. It is case ${same.reference}.`);
    }
    if (open.thread.openDisputes.length >= MOST_OPEN) {
      throw new Refusal('over_limit', `You have ${MOST_OPEN} cases open. Send this as a message.`);
    }

    if (problem === 'notMade') {
      await endSessions(tx, bank, user.id, takenBy ? 'byBank' : 'fraudReported', {
        except: sessionId,
      });
      placeStop(tx, open, 'fraudReport');
    }
    if (payment) blocked.add(tx, payment.payee);
    const words = [PROBLEM_LABELS[problem], body].filter(hasWords).join('.\n\n');
    const message = sent ?? addOpeningWords(tx, open, { id, body: words, about }, takenBy);
    const dispute: Dispute = {
      ...(await newCase(tx, open, message, { kind: 'dispute', problem })),
      body,
      entry: { id: transactionId, cause, counterparty, amountPence, postedAt },
      decision: null,
    };
    return acknowledge(tx, open, dispute, takenBy ? 'agent' : 'customer');
  });
}
