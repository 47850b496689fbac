import type { chequeCalls } from '../../../domain/cheques/calls';
import { UNDECIDED } from '../../../domain/cheques/model';
import type { Handlers } from '../access/handler';
import { requireOwnAccount, usageOn } from '../accounts/records';
import { today } from '../core/bank';
import { readOne } from '../core/documents';
import { readPage } from '../core/paging';
import { moveCheque } from './decide';
import { depositCheque } from './deposit';
import { clearedLike, similarTo } from './duplicates';
import { cheques, readCheque } from './records';

export const chequeHandlers: Handlers<typeof chequeCalls> = {
  depositCheque,

  async getChequeUsage(bank, { user }, { accountId }) {
    requireOwnAccount(user, accountId);
    const usage = await readOne(usageOn(bank, accountId, today(bank)));
    return { depositedTodayPence: usage?.chequesPence ?? 0 };
  },

  listCheques: (bank, { uid }, { cursor }) =>
    readPage(cheques(bank).where('ownerUserId', '==', uid), { by: 'createdAt', cursor }),

  getCheque: (bank, { uid }, { chequeId }) => readCheque(bank, uid, chequeId),

  async listChequeQueue(bank, _agent, { cursor }) {
    const { items, next } = await readPage(cheques(bank).where('status', 'in', UNDECIDED), {
      by: 'createdAt',
      order: 'asc',
      cursor,
    });
    const withSimilar = items.map(async cheque => ({
      ...cheque,
      similar: await similarTo(bank, cheque),
      clearedAlike: await clearedLike(bank, cheque),
    }));
    return { items: await Promise.all(withSimilar), next };
  },

  reviewCheque: (bank, _agent, input) => moveCheque(bank, { ...input, status: 'in_review' }),
  clearCheque: (bank, _agent, input) => moveCheque(bank, { ...input, status: 'cleared' }),
  rejectCheque: (bank, _agent, input) => moveCheque(bank, { ...input, status: 'rejected' }),
};
