import { formatDate } from '../../../../../domain/time/format';
import {
  AGENT,
  APPLICANT_DOB,
  APPLICANTS,
  CUSTOMERS,
  PASSWORD,
  SECOND_AGENT,
} from '../../../../logins';
import { useOverview } from '../../server';

export function Logins() {
  const accounts = useOverview()?.accounts ?? [];
  const nextFeeOf = (businessName: string) =>
    accounts.find(({ name, kind }) => kind === 'current' && name.startsWith(businessName))
      ?.nextFeeOn;
  return (
    <section>
      <h2>Test logins</h2>
      <p>
        The password is <code>{PASSWORD}</code>. This panel acts as the agent, {AGENT.fullName}, and
        approves as {SECOND_AGENT.fullName}.
      </p>
      {Object.values(CUSTOMERS).map(({ email, businessName, story }) => {
        const nextFee = nextFeeOf(businessName);
        return (
          <p key={email}>
            <code>{email}</code> {businessName}
            <small>
              {story}. {nextFee && `Next fee ${formatDate(nextFee)}.`}
            </small>
          </p>
        );
      })}
      <p>
        Applicants have no password yet. Tap "Already applied? Find your application", and give the
        date of birth <code>{formatDate(APPLICANT_DOB)}</code>.
      </p>
      {Object.values(APPLICANTS).map(({ email, mobile, businessName, story }) => (
        <p key={email}>
          <code>{email}</code> <code>{mobile}</code>
          <small>
            {businessName}. {story}.
          </small>
        </p>
      ))}
    </section>
  );
}
