import mapValues from 'lodash-es/mapValues';
import { PRICE_ITEMS, PRICE_NAMES } from '../../../../domain/fees/prices';
import { earliestRise } from '../../../../domain/fees/publishing';
import { formatPence } from '../../../../domain/money/format';
import { formatDate } from '../../../../domain/time/format';
import { ukDate } from '../../../../domain/time/ukTime';
import { ActionForm, type Entered } from '../ActionForm';
import { Input } from '../inputs';
import { asAgent, control, useAgentRead } from '../server';

async function publish({ text, pence }: Entered) {
  await asAgent('publishPrices', {
    ...mapValues(PRICE_ITEMS, (_item, name) => pence(name)),
    effectiveFrom: text('effectiveFrom'),
    reason: text('reason'),
  });
  await control('runJobs');
  return 'Published, and customers have been told.';
}

export function PriceForm() {
  const { data } = useAgentRead('getPriceList', {});
  const latest = data?.versions.at(-1);
  if (!data || !latest) return null;
  return (
    <ActionForm title="Publish prices" actions={{ Publish: publish }}>
      <small>
        The latest version starts on {formatDate(latest.effectiveFrom)}. A new one replaces any that
        starts on or after its date.
      </small>
      {PRICE_NAMES.map(name => (
        <Input
          key={name}
          label={PRICE_ITEMS[name].label}
          name={name}
          defaultValue={formatPence(latest[name])}
        />
      ))}
      <Input
        label="Starts on"
        name="effectiveFrom"
        type="date"
        required
        defaultValue={earliestRise(ukDate(data.serverTime))}
      />
      <Input label="Reason" name="reason" required />
    </ActionForm>
  );
}
