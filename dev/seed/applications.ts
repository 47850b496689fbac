import { randomUUID } from 'node:crypto';
import type { Submission } from '../../domain/applications/calls';
import { CODE_LENGTH } from '../../domain/signIn/policy';
import type { Identity } from '../../functions/src/access/gate';
import { sessionsOf } from '../../functions/src/access/sessions';
import type { Bank } from '../../functions/src/core/bank';
import type { SmsSender } from '../../functions/src/core/providers';
import { serve } from '../../functions/src/serve';
import { APPLICANT_DOB, APPLICANTS, type Trader } from '../logins';
import { actAs } from './actor';
import type { AreaSeed } from './areaSeed';
import { SAMPLE_TERMS } from './terms';

export const newVisitor = (): Identity => ({
  uid: randomUUID(),
  provider: 'anonymous',
  sessionId: null,
});

/** Has a code sent, and gives what a newcomer's call needs to answer it. */
export async function mobileProof(bank: Bank, caller: Identity, mobile: string) {
  let code = '';
  const sms: SmsSender = {
    async send({ body }) {
      code = body.slice(0, CODE_LENGTH);
    },
  };
  await serve({ ...bank, sms }, 'requestMobileCode', caller, { mobile });
  return { mobile, code, deviceName: 'Phone' };
}

export function submissionFor({ fullName, email, businessName }: Trader): Submission {
  const isCompany = businessName.endsWith('Ltd');
  return {
    applicationId: randomUUID(),
    product: 'current',
    eligibility: {
      type: isCompany ? 'limited' : 'soleTrader',
      soleDirectorShareholder: isCompany,
      soleOwner: !isCompany,
      turnoverPence: 4_800_000,
      residenceCountry: 'wales',
    },
    person: { fullName, email, dob: APPLICANT_DOB },
    business: {
      name: businessName,
      registryNumber: isCompany ? '00000000' : null,
      street: '2 Sample Yard',
      town: 'Brecon',
      postcode: 'LD3 7AA',
      industry: 'Retail and wholesale',
    },
    idDocKey: 'sample-id',
    selfieKey: 'sample-selfie',
    internalSwitch: false,
    creditConsent: true,
    terms: SAMPLE_TERMS,
  };
}

/** Someone who has confirmed their mobile number, and has yet to submit anything. */
export async function addNewcomer(bank: Bank, trader: Trader, caller = newVisitor()) {
  const { userId, sessionId } = await serve(bank, 'confirmMobile', caller, {
    ...(await mobileProof(bank, caller, trader.mobile)),
    ...submissionFor(trader).person,
    residenceCountry: 'wales',
  });
  await sessionsOf(bank, userId).doc(sessionId).delete();
  return { ...trader, ...(await actAs(bank, userId)) };
}

export async function addApplicant(bank: Bank, trader: Trader, changes: Partial<Submission> = {}) {
  const newcomer = await addNewcomer(bank, trader);
  const { id } = await newcomer.call('submitApplication', { ...submissionFor(trader), ...changes });
  return { ...newcomer, applicationId: id };
}

export const applicationSeed: AreaSeed = {
  async samples(bank, { agent }) {
    await addApplicant(bank, APPLICANTS.carys);
    const { applicationId } = await addApplicant(bank, APPLICANTS.idris);
    await agent.call('askApplicant', {
      applicationId,
      question:
        "Your trading address isn't the company's registered office. Do you work from both?",
    });
  },
};
