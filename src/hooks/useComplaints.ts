import * as v from 'valibot';
import { type Complaint, complaintFields } from '../../domain/support/complaints';
import { complaintDrafted } from '../store/supportSlice';
import { useForm } from './useForm';
import { useInstructionForm } from './useInstructions';
import { type Reading, usePagedRead, useRead } from './useRead';
import { useRuntime } from './useRuntime';

export const useComplaints = () => usePagedRead('listComplaints', {});

/** Falls back on the list's copy, so that it opens offline too. */
export function useComplaint(complaintId: string): Reading<Complaint> {
  const reading = useRead('getComplaint', { complaintId });
  const { data: listed, updatedAt } = usePagedRead('listComplaints', {}, { enabled: false });
  if (reading.data) return reading;
  return { ...reading, data: listed?.find(({ id }) => id === complaintId), updatedAt };
}

const schema = v.object(complaintFields);

/** The complaint form. What is entered is saved as a draft until the bank has it. */
export function useComplaintForm() {
  const { store } = useRuntime();
  const complaint = useInstructionForm('complaint', () => ['Messages', undefined]);
  const draft = () => store.getState().support.complaintDraft ?? { topic: null, body: '' };
  const form = useForm({
    schema,
    initialValues: draft(),
    isReadOnly: complaint.isBusy,
    onEdit: edit => store.dispatch(complaintDrafted({ ...draft(), ...edit })),
    onSubmit: complaint.send,
  });
  return { form, complaint };
}
