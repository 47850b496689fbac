import type { Home } from '../../domain/home/calls';
import type { HelpTask } from '../../domain/support/answers/model';
import type { PlainRoute } from '../types/navigation';

export interface TaskButton {
  label: string;
  route: PlainRoute;
  /** Whether a signed-in customer has any use for it. Without this, they all do. */
  suits?(home: Home): boolean;
}

const isOpen = (held: Home['current'] | Home['savings']) =>
  !!held && held.account.status !== 'closed';

const hasAccount = ({ current }: Home) => current !== null;

const hasOpenAccount = ({ current }: Home) => isOpen(current);

export const HELP_TASKS: Record<HelpTask, TaskButton> = {
  apply: {
    label: 'Apply for an account',
    route: 'Eligibility',
    suits: home => !hasOpenAccount(home),
  },
  changePassword: { label: 'Change your password', route: 'ChangePassword' },
  closeAccount: { label: 'Close your account', route: 'CloseAccount', suits: hasOpenAccount },
  complain: { label: 'Make a complaint', route: 'MakeComplaint' },
  depositCheque: { label: 'Deposit a cheque', route: 'DepositCheque', suits: hasOpenAccount },
  export: { label: 'Export your transactions', route: 'Export' },
  fees: { label: 'See your fees', route: 'Fees', suits: hasAccount },
  findBranch: { label: 'Find a branch', route: 'BranchFinder' },
  getPaid: { label: 'Share your details', route: 'GetPaid', suits: hasOpenAccount },
  insights: { label: 'See your insights', route: 'Insights', suits: hasAccount },
  message: { label: 'Message us', route: 'Messages' },
  pay: { label: 'Make a payment', route: 'Pay', suits: hasOpenAccount },
  payAbroad: { label: 'Pay abroad', route: 'PayAbroad', suits: hasOpenAccount },
  perks: { label: 'See your perks', route: 'Perks', suits: hasOpenAccount },
  priceList: { label: 'See the price list', route: 'PriceList' },
  products: { label: 'See savings and loans', route: 'Products' },
  profile: { label: 'Change your details', route: 'Profile' },
  reportPayment: { label: 'Report a payment', route: 'ChoosePayment' },
  resetPassword: { label: 'Reset your password', route: 'ForgottenPassword' },
  savings: {
    label: 'Open your savings',
    route: 'Savings',
    suits: ({ savings }) => isOpen(savings),
  },
  statements: { label: 'See your statements', route: 'Statements' },
  stopPayments: { label: 'Stop payments', route: 'Fraud' },
  terms: { label: 'Read the documents', route: 'Terms' },
  transactions: { label: 'See your transactions', route: 'Transactions', suits: hasAccount },
};
