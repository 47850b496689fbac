import type { CallName, Contract, Input } from '../../../domain/contract';
import { Refusal } from '../../../domain/core/refusal';
import { accountIdOf } from '../../../domain/transactions/model';
import type { Agent } from '../access/gate';
import { accountNumbers, accounts } from '../accounts/records';
import { applications } from '../applications/records';
import { cheques } from '../cheques/records';
import type { Bank } from '../core/bank';
import { allOf, readAll, readOne } from '../core/documents';
import { networkExceptions } from '../payments/exceptions';
import { payments } from '../payments/records';
import { type UserRecord, users } from '../people/records';

/** Every field that names something by its id, in any agent's call. */
type IdField = {
  [Name in CallName]: Contract[Name]['access'] extends 'agent'
    ? Extract<keyof Input<Name>, `${string}Id`>
    : never;
}[CallName];

type FindOwner = (bank: Bank, id: string, input: object) => Promise<string | undefined>;

const accountOwner = async (bank: Bank, id: string) =>
  (await readOne(accounts(bank).doc(id)))?.ownerUserId;

const applicant: FindOwner = async (bank, id) =>
  (await readOne(applications(bank).doc(id)))?.userId;

/** For what is stored under its customer, and so can only be named along with `userId`. */
const WITH_USER_ID: FindOwner = async (_bank, _id, input) => {
  if ('userId' in input) return String(input.userId);
  throw new Error("An agent's call names something of a customer's without saying whose it is");
};

const NOBODYS = null;

/** Whose each id is. The type check fails for a call with an id that is not listed here. */
const OWNERS: Record<IdField, FindOwner | null> & Record<string, FindOwner | null> = {
  userId: async (_bank, id) => id,
  accountId: accountOwner,
  async accountNumber(bank, number) {
    const issued = await readOne(accountNumbers(bank).doc(number));
    return issued && accountOwner(bank, issued.accountId);
  },
  transactionId: (bank, id) => accountOwner(bank, accountIdOf(id)),
  paymentId: async (bank, id) => (await readOne(payments(bank).doc(id)))?.ownerUserId,
  chequeId: async (bank, id) => (await readOne(cheques(bank).doc(id)))?.ownerUserId,
  exceptionId: async (bank, id) =>
    (await readOne(networkExceptions(bank).doc(id)))?.userId ?? undefined,
  applicationId: applicant,
  loanId: applicant,
  blockId: WITH_USER_ID,
  caseId: WITH_USER_ID,
  complaintId: WITH_USER_ID,
  messageId: WITH_USER_ID,
  noteId: WITH_USER_ID,
  payeeId: WITH_USER_ID,
  sessionId: WITH_USER_ID,
  branchId: NOBODYS,
};

export async function readCustomers(bank: Bank, ids: string[]): Promise<UserRecord[]> {
  const refs = [...new Set(ids)].map(id => users(bank).doc(id));
  return (await readAll(bank.db, { customers: allOf(refs) })).customers;
}

/** The customers whom an agent's call is about, found from the ids in its input. */
export async function customersNamedIn(bank: Bank, input: object): Promise<UserRecord[]> {
  const owners = await Promise.all(
    Object.entries(input).map(([field, value]) =>
      typeof value === 'string' ? OWNERS[field]?.(bank, value, input) : undefined,
    ),
  );
  return readCustomers(
    bank,
    owners.filter(id => id !== undefined),
  );
}

type Owner = Pick<UserRecord, 'id'> & Partial<Pick<UserRecord, 'mobile'>>;

/** An agent who banks here may do so under another e-mail address, and so as another user. */
const isOwn = ({ user, staff }: Agent, { id, mobile }: Owner) =>
  id === user.id || mobile === user.mobile || staff.ownUserIds?.includes(id);

export function refuseOwnAffairs(agent: Agent, owners: Owner[]): void {
  if (owners.some(owner => isOwn(agent, owner))) {
    throw new Refusal('not_allowed', "You can't act on your own affairs. Ask another agent.");
  }
}
