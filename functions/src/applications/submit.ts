import { randomUUID } from 'node:crypto';
import type { Submission } from '../../../domain/applications/calls';
import { addressOf } from '../../../domain/applications/fields';
import { supersedes } from '../../../domain/applications/model';
import { notFound, Refusal } from '../../../domain/contract/refusal';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { businesses, type BusinessRecord, type UserRecord, users } from '../people/records';
import { requireAdult } from './newcomers';
import { PRODUCT_RULES } from './products';
import { type ApplicationRecord, applications, latestApplications } from './records';

function checkSubmission(bank: Bank, user: UserRecord, submission: Submission): void {
  const { product, person, eligibility, business, creditConsent } = submission;
  const rules = PRODUCT_RULES[product];
  const objections = rules.objections(submission, user);
  if (objections.length > 0) throw new Refusal('against_rules', objections.join(' '));
  requireAdult(bank, person.dob);
  if (eligibility.type === 'limited' && !business.registryNumber) {
    throw new Refusal('invalid_input', 'Enter your company number.');
  }
  if (rules.needsCreditCheck && !creditConsent) {
    throw new Refusal('against_rules', 'We need your consent to a credit check first.');
  }
}

function saveDetails(tx: Tx, bank: Bank, user: UserRecord, submission: Submission): BusinessRecord {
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

/** A repeat, or a second application for a product while the first stands, gives the first. */
export const submit = (bank: Bank, userId: string, submission: Submission) =>
  transact(bank, async tx => {
    const { applicationId: id, product, idDocKey, selfieKey, internalSwitch } = submission;
    const userRef = users(bank).doc(userId);
    const ref = applications(bank).doc(id);
    const { user, repeated } = await readAll(tx, { user: userRef, repeated: ref });
    if (!user || (repeated && repeated.userId !== userId)) throw notFound('application');
    const { latest, onFile } = await readAll(tx, {
      latest: latestApplications(bank, user),
      onFile: user.businessId ? businesses(bank).doc(user.businessId) : null,
    });
    const first = repeated ?? latest.find(earlier => supersedes(earlier, { id, product }));
    if (first) return first;
    checkSubmission(bank, user, submission);

    // Details that the bank has checked, or is checking, are not the applicant's to rewrite.
    const isKnown = user.hasPassword || latest.some(({ status }) => status !== 'declined');
    const business = isKnown && onFile ? onFile : saveDetails(tx, bank, user, submission);
    const now = bank.clock.now();
    const application: ApplicationRecord = {
      id,
      userId,
      businessId: business.id,
      businessName: business.name,
      product,
      status: 'submitted',
      idDocKey,
      selfieKey,
      internalSwitch,
      creditConsentAt: submission.creditConsent ? now : null,
      checks: {},
      requests: [],
      declineReason: null,
      submittedAt: now,
      updatedAt: now,
    };
    tx.create(ref, application);
    tx.update(userRef, { applicationIds: { ...user.applicationIds, [product]: id } });
    markChanged(tx, bank, userId, 'applications', 'profile');
    return application;
  });
