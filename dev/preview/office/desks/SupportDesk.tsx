import { useState } from 'react';
import { CustomerPage } from './customer/CustomerPage';
import { FindCustomer } from './customer/FindCustomer';
import { HoursForm } from './support/HoursForm';
import { QueueList } from './support/QueueList';

export function SupportDesk() {
  const [userId, setUserId] = useState<string>();
  return (
    <>
      <div className="columns">
        <QueueList openId={userId} onOpen={setUserId} />
        <FindCustomer openId={userId} onOpen={setUserId} />
      </div>
      {userId && <CustomerPage key={userId} userId={userId} />}
      <HoursForm />
    </>
  );
}
