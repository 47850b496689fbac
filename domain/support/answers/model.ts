import type { Account } from '../../accounts/model';
import type { PaymentStop } from '../../accounts/stop';
import type { DatedFee } from '../../fees/billing';
import type { Leaving } from '../../fees/leaving';
import type { Prices } from '../../fees/prices';
import type { IsoDate } from '../../time/calendar';

/** What an answer's button does. The app has a screen for each. */
export type HelpTask =
  | 'application'
  | 'apply'
  | 'askAboutFreeze'
  | 'changePassword'
  | 'closeAccount'
  | 'closing'
  | 'complain'
  | 'createSignIn'
  | 'depositCheque'
  | 'devices'
  | 'export'
  | 'fees'
  | 'findBranch'
  | 'getPaid'
  | 'insights'
  | 'liftStop'
  | 'pay'
  | 'payAbroad'
  | 'perks'
  | 'priceList'
  | 'products'
  | 'profile'
  | 'reportPayment'
  | 'resetPassword'
  | 'savings'
  | 'statements'
  | 'stopPayments'
  | 'terms'
  | 'transactions';

/** About the signed-in reader's open current account or, if they have none, their savings. */
export interface OwnFacts {
  account: Account;
  allowanceLeftPence?: number;
  nextFee?: DatedFee | null;
  leaving?: Leaving;
  paymentStop: PaymentStop | null;
  today: IsoDate;
}

export interface HelpAnswer {
  question: string;
  /** The few words that point to this answer by themselves. */
  keywords: string;
  /** Other ways to ask it. They are model-written. */
  phrasings: string[];
  /** `monthlyFees` is what this reader will pay, which may not be today's list price. */
  text: string | ((prices: Prices, monthlyFees: DatedFee[]) => string);
  /** What it comes to for this customer. It is shown above the text. */
  forYou?(facts: OwnFacts): string | null | undefined;
  /** The button is for the first of these that the reader can do, or else is "Message us". */
  tasks: HelpTask[];
  /** A second job that the text describes. It has a quieter button, if the reader can do it. */
  otherTask?: HelpTask;
  /** For a problem that can keep someone out of the app, where a message is no use. */
  showsPhones?: true;
  /** Words like these suggest fraud or a lost phone, so Messages offers Stop payments. */
  isUrgent?: true;
}
