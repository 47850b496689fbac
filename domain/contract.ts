import type * as v from 'valibot';
import { accountStatusCalls } from './accounts/calls';
import { applicationCalls } from './applications/calls';
import { branchCalls } from './branches/calls';
import { chequeCalls } from './cheques/calls';
import { closingCalls } from './closing/calls';
import type { CallDefinition } from './core/define';
import { customerCalls } from './customers/calls';
import { feeCalls } from './fees/calls';
import { homeCalls } from './home/calls';
import { insightCalls } from './insights/calls';
import { instructionCalls } from './instructions/calls';
import { noticeCalls } from './notices/calls';
import { paymentCalls } from './payments/calls';
import { perkCalls } from './perks/calls';
import { loanCalls, productCalls } from './products/calls';
import { recoveryCalls } from './recovery/calls';
import { settingsCalls } from './settings/calls';
import { signInCalls } from './signIn/calls';
import { approvalCalls } from './staff/calls';
import { statementCalls } from './statements/calls';
import { stopCalls } from './stops/calls';
import { supportCalls } from './support/calls';
import { caseCalls } from './support/caseCalls';
import { termsCalls } from './terms/calls';
import type { Instant } from './time/clock';
import { transactionCalls } from './transactions/calls';

/** Every callable. The server builds its functions from this, and the app its client. */
export const contract = {
  ...accountStatusCalls,
  ...applicationCalls,
  ...approvalCalls,
  ...branchCalls,
  ...caseCalls,
  ...chequeCalls,
  ...closingCalls,
  ...customerCalls,
  ...feeCalls,
  ...homeCalls,
  ...insightCalls,
  ...instructionCalls,
  ...loanCalls,
  ...noticeCalls,
  ...paymentCalls,
  ...perkCalls,
  ...productCalls,
  ...recoveryCalls,
  ...settingsCalls,
  ...signInCalls,
  ...statementCalls,
  ...stopCalls,
  ...supportCalls,
  ...termsCalls,
  ...transactionCalls,
};

export type Contract = typeof contract;
export type CallName = keyof Contract;
export type Input<Name extends CallName> = v.InferInput<Contract[Name]['input']>;
export type Output<Name extends CallName> = v.InferOutput<Contract[Name]['output']>;

/** The calls that change nothing, and so may be cached and retried. */
export type ReadName = {
  [Name in CallName]: Contract[Name] extends { watches: unknown } ? Name : never;
}[CallName];

/** Every answer also carries the bank's business time. */
export type Answer<Name extends CallName> = Output<Name> & { serverTime: Instant };

export const CALL_NAMES = Object.keys(contract) as CallName[];

export const isCallName = (name: unknown): name is CallName =>
  CALL_NAMES.some(known => known === name);

export const definitionOf = (name: CallName): CallDefinition => contract[name];
