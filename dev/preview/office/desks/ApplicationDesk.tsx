import { useState } from 'react';
import { ApplicationQueue } from './applications/ApplicationQueue';
import { ApplicationView } from './applications/ApplicationView';
import { TermsForm } from './applications/TermsForm';

export function ApplicationDesk() {
  const [openId, setOpenId] = useState<string>();
  return (
    <>
      <ApplicationQueue openId={openId} onOpen={setOpenId} />
      {openId && <ApplicationView key={openId} applicationId={openId} />}
      <TermsForm />
    </>
  );
}
