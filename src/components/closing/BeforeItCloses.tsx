import type { ClosingPlan } from '../../../domain/closing/calls';
import { formatPence, formatPrice } from '../../../domain/money/format';
import { countOf } from '../../../domain/text/words';
import { formatDayAndMonth, formatWeekday } from '../../../domain/time/format';
import { type Emblem, Row, Rows, Section } from '../ui';

const DONE: Emblem = { icon: 'check', tone: 'green' };
const WAITING: Emblem = { icon: 'schedule', tone: 'amber' };

/** What the customer can expect to be sent, if everything that is pending goes through. */
export const expectedPence = ({ payOutPence, pending }: ClosingPlan): number =>
  payOutPence + pending.netPence;

function stepsOf(plan: ClosingPlan) {
  const { pending, feeDuePence, interestPence, limitPence, waitingFor, account } = plan;
  const expected = expectedPence(plan);
  const waiting = (title: string, subtitle?: string) => ({ emblem: WAITING, title, subtitle });
  const done = (title: string) => ({ emblem: DONE, title });
  const needsRelease =
    expected > limitPence && !plan.goesToCurrentAccount && !account.closing?.releasedPence;
  return [
    pending.payments > 0
      ? waiting(
          countOf(pending.payments, 'payment is on its way', 'payments are on their way'),
          "We'll wait for the other bank",
        )
      : done('No payments on their way'),
    account.kind === 'current' &&
      (pending.cheques > 0
        ? waiting(
            `${countOf(pending.cheques, 'cheque is', 'cheques are')} still clearing`,
            `We'll wait${pending.clearsOn ? ` until about ${formatWeekday(pending.clearsOn)} ${formatDayAndMonth(pending.clearsOn)}` : ''}, and send that too, less its charge`,
          )
        : done('No cheques clearing')),
    feeDuePence > 0 &&
      waiting(`A fee of ${formatPence(feeDuePence)} is already due`, "We'll take it first"),
    interestPence > 0 && done(`We'll add ${formatPence(interestPence)} of interest`),
    expected < 0 &&
      waiting(`Pay in ${formatPence(-expected)} to get back to zero`, 'You can ask to close first'),
    waitingFor === 'stop' &&
      waiting('Lift the stop on payments', "Your money can't leave until then"),
    plan.hasOpenDispute &&
      waiting(
        'A problem that you reported is open',
        "We'll send your balance now, and close once we've answered",
      ),
    needsRelease &&
      waiting(
        `A balance over ${formatPrice(limitPence)} needs our check`,
        "It's over your daily limit, so two of our team release it",
      ),
  ].flatMap(step => step || []);
}

export const BeforeItCloses = ({ plan }: { plan: ClosingPlan }) => (
  <Section title="Before it closes">
    <Rows>
      {stepsOf(plan).map(step => (
        <Row key={step.title} {...step} />
      ))}
    </Rows>
  </Section>
);
