import * as v from 'valibot';
import { count, instant, isoDate } from '../core/fields';

export const TERMS_KINDS = ['accountTerms', 'privacyNotice', 'depositProtection'] as const;

export type TermsKind = (typeof TERMS_KINDS)[number];

export const TERMS_TITLES: Record<TermsKind, string> = {
  accountTerms: 'Account terms',
  privacyNotice: 'Privacy notice',
  depositProtection: 'Deposit protection',
};

export const NO_TERMS =
  "We can't take applications until our terms are published. Try again later.";

/** One version of one document. Versions count up from 1, and never change once published. */
export const termsEditionSchema = v.object({
  kind: v.picklist(TERMS_KINDS),
  version: count,
  publishedOn: isoDate,
});

export type TermsEdition = v.InferOutput<typeof termsEditionSchema>;

/** The version of each document that an applicant was shown. */
export const termsVersionsSchema = v.strictObject(
  v.entriesFromList(TERMS_KINDS, count),
  'Read these, and tick the box if you agree',
);

export type TermsVersions = v.InferOutput<typeof termsVersionsSchema>;

/** Null until all three documents are published. */
export function versionsOf(editions: TermsEdition[]): TermsVersions | null {
  const versions = Object.fromEntries(editions.map(({ kind, version }) => [kind, version]));
  return v.is(termsVersionsSchema, versions) ? versions : null;
}

export const acceptanceSchema = v.object({
  ...v.pick(termsEditionSchema, ['kind', 'version']).entries,
  acceptedAt: instant,
});

export type Acceptance = v.InferOutput<typeof acceptanceSchema>;
