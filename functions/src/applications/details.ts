import { randomUUID } from 'node:crypto';
import type { Submission } from '../../../domain/applications/calls';
import { addressOf } from '../../../domain/applications/fields';
import type { Product } from '../../../domain/applications/model';
import { Refusal } from '../../../domain/core/refusal';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';
import { businesses, type BusinessRecord, type UserRecord, users } from '../people/records';
import { requireAdult } from './newcomers';
import { PRODUCT_RULES } from './products';

export function checkDetails(bank: Bank, user: UserRecord, submission: Submission): void {
  const { product, person, eligibility, business } = submission;
  const objections = PRODUCT_RULES[product].objections?.(eligibility, user) ?? [];
  if (objections.length > 0) throw new Refusal('against_rules', objections.join(' '));
  requireAdult(bank, person.dob);
  if (eligibility.type === 'limited' && !business.registryNumber) {
    throw new Refusal('invalid_input', 'Enter your company number.');
  }
}

/** A later application is made with the details on file, so they must qualify, whatever was typed. */
export function checkOnFile(user: UserRecord, business: BusinessRecord, product: Product): void {
  const held = { ...business, residenceCountry: user.residenceCountry };
  const objections = PRODUCT_RULES[product].objections?.(held, user) ?? [];
  if (objections.length > 0) {
    const why = objections.join(' ');
    throw new Refusal('against_rules', `${why} We've gone by the details that we hold.`);
  }
}

export function saveDetails(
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
    industry,
    registryNumber: ownership.type === 'limited' ? registryNumber : null,
    address: addressOf(submission.business),
  };
  tx.create(businesses(bank).doc(business.id), business);
  tx.update(users(bank).doc(user.id), {
    ...(!user.hasPassword && { ...submission.person, residenceCountry }),
    businessId: business.id,
  });
  return business;
}
