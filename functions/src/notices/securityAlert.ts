import type { NoticeContent } from '../../../domain/notices/model';
import { DAY } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';
import { raiseNotice } from './raise';

interface SecurityAlert extends Omit<NoticeContent, 'topic'> {
  /** A number that the customer had until this commit. It gets the text too. */
  oldMobile?: string;
}

/** A warning is worth having even after a long SMS outage. */
const WORTH_SENDING_FOR = 7 * DAY;

/**
 * Tells a customer of a change to who can reach their account, by a notice and by a text that goes
 * at any hour. It adds what to do if the change was not theirs.
 */
export function raiseSecurityAlert(
  tx: Tx,
  bank: Bank,
  userId: string,
  { oldMobile, ...notice }: SecurityAlert,
): void {
  const body = `${notice.body} If this wasn't you, call our fraud line now.`;
  raiseNotice(tx, bank, userId, {
    ...notice,
    topic: 'account',
    body,
    text: {
      body: `${notice.title}. ${body}`,
      urgent: true,
      staleAt: bank.clock.now() + WORTH_SENDING_FOR,
    },
    copyTo: oldMobile,
  });
}
