import { plusDays } from '../../../../domain/time/calendar';
import { ukDate, ukInstant } from '../../../../domain/time/ukTime';
import type { SweepReport } from '../../../../functions/src/core/job';
import { type Condition, condition, conditionKey, CONDITIONS } from '../../phone/conditions';
import { ActionForm, type Entered } from '../ActionForm';
import { AccountSelect, Input, Select } from '../inputs';
import { control, useOverview } from '../server';
import { Logins } from './bank/Logins';
import { PerkForm } from './bank/PerkForm';

const described = (reports: Record<string, SweepReport>) =>
  Object.entries(reports)
    .filter(([, { done, failed }]) => done + failed > 0)
    .map(([job, { done, failed }]) => `${job}: ${done} done, ${failed} failed.`)
    .join(' ') || 'Nothing was due.';

async function moveClock({ text }: Entered) {
  const [hours = 0, minutes = 0] = text('time').split(':').map(Number);
  return described(
    await control('moveClock', { to: ukInstant(text('date'), hours * 60 + minutes) }),
  );
}

const payIn = ({ text, pence }: Entered) =>
  control('payIn', {
    accountId: text('accountId'),
    amountPence: pence('amount'),
    counterparty: text('from'),
  });

const PhoneConditions = () => (
  <section>
    <h2>The pretend phone</h2>
    {(Object.keys(CONDITIONS) as Condition[]).map(name => (
      <Select
        key={name}
        label={`Its ${name}`}
        options={Object.fromEntries(CONDITIONS[name].map(value => [value, value]))}
        defaultValue={condition(name)}
        onChange={event => localStorage.setItem(conditionKey(name), event.target.value)}
      />
    ))}
  </section>
);

export function BankDesk() {
  const now = useOverview()?.now;
  return (
    <>
      <Logins />
      <ActionForm
        title="Clock and jobs"
        actions={{
          'Move the clock': moveClock,
          'Run jobs now': () => control('runJobs').then(described),
        }}
      >
        <Input
          label="Date"
          name="date"
          type="date"
          required
          defaultValue={now && plusDays(ukDate(now), 1)}
        />
        <Input label="UK time" name="time" type="time" required defaultValue="09:00" />
      </ActionForm>
      <ActionForm title="Pay money in" actions={{ 'Pay in': payIn }}>
        <AccountSelect />
        <Input label="Amount" name="amount" defaultValue="250.00" />
        <Input label="From" name="from" required defaultValue="Marsh Lane Café" />
      </ActionForm>
      <PhoneConditions />
      <PerkForm />
    </>
  );
}
