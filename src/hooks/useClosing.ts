import { useCall } from './useAction';
import { useRead } from './useRead';

export const useClosing = (accountId: string) => useRead('getClosing', { accountId });

export const useCancelClosing = () => useCall('cancelClosing', ['account', 'charges']);
