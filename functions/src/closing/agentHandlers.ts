import { randomUUID } from 'node:crypto';
import max from 'lodash-es/max';
import type { ClosingNotice } from '../../../domain/accounts/closing';
import type { closingCalls } from '../../../domain/closing/calls';
import {
  CLOSING_NOTICE_DAYS,
  hasNoticeRunOut,
  needsExplanation,
  whyTooLate,
} from '../../../domain/closing/rules';
import { closingNoticeText } from '../../../domain/closing/wording';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { feesOwedBy } from '../../../domain/fees/billing';
import { formatPence } from '../../../domain/money/format';
import { plusDays } from '../../../domain/time/calendar';
import { ukInstant } from '../../../domain/time/ukTime';
import type { Handlers } from '../access/handler';
import { type AccountRecord, accounts } from '../accounts/records';
import { requireNotClosed } from '../accountStatus/saveStatus';
import { type Bank, today } from '../core/bank';
import { markChanged } from '../core/changes';
import { allOf, readAll, readOne, type Tx } from '../core/documents';
import { readPage } from '../core/paging';
import type { NameQuestion } from '../core/paymentNetwork';
import { noteMovement, transact } from '../core/transact';
import { saveAndRemind } from '../fees/remind';
import { bankCreditKey, postBankCredit } from '../ledger/bankCredit';
import { bookOf } from '../ledger/book';
import { raiseNotice } from '../notices/raise';
import { checkUkPayee } from '../payments/payees';
import type { PayeeRecord } from '../payments/records';
import { businesses, users } from '../people/records';
import { tellOfClosing } from './notices';
import { saveRequest } from './request';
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

/** A payee for this closing alone. It is not added to the customer's own. */
async function payeeFor(bank: Bank, accountId: string, to: NameQuestion): Promise<PayeeRecord> {
  const account = await readOne(accounts(bank).doc(accountId));
  const user = account && (await readOne(users(bank).doc(account.ownerUserId)));
  if (!user) throw notFound('account');
  const { details } = await checkUkPayee(bank, user, to);
  const { nameCheck } = details;
  if (nameCheck !== 'match') {
    throw new Refusal('against_rules', `That bank didn't confirm the name ${to.name}.`);
  }
  return {
    ...details,
    nameCheck,
    id: randomUUID(),
    businessId: user.businessId,
    addedAt: bank.clock.now(),
  };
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

  async recordClosingRequest(bank, _agent, { accountId, to }) {
    const payee = to ? await payeeFor(bank, accountId, to) : null;
    return onOpenAccount(bank, accountId, (tx, state) =>
      saveRequest(tx, state, randomUUID(), payee),
    );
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
      if (!explanation && needsExplanation(exception)) {
        throw new Refusal('against_rules', 'The customer must be told the reason.');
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

      const isCustomersOwn = closing && !closing.byBank;
      const restored = { ...account, closing: null, closingNotice: null };
      const calledOff = {
        closing: null,
        closingSince: null,
        closingReviewAt: null,
        // The customer was told that no fee would fall due, and could not use the account.
        ...(closing && feesOwedBy(restored, versions, date) > 0 && { waivedThrough: date }),
      };
      const change = {
        closingNotice: null,
        ...(!isCustomersOwn && calledOff),
      };
      saveAndRemind(tx, bank, { account, prices: versions, date, change });
      tellOfClosing(tx, bank, account, {
        kind: 'closingWithdrawn',
        detail: closingNotice.closesOn,
        title: "We've withdrawn our notice",
        body: isCustomersOwn
          ? `You have asked to close your ${kind} account, so that goes ahead unless you change your mind.`
          : `You can keep your ${kind} account, on the same terms as before.`,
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
