import sortBy from 'lodash-es/sortBy';
import { alternativeTo } from '../../../domain/branches/alternative';
import { closuresOf, notEnded } from '../../../domain/branches/hours';
import type { Branch, Directory } from '../../../domain/branches/model';
import { formatClosure, formatDates } from '../../../domain/branches/wording';
import { ukDate } from '../../../domain/time/ukTime';
import { useNow } from '../../hooks/useBankTime';
import { Callout, Section } from '../ui';
import { BranchRow } from './BranchRow';

/** Closures now and to come, the directory's own notes, and where to go instead. */
export function BranchNotices({ branch, directory }: { branch: Branch; directory: Directory }) {
  const now = useNow();
  const today = ukDate(now);
  const closures = sortBy(notEnded(closuresOf(branch, directory.calendar), today), 'from');
  const alternative = alternativeTo(branch, directory, now);
  return (
    <>
      {closures.map(closure => (
        <Callout
          key={formatClosure(closure)}
          tone={closure.from <= today ? 'red' : 'amber'}
          icon="event-busy"
          title={formatClosure(closure)}
          text={closure.reason}
        />
      ))}
      {notEnded(branch.variations, today).map(
        ({ note, ...dates }, position) =>
          note && (
            <Callout
              key={position}
              tone="amber"
              icon="info-outline"
              title={formatDates(dates)}
              text={note}
            />
          ),
      )}
      {alternative && (
        <Section title="Nearest alternative">
          <BranchRow {...alternative} calendar={directory.calendar} />
        </Section>
      )}
    </>
  );
}
