import type { Contract } from '../../domain/contract';
import { accountHandlers } from './accounts/handlers';
import { applicationHandlers } from './applications/handlers';
import { branchHandlers } from './branches/handlers';
import { chequeHandlers } from './cheques/handlers';
import type { Handlers } from './core/handler';
import { feeHandlers } from './fees/handlers';
import { insightHandlers } from './insights/handlers';
import { noticeHandlers } from './notices/handlers';
import { paymentHandlers } from './payments/handlers';
import { perkHandlers } from './perks/handlers';
import { productHandlers } from './products/handlers';
import { settingsHandlers } from './settings/handlers';
import { signInHandlers } from './signIn/handlers';
import { statementHandlers } from './statements/handlers';
import { supportHandlers } from './support/handlers';
import { transactionHandlers } from './transactions/handlers';

export const handlers: Handlers<Contract> = {
  ...accountHandlers,
  ...applicationHandlers,
  ...branchHandlers,
  ...chequeHandlers,
  ...feeHandlers,
  ...insightHandlers,
  ...noticeHandlers,
  ...paymentHandlers,
  ...perkHandlers,
  ...productHandlers,
  ...settingsHandlers,
  ...signInHandlers,
  ...statementHandlers,
  ...supportHandlers,
  ...transactionHandlers,
};
