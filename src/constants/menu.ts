import type { Emblem } from '../components/ui';
import type { PlainRoute } from '../types/navigation';

export interface Destination extends Emblem {
  label: string;
  route: PlainRoute;
}

const MORE_MENU: Record<string, Destination[]> = {
  'Your money': [
    { label: 'Pay in the UK', route: 'Pay', icon: 'send', tone: 'green' },
    { label: 'Pay abroad', route: 'PayAbroad', icon: 'public', tone: 'violet' },
    { label: 'Cheques', route: 'Cheques', icon: 'photo-camera', tone: 'blue' },
    { label: 'Insights', route: 'Insights', icon: 'insights', tone: 'violet' },
    { label: 'Carbon', route: 'Carbon', icon: 'eco', tone: 'teal' },
    { label: 'Savings and loan', route: 'Products', icon: 'savings', tone: 'green' },
    { label: 'Perks', route: 'Perks', icon: 'redeem', tone: 'orange' },
  ],
  'Keep in touch': [
    { label: 'Notices', route: 'Notices', icon: 'notifications', tone: 'violet' },
    { label: 'Find a branch', route: 'BranchFinder', icon: 'place', tone: 'orange' },
  ],
  Settings: [
    { label: 'Statements', route: 'Statements', icon: 'description', tone: 'blue' },
    { label: 'Fees', route: 'Fees', icon: 'event-repeat', tone: 'green' },
    { label: 'Price list', route: 'PriceList', icon: 'list-alt', tone: 'teal' },
    { label: 'Profile', route: 'Profile', icon: 'person', tone: 'orange' },
    { label: 'Devices', route: 'Devices', icon: 'devices', tone: 'violet' },
    { label: 'Biometrics', route: 'Biometrics', icon: 'fingerprint', tone: 'green' },
    { label: 'Notifications', route: 'Notifications', icon: 'edit-notifications', tone: 'amber' },
    { label: 'Accessibility', route: 'Accessibility', icon: 'accessibility-new', tone: 'blue' },
  ],
};

const NEED_CURRENT_ACCOUNT: PlainRoute[] = [
  'Pay',
  'PayAbroad',
  'Cheques',
  'Insights',
  'Carbon',
  'Perks',
  'Fees',
];

export const moreMenu = (hasCurrentAccount: boolean) =>
  Object.entries(MORE_MENU)
    .map(([title, all]) => ({
      title,
      destinations: all.filter(
        ({ route }) => hasCurrentAccount || !NEED_CURRENT_ACCOUNT.includes(route),
      ),
    }))
    .filter(({ destinations }) => destinations.length > 0);
