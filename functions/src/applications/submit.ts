import type { ProductRequest, Submission } from '../../../domain/applications/calls';
import { supersedes } from '../../../domain/applications/model';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { type DatedRates, formatRate, ratesOn } from '../../../domain/products/rates';
import { type Bank, today } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { businesses, type BusinessRecord, users } from '../people/records';
import { rateVersions } from '../products/records';
import { checkDetails, checkOnFile, saveDetails } from './details';
import { PRODUCT_RULES } from './products';
import {
  anyApproved,
  type ApplicationRecord,
  applications,
  isEstablished,
  isNotDeclined,
  latestApplications,
} from './records';

const DETAILS_FIRST = 'We need your details and ID first. Delete these answers and apply again.';

function checkRequest(
  bank: Bank,
  { product, creditConsent, loan }: ProductRequest,
  rates: DatedRates[],
): void {
  if (PRODUCT_RULES[product].needsCreditCheck && !creditConsent) {
    throw new Refusal('against_rules', 'We need your consent to a credit check first.');
  }
  if ((product === 'loan') !== (loan !== undefined)) {
    throw new Refusal(
      'invalid_input',
      'Give an amount and a term for a loan, and for nothing else.',
    );
  }
  const aprBps = loan && ratesOn(rates, today(bank)).loanAprBps;
  if (aprBps && loan.aprBps !== aprBps) {
    throw new Refusal(
      'expired',
      `Our APR is now ${formatRate(aprBps)}. Go back to the first step to see your new repayments.`,
    );
  }
}

function recordOf(
  bank: Bank,
  business: BusinessRecord,
  request: ProductRequest,
  photos?: Pick<ApplicationRecord, 'idDocKey' | 'selfieKey'>,
): ApplicationRecord {
  const { applicationId: id, product, internalSwitch, creditConsent, loan } = request;
  const now = bank.clock.now();
  return {
    id,
    userId: business.ownerUserId,
    businessId: business.id,
    businessName: business.name,
    product,
    status: 'submitted',
    loan: loan ? { ...loan, id, businessId: business.id, status: 'applied' } : null,
    idDocKey: photos?.idDocKey ?? null,
    selfieKey: photos?.selfieKey ?? null,
    internalSwitch,
    creditConsentAt: creditConsent ? now : null,
    checks: {},
    requests: [],
    declineReason: null,
    submittedAt: now,
    updatedAt: now,
  };
}

/**
 * A repeat gives back the first application, as does a second one for the same product unless the
 * first was declined. Only someone whose details the bank already holds may leave them out.
 */
export const submit = (bank: Bank, userId: string, request: ProductRequest, details?: Submission) =>
  transact(bank, async tx => {
    const { applicationId: id, product } = request;
    const userRef = users(bank).doc(userId);
    const ref = applications(bank).doc(id);
    const { user, repeated, rates } = await readAll(tx, {
      user: userRef,
      repeated: ref,
      rates: rateVersions(bank),
    });
    if (!user || (repeated && repeated.userId !== userId)) throw notFound('application');
    const { latest, onFile } = await readAll(tx, {
      latest: latestApplications(bank, user),
      onFile: user.businessId ? businesses(bank).doc(user.businessId) : null,
    });
    const first = repeated ?? latest.find(earlier => supersedes(earlier, { id, product }));
    if (first) return first;

    if (details) checkDetails(bank, user, details);
    checkRequest(bank, request, rates);
    // An applicant can't change details that the bank has checked, or is checking.
    const held = isEstablished(user, latest) ? onFile : undefined;
    if (held) checkOnFile(user, held, product);
    const business = held ?? (details && saveDetails(tx, bank, user, details));
    if (!business) throw new Refusal('against_rules', DETAILS_FIRST);

    const isChecked = user.hasPassword || anyApproved(latest);
    const photos = details ?? (isChecked ? undefined : latest.find(isNotDeclined));
    const application = recordOf(bank, business, request, photos);
    const { needsCreditCheck, provide } = PRODUCT_RULES[product];
    // With no identity or credit to check, there is nothing for an agent to review.
    if (isChecked && !details && !needsCreditCheck) {
      await provide?.(tx, bank, application);
      application.status = 'approved';
    }
    tx.create(ref, application);
    tx.update(userRef, { applicationIds: { ...user.applicationIds, [product]: id } });
    markChanged(tx, bank, userId, 'applications', 'profile');
    return application;
  });
