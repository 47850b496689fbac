import { belowZeroAdvice } from '../../../domain/fees/notices';
import { lowBalanceWarningOn } from '../../../domain/fees/reminders';
import type { CurrentAccount } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { formatDate } from '../../../domain/time/format';
import { useToday } from '../../hooks/useBankTime';
import { Callout } from '../ui';

/** How much to pay in, when a fee has taken the balance below zero or is about to. */
export function Shortfall({ current: { account, nextFee } }: { current: CurrentAccount }) {
  const today = useToday();
  const { availablePence } = account;
  const isShort =
    nextFee && today >= lowBalanceWarningOn(nextFee.dueOn) && availablePence < nextFee.amountPence;
  const toCoverFee =
    isShort &&
    `Pay in ${formatPence(nextFee.amountPence - availablePence)} to cover the fee due on ${formatDate(nextFee.dueOn)}.`;

  if (availablePence < 0) {
    const text = [belowZeroAdvice(availablePence), toCoverFee].filter(Boolean).join('\n');
    return <Callout tone="red" icon="error-outline" title="You're below zero" text={text} />;
  }
  return toCoverFee ? (
    <Callout tone="amber" icon="schedule" title="Your balance is low" text={toCoverFee} />
  ) : null;
}
