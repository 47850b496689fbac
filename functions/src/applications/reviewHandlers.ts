import type { reviewCalls } from '../../../domain/applications/agentCalls';
import type { Check } from '../../../domain/applications/model';
import { notFound, Refusal } from '../../../domain/core/refusal';
import type { Handlers } from '../access/handler';
import type { Bank } from '../core/bank';
import { readAll, readOne, type Tx } from '../core/documents';
import { readPage } from '../core/paging';
import { businesses, type BusinessRecord, type UserRecord, users } from '../people/records';
import { hasHadAccount, nearMatches, samePerson } from './matches';
import { PRODUCT_RULES } from './products';
import { type ApplicationRecord, applications } from './records';
import { review } from './review';

const refusal = (why: string) => new Refusal('against_rules', `That can't be approved: ${why}.`);

function checkCanApprove(application: ApplicationRecord, business: BusinessRecord): void {
  function requirePassed(check: Check) {
    const result = application.checks[check];
    if (result !== 'passed') throw refusal(`the ${check} check ${result ?? 'is not recorded'}`);
  }

  if (PRODUCT_RULES[application.product].needsCreditCheck) {
    if (application.creditConsentAt === null)
      throw refusal('there is no consent to a credit check');
    requirePassed('credit');
  }
  if (business.type === 'limited') requirePassed('registry');
  requirePassed('identity');
}

/** One person can have two applications waiting, each of which promised a fee-free period. */
async function refuseSecondFreePeriod(
  tx: Tx,
  bank: Bank,
  application: ApplicationRecord,
  user: UserRecord,
) {
  const { product, internalSwitch, hadAccountBefore } = application;
  if (product !== 'current' || internalSwitch || hadAccountBefore) return;
  if ((await samePerson(tx, bank, user)).some(hasHadAccount)) {
    throw refusal('it promised a fee-free period, and this person has had an account');
  }
}

export const reviewHandlers: Handlers<typeof reviewCalls> = {
  listApplications: (bank, _agent, { status, cursor }) =>
    readPage(applications(bank).where('status', '==', status), {
      by: 'submittedAt',
      order: 'asc',
      cursor,
    }),

  async getApplicationCase(bank, _agent, { applicationId }) {
    const application = await readOne(applications(bank).doc(applicationId));
    if (!application) throw notFound('application');
    const { applicant, business } = await readAll(bank.db, {
      applicant: users(bank).doc(application.userId),
      business: businesses(bank).doc(application.businessId),
    });
    if (!applicant || !business) throw notFound('applicant');
    return {
      ...application,
      applicant,
      business,
      nearMatches: await nearMatches(bank, applicant, business),
    };
  },

  startApplicationReview: (bank, _agent, { applicationId }) =>
    review(bank, { applicationId }, ({ status }) =>
      status === 'submitted' ? { status: 'in_review' } : null,
    ),

  recordApplicationCheck: (bank, _agent, { applicationId, check, result }) =>
    review(bank, { applicationId }, ({ status, checks }) => ({
      status: status === 'submitted' ? 'in_review' : status,
      checks: { ...checks, [check]: result },
    })),

  askApplicant: (bank, _agent, { applicationId, question }) =>
    review(bank, { applicationId }, ({ status, requests }) => {
      if (status === 'info_needed') {
        if (requests.at(-1)?.question === question) return null;
        throw new Refusal('conflict', 'The applicant has yet to answer the last question.');
      }
      const request = { question, askedAt: bank.clock.now(), answer: null };
      return { status: 'info_needed', requests: [...requests, request] };
    }),

  declineApplication: (bank, _agent, { applicationId, reason, hadAccountBefore }) =>
    review(bank, { applicationId, decision: 'declined' }, ({ userId }, tx) => {
      if (hadAccountBefore) tx.update(users(bank).doc(userId), { hadAccountBefore });
      return { declineReason: reason };
    }),

  approveApplication: (bank, _agent, { applicationId }) =>
    review(bank, { applicationId, decision: 'approved' }, async (application, tx) => {
      const { user, business } = await readAll(tx, {
        user: users(bank).doc(application.userId),
        business: businesses(bank).doc(application.businessId),
      });
      if (!user || !business) throw notFound('applicant');
      checkCanApprove(application, business);
      await refuseSecondFreePeriod(tx, bank, application, user);
      await PRODUCT_RULES[application.product].provide?.(tx, bank, application);
      const { identityCheckedAt = bank.clock.now() } = business;
      tx.update(businesses(bank).doc(business.id), { identityCheckedAt });
      return {};
    }),
};
