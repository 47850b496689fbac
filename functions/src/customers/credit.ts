import type { Input } from '../../../domain/contract';
import { Refusal } from '../../../domain/core/refusal';
import { creditKindSchema } from '../../../domain/customers/calls';
import { formatPence } from '../../../domain/money/format';
import type { Agent } from '../access/gate';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { bankCreditKey, postBankCredit } from '../ledger/bankCredit';
import { bookOf, entryIn } from '../ledger/book';
import { tellCustomer } from '../support/messages';
import { transactionCard } from '../support/subjects';
import { threadOf } from '../support/thread';

const WHY = { goodwill: 'as a gesture of goodwill', redress: 'to put things right' };

export const creditCustomer = (bank: Bank, { staff }: Agent, credit: Input<'creditCustomer'>) =>
  transact(bank, async tx => {
    const { id, accountId, kind, amountPence, reference } = credit;
    // Both kinds are looked up, so that one id can't be paid once as each.
    const keys = creditKindSchema.options.map(each => bankCreditKey(each, id));
    const { book } = await readAll(tx, { book: bookOf(bank, accountId, keys) });
    const [paid] = keys.flatMap(key => entryIn(book, key) ?? []);
    if (paid?.cause === kind && paid.amountPence === amountPence) return paid;
    if (paid) throw new Refusal('conflict', 'A different credit was paid with that id.');

    const { account } = book;
    const { open } = await readAll(tx, { open: threadOf(bank, account.ownerUserId) });
    const entry = postBankCredit(tx, book, { ...bankCreditKey(kind, id), amountPence, reference });
    tellCustomer(
      tx,
      open,
      `We've paid ${formatPence(amountPence)} into your ${account.kind} account, ${WHY[kind]}.\nFor: ${reference}`,
      { agentName: staff.firstName, about: transactionCard(entry) },
    );
    return entry;
  });
