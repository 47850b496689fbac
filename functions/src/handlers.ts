import type { Contract } from '../../domain/contract';
import type { Handlers } from './access/handler';
import { accountStatusHandlers } from './accountStatus/handlers';
import { applicationHandlers } from './applications/handlers';
import { branchHandlers } from './branches/handlers';
import { chequeHandlers } from './cheques/handlers';
import { feeHandlers } from './fees/handlers';
import { homeHandlers } from './home/handlers';
import { insightHandlers } from './insights/handlers';
import { instructionHandlers } from './instructions/handlers';
import { loanHandlers } from './loans/handlers';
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
  ...accountStatusHandlers,
  ...applicationHandlers,
  ...branchHandlers,
  ...chequeHandlers,
  ...feeHandlers,
  ...homeHandlers,
  ...insightHandlers,
  ...instructionHandlers,
  ...loanHandlers,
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
