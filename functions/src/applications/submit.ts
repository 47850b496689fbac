import type { ProductRequest, Submission } from '../../../domain/applications/calls';
import { PRODUCT_NAMES, supersedes } from '../../../domain/applications/model';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { withNameKeys } from '../../../domain/people/nameKeys';
import { type DatedRates, formatRate, ratesOn } from '../../../domain/products/rates';
import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { markChanged } from '../core/changes';
import { allOf, readAll } from '../core/documents';
import { transact } from '../core/transact';
import { businesses, type BusinessRecord, users } from '../people/records';
import { rateVersions } from '../products/records';
import { latestEditions, requireLatestTerms, withAccepted } from '../terms/records';
import { checkDetails, checkOnFile, mayChangePerson, saveBusiness } from './details';
import { hasHadAccount, recognise } from './matches';
import { PRODUCT_RULES } from './products';
import {
  type ApplicationRecord,
  applications,
  isNotDeclined,
  latestApplications,
  positionOf,
} from './records';

const DETAILS_FIRST = 'We need your details and ID first.';
const NO_FREE_PERIOD =
  "You've had an account with us before, so there's no fee-free period. Check what you'll pay, and submit again if you're happy.";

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
      `Our APR is now ${formatRate(aprBps)}. Check your new repayments, and submit again if you're happy.`,
    );
  }
}

function recordOf(
  bank: Bank,
  business: BusinessRecord,
  request: ProductRequest,
  photos?: Pick<ApplicationRecord, 'idDocKey' | 'selfieKey'>,
): ApplicationRecord {
  const { applicationId: id, product, internalSwitch, creditConsent, loan, terms } = request;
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
    terms,
    checks: business.identityCheckedAt ? { identity: 'passed' } : {},
    requests: [],
    declineReason: null,
    submittedAt: now,
    updatedAt: now,
  };
}

/**
 * A repeat gives back the first application, as does a second one for the same product unless the
 * first was declined or its account has closed. Only someone whose details the bank already holds
 * may leave them out.
 */
export const submit = (bank: Bank, userId: string, request: ProductRequest, details?: Submission) =>
  transact(bank, async tx => {
    const { applicationId: id, product } = request;
    const userRef = users(bank).doc(userId);
    const ref = applications(bank).doc(id);
    const { user, repeated, rates, editions } = await readAll(tx, {
      user: userRef,
      repeated: ref,
      rates: rateVersions(bank),
      editions: latestEditions(bank),
    });
    if (!user || (repeated && repeated.userId !== userId)) throw notFound('application');
    const { latest, onFile, held } = await readAll(tx, {
      latest: latestApplications(bank, user),
      onFile: user.businessId ? businesses(bank).doc(user.businessId) : null,
      held: allOf(Object.values(user.accountIds).map(each => accounts(bank).doc(each))),
    });
    const position = positionOf(latest, held);
    const first =
      repeated ?? position.applications.find(earlier => supersedes(earlier, { id, product }));
    if (first) return first;

    if (held.some(({ kind, status }) => kind === product && status !== 'closed')) {
      throw new Refusal('against_rules', `You already have a ${PRODUCT_NAMES[product]}.`);
    }
    if (details) checkDetails(bank, details);
    checkRequest(bank, request, rates);
    requireLatestTerms(request.terms, editions);
    // An applicant can't change details that the bank has checked, or is checking.
    const kept = position.isEstablished ? onFile : undefined;
    if (kept) checkOnFile(user, kept, product);

    const person = mayChangePerson(user, latest) ? details?.person : undefined;
    const learnt = user.hasPassword ? {} : await recognise(tx, bank, { ...user, ...person });
    const hadAccountBefore = product === 'current' && hasHadAccount({ ...user, ...learnt });
    if (hadAccountBefore && request.shownFreePeriod) {
      tx.update(userRef, { hadAccountBefore });
      markChanged(tx, bank, userId, 'profile');
      return new Refusal('expired', NO_FREE_PERIOD);
    }

    const business = kept ?? (details && saveBusiness(tx, bank, user, details));
    if (!business) throw new Refusal('against_rules', DETAILS_FIRST);
    const isChecked = business.identityCheckedAt !== undefined;
    const earlierPhotos = latest.find(each => isNotDeclined(each) && each.idDocKey);
    const application = {
      ...recordOf(bank, business, request, details ?? (isChecked ? undefined : earlierPhotos)),
      ...(hadAccountBefore && { hadAccountBefore }),
    };
    const { needsCreditCheck, provide } = PRODUCT_RULES[product];
    const isOnNotice = held.some(({ closingNotice }) => closingNotice);
    // With no identity or credit to check, an agent reviews only someone whom the bank told to leave.
    if (isChecked && !details && !needsCreditCheck && !isOnNotice) {
      await provide?.(tx, bank, application);
      application.status = 'approved';
    }
    tx.create(ref, application);
    tx.update(userRef, {
      ...(person && withNameKeys(person)),
      ...learnt,
      acceptedTerms: withAccepted(user, request.terms, application.submittedAt),
      applicationIds: { ...user.applicationIds, [product]: id },
    });
    markChanged(tx, bank, userId, 'applications', 'profile');
    return application;
  });
