import { cutText } from '../../../domain/text/characters';
import { cleanText } from '../../../domain/text/clean';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { collectionAt } from '../core/documents';

interface AuditRecord {
  agentId: string;
  call: string;
  /** The call's input as JSON, with any very long text cut short. */
  input: string;
  at: Instant;
}

const LONGEST_TEXT = 4000;

export const auditRecords = (bank: Bank) => collectionAt<AuditRecord>(bank, 'audit');

const shortened = (_key: string, value: unknown) =>
  typeof value === 'string' ? cleanText(cutText(value, LONGEST_TEXT)) : value;

/** Runs an agent's call. Its record lands in the same commit as its change, or after its read. */
export async function audited<Result>(
  bank: Bank,
  { agentId, call, input }: { agentId: string; call: string; input: unknown },
  run: (bank: Bank) => Promise<Result>,
): Promise<Result> {
  const ref = auditRecords(bank).doc();
  const record = { agentId, call, input: JSON.stringify(input, shortened), at: bank.clock.now() };
  const result = await run({ ...bank, inEveryCommit: tx => tx.set(ref, record) });
  await ref.set(record);
  return result;
}
