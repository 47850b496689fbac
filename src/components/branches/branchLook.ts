import type { Filter } from '../../../domain/branches/filters';
import { type BranchState, branchState, isOutOfAction } from '../../../domain/branches/hours';
import type { Branch, BranchCalendar, Feature } from '../../../domain/branches/model';
import { formatState, isClosingSoon } from '../../../domain/branches/wording';
import type { Instant } from '../../../domain/time/clock';
import type { Tone } from '../../theme/tones';
import type { IconName, Status } from '../ui';

export const FEATURE_LOOKS: Record<Feature, { label: string; icon: IconName }> = {
  counter: { label: 'Counter service', icon: 'support-agent' },
  businessCounter: { label: 'Business counter', icon: 'work-outline' },
  cashMachine: { label: 'Cash machine', icon: 'currency-pound' },
  depositMachine: { label: 'Paying-in machine', icon: 'move-to-inbox' },
  nightSafe: { label: 'Night safe', icon: 'bedtime' },
  travelMoney: { label: 'Travel money', icon: 'flight' },
  meetingRooms: { label: 'Meeting rooms', icon: 'meeting-room' },
  wifi: { label: 'Wi-Fi', icon: 'wifi' },
  parking: { label: 'Parking', icon: 'local-parking' },
  stepFree: { label: 'Step-free', icon: 'accessible' },
  hearingLoop: { label: 'Hearing loop', icon: 'hearing' },
  automaticDoors: { label: 'Automatic doors', icon: 'door-sliding' },
  lowCounter: { label: 'Low counter', icon: 'table-restaurant' },
  talkingCashMachine: { label: 'Talking cash machine', icon: 'headphones' },
};

export const FILTER_LABELS: Record<Filter, string> = {
  openNow: 'Open now',
  saturdays: 'Saturdays',
  counter: FEATURE_LOOKS.counter.label,
  stepFree: FEATURE_LOOKS.stepFree.label,
  hearingLoop: FEATURE_LOOKS.hearingLoop.label,
};

function toneOf(state: BranchState, now: Instant): Tone {
  if (state.is === 'open') return isClosingSoon(state, now) ? 'amber' : 'green';
  return isOutOfAction(state) ? 'red' : 'grey';
}

export function branchStatus(branch: Branch, calendar: BranchCalendar, now: Instant): Status {
  const state = branchState(branch, calendar, now);
  return { label: formatState(state, now), tone: toneOf(state, now) };
}
