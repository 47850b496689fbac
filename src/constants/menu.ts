import type { Emblem } from '../components/ui';
import type { PlainRoute } from '../types/navigation';

export interface Destination extends Emblem {
  label: string;
  route: PlainRoute;
}

export const MORE_MENU: Record<string, Destination[]> = {
  'Your money': [
    { label: 'Transactions', route: 'Transactions', icon: 'receipt-long', tone: 'green' },
  ],
  Settings: [
    { label: 'Accessibility', route: 'Accessibility', icon: 'accessibility-new', tone: 'blue' },
  ],
};
