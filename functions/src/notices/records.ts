import type { Notice } from '../../../domain/notices/model';
import type { Bank } from '../core/bank';
import { collectionAt } from '../core/documents';

export const noticesOf = (bank: Bank, userId: string) =>
  collectionAt<Notice>(bank, `users/${userId}/notices`);
