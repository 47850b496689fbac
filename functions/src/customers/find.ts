import type { Query } from 'firebase-admin/firestore';
import sortBy from 'lodash-es/sortBy';
import * as v from 'valibot';
import { BANK } from '../../../domain/accounts/bankDetails';
import { emailAddress, mobileNumber } from '../../../domain/people/fields';
import { nameSearchFor } from '../../../domain/people/nameKeys';
import { cleanCode } from '../../../domain/text/clean';
import { accountNumbers, accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { allOf, readAll, readMany, readOne } from '../core/documents';
import { businesses, users } from '../people/records';

export const MOST_MATCHES = 20;

/** One more than is listed, which shows whether there are more. */
const firstOf = <Stored>(query: Query<Stored>) => readMany(query.limit(MOST_MATCHES + 1));

/** Gives the ids of the users who match, or none if what was typed is not its kind of thing. */
type Finder = (bank: Bank, typed: string) => Promise<string[]>;

const byField =
  (field: 'email' | 'mobile', schema: v.GenericSchema<string>): Finder =>
  async (bank, typed) => {
    const { success, output } = v.safeParse(schema, typed);
    if (!success) return [];
    return (await firstOf(users(bank).where(field, '==', output))).map(({ id }) => id);
  };

const ACCOUNT_NUMBER = new RegExp(`^(?:${BANK.sortCode})?(\\d{8})$`);

const byAccountNumber: Finder = async (bank, typed) => {
  const number = ACCOUNT_NUMBER.exec(cleanCode(typed))?.[1];
  const issued = number ? await readOne(accountNumbers(bank).doc(number)) : undefined;
  const account = issued && (await readOne(accounts(bank).doc(issued.accountId)));
  return account ? [account.ownerUserId] : [];
};

/** Searches the cases themselves, because the references of release 1.0.0 are listed nowhere else. */
const byCaseReference: Finder = async (bank, typed) => {
  const reference = cleanCode(typed);
  if (!/^[A-Z]\d{6,7}$/.test(reference)) return [];
  const cases = bank.db.collectionGroup('complaints').where('reference', '==', reference);
  const { docs } = await cases.limit(1).get();
  return docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []);
};

const byName: Finder = async (bank, typed) => {
  const { key, matches } = nameSearchFor(typed);
  const [people, firms] = await Promise.all([
    firstOf(users(bank).where('nameKeys', 'array-contains', key)),
    firstOf(businesses(bank).where('nameKeys', 'array-contains', key)),
  ]);
  // When a key is shared too widely to read all who have it, they are all offered. Filtering the
  // first few could leave none, which would wrongly say that there is no such customer.
  const isTooBroad = Math.max(people.length, firms.length) > MOST_MATCHES;
  return [
    ...people.filter(({ fullName }) => isTooBroad || matches(fullName)).map(({ id }) => id),
    ...firms.filter(({ name }) => isTooBroad || matches(name)).map(firm => firm.ownerUserId),
  ];
};

/** Keeps an exact match in a list that is cut short, and needs no migration to have run. */
const byExactName: Finder = async (bank, typed) => {
  const [people, firms] = await Promise.all([
    firstOf(users(bank).where('fullName', '==', typed)),
    firstOf(businesses(bank).where('name', '==', typed)),
  ]);
  return [...people.map(({ id }) => id), ...firms.map(firm => firm.ownerUserId)];
};

const FINDERS = [
  byField('email', emailAddress),
  byField('mobile', mobileNumber),
  byAccountNumber,
  byCaseReference,
  byExactName,
  byName,
];

export async function findCustomers(bank: Bank, typed: string) {
  const ids = [...new Set((await Promise.all(FINDERS.map(find => find(bank, typed)))).flat())];
  const { people } = await readAll(bank.db, {
    people: allOf(ids.slice(0, MOST_MATCHES).map(id => users(bank).doc(id))),
  });
  const businessIds = people.flatMap(({ businessId }) => businessId ?? []);
  const { firms } = await readAll(bank.db, {
    firms: allOf(businessIds.map(id => businesses(bank).doc(id))),
  });
  return {
    matches: sortBy(people, 'fullName').map(person => ({
      ...person,
      userId: person.id,
      businessName: firms.find(({ id }) => id === person.businessId)?.name ?? null,
    })),
    hasMore: ids.length > MOST_MATCHES,
  };
}
