import { plusMonths } from '../time/calendar';
import { formatDate } from '../time/format';
import type { Complaint, Outcome, Topic } from './model';

export const TOPIC_LABELS: Record<Topic, string> = {
  payments: 'A payment',
  fees: 'A fee or charge',
  cheques: 'A cheque',
  applying: 'An application, savings or a loan',
  service: 'Our service, a branch or the app',
  other: 'Something else',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  upheld: 'Upheld',
  partlyUpheld: 'Partly upheld',
  notUpheld: 'Not upheld',
};

type FinalResponse = NonNullable<Complaint['finalResponse']>;

export const OMBUDSMAN_SITE = 'www.financial-ombudsman.org.uk';
export const OMBUDSMAN_LEAFLET = `${OMBUDSMAN_SITE}/businesses/resolving-complaint/ordering-leaflet/leaflet`;

const WHERE_TO_LOOK = `See ${OMBUDSMAN_SITE}. The Ombudsman's leaflet is at ${OMBUDSMAN_LEAFLET}.`;

export const OMBUDSMAN_NOW = `You needn't wait for us: you may be able to go to the Financial Ombudsman Service now, free of charge. ${WHERE_TO_LOOK}`;

function timeLimit({ sentOn, waivesTimeLimits }: FinalResponse): string {
  const limit = `within six months, by ${formatDate(plusMonths(sentOn, 6))}`;
  if (waivesTimeLimits) {
    return `You would usually have to do so ${limit}. We waive the time limits, so the Ombudsman has our permission to look at your complaint even if you are later.`;
  }
  const must = `You must do so ${limit}.`;
  if (waivesTimeLimits === undefined) return must;
  return `${must} We do not waive the time limits. If you are late, the Ombudsman won't have our permission to look at your complaint, and could do so only in very limited circumstances.`;
}

/** What FCA DISP 1.6.2R requires of every final response. */
export const ombudsmanRights = (response: FinalResponse): string =>
  `If you're not happy with our answer, you may be able to go to the Financial Ombudsman Service, free of charge. ${timeLimit(response)} ${WHERE_TO_LOOK}`;

/** The Ombudsman's paragraph is added here, so that no agent can leave it out. */
export const finalResponseText = (reference: string, response: FinalResponse): string =>
  [
    `This is our final response to complaint ${reference}. It is ${OUTCOME_LABELS[response.outcome].toLowerCase()}.`,
    response.body,
    ombudsmanRights(response),
  ].join('\n\n');
