import * as v from 'valibot';
import { type Complaint, complaintFields } from '../../domain/support/complaints';
import { complaintDrafted } from '../store/supportSlice';
import { useCall } from './useAction';
import { useForm } from './useForm';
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

/** The complaint form. What is entered is saved as a draft, with the id that a retry reuses. */
export function useComplaintForm(onMade: () => void) {
  const { store, device } = useRuntime();
  const make = useCall('makeComplaint', ['support']);
  const draft = () =>
    store.getState().support.complaintDraft ?? { id: device.newUuid(), topic: null, body: '' };
  const { topic, body } = draft();
  return useForm({
    schema,
    initialValues: { topic, body },
    onEdit: edit => store.dispatch(complaintDrafted({ ...draft(), ...edit, id: device.newUuid() })),
    async onSubmit(fields) {
      await make.mutateAsync({ ...fields, id: draft().id }, { onSuccess: onMade });
      store.dispatch(complaintDrafted(null));
    },
  });
}
