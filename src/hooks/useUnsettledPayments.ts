import { useEffect } from 'react';
import { settleAttempts } from '../services/paymentService';
import { useAppSelector } from '../store';
import { selectUserId } from '../store/sessionSlice';
import { useRuntime } from './useRuntime';

export function useUnsettledPayments(): void {
  const runtime = useRuntime();
  const userId = useAppSelector(selectUserId);
  useEffect(() => (userId ? settleAttempts(runtime) : undefined), [runtime, userId]);
}
