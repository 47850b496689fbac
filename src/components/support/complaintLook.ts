import { type Complaint, STATUS_LABELS } from '../../../domain/support/complaints';
import type { Tone } from '../../theme/tones';
import type { Status } from '../ui';

const STATUS_TONES: Record<Complaint['status'], Tone> = {
  received: 'blue',
  investigating: 'amber',
  answered: 'green',
};

export const complaintStatus = ({ status }: Complaint): Status => ({
  label: STATUS_LABELS[status],
  tone: STATUS_TONES[status],
});
