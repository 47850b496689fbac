import { freeUntilOn } from '../../../domain/fees/schedule';
import type { CurrentAccount } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { formatDate, formatDayAndMonth } from '../../../domain/time/format';
import { useToday } from '../../hooks/useBankTime';
import { Card, Detail, type Emblem, Row, Rows, Section } from '../ui';

const EXEMPTIONS = { waived: 'Waived', frozen: 'Free if frozen' };

const FREE: Emblem = { icon: 'event-available', tone: 'green' };
const DUE: Emblem = { icon: 'event', tone: 'grey' };

export function ComingFees({
  current: { account, comingFees, nextYearPence },
}: {
  current: CurrentAccount;
}) {
  const freeUntil = freeUntilOn(account, useToday());
  if (comingFees.length === 0) return null;
  const steps = [
    ...(freeUntil
      ? [{ title: formatDate(freeUntil), subtitle: 'Last fee-free day', emblem: FREE }]
      : []),
    ...comingFees.map(({ from, to, amountPence, excuse: exemption }) => ({
      emblem: exemption ? FREE : DUE,
      title: formatDate(to),
      subtitle: `For ${formatDayAndMonth(from)} to ${formatDayAndMonth(to)}`,
      figure: exemption ? EXEMPTIONS[exemption] : formatPence(amountPence),
    })),
  ];

  return (
    <Section title="Coming up">
      <Rows>
        {steps.map(step => (
          <Row key={step.title} crowded {...step} />
        ))}
        <Card classes="py-3">
          <Detail
            label={
              account.status === 'frozen' ? 'Next 12 months, if still frozen' : 'Next 12 months'
            }
            value={formatPence(nextYearPence)}
          />
        </Card>
      </Rows>
    </Section>
  );
}
