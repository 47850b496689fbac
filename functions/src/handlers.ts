import type { Contract } from '../../domain/contract';
import { accountHandlers } from './accounts/handlers';
import { branchHandlers } from './branches/handlers';
import type { Handlers } from './core/handler';
import { feeHandlers } from './fees/handlers';
import { noticeHandlers } from './notices/handlers';
import { signInHandlers } from './signIn/handlers';
import { supportHandlers } from './support/handlers';
import { transactionHandlers } from './transactions/handlers';

export const handlers: Handlers<Contract> = {
  ...accountHandlers,
  ...feeHandlers,
  ...noticeHandlers,
  ...supportHandlers,
  ...branchHandlers,
  ...signInHandlers,
  ...transactionHandlers,
};
