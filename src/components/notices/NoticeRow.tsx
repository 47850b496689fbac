import type { Notice, Topic } from '../../../domain/notices/model';
import { openLink } from '../../navigation/links';
import { type Emblem, Row } from '../ui';

const EMBLEMS: Record<Topic, Emblem> = {
  account: { icon: 'verified-user', tone: 'blue' },
  applications: { icon: 'assignment', tone: 'orange' },
  fees: { icon: 'account-balance', tone: 'green' },
  payments: { icon: 'swap-horiz', tone: 'teal' },
  prices: { icon: 'campaign', tone: 'violet' },
};

export function NoticeRow({ notice, isNew }: { notice: Notice; isNew: boolean }) {
  const { topic, title, body, link } = notice;
  return (
    <Row
      crowded
      emblem={EMBLEMS[topic]}
      title={title}
      subtitle={body}
      status={isNew ? { label: 'New', tone: 'blue' } : undefined}
      onPress={link && (() => openLink(link))}
    />
  );
}
