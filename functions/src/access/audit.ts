import { isRefusal, type RefusalCode } from '../../../domain/core/refusal';
import { cutText } from '../../../domain/text/characters';
import { cleanText } from '../../../domain/text/clean';
import type { Instant } from '../../../domain/time/clock';
import type { Bank, TransactionHook } from '../core/bank';
import { collectionAt } from '../core/documents';
import { withHook } from '../core/transact';

interface AuditRecord {
  agentId: string;
  call: string;
  /** The call's input as JSON, with any very long text cut short. It is "null" if it was invalid. */
  input: string;
  /** The second agent, for a call that waited for one. */
  approvedBy?: string;
  /** Why the call got no answer. `error` means that it broke. */
  refusal?: RefusalCode | 'error';
  at: Instant;
}

const LONGEST_TEXT = 4000;

export const auditRecords = (bank: Bank) => collectionAt<AuditRecord>(bank, 'audit');

const shortened = (_key: string, value: unknown) =>
  typeof value === 'string' ? cleanText(cutText(value, LONGEST_TEXT)) : value;

/** Runs an agent's call. Its record lands in the same commit as its change, or else afterwards. */
export async function audited<Result>(
  bank: Bank,
  { input, ...made }: Pick<AuditRecord, 'agentId' | 'call' | 'approvedBy'> & { input: unknown },
  run: (bank: Bank) => Promise<Result>,
): Promise<Result> {
  const ref = auditRecords(bank).doc();
  const record: AuditRecord = {
    ...made,
    input: JSON.stringify(input, shortened),
    at: bank.clock.now(),
  };
  const progress = { isSaved: false };
  const withEachCommit: TransactionHook = tx => ({
    beforeCommit: () => tx.set(ref, record),
    afterCommit: () => (progress.isSaved = true),
  });
  const result = await run(withHook(bank, withEachCommit)).catch(async (error: unknown) => {
    await ref.set({ ...record, refusal: isRefusal(error) ? error.code : 'error' });
    throw error;
  });
  if (!progress.isSaved) await ref.set(record);
  return result;
}
