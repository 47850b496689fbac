import type { Payee, Payment } from '../../../domain/payments/model';
import type { CodeSent } from '../../../domain/signIn/calls';
import { GetPaidScreen } from '../../screens/payments/GetPaidScreen';
import { NewPayeeAbroadScreen } from '../../screens/payments/NewPayeeAbroadScreen';
import { NewPayeeScreen } from '../../screens/payments/NewPayeeScreen';
import { PayAbroadScreen } from '../../screens/payments/PayAbroadScreen';
import { PayAmountScreen } from '../../screens/payments/PayAmountScreen';
import { PayeeScreen } from '../../screens/payments/PayeeScreen';
import { PayeesScreen } from '../../screens/payments/PayeesScreen';
import { PaymentCodeScreen } from '../../screens/payments/PaymentCodeScreen';
import { PaymentScreen } from '../../screens/payments/PaymentScreen';
import { PayScreen } from '../../screens/payments/PayScreen';
import { ReviewPaymentScreen } from '../../screens/payments/ReviewPaymentScreen';
import type { RouteTable } from '../routeTable';

export type PaymentParams = {
  GetPaid: undefined;
  Payees: undefined;
  Payee: { payee: Payee };
  Pay: undefined;
  PayAbroad: undefined;
  NewPayee: undefined;
  NewPayeeAbroad: undefined;
  /** `again` is an earlier payment to fill the form from. */
  PayAmount: { accountId: string; payee: Payee; again?: Payment };
  ReviewPayment: { payment: Payment };
  PaymentCode: { payment: Payment; sent: CodeSent | null };
  Payment: { paymentId: string };
};

export const paymentRoutes: RouteTable<PaymentParams> = {
  GetPaid: { screen: GetPaidScreen, when: ['signedIn'] },
  Payees: { screen: PayeesScreen, when: ['signedIn'] },
  Payee: { screen: PayeeScreen, when: ['signedIn'] },
  Pay: { screen: PayScreen, when: ['signedIn'] },
  PayAbroad: { screen: PayAbroadScreen, when: ['signedIn'] },
  NewPayee: { screen: NewPayeeScreen, when: ['signedIn'] },
  NewPayeeAbroad: { screen: NewPayeeAbroadScreen, when: ['signedIn'] },
  PayAmount: { screen: PayAmountScreen, when: ['signedIn'] },
  ReviewPayment: { screen: ReviewPaymentScreen, when: ['signedIn'] },
  PaymentCode: { screen: PaymentCodeScreen, when: ['signedIn'] },
  Payment: { screen: PaymentScreen, when: ['signedIn'] },
};
