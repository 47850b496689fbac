import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import type { loanCalls } from '../../../domain/products/calls';
import type { Handlers } from '../access/handler';
import { applications } from '../applications/records';
import { saveChange } from '../applications/review';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { readPage } from '../core/paging';
import { transact } from '../core/transact';
import { raiseNotice } from '../notices/raise';

const MOVES = {
  active: { from: 'approved', title: 'Your loan has started', body: 'Its terms are in the app.' },
  repaid: { from: 'active', title: 'Your loan is repaid', body: "There's nothing more to pay." },
} as const;

const setLoanStatus = (bank: Bank, { loanId, status }: Input<'setLoanStatus'>) =>
  transact(bank, async tx => {
    const { application } = await readAll(tx, { application: applications(bank).doc(loanId) });
    const loan = application?.loan;
    if (!loan) throw notFound('loan');
    if (loan.status === status) return {};
    const { from, ...news } = MOVES[status];
    if (loan.status !== from) {
      throw new Refusal(
        'against_rules',
        `That loan is ${loan.status}, so it can't become ${status}.`,
      );
    }
    saveChange(tx, bank, application, { loan: { ...loan, status } });
    raiseNotice(tx, bank, application.userId, {
      ...news,
      id: `loan_${loanId}_${status}`,
      topic: 'applications',
      link: { to: 'loan', id: loanId },
    });
    return {};
  });

export const loanHandlers: Handlers<typeof loanCalls> = {
  listOpenLoans: (bank, _agent, { cursor }) =>
    readPage(applications(bank).where('loan.status', 'in', ['approved', 'active']), {
      by: 'submittedAt',
      cursor,
    }),

  setLoanStatus: (bank, _agent, change) => setLoanStatus(bank, change),
};
