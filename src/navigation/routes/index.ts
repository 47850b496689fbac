import type { RouteTable } from '../routeTable';
import { type AccountParams, accountRoutes } from './accountRoutes';
import { type BranchParams, branchRoutes } from './branchRoutes';
import { type FeeParams, feeRoutes } from './feeRoutes';
import { type SettingsParams, settingsRoutes } from './settingsRoutes';
import { type SignInParams, signInRoutes } from './signInRoutes';
import { type SupportParams, supportRoutes } from './supportRoutes';
import { type TransactionParams, transactionRoutes } from './transactionRoutes';

export type RouteParams = AccountParams &
  BranchParams &
  SupportParams &
  FeeParams &
  SettingsParams &
  SignInParams &
  TransactionParams;

export const routes: RouteTable<RouteParams> = {
  ...accountRoutes,
  ...feeRoutes,
  ...supportRoutes,
  ...branchRoutes,
  ...settingsRoutes,
  ...signInRoutes,
  ...transactionRoutes,
};
