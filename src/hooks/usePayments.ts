import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { PaymentKind } from '../../domain/payments/model';
import { confirmByBiometrics, confirmPayment, selectOwnAttempts } from '../services/paymentService';
import { useAppDispatch, useAppSelector } from '../store';
import { attemptForgotten } from '../store/paymentSlice';
import { useAction, useCall } from './useAction';
import { usePagedRead, useRead } from './useRead';

export const usePayees = (kind: PaymentKind) => usePagedRead('listPayees', { kind });
export const useDestinations = () => useRead('listDestinations', {}, { transient: true });
export const useAddPayee = () => useCall('addPayee', ['payments']);
export const useAddInternationalPayee = () => useCall('addInternationalPayee', ['payments']);
export const useReviewPayment = () => useCall('reviewPayment');
export const useQuoteInternational = () => useCall('quoteInternational');
export const useRequestPaymentCode = () => useCall('requestPaymentCode');
export const useConfirmPayment = () => useAction(confirmPayment);
export const useConfirmByBiometrics = () => useAction(confirmByBiometrics);
export const useAttempts = () => useAppSelector(selectOwnAttempts, shallowEqual);

/** A payment's receipt. Once that shows how an attempt ended, Home no longer needs to. */
export function useReceipt(paymentId: string) {
  const dispatch = useAppDispatch();
  const attempts = useAttempts().filter(attempt => attempt.paymentId === paymentId);
  const isChecking = attempts.some(({ stage }) => stage === 'sending' || stage === 'checking');
  const reading = useRead('getPayment', { paymentId }, { enabled: !isChecking });
  const seen = !isChecking && reading.data ? attempts[0] : undefined;

  useEffect(() => {
    if (seen) dispatch(attemptForgotten(seen));
  }, [dispatch, seen]);

  return { isChecking, reading };
}

/** Swaps the payment's steps for its receipt, so that Back can't lead to paying again. */
export function useShowReceipt(paymentId: string) {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({
        routes: [
          { name: 'Home', key: routes.find(({ name }) => name === 'Home')?.key },
          { name: 'Payment', params: { paymentId } },
        ],
      }),
    );
}
