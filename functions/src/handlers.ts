import type { Contract } from '../../domain/contract';
import { accountHandlers } from './accounts/handlers';
import type { Handlers } from './core/handler';
import { feeHandlers } from './fees/handlers';
import { signInHandlers } from './signIn/handlers';
import { transactionHandlers } from './transactions/handlers';

export const handlers: Handlers<Contract> = {
  ...accountHandlers,
  ...feeHandlers,
  ...signInHandlers,
  ...transactionHandlers,
};
