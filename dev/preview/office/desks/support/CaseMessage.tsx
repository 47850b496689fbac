import { useState } from 'react';
import type { Subject, SupportMessage } from '../../../../../domain/support/messages';
import { formatMoment } from '../../../../../domain/time/format';
import { useAgentRead } from '../../server';
import { StoredPhoto } from '../../StoredPhoto';

function SubjectDetails({ userId, about: { kind, id } }: { userId: string; about: Subject }) {
  const { data, error } = useAgentRead('getSupportSubject', { userId, about: { kind, id } });
  if (error) return <p role="alert">{error.message}</p>;
  return Object.entries(data?.details ?? {}).map(([label, value]) => (
    <small key={label}>
      {label}: {value}
    </small>
  ));
}

export function CaseMessage({ message, isUnread }: { message: SupportMessage; isUnread: boolean }) {
  const { userId, seq, fromAgent, agentName, body, about, photoKey, sentAt } = message;
  const [isCardOpen, setIsCardOpen] = useState(false);
  return (
    <div style={{ marginLeft: fromAgent ? 24 : 0 }}>
      <small>
        {seq}. {fromAgent ? (agentName ?? 'Automatic') : 'Customer'}, {formatMoment(sentAt)}
        {isUnread && ', unread'}
      </small>
      {about && (
        <details onToggle={event => setIsCardOpen(event.currentTarget.open)}>
          <summary>
            {about.title}, {about.subtitle}
          </summary>
          {isCardOpen && <SubjectDetails userId={userId} about={about} />}
        </details>
      )}
      {photoKey && <StoredPhoto mediaKey={photoKey} label="The customer's photo" />}
      <p dir="auto">{body}</p>
    </div>
  );
}
