import type { RouteTable } from '../routeTable';
import { type AccountParams, accountRoutes } from './accountRoutes';
import { type ApplicationParams, applicationRoutes } from './applicationRoutes';
import { type BranchParams, branchRoutes } from './branchRoutes';
import { type CaseParams, caseRoutes } from './caseRoutes';
import { type ChequeParams, chequeRoutes } from './chequeRoutes';
import { type ClosingParams, closingRoutes } from './closingRoutes';
import { type FeeParams, feeRoutes } from './feeRoutes';
import { type InsightParams, insightRoutes } from './insightRoutes';
import { type PaymentParams, paymentRoutes } from './paymentRoutes';
import { type PerkParams, perkRoutes } from './perkRoutes';
import { type ProductParams, productRoutes } from './productRoutes';
import { type SettingsParams, settingsRoutes } from './settingsRoutes';
import { type SignInParams, signInRoutes } from './signInRoutes';
import { type StatementParams, statementRoutes } from './statementRoutes';
import { type SupportParams, supportRoutes } from './supportRoutes';
import { type TransactionParams, transactionRoutes } from './transactionRoutes';

export type RouteParams = AccountParams &
  ApplicationParams &
  BranchParams &
  CaseParams &
  ChequeParams &
  ClosingParams &
  FeeParams &
  InsightParams &
  PaymentParams &
  PerkParams &
  ProductParams &
  SettingsParams &
  SignInParams &
  StatementParams &
  SupportParams &
  TransactionParams;

export const routes: RouteTable<RouteParams> = {
  ...accountRoutes,
  ...applicationRoutes,
  ...branchRoutes,
  ...caseRoutes,
  ...chequeRoutes,
  ...closingRoutes,
  ...feeRoutes,
  ...insightRoutes,
  ...paymentRoutes,
  ...perkRoutes,
  ...productRoutes,
  ...settingsRoutes,
  ...signInRoutes,
  ...statementRoutes,
  ...supportRoutes,
  ...transactionRoutes,
};
