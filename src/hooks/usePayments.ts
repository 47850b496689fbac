import { useNavigation } from '@react-navigation/native';
import type { Payment, PaymentKind } from '../../domain/payments/model';
import type { Proof } from '../../domain/signIn/calls';
import { openScreens, replaceScreens } from '../navigation/replaceScreens';
import { sendInstruction } from '../services/instructionService';
import { removePayee, signPayment } from '../services/paymentService';
import { instructionDismissed, isInDoubt } from '../store/instructionSlice';
import { useAction, useCall } from './useAction';
import { useDismissWhenSeen, useInstructions } from './useInstructions';
import { usePagedRead, useRead } from './useRead';

export const usePayees = (kind: PaymentKind | undefined, search: string) =>
  usePagedRead(
    'listPayees',
    { ...(kind && { kind }), ...(search && { search }) },
    { transient: search !== '' },
  );
export const usePayee = (payeeId: string) => useRead('getPayee', { payeeId }, { transient: true });
export const useRenamePayee = () => useCall('renamePayee', ['payments']);
export const useRemovePayee = () => useAction(removePayee, ['payments']);
export const useDestinations = () => useRead('listDestinations', {}, { transient: true });
export const useAddPayee = () => useCall('addPayee', ['payments']);
export const useAddInternationalPayee = () => useCall('addInternationalPayee', ['payments']);
export const useReviewPayment = () => useCall('reviewPayment');
export const useQuoteInternational = () => useCall('quoteInternational');
export const useRequestPaymentCode = () => useCall('requestPaymentCode');

export const useIsSendingPayment = () =>
  useInstructions().some(({ kind, status }) => kind === 'payment' && status === 'sending');

/**
 * Confirms by a code, or by biometrics when given null. The receipt then takes the place of the
 * payment's steps, so that Back can't lead to paying again. A customer who has left those steps
 * meanwhile stays where they are, and finds the outcome on Home.
 */
export function useConfirmPayment(payment: Payment) {
  const navigation = useNavigation();
  return useAction(async (runtime, code: string | null) => {
    const steps = openScreens().filter(({ name }) => name !== 'Home');
    const isStep = ({ key }: { key: string }) => steps.some(step => step.key === key);
    const proof: Proof | null = code ? { by: 'code', code } : await signPayment(runtime, payment);
    if (!proof) return;

    const key = runtime.device.newUuid();
    try {
      await sendInstruction(runtime, 'payment', { payment, proof }, key);
    } catch (error) {
      if (navigation.isFocused()) runtime.store.dispatch(instructionDismissed(key));
      throw error;
    }
    if (openScreens().some(screen => screen.name === 'PayAmount' && isStep(screen)))
      replaceScreens(isStep, ['Payment', { paymentId: payment.id }]);
  });
}

/** A payment's receipt, which waits while its confirmation is in doubt. */
export function useReceipt(paymentId: string) {
  const tries = useInstructions().filter(({ kind, id }) => kind === 'payment' && id === paymentId);
  const isChecking = tries.some(isInDoubt);
  const reading = useRead('getPayment', { paymentId }, { enabled: !isChecking });
  useDismissWhenSeen(!isChecking && reading.data ? tries[0]?.key : undefined);
  return { isChecking, reading };
}
