import type { Payee } from '../../../domain/payments/model';
import { CloseAccountScreen } from '../../screens/closing/CloseAccountScreen';
import { ReviewClosingScreen } from '../../screens/closing/ReviewClosingScreen';
import type { RouteTable } from '../routeTable';

export type ClosingParams = {
  /** With no account named, it is the current account while that is open, and then savings. */
  CloseAccount: { accountId: string } | undefined;
  ReviewClosing: { accountId: string; payee: Payee | null };
};

export const closingRoutes: RouteTable<ClosingParams> = {
  CloseAccount: { screen: CloseAccountScreen, when: ['signedIn'] },
  ReviewClosing: { screen: ReviewClosingScreen, when: ['signedIn'] },
};
