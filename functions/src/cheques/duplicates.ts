import { MOST_COMPARED, UNDECIDED } from '../../../domain/cheques/model';
import type { Input } from '../../../domain/contract';
import { Refusal } from '../../../domain/core/refusal';
import { DAY } from '../../../domain/time/clock';
import { formatMoment } from '../../../domain/time/format';
import type { Bank } from '../core/bank';
import { readCount, readMany, type Tx } from '../core/documents';
import { type ChequeRecord, cheques } from './records';

/** Banks seldom honour a cheque that is more than six months old. */
const RECENT = 183 * DAY;

/**
 * Refuses a photo that is on anyone's deposit, as either side, unless that one was rejected. It takes
 * no locks. Call it in a transaction that has read the account, so that its deposits take turns.
 */
export async function requireUnusedPhotos(bank: Bank, photoKeys: string[]) {
  const live = cheques(bank).where('status', 'in', [...UNDECIDED, 'cleared']);
  const found = await Promise.all(
    ['frontKey', 'backKey'].map(side => readMany(live.where(side, 'in', photoKeys).limit(1))),
  );
  if (found.flat().length === 0) return;
  throw new Refusal(
    'conflict',
    'That photo is of a cheque that has already been paid in. If this is a different cheque, retake both photos.',
  );
}

/** The customer's own, so those in an account that they have since closed count too. */
const recentForSameAmount = (bank: Bank, { ownerUserId, amountPence, createdAt }: ChequeRecord) =>
  cheques(bank)
    .where('ownerUserId', '==', ownerUserId)
    .where('amountPence', '==', amountPence)
    .where('createdAt', '>=', createdAt - RECENT)
    .orderBy('createdAt', 'desc');

/** Cheques that may be this one, photographed again or taken to a counter. */
export async function similarTo(bank: Bank, cheque: ChequeRecord): Promise<ChequeRecord[]> {
  if (!cheque.payerKey) return [];
  const found = await readMany(
    recentForSameAmount(bank, cheque)
      .where('payerKey', '==', cheque.payerKey)
      .limit(MOST_COMPARED + 1),
  );
  return found.filter(({ id }) => id !== cheque.id).slice(0, MOST_COMPARED);
}

/**
 * Cheques for the same amount that 1.0.0 cleared, with no code line. The payer's name is left out,
 * because someone who pays a cheque in twice can type another.
 */
export async function clearedLike(bank: Bank, cheque: ChequeRecord): Promise<ChequeRecord[]> {
  const cleared = recentForSameAmount(bank, cheque).where('status', '==', 'cleared');
  // No query can ask for a missing field, but an order leaves out the documents that lack it.
  const [all, withLines] = await Promise.all([cleared, cleared.orderBy('codeLine')].map(readCount));
  if (all === withLines) return [];
  return (await readMany(cleared)).filter(({ codeLine }) => !codeLine);
}

/**
 * Refuses a cheque that may have cleared already, until code lines show that it is another one, and
 * then records them. Like `requireUnusedPhotos`, it relies on the transaction having read the account.
 */
export async function requireNotCleared(
  tx: Tx,
  bank: Bank,
  cheque: ChequeRecord,
  { codeLine, earlier = [] }: Input<'clearCheque'>,
) {
  const alike = (await clearedLike(bank, cheque)).map(other => ({
    codeLine: earlier.find(({ chequeId }) => chequeId === other.id)?.codeLine,
    ...other,
  }));
  if (alike.some(other => !other.codeLine)) {
    throw new Refusal(
      'conflict',
      'A cheque for this amount has already cleared for this customer. Give the code line of each, to show that this is another.',
    );
  }
  // This read takes a lock, since the cheque may be clearing into another account at this moment.
  const anywhere = await tx.get(cheques(bank).where('codeLine', '==', codeLine).limit(1));
  const same = anywhere.docs[0]?.data() ?? alike.find(other => other.codeLine === codeLine);
  if (same) {
    throw new Refusal(
      'conflict',
      `That cheque was paid in on ${formatMoment(same.createdAt)}, and has cleared. Reject this deposit.`,
    );
  }
  for (const each of [...alike, { id: cheque.id, codeLine }])
    tx.update(cheques(bank).doc(each.id), { codeLine: each.codeLine });
}
