import type { Account } from '../../accounts/model';
import type { DatedFee } from '../../fees/billing';
import type { Prices } from '../../fees/prices';

/** What an answer's button does. The app has a screen for each. */
export type HelpTask =
  | 'apply'
  | 'changePassword'
  | 'closeAccount'
  | 'complain'
  | 'depositCheque'
  | 'export'
  | 'fees'
  | 'findBranch'
  | 'getPaid'
  | 'insights'
  | 'message'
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

/** The signed-in reader's open current account. */
export interface OwnFacts {
  account: Account;
  allowanceLeftPence: number;
  nextFee: DatedFee | null;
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
  forYou?(facts: OwnFacts): string | null;
  /** The button is for the first of these that the reader can do. */
  tasks: [HelpTask, ...HelpTask[]];
  /** For a problem that can keep someone out of the app, where a message is no use. */
  showsPhones?: true;
  /** Words like these suggest fraud or a lost phone, so Messages offers Stop payments. */
  isUrgent?: true;
}
