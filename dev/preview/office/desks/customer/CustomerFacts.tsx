import { formatSortCode } from '../../../../../domain/accounts/model';
import { PRODUCT_NAMES, STATUS_LABELS } from '../../../../../domain/applications/model';
import type { Output } from '../../../../../domain/contract';
import { formatPence, formatPrice } from '../../../../../domain/money/format';
import { formatMobile } from '../../../../../domain/people/phoneNumbers';
import { formatDate, formatMoment } from '../../../../../domain/time/format';

type Customer = Output<'getCustomer'>;

/** What an agent checks a caller's answers against. */
export const CustomerFacts = ({
  fullName,
  dob,
  mobile,
  email,
  business,
  createdAt,
  accounts,
  applications,
}: Customer) => (
  <section aria-label="Who they are">
    <h2>{[fullName, business?.name].filter(Boolean).join(', ')}</h2>
    <dl>
      {Object.entries({
        Born: formatDate(dob),
        Mobile: formatMobile(mobile),
        'E-mail': email,
        Address: business?.address,
        Company: business?.registryNumber,
        Industry: business?.industry,
        Turnover: business && formatPrice(business.turnoverPence),
        Joined: formatMoment(createdAt),
      }).map(
        ([label, value]) =>
          value && (
            <div key={label}>
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ),
      )}
    </dl>
    {accounts.length === 0 && <small>No account yet.</small>}
    {accounts.map(({ id, kind, sortCode, accountNumber, balancePence, status, feeFreeUntil }) => (
      <small key={id}>
        {formatSortCode(sortCode)} {accountNumber}, {kind}, {status}: {formatPence(balancePence)}
        {feeFreeUntil && `. Fee-free until ${formatDate(feeFreeUntil)}`}
      </small>
    ))}
    {applications.map(({ id, product, status, declineReason }) => (
      <small key={id}>
        Applied for a {PRODUCT_NAMES[product]}: {STATUS_LABELS[status]}. {declineReason}
      </small>
    ))}
  </section>
);

export const Devices = ({ devices }: Customer) => (
  <section aria-label="Signed-in devices">
    <h2>Signed-in devices</h2>
    {devices.length === 0 && <p>None.</p>}
    {devices.map(({ sessionId, name, signedInAt, lastUsedAt, biometricsOn }) => (
      <p key={sessionId}>
        {name}
        <small>
          Signed in {formatMoment(signedInAt)}. Last used {formatMoment(lastUsedAt)}. Biometrics{' '}
          {biometricsOn ? 'on' : 'off'}.
        </small>
      </p>
    ))}
  </section>
);
