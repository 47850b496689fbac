import { PerkScreen } from '../../screens/perks/PerkScreen';
import { PerksScreen } from '../../screens/perks/PerksScreen';
import type { RouteTable } from '../routeTable';

export type PerkParams = {
  Perks: undefined;
  Perk: { perkId: string };
};

export const perkRoutes: RouteTable<PerkParams> = {
  Perks: { screen: PerksScreen, when: ['signedIn'] },
  Perk: { screen: PerkScreen, when: ['signedIn'] },
};
