import range from 'lodash-es/range';
import { branchDay } from '../../../domain/branches/hours';
import type { Branch, BranchCalendar } from '../../../domain/branches/model';
import { formatSpans } from '../../../domain/calendar/spans';
import { plusDays } from '../../../domain/time/calendar';
import { formatDayAndMonth, formatWeekday } from '../../../domain/time/format';
import { useToday } from '../../hooks/useBankTime';
import { Card, Detail, Rows, Section } from '../ui';

export function NextDays({ branch, calendar }: { branch: Branch; calendar: BranchCalendar }) {
  const today = useToday();
  return (
    <Section title="Next 7 days">
      <Rows>
        {range(7).map(ahead => {
          const date = plusDays(today, ahead);
          const { spans, shutBy, reason } = branchDay(branch, calendar, date);
          return (
            <Card key={date} classes="py-3">
              <Detail
                label={ahead === 0 ? 'Today' : `${formatWeekday(date)} ${formatDayAndMonth(date)}`}
                value={reason ? `Closed: ${reason}` : formatSpans(spans)}
                color={shutBy && 'red'}
              />
            </Card>
          );
        })}
      </Rows>
    </Section>
  );
}
