import type { Answers } from '../../../domain/applications/answers';
import { LoanScreen } from '../../screens/products/LoanScreen';
import { MoveSavingsScreen } from '../../screens/products/MoveSavingsScreen';
import { NominateAccountScreen } from '../../screens/products/NominateAccountScreen';
import { ProductsScreen } from '../../screens/products/ProductsScreen';
import { SavingsScreen } from '../../screens/products/SavingsScreen';
import type { RouteTable } from '../routeTable';

export type ProductParams = {
  /** With what was typed on the eligibility screen. */
  Products: { answers?: Answers } | undefined;
  Savings: undefined;
  MoveSavings: undefined;
  NominateAccount: { accountId: string };
  Loan: { loanId: string };
};

export const productRoutes: RouteTable<ProductParams> = {
  Products: { screen: ProductsScreen, when: ['signedOut', 'signedIn'] },
  Savings: { screen: SavingsScreen, when: ['signedIn'] },
  MoveSavings: { screen: MoveSavingsScreen, when: ['signedIn'] },
  NominateAccount: { screen: NominateAccountScreen, when: ['signedIn'] },
  Loan: { screen: LoanScreen, when: ['signedIn'] },
};
