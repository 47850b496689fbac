import type { reviewCalls } from '../../../domain/applications/agentCalls';
import type { Check } from '../../../domain/applications/model';
import { notFound, Refusal } from '../../../domain/core/refusal';
import type { Handlers } from '../access/handler';
import { readAll, readOne } from '../core/documents';
import { readPage } from '../core/paging';
import { businesses, type BusinessRecord, users } from '../people/records';
import { PRODUCT_RULES } from './products';
import { type ApplicationRecord, applications } from './records';
import { review } from './review';

function checkCanApprove(application: ApplicationRecord, business: BusinessRecord): void {
  const refusal = (why: string) => new Refusal('against_rules', `That can't be approved: ${why}.`);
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
    return { ...application, applicant, business };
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

  declineApplication: (bank, _agent, { applicationId, reason }) =>
    review(bank, { applicationId, decision: 'declined' }, () => ({ declineReason: reason })),

  approveApplication: (bank, _agent, { applicationId }) =>
    review(bank, { applicationId, decision: 'approved' }, async (application, tx) => {
      const { business } = await readAll(tx, {
        business: businesses(bank).doc(application.businessId),
      });
      if (!business) throw notFound('business');
      checkCanApprove(application, business);
      await PRODUCT_RULES[application.product].provide?.(tx, bank, application);
      return {};
    }),
};
