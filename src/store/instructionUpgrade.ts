import * as v from 'valibot';
import { TOPIC_LABELS } from '../../domain/cases/complaints';
import { topicSchema } from '../../domain/cases/model';
import { chequeSummary, moveSummary } from '../../domain/instructions/outcome';
import type { Instruction } from './instructionSlice';
import { listOf } from './savedShapes';

const amountPence = v.number();

const withSession = v.object({ current: v.object({ userId: v.string() }) });
const withCheque = v.object({ unanswered: v.object({ idempotencyKey: v.string(), amountPence }) });
const withMove = v.object({
  unanswered: v.object({ moveId: v.string(), direction: v.picklist(['in', 'out']), amountPence }),
});
const withComplaint = v.object({
  complaintDraft: v.object({
    id: v.string(),
    topic: topicSchema,
    body: v.pipe(v.string(), v.nonEmpty()),
  }),
});
const withAttempts = v.fallback(
  v.object({
    attempts: listOf(
      v.object({ userId: v.string(), paymentId: v.string(), idempotencyKey: v.string() }),
    ),
  }),
  { attempts: [] },
);

const UNKNOWN = { status: 'checking', id: null, summary: null, reason: null } as const;

/** Format 1 kept each kind of unanswered instruction in its own slice. The bank is asked about them all. */
export function upgradeInstructions(old: Record<string, unknown>) {
  const { session, payment, cheque, savings, support } = old;
  const sent = v
    .parse(withAttempts, payment)
    .attempts.map(({ userId, paymentId: id, idempotencyKey: key }): Instruction => ({
      ...UNKNOWN,
      kind: 'payment',
      userId,
      id,
      key,
    }));

  function add(kind: Instruction['kind'], key: string, summary: string) {
    if (v.is(withSession, session))
      sent.push({ ...UNKNOWN, kind, userId: session.current.userId, key, summary });
  }

  if (v.is(withCheque, cheque))
    add('cheque', cheque.unanswered.idempotencyKey, chequeSummary(cheque.unanswered));
  if (v.is(withMove, savings))
    add('savingsMove', savings.unanswered.moveId, moveSummary(savings.unanswered));
  // Format 1 did not record whether a finished draft had been sent, so it may have been.
  if (v.is(withComplaint, support))
    add('complaint', support.complaintDraft.id, TOPIC_LABELS[support.complaintDraft.topic]);
  return { instruction: { sent } };
}
