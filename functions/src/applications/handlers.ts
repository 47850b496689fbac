import type { applicationCalls } from '../../../domain/applications/calls';
import { reasonsAgainst } from '../../../domain/applications/eligibility';
import { notFound, Refusal } from '../../../domain/core/refusal';
import type { Handlers } from '../access/handler';
import { readAll, readOne } from '../core/documents';
import { transact } from '../core/transact';
import { businesses } from '../people/records';
import { correctDetails } from './details';
import { hasHadAccount } from './matches';
import { newcomerHandlers } from './newcomers';
import { applications } from './records';
import { saveChange } from './review';
import { reviewHandlers } from './reviewHandlers';
import { submit } from './submit';

export const applicationHandlers: Handlers<typeof applicationCalls> = {
  ...newcomerHandlers,
  ...reviewHandlers,

  async checkEligibility(_bank, _visitor, answers) {
    const reasons = reasonsAgainst(answers);
    return { eligible: reasons.length === 0, reasons };
  },

  async getDetailsOnFile(bank, { user }) {
    const { business = null } = await readAll(bank.db, {
      business: user.businessId ? businesses(bank).doc(user.businessId) : null,
    });
    return { person: user, business, hadAccountBefore: hasHadAccount(user) };
  },

  correctDetails: (bank, { uid }, person) => correctDetails(bank, uid, person),

  submitApplication: (bank, { uid }, submission) => submit(bank, uid, submission, submission),

  applyAsCustomer: (bank, { uid }, request) => submit(bank, uid, request),

  async getApplicationStatus(bank, { uid }, { applicationId }) {
    const application = await readOne(applications(bank).doc(applicationId));
    if (application?.userId !== uid) throw notFound('application');
    return application;
  },

  answerApplicationRequest: (bank, { uid }, { applicationId, request, text, photoKey }) =>
    transact(bank, async tx => {
      const { application } = await readAll(tx, {
        application: applications(bank).doc(applicationId),
      });
      if (application?.userId !== uid) throw notFound('application');
      const asked = application.requests[request];
      if (!asked) throw notFound('question');
      if (asked.answer?.text === text && asked.answer.photoKey === photoKey) return {};
      if (asked.answer || application.status !== 'info_needed') {
        throw new Refusal('conflict', 'That question is closed. Message us to add anything.');
      }
      const answer = { text, photoKey, at: bank.clock.now() };
      saveChange(tx, bank, application, {
        status: 'in_review',
        requests: application.requests.map(each => (each === asked ? { ...each, answer } : each)),
      });
      return {};
    }),
};
