// Finds who else an applicant may be.
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import type { NearMatch } from '../../../domain/applications/agentCalls';
import { Refusal } from '../../../domain/core/refusal';
import { compareNames } from '../../../domain/payments/nameCheck';
import { accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { allOf, readAll, readMany, type Tx } from '../core/documents';
import { PAGE_SIZE } from '../core/paging';
import { businesses, type BusinessRecord, type UserRecord, users } from '../people/records';

/** About twice as many as share a date of birth among a million customers. */
const MOST_BORN_THAT_DAY = 100;
const MOST_SHOWN = 10;

type Person = Pick<UserRecord, 'mobile' | 'dob' | 'email'> & { id?: string };

const usersOn = (bank: Bank, mobile: string) =>
  readMany(users(bank).where('mobile', '==', mobile).limit(PAGE_SIZE));

/**
 * The other users who are this same person. They must share the mobile number, which both have proved,
 * since an applicant is told of these and anyone can type another's name and date of birth.
 */
export async function samePerson(tx: Tx, bank: Bank, person: Person): Promise<UserRecord[]> {
  const found = (await usersOn(bank, person.mobile)).filter(
    ({ id, dob, email }) => id !== person.id && (dob === person.dob || email === person.email),
  );
  // They are read again in the transaction, so that none can gain an account before it commits.
  return (await readAll(tx, { same: allOf(found.map(({ id }) => users(bank).doc(id))) })).same;
}

export const hasHadAccount = (user: UserRecord): boolean =>
  user.accountIds.current !== undefined || user.hadAccountBefore === true;

/** Sends someone who has a sign-in to it. For anyone else, gives what their user must record. */
export async function recognise(tx: Tx, bank: Bank, person: Person) {
  const known = await samePerson(tx, bank, person);
  if (known.some(({ hasPassword }) => hasPassword)) {
    throw new Refusal(
      'conflict',
      'You already have a Coppice sign-in. Sign in with it to carry on.',
    );
  }
  return known.some(hasHadAccount) ? { hadAccountBefore: true as const } : {};
}

/** For an agent to judge. Those with an account come first, and then the most alike. */
export async function nearMatches(
  bank: Bank,
  applicant: UserRecord,
  { registryNumber }: BusinessRecord,
): Promise<NearMatch[]> {
  const [bornThatDay, onThatMobile, companies] = await Promise.all([
    readMany(users(bank).where('dob', '==', applicant.dob).limit(MOST_BORN_THAT_DAY)),
    usersOn(bank, applicant.mobile),
    registryNumber
      ? readMany(businesses(bank).where('registryNumber', '==', registryNumber).limit(PAGE_SIZE))
      : [],
  ]);
  const { directors } = await readAll(bank.db, {
    directors: allOf(companies.map(({ ownerUserId }) => users(bank).doc(ownerUserId))),
  });

  function likenessOf({ id, fullName, dob, mobile }: UserRecord): NearMatch['sameAs'] {
    const hasLikeName = compareNames(fullName, [applicant.fullName]).nameCheck !== 'no_match';
    return [
      ...(hasLikeName && dob === applicant.dob ? (['nameAndBirth'] as const) : []),
      ...(mobile === applicant.mobile ? (['mobile'] as const) : []),
      ...(directors.some(each => each.id === id) ? (['companyNumber'] as const) : []),
    ];
  }

  const alike = uniqBy([...bornThatDay, ...onThatMobile, ...directors], 'id')
    .map(user => ({ ...user, sameAs: likenessOf(user) }))
    .filter(({ id, sameAs }) => id !== applicant.id && sameAs.length > 0);
  const shown = sortBy(
    alike,
    ({ accountIds }) => !accountIds.current,
    ({ sameAs }) => -sameAs.length,
  ).slice(0, MOST_SHOWN);
  const { held } = await readAll(bank.db, {
    held: allOf(
      shown.flatMap(({ accountIds: { current } }) => (current ? accounts(bank).doc(current) : [])),
    ),
  });
  return shown.map(({ id, fullName, sameAs }) => ({
    userId: id,
    fullName,
    sameAs,
    accountStatus: held.find(({ ownerUserId }) => ownerUserId === id)?.status ?? null,
  }));
}
