import type { Stoppable } from '../../../domain/accounts/stop';
import type { Product } from '../../../domain/applications/model';
import type { Role } from '../../../domain/core/define';
import type { BusinessType, Residence } from '../../../domain/people/fields';
import type { Acceptance } from '../../../domain/terms/model';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { collectionAt, documentAt } from '../core/documents';

/** A password alone can edit the Auth user, so all that the bank trusts is kept here instead. */
export interface UserRecord extends Stoppable {
  id: string;
  email: string;
  /** Confirmed by a code, in E.164 form. */
  mobile: string;
  fullName: string;
  /** From `nameKeysOf`, for agents' searches. Whatever writes the name writes these too. */
  nameKeys?: string[];
  dob: IsoDate;
  residenceCountry: Residence;
  biometricsOn: boolean;
  /** Whether the bank has set up an e-mail and password sign-in for them. */
  hasPassword: boolean;
  /**
   * Set when creating the sign-in begins. Until then `email` is only what they typed, and may not
   * be unique.
   */
  hasReservedEmail?: true;
  /**
   * The last change to their login that the bank knows of, from `changedAtOf`. A later one ends their
   * sessions, so whatever changes the login on purpose writes this too.
   */
  loginChangedAt?: Instant;
  /** Until then, on the security clock, a call that is changing their login may yet record it. */
  loginChangingUntil?: Instant;
  /** When the wait that follows their latest password reset began, on the business clock. */
  passwordResetAt?: Instant;
  businessId: string | null;
  accountIds: { current?: string; savings?: string };
  /** Closed accounts that a newer one has replaced in `accountIds`. They can still be read. */
  formerAccountIds?: string[];
  /** Each version of the terms that they have applied under. */
  acceptedTerms?: Acceptance[];
  /** Set if they have had a current account as another user. */
  hadAccountBefore?: true;
  /** Their latest application for each product. */
  applicationIds?: Partial<Record<Product, string>>;
  createdAt: Instant;
}

export interface BusinessRecord {
  id: string;
  ownerUserId: string;
  type: BusinessType;
  name: string;
  /** As on a user. */
  nameKeys?: string[];
  registryNumber: string | null;
  soleDirectorShareholder: boolean;
  soleOwner: boolean;
  turnoverPence: number;
  industry: string;
  address: string;
  /** When an application with these details was first approved on a passed identity check. */
  identityCheckedAt?: Instant;
}

/** Having one of these is what makes a user an agent. */
export interface StaffRecord {
  /** The name that customers see. */
  firstName: string;
  /** With none, they can only answer support. */
  roles?: Role[];
  /** Other users whose affairs count as their own, such as their personal account or a partner's. */
  ownUserIds?: string[];
}

export const users = (bank: Bank) => collectionAt<UserRecord>(bank, 'users');
export const businesses = (bank: Bank) => collectionAt<BusinessRecord>(bank, 'businesses');
export const staff = (bank: Bank) => collectionAt<StaffRecord>(bank, 'staff');

interface UnreadCounts {
  notices?: number;
  /** Notices raised up to this moment have been read, whatever their own `unread` says. */
  noticesReadThrough?: Instant;
  replies?: number;
}

/**
 * The unread counts on Home's bell and on Help. Notices and support each write their own fields, so
 * always merge.
 */
export const unreadOf = (bank: Bank, userId: string) =>
  documentAt<UnreadCounts>(bank, `users/${userId}/counts/unread`);
