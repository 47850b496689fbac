import { randomUUID } from 'node:crypto';
import isMatch from 'lodash-es/isMatch';
import type { Submission } from '../../../domain/applications/calls';
import { addressOf } from '../../../domain/applications/fields';
import type { Application, Product } from '../../../domain/applications/model';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { nameKeysOf, withNameKeys } from '../../../domain/people/nameKeys';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { businesses, type BusinessRecord, type UserRecord, users } from '../people/records';
import { recognise } from './matches';
import { requireAdult } from './newcomers';
import { PRODUCT_RULES } from './products';
import { isNotDeclined, latestApplications } from './records';

export function checkDetails(bank: Bank, submission: Submission): void {
  const { product, person, eligibility, business } = submission;
  const objections = PRODUCT_RULES[product].objections?.(eligibility) ?? [];
  if (objections.length > 0) throw new Refusal('against_rules', objections.join(' '));
  requireAdult(bank, person.dob);
  if (eligibility.type === 'limited' && !business.registryNumber) {
    throw new Refusal('invalid_input', 'Enter your company number.');
  }
}

/** A later application is made with the details on file, so they must qualify, whatever was typed. */
export function checkOnFile(user: UserRecord, business: BusinessRecord, product: Product): void {
  const held = { ...business, residenceCountry: user.residenceCountry };
  const objections = PRODUCT_RULES[product].objections?.(held) ?? [];
  if (objections.length > 0) {
    const why = objections.join(' ');
    throw new Refusal('against_rules', `${why} We've gone by the details that we hold.`);
  }
}

/** Once the bank has checked who someone is, or while it is checking, only an agent changes that. */
export const mayChangePerson = (user: UserRecord, latest: Application[]): boolean =>
  !user.hasPassword && Object.keys(user.accountIds).length === 0 && !latest.some(isNotDeclined);

export const correctDetails = (bank: Bank, userId: string, person: Submission['person']) =>
  transact(bank, async tx => {
    const ref = users(bank).doc(userId);
    const { user } = await readAll(tx, { user: ref });
    if (!user) throw notFound('applicant');
    if (isMatch(user, person)) return {};
    const { latest } = await readAll(tx, { latest: latestApplications(bank, user) });
    if (!mayChangePerson(user, latest)) {
      throw new Refusal(
        'against_rules',
        'Only we can change your name, date of birth or e-mail address now. Use those in your profile, or message us.',
      );
    }
    requireAdult(bank, person.dob);
    tx.update(ref, {
      ...withNameKeys(person),
      ...(await recognise(tx, bank, { ...user, ...person })),
    });
    markChanged(tx, bank, userId, 'profile');
    return {};
  });

export function saveBusiness(
  tx: Tx,
  bank: Bank,
  user: UserRecord,
  submission: Submission,
): BusinessRecord {
  const { residenceCountry, ...ownership } = submission.eligibility;
  const { name, industry, registryNumber } = submission.business;
  const business = {
    ...ownership,
    id: randomUUID(),
    ownerUserId: user.id,
    name,
    nameKeys: nameKeysOf(name),
    industry,
    registryNumber: ownership.type === 'limited' ? registryNumber : null,
    address: addressOf(submission.business),
  };
  tx.create(businesses(bank).doc(business.id), business);
  tx.update(users(bank).doc(user.id), { residenceCountry, businessId: business.id });
  return business;
}
