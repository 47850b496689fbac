import { isRefusal } from '../../../domain/core/refusal';
import type { Bank } from '../core/bank';
import type { CombinedRead } from '../core/documents';
import { withHook } from '../core/transact';
import { writeGuard } from '../core/writeGuard';
import { users } from '../people/records';
import type { Callers } from './gate';
import { refuseIfOldPassword } from './logins';
import { sessionEnded, sessionsOf, whySessionEnded } from './sessions';

type Caller = Callers[keyof Callers];

function recheckOf(bank: Bank, caller: Caller): CombinedRead<void> | undefined {
  if ('session' in caller) {
    const ref = sessionsOf(bank, caller.uid).doc(caller.session.id);
    return {
      refs: [ref],
      build(dataAt) {
        if (!dataAt(ref)) throw sessionEnded();
      },
    };
  }
  if (!('login' in caller)) return undefined;
  const ref = users(bank).doc(caller.uid);
  return {
    refs: [ref],
    build: dataAt => refuseIfOldPassword(caller, dataAt(ref)?.loginChangedAt ?? 0),
  };
}

/**
 * Runs a call whose every commit checks again that its caller's session exists, or that their password
 * has not been replaced. Either can change between the gate and the commit.
 */
export async function whileAdmitted<Result>(
  bank: Bank,
  caller: Caller,
  run: (bank: Bank) => Promise<Result>,
) {
  const recheck = recheckOf(bank, caller);
  try {
    return await run(recheck ? withHook(bank, writeGuard(recheck)) : bank);
  } catch (error) {
    if (!isRefusal(error, 'session_ended') || !('session' in caller)) throw error;
    throw await whySessionEnded(bank, caller.uid, caller.session.id);
  }
}
