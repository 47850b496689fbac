import { payInAdvice, shortfallOf } from '../../../domain/fees/shortfall';
import type { CurrentAccount } from '../../../domain/home/calls';
import { useToday } from '../../hooks/useBankTime';
import { Callout } from '../ui';

const BELOW_ZERO = { tone: 'red', icon: 'error-outline', title: "You're below zero" } as const;
const LOW = { tone: 'amber', icon: 'schedule', title: 'Your balance is low' } as const;

/** How much to pay in, when a fee has taken the balance below zero or is about to. */
export function Shortfall({ current: { account, nextFee } }: { current: CurrentAccount }) {
  const shortfall = shortfallOf(account.availablePence, nextFee, useToday());
  if (!shortfall) return null;
  return <Callout {...(shortfall.isBelowZero ? BELOW_ZERO : LOW)} text={payInAdvice(shortfall)} />;
}
