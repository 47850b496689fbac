import type { NearMatch } from '../../../../../domain/applications/agentCalls';
import { isDecided, STATUS_LABELS } from '../../../../../domain/applications/model';
import { formatPrice } from '../../../../../domain/money/format';
import { loanLine } from '../../../../../domain/products/loan';
import { TERMS_KINDS, TERMS_TITLES } from '../../../../../domain/terms/model';
import { formatDate, formatMoment } from '../../../../../domain/time/format';
import {
  RESIDENCE_LABELS,
  TYPE_LABELS,
} from '../../../../../src/components/applications/applicationWords';
import { useAgentRead } from '../../server';
import { StoredPhoto } from '../../StoredPhoto';
import { ReviewForms } from './ReviewForms';

const LIKENESSES = {
  nameAndBirth: 'name and date of birth',
  mobile: 'mobile number',
  companyNumber: 'company number',
};

const NearMatches = ({ matches }: { matches: NearMatch[] }) => (
  <section aria-label="Near matches">
    <h2>Near matches</h2>
    {matches.length === 0 && <p>Nobody else has these details.</p>}
    {matches.map(({ userId, fullName, sameAs, accountStatus }) => (
      <p key={userId}>
        {fullName} ({accountStatus ? `account ${accountStatus}` : 'no account'})
        <small>Same {sameAs.map(likeness => LIKENESSES[likeness]).join('; ')}</small>
      </p>
    ))}
  </section>
);

export function ApplicationView({ applicationId }: { applicationId: string }) {
  const { data, error } = useAgentRead('getApplicationCase', { applicationId });
  if (!data) return <p role={error ? 'alert' : 'status'}>{error?.message ?? 'Loading…'}</p>;
  const { applicant, business, checks, creditConsentAt, terms } = data;
  const facts = {
    Status: STATUS_LABELS[data.status],
    Applicant: `${applicant.fullName}, born ${formatDate(applicant.dob)}`,
    Contact: `${applicant.email}, ${applicant.mobile}`,
    'Lives in': RESIDENCE_LABELS[applicant.residenceCountry],
    Business: `${TYPE_LABELS[business.type]} ${business.registryNumber ?? ''}`,
    Industry: business.industry,
    Address: business.address,
    Turnover: formatPrice(business.turnoverPence),
    'Switching in': data.internalSwitch ? 'yes' : 'no',
    'Has had an account': data.hadAccountBefore ? 'yes, so there is no fee-free period' : null,
    'Credit consent': creditConsentAt === null ? 'none' : formatMoment(creditConsentAt),
    'Versions accepted':
      terms && TERMS_KINDS.map(kind => `${TERMS_TITLES[kind]} ${terms[kind]}`).join(', '),
    'Identity check': checks.identity,
    'Credit check': checks.credit,
    'Registry check': checks.registry,
    'Declined because': data.declineReason,
  };
  return (
    <>
      <section aria-label="Application">
        <h2>{business.name}</h2>
        {Object.entries(facts).map(
          ([label, fact]) => fact && <p key={label}>{`${label}: ${fact}`}</p>,
        )}
        {data.loan && <p>Asks for {loanLine(data.loan)}.</p>}
        {data.idDocKey && <StoredPhoto mediaKey={data.idDocKey} label="ID document" />}
        {data.selfieKey && <StoredPhoto mediaKey={data.selfieKey} label="Selfie" />}
        {data.requests.map(({ question, answer }, index) => (
          <div key={index}>
            <small>{question}</small>
            <p>{answer?.text ?? 'No answer yet.'}</p>
            {answer?.photoKey && <StoredPhoto mediaKey={answer.photoKey} label="Document" />}
          </div>
        ))}
      </section>
      <NearMatches matches={data.nearMatches} />
      {!isDecided(data.status) && <ReviewForms application={data} />}
    </>
  );
}
