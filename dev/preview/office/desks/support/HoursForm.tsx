import * as v from 'valibot';
import { ALL_HOURS, DAY_KINDS, hoursSchema } from '../../../../../domain/support/desk';
import { DAY, MINUTE } from '../../../../../domain/time/clock';
import { ActionForm, type Entered } from '../../ActionForm';
import { Input } from '../../inputs';
import { asAgent, useAgentRead } from '../../server';

const asTime = (minutes?: number) =>
  minutes === undefined ? '' : new Date(minutes * MINUTE).toISOString().slice(11, 16);

const asMinutes = (time: string) => Date.parse(`1970-01-01T${time}Z`) / MINUTE;

function publish({ text }: Entered) {
  const days = DAY_KINDS.map(day => {
    const [opens, closes] = [text(`${day} opens`), text(`${day} closes`)];
    if (!opens !== !closes) throw new Error(`Give both times for ${day}, or neither.`);
    return [day, opens ? [asMinutes(opens), asMinutes(closes) || DAY / MINUTE] : null];
  });
  return asAgent('publishSupportDesk', {
    hours: v.parse(hoursSchema, Object.fromEntries(days)),
    phone: text('phone'),
    fraudPhone: text('fraudPhone'),
    ...(text('fraudAllHours') && { fraudHours: ALL_HOURS }),
    reason: text('reason'),
  });
}

export function HoursForm() {
  const { data, isPending } = useAgentRead('getSupportDesk', {});
  if (isPending) return null;
  return (
    <ActionForm title="Hours and numbers" actions={{ Publish: publish }}>
      <small>Leave a day empty to close it.</small>
      {DAY_KINDS.map(day => (
        <div key={day} className="buttons">
          {[`${day} opens`, `${day} closes`].map((name, end) => (
            <Input
              key={name}
              label={name}
              name={name}
              type="time"
              defaultValue={asTime(data?.hours[day]?.[end])}
            />
          ))}
        </div>
      ))}
      <Input label="Phone" name="phone" required defaultValue={data?.phone} />
      <Input label="Fraud line" name="fraudPhone" required defaultValue={data?.fraudPhone} />
      <Input
        label="It is answered 24 hours a day"
        name="fraudAllHours"
        type="checkbox"
        defaultChecked={!!data?.fraudHours}
      />
      <Input label="Reason" name="reason" required />
    </ActionForm>
  );
}
