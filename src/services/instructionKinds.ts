import type { UnknownAction } from '@reduxjs/toolkit';
import type { Account } from '../../domain/accounts/model';
import { TOPIC_LABELS } from '../../domain/cases/complaints';
import { PROBLEM_LABELS } from '../../domain/cases/disputes';
import type { Input } from '../../domain/contract';
import type { Area } from '../../domain/core/changes';
import {
  caseOutcome,
  chequeOutcome,
  chequeSummary,
  closingOutcome,
  type InstructionOutcome,
  moveOutcome,
  moveSummary,
  paymentSummary,
} from '../../domain/instructions/outcome';
import { ACCOUNT_NAMES } from '../../domain/statements/model';
import { chequeDraftCleared } from '../store/chequeSlice';
import type { InstructionKind } from '../store/instructionSlice';
import { complaintDrafted, disputeArrived, disputeDrafted } from '../store/supportSlice';
import type { PlainRoute, Target } from '../types/navigation';
import { depositCheque, type DraftDeposit } from './chequeService';
import { type Confirmation, confirmPayment } from './paymentService';
import type { Runtime } from './runtime';

/** What a screen hands over to send each kind. */
export interface InstructionDetails {
  payment: Confirmation;
  cheque: DraftDeposit;
  closing: Omit<Input<'requestClosing'>, 'idempotencyKey'> & Pick<Account, 'kind'>;
  savingsMove: Omit<Input<'moveSavings'>, 'moveId'>;
  complaint: Omit<Input<'makeComplaint'>, 'id'>;
  dispute: Omit<Input<'reportProblem'>, 'id'>;
}

interface Kind<Details> {
  /** Fits "Your … wasn't sent". */
  noun: string;
  /** How "Your {noun} …" ends once the bank has it, where "reached us" is not enough. */
  endings?: Partial<Record<'pending' | 'done', string>>;
  /** All are read again after an answer. A change in the first may be a new outcome. */
  areas: [Area, ...Area[]];
  /** What is known before it leaves. Only one of a kind with the same `id` can be in doubt at once. */
  describe(details: Details): { summary: string; id?: string };
  send(runtime: Runtime, details: Details, key: string): Promise<InstructionOutcome>;
  /** Empties the saved draft, once the bank has it and not before. */
  clearDraft?: UnknownAction;
  /** The screen that shows it at the bank, given the outcome's `id`. */
  receipt(id: string): Target;
  /** Where to try again. */
  form: PlainRoute;
}

export const KINDS: { [Name in InstructionKind]: Kind<InstructionDetails[Name]> } = {
  payment: {
    noun: 'payment',
    endings: { pending: 'is on its way', done: 'was paid' },
    areas: ['payments', 'account'],
    describe: ({ payment }) => ({ id: payment.id, summary: paymentSummary(payment) }),
    send: confirmPayment,
    receipt: paymentId => ['Payment', { paymentId }],
    form: 'Pay',
  },
  cheque: {
    noun: 'cheque',
    endings: { done: 'has cleared' },
    // A refusal may mean that the charge on show is out of date, and the price list watches notices.
    areas: ['cheques', 'account', 'notices'],
    describe: draft => ({ summary: chequeSummary(draft) }),
    send: (runtime, draft, key) => depositCheque(runtime, draft, key).then(chequeOutcome),
    clearDraft: chequeDraftCleared(),
    receipt: chequeId => ['Cheque', { chequeId }],
    form: 'DepositCheque',
  },
  closing: {
    noun: 'request to close',
    areas: ['account'],
    describe: ({ kind }) => ({ summary: ACCOUNT_NAMES[kind] }),
    send: ({ call }, { kind, ...request }, idempotencyKey) =>
      call('requestClosing', { ...request, idempotencyKey }).then(() =>
        closingOutcome({ ...request, kind }),
      ),
    receipt: accountId => ['CloseAccount', { accountId }],
    form: 'CloseAccount',
  },
  savingsMove: {
    noun: 'savings move',
    endings: { done: 'went through' },
    areas: ['account'],
    describe: move => ({ summary: moveSummary(move) }),
    send: ({ call }, move, moveId) =>
      call('moveSavings', { ...move, moveId }).then(() => moveOutcome(move)),
    receipt: () => ['Savings', undefined],
    form: 'MoveSavings',
  },
  complaint: {
    noun: 'complaint',
    areas: ['support'],
    describe: ({ topic }) => ({ summary: TOPIC_LABELS[topic] }),
    send: ({ call }, fields, id) => call('makeComplaint', { ...fields, id }).then(caseOutcome),
    clearDraft: complaintDrafted(null),
    receipt: caseId => ['Case', { caseId }],
    form: 'MakeComplaint',
  },
  dispute: {
    noun: 'report',
    areas: ['support', 'account'],
    describe: ({ problem }) => ({ summary: PROBLEM_LABELS[problem] }),
    async send({ call, store, saved }, fields, id) {
      // This puts its draft first, so that it is the one cleared, even after a restart.
      store.dispatch(disputeDrafted(fields));
      await saved();
      return caseOutcome(await call('reportProblem', { ...fields, id }));
    },
    clearDraft: disputeArrived(),
    receipt: caseId => ['Case', { caseId }],
    form: 'ChoosePayment',
  },
};
