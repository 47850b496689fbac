import * as v from 'valibot';
import type { Holidays } from '../calendar/holidays';
import { id, instant, isoDate } from '../core/fields';
import { type IsoDate, plusDays, plusMonths, weekdayOf } from '../time/calendar';
import { formatDate } from '../time/format';
import { requiredBody, type SubjectCard } from './messages';

const TOPICS = ['payments', 'fees', 'cheques', 'applying', 'service', 'other'] as const;

export const topicSchema = v.picklist(TOPICS, 'Choose what it is about');

export type Topic = v.InferOutput<typeof topicSchema>;

export const TOPIC_LABELS: Record<Topic, string> = {
  payments: 'A payment',
  fees: 'A fee or charge',
  cheques: 'A cheque',
  applying: 'An application, savings or a loan',
  service: 'Our service, a branch or the app',
  other: 'Something else',
};

export const outcomeSchema = v.picklist(['upheld', 'partlyUpheld', 'notUpheld']);

export type Outcome = v.InferOutput<typeof outcomeSchema>;

export const OUTCOME_LABELS: Record<Outcome, string> = {
  upheld: 'Upheld',
  partlyUpheld: 'Partly upheld',
  notUpheld: 'Not upheld',
};

export const complaintFields = {
  topic: topicSchema,
  body: requiredBody('Tell us what went wrong'),
};

export const complaintSchema = v.object({
  /** That of the message in which it was made. */
  id,
  reference: v.string(),
  topic: topicSchema,
  body: v.string(),
  receivedAt: instant,
  dueOn: isoDate,
  status: v.picklist(['received', 'investigating', 'answered']),
  finalResponse: v.nullable(
    v.object({ outcome: outcomeSchema, body: v.string(), sentOn: isoDate }),
  ),
});

export type Complaint = v.InferOutput<typeof complaintSchema>;
type FinalResponse = NonNullable<Complaint['finalResponse']>;

export const STATUS_LABELS: Record<Complaint['status'], string> = {
  received: 'Received',
  investigating: 'Being looked into',
  answered: 'Answered',
};

// FCA DISP 1.6.2A and 1.6.2.
export const PAYMENT_BUSINESS_DAYS = 15;
export const OTHER_WEEKS = 8;

const SATURDAY = 5;

/** The last day for our final response. The day of receipt is not counted. */
export function complaintDueOn(topic: Topic, receivedOn: IsoDate, holidays: Holidays): IsoDate {
  if (topic !== 'payments' && topic !== 'fees') return plusDays(receivedOn, OTHER_WEEKS * 7);
  let date = receivedOn;
  let left = PAYMENT_BUSINESS_DAYS;
  while (left > 0) {
    date = plusDays(date, 1);
    if (weekdayOf(date) < SATURDAY && !(date in holidays)) left -= 1;
  }
  return date;
}

export const complaintCard = (complaint: Complaint): SubjectCard => ({
  kind: 'complaint',
  id: complaint.id,
  title: `Complaint ${complaint.reference}`,
  subtitle: TOPIC_LABELS[complaint.topic],
});

export const acknowledgement = ({ reference, dueOn }: Complaint): string =>
  `We've received your complaint. Its reference is ${reference}, and we must answer it by ${formatDate(dueOn)}.`;

export const OMBUDSMAN_SITE = 'www.financial-ombudsman.org.uk';

export const ombudsmanRights = ({ sentOn }: FinalResponse): string =>
  `If you're not happy with our answer, you may be able to go to the Financial Ombudsman Service, free of charge. You must do so within six months, by ${formatDate(plusMonths(sentOn, 6))}. See ${OMBUDSMAN_SITE}.`;

/** The Ombudsman's paragraph is added here, so that no agent can leave it out. */
export const finalResponseText = (reference: string, response: FinalResponse): string =>
  [
    `This is our final response to complaint ${reference}. It is ${OUTCOME_LABELS[response.outcome].toLowerCase()}.`,
    response.body,
    ombudsmanRights(response),
  ].join('\n\n');
