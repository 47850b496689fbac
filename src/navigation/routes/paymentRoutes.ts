import type { Payee, Payment } from '../../../domain/payments/model';
import type { CodeSent } from '../../../domain/signIn/calls';
import { NewPayeeAbroadScreen } from '../../screens/payments/NewPayeeAbroadScreen';
import { NewPayeeScreen } from '../../screens/payments/NewPayeeScreen';
import { PayAbroadScreen } from '../../screens/payments/PayAbroadScreen';
import { PayAmountScreen } from '../../screens/payments/PayAmountScreen';
import { PaymentCodeScreen } from '../../screens/payments/PaymentCodeScreen';
import { PaymentScreen } from '../../screens/payments/PaymentScreen';
import { PayScreen } from '../../screens/payments/PayScreen';
import { ReviewPaymentScreen } from '../../screens/payments/ReviewPaymentScreen';
import type { RouteTable } from '../routeTable';

export type PaymentParams = {
  Pay: undefined;
  PayAbroad: undefined;
  NewPayee: undefined;
  NewPayeeAbroad: undefined;
  /** `again` is a payment that wasn't sent, to fill the form from. */
  PayAmount: { accountId: string; payee: Payee; again?: Payment };
  ReviewPayment: { payment: Payment };
  PaymentCode: { payment: Payment; sent: CodeSent };
  Payment: { paymentId: string };
};

export const paymentRoutes: RouteTable<PaymentParams> = {
  Pay: { screen: PayScreen, when: ['signedIn'] },
  PayAbroad: { screen: PayAbroadScreen, when: ['signedIn'] },
  NewPayee: { screen: NewPayeeScreen, when: ['signedIn'] },
  NewPayeeAbroad: { screen: NewPayeeAbroadScreen, when: ['signedIn'] },
  PayAmount: { screen: PayAmountScreen, when: ['signedIn'] },
  ReviewPayment: { screen: ReviewPaymentScreen, when: ['signedIn'] },
  PaymentCode: { screen: PaymentCodeScreen, when: ['signedIn'] },
  Payment: { screen: PaymentScreen, when: ['signedIn'] },
};
