import './office.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { formatMoment } from '../../../domain/time/format';
import { Approvals } from './Approvals';
import { ApplicationDesk } from './desks/ApplicationDesk';
import { BankDesk } from './desks/BankDesk';
import { BranchDesk } from './desks/BranchDesk';
import { ChequeDesk } from './desks/ChequeDesk';
import { ClosingDesk } from './desks/ClosingDesk';
import { FeeDesk } from './desks/FeeDesk';
import { PaymentDesk } from './desks/PaymentDesk';
import { ProductDesk } from './desks/ProductDesk';
import { SupportDesk } from './desks/SupportDesk';
import { useOverview } from './server';

const DESKS = {
  Bank: BankDesk,
  Fees: FeeDesk,
  Closing: ClosingDesk,
  Support: SupportDesk,
  Branches: BranchDesk,
  Applications: ApplicationDesk,
  Payments: PaymentDesk,
  Cheques: ChequeDesk,
  Products: ProductDesk,
};

const queries = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

function Panel() {
  const overview = useOverview();
  const [open, setOpen] = useState<keyof typeof DESKS>('Bank');
  const Desk = DESKS[open];

  useEffect(() => {
    queries.invalidateQueries({ queryKey: ['office'] });
  }, [overview?.changeMark]);

  if (!overview) return <main className="office">Waiting for the emulators…</main>;
  return (
    <main className="office">
      <header>
        <h1>Back office</h1>
        <p>The bank's clock says {formatMoment(overview.now)}.</p>
      </header>
      <section aria-label="SMS inbox" className="inbox" tabIndex={0}>
        <h2>SMS inbox</h2>
        {overview.texts.length === 0 && <p>Sign in on the phone, and its code arrives here.</p>}
        {overview.texts.map(({ id, to, body }) => (
          <p key={id}>
            <code>{to}</code> {body}
          </p>
        ))}
      </section>
      <Approvals />
      <nav className="buttons">
        {(Object.keys(DESKS) as (typeof open)[]).map(name => (
          <button key={name} aria-current={name === open} onClick={() => setOpen(name)}>
            {name}
          </button>
        ))}
      </nav>
      <div className="cards">
        <Desk />
      </div>
    </main>
  );
}

/** Plays the bank's staff and the outside world, beside the phone. */
export const Office = () => (
  <QueryClientProvider client={queries}>
    <Panel />
  </QueryClientProvider>
);
