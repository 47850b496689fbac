import { useNavigation } from '@react-navigation/native';
import { answeredOn, type Case, isLate, isOpen, STATUS_LABELS } from '../../../domain/cases/model';
import { caseTitle } from '../../../domain/cases/wording';
import type { IsoDate } from '../../../domain/time/calendar';
import { formatDate, formatDayAndMonth, formatWeekday } from '../../../domain/time/format';
import { useToday } from '../../hooks/useBankTime';
import type { Tone } from '../../theme/tones';
import { type Emblem, Row, type Status } from '../ui';

export const CASE_EMBLEM: Emblem = { icon: 'flag', tone: 'violet' };

const STATUS_TONES: Record<Case['status'], Tone> = {
  received: 'blue',
  investigating: 'amber',
  answered: 'green',
  withdrawn: 'grey',
};

const LATE: Status = { label: 'Late', tone: 'red' };

export const caseStatus = (shown: Case, today: IsoDate): Status =>
  isLate(shown, today)
    ? LATE
    : { label: STATUS_LABELS[shown.status], tone: STATUS_TONES[shown.status] };

function timing(shown: Case, today: IsoDate): string {
  const answered = answeredOn(shown);
  if (!isOpen(shown)) return answered ? `answered ${formatDate(answered)}` : 'withdrawn';
  const due = `${formatWeekday(shown.dueOn)} ${formatDayAndMonth(shown.dueOn)}`;
  return isLate(shown, today) ? `our answer was due by ${due}` : `we will answer by ${due}`;
}

/** `title` replaces the usual one where the screen already names the payment. */
export function CaseRow({ shown, title = caseTitle(shown) }: { shown: Case; title?: string }) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Row
      crowded
      emblem={CASE_EMBLEM}
      title={title}
      status={isLate(shown, today) ? LATE : undefined}
      subtitle={`${shown.reference} · ${timing(shown, today)}`}
      onPress={() => navigation.navigate('Case', { caseId: shown.id })}
    />
  );
}
