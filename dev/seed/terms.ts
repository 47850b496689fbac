import { TERMS_KINDS, type TermsKind, type TermsVersions } from '../../domain/terms/model';
import type { AreaSeed } from './areaSeed';

const SAMPLE_MARK = 'This is a sample for trying out Coppice. It is not a legal document.';

const SAMPLES: Record<TermsKind, string> = {
  accountTerms: `# Your account
The account is for your business only. Tell us when your details change.
# What it costs
The price list shows every charge. We give you two months' notice of a rise, and you can close your account before it starts.
# Keeping it safe
Keep your password and codes to yourself. If you see a payment that you didn't make, stop payments in the app and tell us at once.
# If something goes wrong
Message us or make a complaint from Help.`,
  privacyNotice: `# What we hold
We hold the details and photos that you give us, your transactions and your messages.
# Why we hold it
We use it to check who you are, to run your account and to prevent fraud.
# Who sees it
A credit reference agency sees your details only if you agree to a credit check. A payee's bank sees your business's name and account details.
# Your rights
Message us to see or correct what we hold.`,
  depositProtection: `# What belongs here
A bank puts its deposit protection information sheet here. The sheet names the scheme that protects deposits, its limit, who is not covered and how to claim.
# This bank
The sample bank holds no real money, so no scheme protects it.`,
};

/** What an applicant to the sample bank accepts. */
export const SAMPLE_TERMS: TermsVersions = {
  accountTerms: 1,
  privacyNotice: 1,
  depositProtection: 1,
};

export const termsSeed: AreaSeed = {
  reference: Object.fromEntries(
    TERMS_KINDS.map(kind => [
      `reference/${kind}`,
      (_bank, agent) =>
        agent.call('publishTerms', { kind, text: `${SAMPLE_MARK}\n${SAMPLES[kind]}` }),
    ]),
  ),
};
