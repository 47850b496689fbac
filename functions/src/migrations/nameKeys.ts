// 1.0.0 stored nothing that a name could be searched by.
import { nameKeysOf } from '../../../domain/people/nameKeys';
import type { BusinessRecord, UserRecord } from '../people/records';
import type { Migration } from './migration';

export const addUserNameKeys: Migration<UserRecord> = {
  id: 'addUserNameKeys',
  collection: 'users',
  needsUpgrade: user => !user.nameKeys,
  upgrade: (tx, ref, { fullName }) => tx.update(ref, { nameKeys: nameKeysOf(fullName) }),
};

export const addBusinessNameKeys: Migration<BusinessRecord> = {
  id: 'addBusinessNameKeys',
  collection: 'businesses',
  needsUpgrade: business => !business.nameKeys,
  upgrade: (tx, ref, { name }) => tx.update(ref, { nameKeys: nameKeysOf(name) }),
};
