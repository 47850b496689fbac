import { accountAnswers } from './account';
import { contactAnswers } from './contact';
import { feeAnswers } from './fees';
import { joiningAnswers } from './joining';
import type { HelpAnswer } from './model';
import { moneyInAnswers } from './moneyIn';
import { payingAnswers } from './paying';
import { paymentTroubleAnswers } from './paymentTrouble';
import { productAnswers } from './products';
import { securityAnswers } from './security';

const answers = {
  ...moneyInAnswers,
  ...feeAnswers,
  ...payingAnswers,
  ...paymentTroubleAnswers,
  ...securityAnswers,
  ...accountAnswers,
  ...joiningAnswers,
  ...contactAnswers,
  ...productAnswers,
};

export type AnswerId = keyof typeof answers;

export const ANSWERS: Record<AnswerId, HelpAnswer> = answers;

export const ANSWER_IDS = Object.keys(answers) as AnswerId[];

/** What Help lists before anything is typed. */
export const COMMON_ANSWER_IDS: AnswerId[] = [
  'gettingPaid',
  'feeStart',
  'paymentTimes',
  'unrecognised',
  'signIn',
];
