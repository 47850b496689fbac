import { randomUUID } from 'node:crypto';
import { type Role, ROLES } from '../../domain/core/define';
import { nameKeysOf } from '../../domain/people/nameKeys';
import { firstNameOf } from '../../domain/text/words';
import type { Instant } from '../../domain/time/clock';
import { changedAtOf, loginIdOf } from '../../functions/src/access/logins';
import { openAccount } from '../../functions/src/accounts/open';
import type { Bank } from '../../functions/src/core/bank';
import { transact } from '../../functions/src/core/transact';
import { businesses, staff, users } from '../../functions/src/people/records';
import { PASSWORD, type Person, type Trader } from '../logins';
import { actAs } from './actor';
import { at } from './postings';

async function addUser(bank: Bank, { fullName, email, mobile }: Person, businessId: string | null) {
  const uid = randomUUID();
  const login = await bank.auth.createUser({ uid: loginIdOf(uid), email, password: PASSWORD });
  await users(bank)
    .doc(uid)
    .create({
      id: uid,
      fullName,
      nameKeys: nameKeysOf(fullName),
      email,
      mobile,
      businessId,
      dob: '1987-05-14',
      residenceCountry: 'england',
      biometricsOn: false,
      hasPassword: true,
      loginChangedAt: changedAtOf(login),
      accountIds: {},
      createdAt: bank.clock.now(),
    });
  return { fullName, email, mobile, ...(await actAs(bank, uid)) };
}

export async function addAgent(bank: Bank, person: Person, roles: Role[] = [...ROLES]) {
  const agent = await addUser(bank, person, null);
  await staff(bank)
    .doc(agent.userId)
    .create({ firstName: firstNameOf(person.fullName), roles });
  return agent;
}

/** A customer with a sign-in and a current account, opened now unless `opening.at` says when. */
export async function addAccountHolder(
  bank: Bank,
  trader: Trader,
  opening: { internalSwitch?: boolean; at?: Instant } = {},
) {
  const { internalSwitch = false } = opening;
  const then = at(bank, opening.at ?? bank.clock.now());
  const businessId = randomUUID();
  const user = await addUser(bank, trader, businessId);
  const isCompany = trader.businessName.endsWith('Ltd');
  await businesses(bank)
    .doc(businessId)
    .create({
      id: businessId,
      ownerUserId: user.userId,
      name: trader.businessName,
      nameKeys: nameKeysOf(trader.businessName),
      type: isCompany ? 'limited' : 'soleTrader',
      registryNumber: isCompany ? '00000000' : null,
      soleDirectorShareholder: isCompany,
      soleOwner: !isCompany,
      turnoverPence: 12_000_000,
      industry: 'Other services',
      address: '1 Sample Yard, Ludlow, SY8 1AA',
      identityCheckedAt: then.clock.now(),
    });
  const account = await transact(bank, tx =>
    openAccount(tx, then, { userId: user.userId, businessId, kind: 'current', internalSwitch }),
  );
  const { id: accountId, accountNumber, sortCode } = account;
  return {
    ...user,
    businessName: trader.businessName,
    businessId,
    accountId,
    accountNumber,
    sortCode,
  };
}

export type SeededAgent = Awaited<ReturnType<typeof addAgent>>;
export type AccountHolder = Awaited<ReturnType<typeof addAccountHolder>>;
