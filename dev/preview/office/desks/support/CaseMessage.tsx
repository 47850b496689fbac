import { formatSize } from '../../../../../domain/support/attachments';
import type { Subject, SupportMessage } from '../../../../../domain/support/messages';
import { formatMoment } from '../../../../../domain/time/format';
import { Fold } from '../../Fold';
import { useAgentRead } from '../../server';
import { StoredPdf, StoredPhoto } from '../../StoredPhoto';

export function SubjectDetails({
  userId,
  about: { kind, id },
}: {
  userId: string;
  about: Subject;
}) {
  const { data, error } = useAgentRead('getSupportSubject', { userId, about: { kind, id } });
  if (error) return <p role="alert">{error.message}</p>;
  return Object.entries(data?.details ?? {}).map(([label, value]) => (
    <small key={label}>
      {label}: {value}
    </small>
  ));
}

export function CaseMessage({ message, isUnread }: { message: SupportMessage; isUnread: boolean }) {
  const { userId, seq, fromAgent, agentName, body, about, photoKey, document, sentAt } = message;
  return (
    <div style={{ marginLeft: fromAgent ? 24 : 0 }}>
      <small>
        {seq}. {fromAgent ? (agentName ?? 'Automatic') : 'Customer'}, {formatMoment(sentAt)}
        {isUnread && ', unread'}
      </small>
      {about && (
        <Fold title={`${about.title}, ${about.subtitle}`}>
          <SubjectDetails userId={userId} about={about} />
        </Fold>
      )}
      {photoKey && <StoredPhoto mediaKey={photoKey} label="The customer's photo" />}
      {document && (
        <StoredPdf
          mediaKey={document.key}
          label={`${document.name} (${formatSize(document.sizeBytes)})`}
        />
      )}
      <p dir="auto">{body}</p>
    </div>
  );
}
