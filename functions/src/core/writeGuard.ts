import noop from 'lodash-es/noop';
import type { TransactionHook } from './bank';
import { type CombinedRead, readAll, type Tx, withNextRead } from './documents';

/**
 * A hook that reads `source` as part of a transaction's first read, so that it costs no round trip.
 * A transaction that writes commits only once that is read, and `beforeCommit` has had its value.
 */
export const writeGuard =
  <Value>(
    source: CombinedRead<Value>,
    beforeCommit: (tx: Tx, value: Value) => unknown = noop,
  ): TransactionHook =>
  tx => {
    const value = withNextRead(tx, source);
    // Node would report a failure as unhandled if it came before `beforeCommit` awaits it.
    value.catch(noop);
    let hasWritten = false;
    return {
      beforeFirstWrite() {
        hasWritten = true;
        // The work may have read nothing, and no read can start after a write.
        readAll(tx, {}).catch(noop);
      },
      beforeCommit: async () => hasWritten && beforeCommit(tx, await value),
    };
  };
