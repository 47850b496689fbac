import * as v from 'valibot';
import { accountStatusCalls } from '../../domain/accounts/calls';
import { applicationCalls } from '../../domain/applications/calls';
import { branchCalls } from '../../domain/branches/calls';
import { chequeCalls } from '../../domain/cheques/calls';
import { closingCalls } from '../../domain/closing/calls';
import { type CallName, type Contract, definitionOf } from '../../domain/contract';
import type { CallDefinition } from '../../domain/core/define';
import { CALL_LIMITS } from '../../domain/core/limits';
import { customerCalls } from '../../domain/customers/calls';
import { feeCalls } from '../../domain/fees/calls';
import { homeCalls } from '../../domain/home/calls';
import { insightCalls } from '../../domain/insights/calls';
import { instructionCalls } from '../../domain/instructions/calls';
import { noticeCalls } from '../../domain/notices/calls';
import { paymentCalls } from '../../domain/payments/calls';
import { perkCalls } from '../../domain/perks/calls';
import { loanCalls, productCalls } from '../../domain/products/calls';
import { recoveryCalls } from '../../domain/recovery/calls';
import { settingsCalls } from '../../domain/settings/calls';
import { signInCalls } from '../../domain/signIn/calls';
import { approvalCalls } from '../../domain/staff/calls';
import { statementCalls } from '../../domain/statements/calls';
import { stopCalls } from '../../domain/stops/calls';
import { supportCalls } from '../../domain/support/calls';
import { caseCalls } from '../../domain/support/caseCalls';
import { termsCalls } from '../../domain/terms/calls';
import { transactionCalls } from '../../domain/transactions/calls';
import type { Agent, Identity } from './access/gate';
import type { Handlers } from './access/handler';
import type { Bank } from './core/bank';
import { withinLimit } from './core/tally';

/** Handlers for `calls` that load their area's code when one of them is first called. */
function onFirstUse<Calls extends Record<string, CallDefinition>>(
  calls: Calls,
  load: () => Promise<Handlers<NoInfer<Calls>>>,
): Handlers<Calls> {
  const deferred = {} as Handlers<Calls>;
  for (const name in calls) deferred[name] = async (...given) => (await load())[name](...given);
  return deferred;
}

/** A cold start loads only the area that it is asked for, so it doesn't slow as areas are added. */
export const handlers: Handlers<Contract> = {
  ...onFirstUse(
    accountStatusCalls,
    async () => (await import('./accountStatus/handlers')).accountStatusHandlers,
  ),
  ...onFirstUse(
    applicationCalls,
    async () => (await import('./applications/handlers')).applicationHandlers,
  ),
  ...onFirstUse(approvalCalls, async () =>
    (await import('./staff/handlers')).approvalHandlers(handle),
  ),
  ...onFirstUse(branchCalls, async () => (await import('./branches/handlers')).branchHandlers),
  ...onFirstUse(caseCalls, async () => (await import('./cases/handlers')).caseHandlers),
  ...onFirstUse(chequeCalls, async () => (await import('./cheques/handlers')).chequeHandlers),
  ...onFirstUse(closingCalls, async () => (await import('./closing/handlers')).closingHandlers),
  ...onFirstUse(customerCalls, async () => (await import('./customers/handlers')).customerHandlers),
  ...onFirstUse(feeCalls, async () => (await import('./fees/handlers')).feeHandlers),
  ...onFirstUse(homeCalls, async () => (await import('./home/handlers')).homeHandlers),
  ...onFirstUse(insightCalls, async () => (await import('./insights/handlers')).insightHandlers),
  ...onFirstUse(
    instructionCalls,
    async () => (await import('./instructions/handlers')).instructionHandlers,
  ),
  ...onFirstUse(loanCalls, async () => (await import('./loans/handlers')).loanHandlers),
  ...onFirstUse(noticeCalls, async () => (await import('./notices/handlers')).noticeHandlers),
  ...onFirstUse(paymentCalls, async () => (await import('./payments/handlers')).paymentHandlers),
  ...onFirstUse(perkCalls, async () => (await import('./perks/handlers')).perkHandlers),
  ...onFirstUse(productCalls, async () => (await import('./products/handlers')).productHandlers),
  ...onFirstUse(recoveryCalls, async () => (await import('./recovery/handlers')).recoveryHandlers),
  ...onFirstUse(settingsCalls, async () => (await import('./settings/handlers')).settingsHandlers),
  ...onFirstUse(signInCalls, async () => (await import('./signIn/handlers')).signInHandlers),
  ...onFirstUse(
    statementCalls,
    async () => (await import('./statements/handlers')).statementHandlers,
  ),
  ...onFirstUse(stopCalls, async () => (await import('./stops/handlers')).stopHandlers),
  ...onFirstUse(supportCalls, async () => (await import('./support/handlers')).supportHandlers),
  ...onFirstUse(termsCalls, async () => (await import('./terms/handlers')).termsHandlers),
  ...onFirstUse(
    transactionCalls,
    async () => (await import('./transactions/handlers')).transactionHandlers,
  ),
};

/** Runs a call that has been allowed: apply its limit, run its handler, and trim its output. */
export async function handle(
  bank: Bank,
  name: CallName,
  caller: Identity,
  input: unknown,
): Promise<object> {
  const { access, limit, output } = definitionOf(name);
  // `handlers` is checked against the contract call by call; a name in a variable loses that link.
  const handler = handlers[name] as (
    bank: Bank,
    caller: Identity,
    input: unknown,
  ) => Promise<unknown>;
  const runHandler = (inBank: Bank) => handler(inBank, caller, input);

  async function runForAgent(inBank: Bank) {
    const { withThreadLine } = await import('./staff/threadLines');
    const made = { call: name, agent: caller as Agent, input: input as object };
    return runHandler(await withThreadLine(inBank, made));
  }

  const run = access === 'agent' ? runForAgent : runHandler;
  const result = await (limit
    ? withinLimit(bank, CALL_LIMITS[limit], [name, caller.uid], run)
    : run(bank));
  const answer = v.safeParse(output, result, { abortEarly: true });
  // Only the path is named: this is logged, and Valibot's own error holds the whole answer.
  if (!answer.success)
    throw new Error(`${name} broke its contract at ${v.getDotPath(answer.issues[0])}`);
  return answer.output;
}
