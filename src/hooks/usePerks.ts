import { isOnOffer, type Perk } from '../../domain/perks/model';
import { useCall } from './useAction';
import { useToday } from './useBankTime';
import { type Reading, useRead } from './useRead';

/** A cached list may hold offers that have ended since, so they are dropped here too. */
export function usePerks(): Reading<Perk[]> {
  const reading = useRead('listPerks', {});
  const today = useToday();
  return { ...reading, data: reading.data?.perks.filter(perk => isOnOffer(perk, today)) };
}

export const useRevealPerkCode = () => useCall('revealPerkCode');
