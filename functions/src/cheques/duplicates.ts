import { UNDECIDED } from '../../../domain/cheques/model';
import { Refusal } from '../../../domain/core/refusal';
import { DAY } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { readMany } from '../core/documents';
import { type ChequeRecord, cheques } from './records';

/** Banks seldom honour a cheque that is more than six months old. */
const RECENT = 183 * DAY;
const MOST_SIMILAR = 3;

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

/** Cheques that may be this one, photographed again or taken to a counter. */
export async function similarTo(bank: Bank, cheque: ChequeRecord): Promise<ChequeRecord[]> {
  if (!cheque.payerKey) return [];
  const found = await readMany(
    cheques(bank)
      .where('accountId', '==', cheque.accountId)
      .where('amountPence', '==', cheque.amountPence)
      .where('payerKey', '==', cheque.payerKey)
      .where('createdAt', '>=', cheque.createdAt - RECENT)
      .orderBy('createdAt', 'desc')
      .limit(MOST_SIMILAR + 1),
  );
  return found.filter(({ id }) => id !== cheque.id).slice(0, MOST_SIMILAR);
}
