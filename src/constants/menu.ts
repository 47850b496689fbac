import type { Emblem } from '../components/ui';
import type { PlainRoute } from '../types/navigation';

export interface Destination extends Emblem {
  label: string;
  route: PlainRoute;
}

export const MORE_MENU: Record<string, Destination[]> = {
  'Your money': [
    { label: 'Transactions', route: 'Transactions', icon: 'receipt-long', tone: 'green' },
    { label: 'Fees', route: 'Fees', icon: 'event-repeat', tone: 'blue' },
    { label: 'Price list', route: 'PriceList', icon: 'list-alt', tone: 'teal' },
  ],
  'Keep in touch': [
    { label: 'Notices', route: 'Notices', icon: 'notifications', tone: 'violet' },
    { label: 'Find a branch', route: 'BranchFinder', icon: 'place', tone: 'orange' },
  ],
  Settings: [
    { label: 'Accessibility', route: 'Accessibility', icon: 'accessibility-new', tone: 'blue' },
  ],
};
