import { isActive } from '../../domain/accounts/status';
import { isDecided } from '../../domain/applications/model';
import { hasOpenAccount, type Home, mainOpenAccount } from '../../domain/home/calls';
import type { HelpTask } from '../../domain/support/answers/model';
import type { RouteName } from '../types/navigation';

export interface TaskButton {
  label: string;
  route: RouteName;
  paramsIn?(home: Home): object;
  /** Whether a signed-in customer has any use for it. Without this, they all do. */
  suits?(home: Home): boolean;
  /** It follows up something that only Home can tell us of, so it is never offered without Home. */
  followsUp?: true;
}

const hasHadCurrent = ({ current }: Home) => current !== null;

const hasHadAny = ({ current, savings }: Home) => (current ?? savings) !== null;

const canDeposit = ({ current }: Home) => !!current && isActive(current.account);

const canPay = (home: Home) => canDeposit(home) && !home.paymentStop;

const undecidedIn = ({ applications }: Home) =>
  applications.filter(({ status }) => !isDecided(status));

export const HELP_TASKS: Record<HelpTask, TaskButton> = {
  application: {
    label: 'See your application',
    route: 'ApplicationStatus',
    paramsIn: home => ({ applicationId: undecidedIn(home)[0]?.id }),
    suits: home => !hasOpenAccount(home) && undecidedIn(home).length > 0,
    followsUp: true,
  },
  apply: {
    label: 'Apply for an account',
    route: 'Eligibility',
    suits: home =>
      !hasOpenAccount(home) && undecidedIn(home).every(({ product }) => product !== 'current'),
  },
  askAboutFreeze: {
    label: 'Message us',
    route: 'Messages',
    suits: home => mainOpenAccount(home)?.account.status === 'frozen',
    followsUp: true,
  },
  changePassword: {
    label: 'Change your password',
    route: 'ChangePassword',
    suits: home => (home.isEstablished || hasHadAny(home)) && !home.signInToCreate,
  },
  closeAccount: {
    label: 'Close your account',
    route: 'CloseAccount',
    suits(home) {
      const own = mainOpenAccount(home);
      return !!own && isActive(own.account);
    },
  },
  closing: {
    label: 'See closing',
    route: 'CloseAccount',
    suits: home => !!mainOpenAccount(home)?.account.closing,
    followsUp: true,
  },
  complain: { label: 'Make a complaint', route: 'MakeComplaint' },
  createSignIn: {
    label: 'Create sign-in',
    route: 'CreateSignIn',
    suits: ({ signInToCreate }) => signInToCreate !== null,
    followsUp: true,
  },
  depositCheque: { label: 'Deposit a cheque', route: 'DepositCheque', suits: canDeposit },
  devices: { label: 'Sign out a lost phone', route: 'Devices' },
  export: { label: 'Export your transactions', route: 'Export', suits: hasHadAny },
  fees: { label: 'See your fees', route: 'Fees', suits: hasHadCurrent },
  findBranch: { label: 'Find a branch', route: 'BranchFinder' },
  getPaid: {
    label: 'Share your details',
    route: 'GetPaid',
    suits: home => mainOpenAccount(home) !== null,
  },
  insights: { label: 'See your insights', route: 'Insights', suits: hasHadCurrent },
  liftStop: {
    label: 'Start payments again',
    route: 'StopPayments',
    suits: ({ paymentStop }) => paymentStop !== null,
    followsUp: true,
  },
  pay: { label: 'Make a payment', route: 'Pay', suits: canPay },
  payAbroad: { label: 'Pay abroad', route: 'PayAbroad', suits: canPay },
  perks: { label: 'See your perks', route: 'Perks', suits: hasOpenAccount },
  priceList: { label: 'See the price list', route: 'PriceList' },
  products: { label: 'See savings and loans', route: 'Products' },
  profile: { label: 'Change your details', route: 'Profile' },
  reportPayment: { label: 'Report a payment', route: 'ChoosePayment', suits: hasHadAny },
  resetPassword: { label: 'Reset your password', route: 'ForgottenPassword' },
  savings: {
    label: 'See your savings',
    route: 'Savings',
    suits: ({ savings }) => savings !== null,
  },
  statements: { label: 'See your statements', route: 'Statements', suits: hasHadAny },
  stopPayments: {
    label: 'Stop payments',
    route: 'Fraud',
    suits: home => mainOpenAccount(home) !== null && !home.paymentStop,
  },
  terms: { label: 'Read the documents', route: 'Terms' },
  transactions: { label: 'See your transactions', route: 'Transactions', suits: hasHadAny },
};

/** Those of `tasks` that are of use to this reader. `home` is missing unless they are signed in. */
export const tasksFor = (tasks: HelpTask[], home: Home | undefined): TaskButton[] =>
  tasks
    .map(task => HELP_TASKS[task])
    .filter(({ suits, followsUp }) => (home ? (suits?.(home) ?? true) : !followsUp));
