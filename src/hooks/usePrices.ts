import { pricesOn, type PriceVersion } from '../../domain/fees/prices';
import { useToday } from './useBankTime';
import { type Reading, useRead } from './useRead';

/** The version in force and any that are announced. */
export const usePriceList = () => useRead('getPriceList', {});

/** Today's charges and limits. An announced change takes effect on its day, offline too. */
export function usePrices(): Reading<PriceVersion> {
  const { data, ...reading } = usePriceList();
  const today = useToday();
  const first = data?.versions[0];
  const isLater = data && first && today > first.effectiveFrom;
  return { ...reading, data: isLater ? pricesOn(data.versions, today) : first };
}
