import { closeByLine, type Leaving } from '../../domain/fees/leaving';
import { useCall } from './useAction';
import { useToday } from './useBankTime';
import { useOwnAccount } from './useHome';
import { useRead } from './useRead';

export const useClosing = (accountId: string) => useRead('getClosing', { accountId });

export const useCancelClosing = () => useCall('cancelClosing', ['account', 'charges']);

const NO_FEES: Leaving = { closeBy: null, isPaying: false };

/** "Close by 31 Mar 2027 and you pay no monthly fee", or whatever is true of this account. */
export function useCloseByLine(accountId?: string): string {
  const current = useOwnAccount();
  const leaving = current && current.account.id === accountId ? current.leaving : NO_FEES;
  return closeByLine(leaving, useToday());
}
