// A case is something that the bank must answer by a date: a complaint, or a dispute over one
// payment or fee.
import * as v from 'valibot';
import { id, instant, isoDate, pence } from '../core/fields';
import type { IsoDate } from '../time/calendar';
import { transactionSchema } from '../transactions/model';

export const topicSchema = v.picklist(
  ['payments', 'fees', 'cheques', 'applying', 'service', 'other'],
  'Choose what it is about',
);

export const outcomeSchema = v.picklist(['upheld', 'partlyUpheld', 'notUpheld']);

export const problemSchema = v.picklist(
  ['notMade', 'tricked', 'mistake', 'notArrived', 'wrongFee'],
  'Choose what happened',
);

const everyCase = {
  /** That of the message in which it was made. */
  id,
  reference: v.string(),
  /** The customer's own words. */
  body: v.string(),
  receivedAt: instant,
  dueOn: isoDate,
  status: v.picklist(['received', 'investigating', 'answered', 'withdrawn']),
  /** Why an agent moved `dueOn` back, if one has. */
  extendedBecause: v.nullable(v.string()),
};

export const complaintSchema = v.object({
  kind: v.literal('complaint'),
  ...everyCase,
  topic: topicSchema,
  finalResponse: v.nullable(
    v.object({
      outcome: outcomeSchema,
      body: v.string(),
      sentOn: isoDate,
      /** Missing from a response sent by release 1.0.0, which did not say. */
      waivesTimeLimits: v.optional(v.boolean()),
    }),
  ),
});

export const disputeSchema = v.object({
  kind: v.literal('dispute'),
  ...everyCase,
  problem: problemSchema,
  /** The payment or fee in dispute. */
  entry: v.pick(transactionSchema, ['id', 'cause', 'counterparty', 'amountPence', 'postedAt']),
  decision: v.nullable(
    v.object({
      reason: v.string(),
      reimbursedPence: pence,
      /** The entry that paid the money back, if any was. */
      transactionId: v.nullable(id),
      sentOn: isoDate,
    }),
  ),
});

export const caseSchema = v.variant('kind', [complaintSchema, disputeSchema]);

export type Topic = v.InferOutput<typeof topicSchema>;
export type Outcome = v.InferOutput<typeof outcomeSchema>;
export type Problem = v.InferOutput<typeof problemSchema>;
export type Complaint = v.InferOutput<typeof complaintSchema>;
export type Dispute = v.InferOutput<typeof disputeSchema>;
export type Case = Complaint | Dispute;

/** Fills in what a complaint lacks if release 1.0.0 stored it, on the server or on the phone. */
export const upgradeCase = (stored: object) =>
  ({ kind: 'complaint', extendedBecause: null, ...stored }) as Case;

export const STATUS_LABELS: Record<Case['status'], string> = {
  received: 'Received',
  investigating: 'Being looked into',
  answered: 'Answered',
  withdrawn: 'Withdrawn',
};

export const isOpen = ({ status }: Pick<Case, 'status'>): boolean =>
  status === 'received' || status === 'investigating';

export const isLate = (openCase: Pick<Case, 'status' | 'dueOn'>, today: IsoDate): boolean =>
  isOpen(openCase) && today > openCase.dueOn;

export const isFraud = ({ problem }: Pick<Dispute, 'problem'>): boolean =>
  problem === 'notMade' || problem === 'tricked';

export const answeredOn = (each: Case): IsoDate | undefined =>
  (each.kind === 'complaint' ? each.finalResponse : each.decision)?.sentOn;
