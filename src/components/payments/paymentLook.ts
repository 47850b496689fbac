import type {
  AccountType,
  NameOutcome,
  Payee,
  Payment,
  PaymentKind,
} from '../../../domain/payments/model';
import type { Emblem, Status } from '../ui';

export const PAYEE_EMBLEMS: Record<PaymentKind, Emblem> = {
  domestic: { icon: 'account-balance', tone: 'blue' },
  international: { icon: 'public', tone: 'violet' },
};

export const STATUS_EMBLEMS: Record<Payment['status'], Emblem> = {
  awaiting_confirmation: { icon: 'block', tone: 'grey' },
  submitted: { icon: 'schedule', tone: 'amber' },
  completed: { icon: 'check', tone: 'green' },
  rejected: { icon: 'close', tone: 'red' },
};

export const ACCOUNT_TYPES: Record<AccountType, string> = {
  business: 'Business',
  personal: 'Personal',
};

export const NAME_CHECKS: Record<NameOutcome, Status & { text: string }> = {
  match: {
    label: 'Name matches',
    tone: 'green',
    text: 'Their bank confirmed that this is the name on the account.',
  },
  close: {
    label: 'Close match',
    tone: 'amber',
    text: 'Their bank has a slightly different name on this account.',
  },
  no_match: {
    label: "Name doesn't match",
    tone: 'red',
    text: 'This account is in another name, which can be a sign of a scam. Call the payee on a number that you already know. If you pay the wrong account, you may not get the money back.',
  },
  unavailable: {
    label: 'Name not checked',
    tone: 'amber',
    text: "Their bank couldn't tell us whose account this is. Check the details with the payee before you pay.",
  },
  wrong_type: {
    label: 'Another type of account',
    tone: 'amber',
    text: "The name is right, but the account isn't the type that you chose. If you didn't expect that, call the payee on a number that you already know.",
  },
  no_account: {
    label: 'No such account',
    tone: 'red',
    text: 'Their bank has no open account with this number. Check the sort code and account number with the payee.',
  },
  switched: {
    label: 'This account has moved',
    tone: 'amber',
    text: 'It has been switched to another bank. Call the payee on a number that you already know, and ask for their new details.',
  },
};

/** Names abroad can never be checked, so a pill on each would say nothing. */
export const nameWarningFor = ({ kind, nameCheck }: Payee): Status | undefined =>
  kind === 'domestic' && nameCheck !== 'match' ? NAME_CHECKS[nameCheck] : undefined;
