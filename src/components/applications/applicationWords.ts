import { type ApplicationStatus, STATUS_LABELS } from '../../../domain/applications/model';
import type { BusinessType, Residence } from '../../../domain/people/fields';
import type { Emblem, Status } from '../ui';

export const TYPE_LABELS: Record<BusinessType, string> = {
  limited: 'Limited company',
  soleTrader: 'Sole trader',
};

export const RESIDENCE_LABELS: Record<Residence, string> = {
  england: 'England',
  wales: 'Wales',
  scotland: 'Scotland',
  northernIreland: 'Northern Ireland',
  other: 'Somewhere else',
};

export const STATUS_EMBLEMS: Record<ApplicationStatus, Emblem> = {
  submitted: { icon: 'mark-email-read', tone: 'blue' },
  in_review: { icon: 'manage-search', tone: 'violet' },
  info_needed: { icon: 'contact-support', tone: 'amber' },
  approved: { icon: 'check-circle', tone: 'green' },
  declined: { icon: 'block', tone: 'red' },
};

export const pillOf = (status: ApplicationStatus): Status => ({
  label: STATUS_LABELS[status],
  tone: STATUS_EMBLEMS[status].tone,
});
