import pick from 'lodash-es/pick';
import { type Answers, NO_ANSWERS } from './answers';

const BASICS = ['type', 'isSole', 'turnover', 'residenceCountry'] as const;

/** The eligibility questions that have been answered, so that carrying them over erases nothing. */
export const basicsIn = (answers: Answers): Partial<Answers> =>
  pick(
    answers,
    BASICS.filter(name => answers[name] !== NO_ANSWERS[name]),
  );
