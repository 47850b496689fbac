import { deskStatus, formatReplyTime } from '../../../domain/support/desk';
import { countOf } from '../../../domain/text/words';
import { useNow } from '../../hooks/useBankTime';
import { useDesk, useThread, useUnreadReplies } from '../../hooks/useSupport';
import { Card, StatusPill, Text } from '../ui';
import { MessageUsButton } from './MessageUsButton';
import { UnsentMessages } from './UnsentMessages';

/** The top of Help: whether support is open, any reply that is waiting, and the way to the thread. */
export function MessagesCard() {
  const desk = useDesk().data;
  const thread = useThread().data;
  const unread = useUnreadReplies();
  const now = useNow();
  const status = desk && deskStatus(desk, now);
  const reply =
    unread > 0 ? thread?.messages.find(({ seq }) => seq === thread.unreadSeqs.at(-1)) : undefined;
  const replyMs = desk?.typicalReplyMs ?? null;
  const pace =
    replyMs !== null && status?.open
      ? `Recent replies took ${formatReplyTime(replyMs)}`
      : "Write at any time, and we'll answer while we're open";
  return (
    <Card>
      {status && <StatusPill label={status.label} tone={status.open ? 'green' : 'amber'} />}
      <Text role="heading" variant="heading">
        {unread > 0 ? `${reply?.agentName ?? 'We'} replied` : 'Talk to a person'}
      </Text>
      <Text variant="small" color="secondary" numberOfLines={reply && 2}>
        {reply?.body ?? pace}
      </Text>
      <UnsentMessages />
      <MessageUsButton label={unread > 0 ? `Read ${countOf(unread, 'new message')}` : undefined} />
    </Card>
  );
}
