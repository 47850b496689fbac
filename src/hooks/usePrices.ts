import { useMemo } from 'react';
import { withHold } from '../../domain/fees/accountPrices';
import type { DatedFee } from '../../domain/fees/billing';
import { pricesOn, type PriceVersion } from '../../domain/fees/prices';
import { newcomerSteps } from '../../domain/fees/quote';
import type { IsoDate } from '../../domain/time/calendar';
import { useToday } from './useBankTime';
import { useOwnAccount } from './useHome';
import { type Reading, useRead } from './useRead';

export interface PriceList {
  versions: PriceVersion[];
  /** Today, or the day that the first version starts if the phone's idea of today is earlier. */
  today: IsoDate;
}

/** The version in force and any that are announced, as they apply to whoever is signed in. */
export function usePriceList(): Reading<PriceList> {
  const { data, ...reading } = useRead('getPriceList', {});
  const hold = useOwnAccount()?.priceHold;
  const today = useToday();
  const list = useMemo(() => {
    const start = data?.versions[0]?.effectiveFrom;
    if (!data || !start) return undefined;
    return { versions: withHold(data.versions, hold), today: today > start ? today : start };
  }, [data, hold, today]);
  return { ...reading, data: list };
}

/** Today's charges and limits. An announced change takes effect on its day, offline too. */
export function usePrices(): Reading<PriceVersion> {
  const { data, ...reading } = usePriceList();
  return { ...reading, data: data && pricesOn(data.versions, data.today) };
}

/** The monthly fee that this person will pay: on their own account, or on one opened today. */
export function usePriceSteps(): DatedFee[] | undefined {
  const list = usePriceList().data;
  const own = useOwnAccount()?.priceSteps;
  return own?.length ? own : list && newcomerSteps(list.versions, list.today, false);
}
