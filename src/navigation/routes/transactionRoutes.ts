import { TransactionScreen } from '../../screens/transactions/TransactionScreen';
import { TransactionsScreen } from '../../screens/transactions/TransactionsScreen';
import type { RouteTable } from '../routeTable';

export type TransactionParams = {
  Transactions: undefined;
  Transaction: { transactionId: string };
};

export const transactionRoutes: RouteTable<TransactionParams> = {
  Transactions: { screen: TransactionsScreen, when: ['signedIn'], isTab: true },
  Transaction: { screen: TransactionScreen, when: ['signedIn'] },
};
