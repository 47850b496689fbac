import { useEffect, useState } from 'react';
import { taxYearOf } from '../../domain/time/taxYear';
import { READ_AHEAD_AFTER } from '../constants/timing';
import { useToday } from '../hooks/useBankTime';
import { useFeeHistory } from '../hooks/useFees';
import { useOwnAccount } from '../hooks/useHome';
import { usePriceList } from '../hooks/usePrices';
import { usePagedRead } from '../hooks/useRead';
import { useAppSelector } from '../store';
import { selectIsUnlocked } from '../store/sessionSlice';

function Charges({ accountId }: { accountId: string }) {
  useFeeHistory(accountId);
  useFeeHistory(accountId, taxYearOf(useToday()));
  return null;
}

function Copies() {
  const accountId = useOwnAccount()?.account.id;
  usePagedRead('listNotices', {});
  usePriceList();
  return accountId ? <Charges accountId={accountId} /> : null;
}

/** Keeps notices, prices and past charges in the cache, so that they open offline with no visit. */
export function OfflineCopies() {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const [hasWaited, setHasWaited] = useState(false);

  useEffect(() => {
    if (!isUnlocked) return undefined;
    const timer = setTimeout(() => setHasWaited(true), READ_AHEAD_AFTER);
    return () => {
      clearTimeout(timer);
      setHasWaited(false);
    };
  }, [isUnlocked]);

  return isUnlocked && hasWaited ? <Copies /> : null;
}
