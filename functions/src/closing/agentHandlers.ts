import max from 'lodash-es/max';
import type { ClosingNotice } from '../../../domain/accounts/closing';
import type { closingCalls } from '../../../domain/closing/calls';
import { CLOSING_NOTICE_DAYS, hasNoticeRunOut, whyTooLate } from '../../../domain/closing/rules';
import { closingNoticeText } from '../../../domain/closing/wording';
import { Refusal } from '../../../domain/core/refusal';
import { formatPence } from '../../../domain/money/format';
import { plusDays } from '../../../domain/time/calendar';
import { ukInstant } from '../../../domain/time/ukTime';
import type { Handlers } from '../access/handler';
import { type AccountRecord, accounts } from '../accounts/records';
import { requireNotClosed } from '../accountStatus/saveStatus';
import { type Bank, today } from '../core/bank';
import { markChanged } from '../core/changes';
import { allOf, readAll, type Tx } from '../core/documents';
import { readPage } from '../core/paging';
import { noteMovement, transact } from '../core/transact';
import { saveAndRemind } from '../fees/remind';
import { bankCreditKey, postBankCredit } from '../ledger/bankCredit';
import { bookOf } from '../ledger/book';
import { raiseNotice } from '../notices/raise';
import { businesses } from '../people/records';
import { tellOfClosing } from './notices';
import { type ClosingState, readClosing } from './state';

const QUEUES = { closing: 'closingSince', abandoned: 'abandonedSince' } as const;

const onOpenAccount = <Result>(
  bank: Bank,
  accountId: string,
  work: (tx: Tx, state: ClosingState) => Result | Promise<Result>,
) =>
  transact(bank, async tx => {
    const state = await readClosing(tx, bank, accountId);
    requireNotClosed(state.account);
    return work(tx, state);
  });

/** Tells the customer, and gives the change for the caller to save. */
function giveNotice(tx: Tx, bank: Bank, account: AccountRecord, closingNotice: ClosingNotice) {
  tellOfClosing(tx, bank, account, {
    kind: 'closingNotice',
    detail: closingNotice.closesOn,
    title: `Notice to close your ${account.kind} account`,
    body: closingNoticeText(closingNotice, today(bank)),
  });
  return { closingNotice, closingReviewAt: ukInstant(closingNotice.closesOn) };
}

export const agentHandlers = {
  async listAccountQueue(bank, _agent, { queue, cursor }) {
    const by = QUEUES[queue];
    const { items, next } = await readPage(accounts(bank).where(by, '>', 0), {
      by,
      order: 'asc',
      cursor,
    });
    const { firms } = await readAll(bank.db, {
      firms: allOf(items.map(({ businessId }) => businesses(bank).doc(businessId))),
    });
    const nameOf = (businessId: string) => firms.find(({ id }) => id === businessId)?.name ?? '';
    return { items: items.map(each => ({ ...each, businessName: nameOf(each.businessId) })), next };
  },

  releaseClosingBalance: (bank, _agent, { accountId }) =>
    onOpenAccount(bank, accountId, (tx, { account, waitingFor, payOutPence: releasedPence }) => {
      const { closing, ownerUserId: userId } = account;
      if (!closing || waitingFor !== 'release') {
        throw new Refusal('conflict', "That account isn't waiting for its balance to be released.");
      }
      noteMovement(tx, { userId, direction: 'out', amountPence: releasedPence });
      tx.update(accounts(bank).doc(accountId), {
        closing: { ...closing, releasedPence, waitingFor: null },
        closingReviewAt: bank.clock.now(),
      });
      markChanged(tx, bank, userId, 'account');
      return { releasedPence };
    }),

  giveClosingNotice: (bank, _agent, { accountId, explanation, exception }) =>
    onOpenAccount(bank, accountId, (tx, { account, versions, date }) => {
      if (!explanation && !exception) {
        throw new Refusal('against_rules', 'Give the customer a reason, or record an exception.');
      }
      if (hasNoticeRunOut(account, date) || (account.closingNotice && !exception)) {
        throw new Refusal('conflict', 'That account has already been given notice.');
      }
      const closesOn = exception ? date : plusDays(date, CLOSING_NOTICE_DAYS);
      const change = giveNotice(tx, bank, account, { closesOn, explanation: explanation || null });
      if (account.closing) change.closingReviewAt = bank.clock.now();
      saveAndRemind(tx, bank, { account, prices: versions, date, change });
      return { closesOn };
    }),

  withdrawClosingNotice: (bank, _agent, { accountId }) =>
    onOpenAccount(bank, accountId, (tx, { account, versions, date }) => {
      const { closing, closingNotice, kind } = account;
      if (!closingNotice) throw new Refusal('conflict', 'That account has not been given notice.');
      const tooLate = whyTooLate({ closing }, date);
      if (tooLate) throw new Refusal('conflict', tooLate);

      const isCustomersOwn =
        closing && (closing.requestId || closing.startedOn < closingNotice.closesOn);
      const change = {
        closingNotice: null,
        ...(!isCustomersOwn && { closing: null, closingSince: null, closingReviewAt: null }),
      };
      saveAndRemind(tx, bank, { account, prices: versions, date, change });
      tellOfClosing(tx, bank, account, {
        kind: 'closingWithdrawn',
        detail: closingNotice.closesOn,
        title: "We've withdrawn our notice",
        body: `You can keep your ${kind} account, on the same terms as before.`,
      });
      return {};
    }),

  writeOffAccount: (bank, _agent, { accountId }) =>
    onOpenAccount(bank, accountId, async (tx, { account, versions, date }) => {
      const { abandonedSince, closing, closingNotice, postedCount, ownerUserId } = account;
      const amountPence = -account.balancePence;
      const isLeaving = !!(closing ?? closingNotice);
      if (amountPence <= 0 || !(abandonedSince || isLeaving)) {
        throw new Refusal(
          'against_rules',
          'Only the debt of an abandoned or closing account can be written off.',
        );
      }
      if (account.pendingCount > 0) {
        throw new Refusal('against_rules', 'A transaction is pending, so the debt may yet change.');
      }
      const key = bankCreditKey('writeOff', String(postedCount));
      const { book } = await readAll(tx, { book: bookOf(bank, accountId, [key]) });
      const entry = postBankCredit(tx, book, { ...key, amountPence, reference: '' });
      raiseNotice(tx, bank, ownerUserId, {
        id: entry.id,
        topic: 'account',
        title: `We've written off ${formatPence(amountPence)} of fees`,
        body: "You owe us nothing, and there's no fee to pay before the account closes.",
        link: { to: 'transaction', id: entry.id },
      });

      const closesOn = closing
        ? date
        : (closingNotice?.closesOn ?? plusDays(date, CLOSING_NOTICE_DAYS));
      const explanation = "Its fees have gone unpaid. We've written them off, so you owe nothing.";
      const change = {
        waivedThrough: max([closesOn, account.waivedThrough]),
        ...(!isLeaving && giveNotice(tx, bank, account, { closesOn, explanation })),
      };
      saveAndRemind(tx, bank, { account: book.account, prices: versions, date, change });
      return { writtenOffPence: amountPence, closesOn };
    }),
} satisfies Partial<Handlers<typeof closingCalls>>;
