import isEqual from 'lodash-es/isEqual';
import unionBy from 'lodash-es/unionBy';
import { Refusal } from '../../../domain/core/refusal';
import {
  NO_TERMS,
  TERMS_KINDS,
  type TermsEdition,
  type TermsKind,
  type TermsVersions,
  versionsOf,
} from '../../../domain/terms/model';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { allOf, documentAt } from '../core/documents';
import type { UserRecord } from '../people/records';

type Version = Pick<TermsEdition, 'kind' | 'version'>;

const idOf = ({ kind, version }: Version) => `${kind}_${version}`;

export const latestEdition = (bank: Bank, kind: TermsKind) =>
  documentAt<TermsEdition>(bank, `reference/${kind}`);

/** For `readAll`. */
export const latestEditions = (bank: Bank) =>
  allOf(TERMS_KINDS.map(kind => latestEdition(bank, kind)));

export const termsText = (bank: Bank, version: Version) =>
  documentAt<TermsEdition & { text: string }>(bank, `terms/${idOf(version)}`);

export function requireLatestTerms(shown: TermsVersions, editions: TermsEdition[]): void {
  const latest = versionsOf(editions);
  if (!latest) throw new Refusal('not_set_up', NO_TERMS);
  if (isEqual(shown, latest)) return;
  throw new Refusal(
    'expired',
    "Our terms have changed. Read the new version, and submit again if you're happy.",
  );
}

/** The user's `acceptedTerms` with any of these versions that are new to them. */
export const withAccepted = (user: UserRecord, shown: TermsVersions, acceptedAt: Instant) =>
  unionBy(
    user.acceptedTerms,
    TERMS_KINDS.map(kind => ({ kind, version: shown[kind], acceptedAt })),
    idOf,
  );
