// An application as it is typed, and the forms that read it into what the calls take.
import pick from 'lodash-es/pick';
import pickBy from 'lodash-es/pickBy';
import * as v from 'valibot';
import { typedPounds } from '../core/fields';
import { formatPence } from '../money/format';
import { type BusinessType, mobileNumber, type Residence } from '../people/fields';
import { loanTermsSchema } from '../products/loan';
import { type TermsVersions, termsVersionsSchema } from '../terms/model';
import type { IsoDate } from '../time/calendar';
import { typedBirthDate } from './birthDate';
import type { DetailsOnFile, Submission } from './calls';
import { type Eligibility, eligibilitySchema } from './eligibility';
import {
  addressPartsOf,
  businessSchema,
  isAdult,
  personSchema,
  registryNumber,
  TOO_YOUNG,
} from './fields';

/** A photo on the phone. It has a key once it has been uploaded. */
export interface Upload {
  fileName: string;
  key: string | null;
}

export interface Answers {
  type: BusinessType | null;
  isSole: boolean | null;
  turnover: string;
  residenceCountry: Residence | null;
  fullName: string;
  dob: string;
  email: string;
  mobile: string;
  name: string;
  registryNumber: string;
  street: string;
  town: string;
  postcode: string;
  industry: string | null;
  idDoc: Upload | null;
  selfie: Upload | null;
  internalSwitch: boolean | null;
  creditConsent: boolean;
  principalPence: string;
  termMonths: number | null;
  aprBps: number | null;
  terms: TermsVersions | null;
}

export const NO_ANSWERS: Answers = {
  type: null,
  isSole: null,
  turnover: '',
  residenceCountry: null,
  fullName: '',
  dob: '',
  email: '',
  mobile: '',
  name: '',
  registryNumber: '',
  street: '',
  town: '',
  postcode: '',
  industry: null,
  idDoc: null,
  selfie: null,
  internalSwitch: null,
  creditConsent: false,
  principalPence: '',
  termMonths: null,
  aprBps: null,
  terms: null,
};

const ownershipOf = (type: BusinessType, isSole: boolean) => ({
  type,
  soleDirectorShareholder: isSole && type === 'limited',
  soleOwner: isSole && type === 'soleTrader',
});

export const eligibilityForm = v.pipe(
  v.object({
    ...v.pick(eligibilitySchema, ['type', 'residenceCountry']).entries,
    isSole: v.boolean('Choose yes or no'),
    turnover: typedPounds,
  }),
  v.transform(({ type, isSole, turnover, residenceCountry }): Eligibility => ({
    ...ownershipOf(type, isSole),
    turnoverPence: turnover,
    residenceCountry,
  })),
);

/** The eligibility answers given so far, so that an ineligible applicant hears before finishing. */
export const eligibilitySoFar = (answers: Answers): Partial<Eligibility> => ({
  ...(answers.type && answers.isSole !== null && ownershipOf(answers.type, answers.isSole)),
  turnoverPence: v.parse(v.fallback(typedPounds, 0), answers.turnover),
  residenceCountry: answers.residenceCountry ?? undefined,
});

export const personForm = (today: IsoDate) =>
  v.object({
    ...personSchema.entries,
    dob: v.pipe(
      typedBirthDate,
      v.check(dob => isAdult(dob, today), TOO_YOUNG),
    ),
  });

export const newcomerForm = (today: IsoDate) =>
  v.object({
    ...personForm(today).entries,
    mobile: mobileNumber,
    residenceCountry: eligibilitySchema.entries.residenceCountry,
  });

const notAsked = v.pipe(
  v.string(),
  v.transform(() => null),
);

export const businessForm = (type: BusinessType | null) =>
  v.object({
    ...businessSchema.entries,
    registryNumber: type === 'limited' ? registryNumber : notAsked,
  });

/** Requires that a photo has been uploaded, and gives its key. */
export const uploadedKey = (whenMissing?: string) =>
  v.pipe(
    v.object({ key: v.string('This photo needs to upload first') }, whenMissing),
    v.transform(({ key }) => key),
  );

export const identityForm = v.object({
  idDoc: uploadedKey('Take a photo of your ID'),
  selfie: uploadedKey('Take a selfie'),
});

export const switchForm = v.object({ internalSwitch: v.boolean('Choose yes or no') });

export const consentForm = v.object({
  creditConsent: v.literal(
    true,
    "We can't take your application without this. Your answers are saved if you'd like time to think.",
  ),
});

export const loanForm = v.object({
  principalPence: v.pipe(typedPounds, loanTermsSchema.entries.principalPence),
  termMonths: loanTermsSchema.entries.termMonths,
  aprBps: v.number(),
});

export const termsForm = v.object({ terms: termsVersionsSchema });

interface Draft {
  id: string;
  product: Submission['product'];
  answers: Answers;
}

/** What is being asked for, apart from who is asking. */
export const requestOf = ({ id, product, answers }: Draft) => ({
  applicationId: id,
  product,
  internalSwitch: answers.internalSwitch === true,
  creditConsent: answers.creditConsent,
  loan: product === 'loan' ? v.parse(loanForm, answers) : undefined,
});

/** Throws unless every step before the last has been passed. */
export function submissionOf(draft: Draft, today: IsoDate): Omit<Submission, 'terms'> {
  const { answers } = draft;
  const { idDoc, selfie } = v.parse(identityForm, answers);
  return {
    ...requestOf(draft),
    eligibility: v.parse(eligibilityForm, answers),
    person: v.parse(personForm(today), answers),
    business: v.parse(businessForm(answers.type), answers),
    idDocKey: idDoc,
    selfieKey: selfie,
  };
}

/** The questions that have been answered, so that carrying them over erases nothing. */
export const answersGivenIn = (answers: Answers = NO_ANSWERS): Partial<Answers> =>
  pickBy(answers, (value, name) => value !== NO_ANSWERS[name as keyof Answers]);

export const eligibilityAnswersIn = (answers: Answers): Partial<Answers> =>
  pick(answersGivenIn(answers), 'type', 'isSole', 'turnover', 'residenceCountry');

/** What the bank holds, as if it had just been typed. Photos and consent are always given afresh. */
export const answersFrom = ({ person, business }: DetailsOnFile): Partial<Answers> => ({
  ...person,
  dob: person.dob.split('-').reverse().join('/'),
  ...(business && {
    ...pick(business, 'type', 'name', 'industry'),
    ...addressPartsOf(business.address),
    isSole: business.soleDirectorShareholder || business.soleOwner,
    turnover: formatPence(business.turnoverPence).replace(/^£|\.00$/g, ''),
    registryNumber: business.registryNumber ?? '',
  }),
});
