import { hasOpenAccount, type Home } from '../../domain/home/calls';
import type { Emblem } from '../components/ui';
import type { PlainRoute } from '../types/navigation';

export interface Destination extends Emblem {
  label: string;
  route: PlainRoute;
}

export const HOME_BUTTONS: Destination[] = [
  { label: 'Pay', route: 'Pay', icon: 'send', tone: 'green' },
  { label: 'Deposit cheque', route: 'DepositCheque', icon: 'photo-camera', tone: 'blue' },
  { label: 'Insights', route: 'Insights', icon: 'insights', tone: 'violet' },
  { label: 'More', route: 'More', icon: 'apps', tone: 'teal' },
];

export interface MenuGroup {
  title: string;
  /** Drawn as tiles, three across, so it needs three or six destinations. */
  tiled?: boolean;
  destinations: Destination[];
}

const MORE_MENU: MenuGroup[] = [
  {
    title: 'Your account',
    tiled: true,
    destinations: [
      { label: 'Fees', route: 'Fees', icon: 'event-repeat', tone: 'green' },
      { label: 'Statements', route: 'Statements', icon: 'description', tone: 'blue' },
      { label: 'Export', route: 'Export', icon: 'file-download', tone: 'teal' },
      { label: 'Payees', route: 'Payees', icon: 'people', tone: 'orange' },
      { label: 'Pay abroad', route: 'PayAbroad', icon: 'public', tone: 'violet' },
      { label: 'Cheques', route: 'Cheques', icon: 'photo-camera', tone: 'blue' },
    ],
  },
  {
    title: 'Your business',
    destinations: [
      { label: 'Insights', route: 'Insights', icon: 'insights', tone: 'violet' },
      { label: 'Carbon', route: 'Carbon', icon: 'eco', tone: 'teal' },
      { label: 'Savings and loan', route: 'Products', icon: 'savings', tone: 'green' },
      { label: 'Perks', route: 'Perks', icon: 'redeem', tone: 'orange' },
    ],
  },
  {
    title: 'Settings',
    destinations: [
      { label: 'Profile', route: 'Profile', icon: 'person', tone: 'grey' },
      { label: 'Security', route: 'Security', icon: 'lock', tone: 'grey' },
      { label: 'Notifications', route: 'Notifications', icon: 'edit-notifications', tone: 'grey' },
      { label: 'Accessibility', route: 'Accessibility', icon: 'accessibility-new', tone: 'grey' },
      { label: 'Terms and privacy', route: 'Terms', icon: 'policy', tone: 'grey' },
      { label: 'Close your account', route: 'CloseAccount', icon: 'logout', tone: 'grey' },
    ],
  },
  {
    title: 'Keep in touch',
    destinations: [
      { label: 'Notices', route: 'Notices', icon: 'notifications', tone: 'violet' },
      { label: 'Find a branch', route: 'BranchFinder', icon: 'place', tone: 'orange' },
    ],
  },
];

const NEED_CURRENT_ACCOUNT: PlainRoute[] = [
  'Payees',
  'PayAbroad',
  'Cheques',
  'Insights',
  'Carbon',
  'Perks',
  'Fees',
];

const NEED_OPEN_ACCOUNT: PlainRoute[] = ['Payees', 'PayAbroad', 'Cheques', 'Perks'];

function isOffered(route: PlainRoute, home: Home | undefined): boolean {
  const own = [home?.current, home?.savings].flatMap(each => each?.account ?? []);
  if (route === 'CloseAccount') return own.some(({ status }) => status !== 'closed');
  if (!home?.current) return !NEED_CURRENT_ACCOUNT.includes(route);
  return hasOpenAccount(home) || !NEED_OPEN_ACCOUNT.includes(route);
}

export const moreMenu = (home: Home | undefined) =>
  MORE_MENU.map(group => ({
    ...group,
    destinations: group.destinations.filter(({ route }) => isOffered(route, home)),
  })).filter(({ destinations }) => destinations.length > 0);
