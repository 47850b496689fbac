import type { RouteTable } from '../routeTable';
import { type AccountParams, accountRoutes } from './accountRoutes';
import { type SettingsParams, settingsRoutes } from './settingsRoutes';
import { type SignInParams, signInRoutes } from './signInRoutes';
import { type TransactionParams, transactionRoutes } from './transactionRoutes';

export type RouteParams = AccountParams & SettingsParams & SignInParams & TransactionParams;

export const routes: RouteTable<RouteParams> = {
  ...accountRoutes,
  ...settingsRoutes,
  ...signInRoutes,
  ...transactionRoutes,
};
