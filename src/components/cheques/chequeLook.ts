import {
  CHEQUE_STATUS_LABELS,
  type ChequeDeposit,
  type ChequeStatus,
} from '../../../domain/cheques/model';
import type { Emblem } from '../ui';

const EMBLEMS: Record<ChequeStatus, Emblem> = {
  uploaded: { icon: 'cloud-done', tone: 'blue' },
  in_review: { icon: 'schedule', tone: 'amber' },
  cleared: { icon: 'check', tone: 'green' },
  rejected: { icon: 'close', tone: 'red' },
};

export const chequeLook = ({ status }: ChequeDeposit) => ({
  emblem: EMBLEMS[status],
  status: { label: CHEQUE_STATUS_LABELS[status], tone: EMBLEMS[status].tone },
});
