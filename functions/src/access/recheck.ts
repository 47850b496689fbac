import noop from 'lodash-es/noop';
import { isRefusal } from '../../../domain/core/refusal';
import type { Bank, TransactionHook } from '../core/bank';
import { checkWithNextRead, type CombinedRead, readAll } from '../core/documents';
import { withHook } from '../core/transact';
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

/** Makes the check as part of a transaction's first read, so that it costs no round trip. */
const checkWithFirstRead =
  (check: CombinedRead<void>): TransactionHook =>
  tx => {
    checkWithNextRead(tx, check);
    let checked: Promise<unknown> | undefined;
    return {
      // Work that has read nothing has not made the check, and no read can start after a write.
      beforeFirstWrite() {
        checked = readAll(tx, {});
        // Node would report a failure as unhandled if it came before `beforeCommit` awaits it.
        checked.catch(noop);
      },
      beforeCommit: () => checked,
    };
  };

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
    return await run(recheck ? withHook(bank, checkWithFirstRead(recheck)) : bank);
  } catch (error) {
    if (!isRefusal(error, 'session_ended') || !('session' in caller)) throw error;
    throw await whySessionEnded(bank, caller.uid, caller.session.id);
  }
}
