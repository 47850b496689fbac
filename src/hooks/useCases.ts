import * as v from 'valibot';
import type { Case, Problem } from '../../domain/cases/model';
import { complaintFields, disputeFields } from '../../domain/support/caseCalls';
import { complaintDrafted, disputeDrafted } from '../store/supportSlice';
import { useCall } from './useAction';
import { useForm } from './useForm';
import { useInstructionForm } from './useInstructions';
import { type Reading, usePagedRead, useRead } from './useRead';
import { useRuntime } from './useRuntime';

export const useCases = () => usePagedRead('listCases', {});

/** Falls back on the list's copy, so that it opens offline too. */
export function useCase(caseId: string): Reading<Case> {
  const reading = useRead('getCase', { caseId });
  const { data: listed, updatedAt } = usePagedRead('listCases', {}, { enabled: false });
  if (reading.data) return reading;
  return { ...reading, data: listed?.find(({ id }) => id === caseId), updatedAt };
}

export const useWithdrawCase = () => useCall('withdrawCase', ['support']);

const complaintForm = v.object(complaintFields);

/** The complaint form. What is entered is saved as a draft until the bank has it. */
export function useComplaintForm() {
  const { store } = useRuntime();
  const complaint = useInstructionForm('complaint', () => ['Messages', undefined]);
  const draft = () => store.getState().support.complaintDraft ?? { topic: null, body: '' };
  const form = useForm({
    schema: complaintForm,
    initialValues: draft(),
    isReadOnly: complaint.isBusy,
    onEdit: edit => store.dispatch(complaintDrafted({ ...draft(), ...edit })),
    onSubmit: complaint.send,
  });
  return { form, complaint };
}

const disputeForm = v.object(disputeFields);

/** The form that reports a problem, which also keeps a draft. If only one can be, it starts chosen. */
export function useDisputeForm(transactionId: string, problems: Problem[]) {
  const { store } = useRuntime();
  const dispute = useInstructionForm('dispute', caseId => ['Case', { caseId }]);

  function draft() {
    const { disputeDrafts } = store.getState().support;
    const saved = disputeDrafts.find(each => each.transactionId === transactionId);
    if (saved) return saved;
    const [first = null, second] = problems;
    return { transactionId, problem: second ? null : first, body: '' };
  }

  const form = useForm({
    schema: disputeForm,
    initialValues: draft(),
    isReadOnly: dispute.isBusy,
    onEdit: edit => store.dispatch(disputeDrafted({ ...draft(), ...edit })),
    onSubmit: fields => dispute.send({ ...fields, transactionId }),
  });
  return { form, dispute };
}
