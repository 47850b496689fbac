import type { PaymentStop } from '../../domain/accounts/stop';
import { liftStop, reportLostPhone, stopPayments } from '../services/stopService';
import { useAppSelector } from '../store';
import { selectIsUnlocked } from '../store/sessionSlice';
import { useAction } from './useAction';
import { useHome } from './useHome';

/** The customer's stop. Like the rest of Home, it is hidden while the app is locked. */
export function usePaymentStop(): PaymentStop | null {
  const stop = useHome().data?.paymentStop;
  return (useAppSelector(selectIsUnlocked) && stop) || null;
}

export const useStopPayments = () => useAction(stopPayments, ['account']);

export const useLiftStop = () => useAction(liftStop, ['account']);

export const useReportLostPhone = () => useAction(reportLostPhone);
