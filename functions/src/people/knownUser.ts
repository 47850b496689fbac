import { notFound } from '../../../domain/core/refusal';
import type { Bank } from '../core/bank';
import { type CombinedRead, readAll, type Tx } from '../core/documents';
import { type UserRecord, users } from './records';

/** For `readAll`: a user, or a refusal if there is none with this id. */
export function knownUser(bank: Bank, userId: string): CombinedRead<UserRecord> {
  const ref = users(bank).doc(userId);
  return {
    refs: [ref],
    build(dataAt) {
      const user = dataAt(ref);
      if (!user) throw notFound('customer');
      return user;
    },
  };
}

export const readUser = async (reader: Tx | Bank['db'], bank: Bank, userId: string) =>
  (await readAll(reader, { user: knownUser(bank, userId) })).user;
