import type { Category } from '../../domain/transactions/categories';
import type { Emblem } from '../components/ui';

/** Each category of spending has a colour to itself, as the colours are the key to Insights' ring. */
export const CATEGORY_LOOKS: Record<Category, Emblem & { label: string }> = {
  sales: { label: 'Sales', icon: 'trending-up', tone: 'green' },
  supplies: { label: 'Supplies', icon: 'inventory-2', tone: 'orange' },
  travel: { label: 'Travel', icon: 'train', tone: 'blue' },
  utilities: { label: 'Utilities', icon: 'bolt', tone: 'teal' },
  payroll: { label: 'Payroll', icon: 'groups', tone: 'violet' },
  fees: { label: 'Fees', icon: 'account-balance', tone: 'grey' },
  tax: { label: 'Tax', icon: 'gavel', tone: 'red' },
  transfers: { label: 'Transfers', icon: 'swap-horiz', tone: 'green' },
  other: { label: 'Other', icon: 'category', tone: 'amber' },
};
