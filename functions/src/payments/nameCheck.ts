import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { BANK } from '../../../domain/accounts/bankDetails';
import { wrongField } from '../../../domain/core/refusal';
import { type NameVerdict, nameVerdictSchema } from '../../../domain/payments/model';
import { passesModulusCheck } from '../../../domain/payments/modulus';
import { checkAgainst } from '../../../domain/payments/nameCheck';
import { accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readAll, readOne } from '../core/documents';
import type { NameQuestion } from '../core/paymentNetwork';
import { connected } from '../core/providers';
import { businesses, users } from '../people/records';
import { coppiceAccountIdOf } from './records';
import { speltFor } from './spelling';

async function checkHere(
  bank: Bank,
  accountId: string | null,
  asked: NameQuestion,
): Promise<NameVerdict> {
  const account = accountId && (await readOne(accounts(bank).doc(accountId)));
  if (!account || account.status === 'closed') return { nameCheck: 'no_account' };
  const { business, owner } = await readAll(bank.db, {
    business: businesses(bank).doc(account.businessId),
    owner: users(bank).doc(account.ownerUserId),
  });
  if (!business || !owner) return { nameCheck: 'no_account' };
  const names = business.type === 'soleTrader' ? [business.name, owner.fullName] : [business.name];
  return checkAgainst({ names, accountType: 'business' }, asked);
}

async function checkElsewhere(bank: Bank, asked: NameQuestion): Promise<NameVerdict> {
  const verdict = await connected(bank, 'network')
    .checkName({ ...asked, name: await speltFor('domestic', asked.name) })
    .then(answer => v.parse(nameVerdictSchema, answer, { message: 'That is not a verdict' }))
    .catch((error: Error): NameVerdict => {
      logger.warn(`A name was not checked: ${error.message}`);
      return { nameCheck: 'unavailable' };
    });
  // The table may be out of date, so it decides only when their bank has not vouched for the account.
  if (verdict.nameCheck !== 'unavailable' && verdict.nameCheck !== 'no_match') return verdict;
  const { readModulusTable } = await import('../accounts/modulusTable');
  if (passesModulusCheck(await readModulusTable(bank), asked)) return verdict;
  throw wrongField(
    'accountNumber',
    "That sort code and account number don't go together. Check both with the payee.",
  );
}

/** Asks an account's own bank, which may be us, whether it is in this name. */
export async function checkName(bank: Bank, asked: NameQuestion) {
  const coppiceAccountId = await coppiceAccountIdOf(bank, asked);
  const verdict = await (asked.sortCode === BANK.sortCode
    ? checkHere(bank, coppiceAccountId, asked)
    : checkElsewhere(bank, asked));
  return { actualName: null, ...verdict, coppiceAccountId };
}

/** Answers another bank's check of one of our accounts. */
export const answerNameCheck = async (bank: Bank, asked: NameQuestion) =>
  checkHere(bank, await coppiceAccountIdOf(bank, asked), asked);
