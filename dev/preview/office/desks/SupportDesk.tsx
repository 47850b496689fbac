import { useState } from 'react';
import { CaseView } from './support/CaseView';
import { HoursForm } from './support/HoursForm';
import { QueueList } from './support/QueueList';

export function SupportDesk() {
  const [userId, setUserId] = useState<string>();
  return (
    <>
      <QueueList openId={userId} onOpen={setUserId} />
      {userId && <CaseView key={userId} userId={userId} />}
      <HoursForm />
    </>
  );
}
