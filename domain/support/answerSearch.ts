import once from 'lodash-es/once';
import type { Prices } from '../fees/prices';
import { parsePounds } from '../money/parse';
import { cutText } from '../text/characters';
import { plainWords } from '../text/words';
import { ANSWER_IDS, type AnswerId, ANSWERS } from './answers';
import { indexPhrasings } from './phrasingIndex';

/** Only this much of a long message is read. */
export const LONGEST_QUERY = 400;

const MOST_RESULTS = 5;

/** From this score, the best answer is offered as the answer, and not as a guess. */
const GOOD_SCORE = 2.5;

/** Below this score, even the best answer shares only a stray word with the question. */
const WEAKEST_SCORE = 1.5;

/** An answer is left out if it scores less than this share of the best one. */
const WEAKEST_SHARE = 0.4;

const index = once(() =>
  indexPhrasings(
    ANSWER_IDS.map(id => {
      const { question, keywords, phrasings } = ANSWERS[id];
      return { id, keywords, phrasings: [question, ...phrasings] };
    }),
  ),
);

const AMOUNT = /£ ?\d[\d,]*(?:\.\d\d?)?k?|\b\d[\d,]*(?:\.\d\d|[pk]|,?000)\b/gi;

const PRICE_NAMES: [keyof Prices, string][] = [
  ['monthlyFeePence', 'monthly fee'],
  ['chequeChargePence', 'cheque charge'],
  ['internationalFeePence', 'international fee'],
  ['incomingInternationalFeePence', 'fee to receive'],
  ['dailyPaymentLimitPence', 'daily limit'],
];

function penceIn(amount: string): number | undefined {
  const parsed = parsePounds(amount.replace(/[pk]$/i, ''));
  if (!('pence' in parsed)) return undefined;
  if (/p$/i.test(amount)) return parsed.pence / 100;
  return /k$/i.test(amount) ? parsed.pence * 1000 : parsed.pence;
}

/** People name a fee by its amount, so "Why was I charged £6.50" asks about the monthly fee. */
function nameOfAmount(amount: string, prices: Prices | undefined): string {
  const pence = penceIn(amount);
  if (!prices || pence === undefined) return 'money';
  const listed = Math.min(pence, prices.dailyPaymentLimitPence);
  return PRICE_NAMES.find(([price]) => prices[price] === listed)?.[1] ?? 'money';
}

export interface FoundAnswers {
  /** Best first. */
  ids: AnswerId[];
  /** False when even the first is only a guess. */
  fitsWell: boolean;
}

const matchesOf = (query: string, prices: Prices | undefined) =>
  index()(
    cutText(query, LONGEST_QUERY).replace(AMOUNT, amount => ` ${nameOfAmount(amount, prices)} `),
  );

export function findAnswers(query: string, prices: Prices | undefined): FoundAnswers {
  const matches = matchesOf(query, prices);
  const best = matches[0]?.score ?? 0;
  const worthShowing =
    best < WEAKEST_SCORE ? [] : matches.filter(({ score }) => score >= best * WEAKEST_SHARE);
  return {
    ids: worthShowing.slice(0, MOST_RESULTS).map(({ id }) => id),
    fitsWell: best >= GOOD_SCORE,
  };
}

/** The answers to a question in the customer's own words, best first. */
export const answerSearch =
  (prices: Prices | undefined) =>
  (query: string): AnswerId[] =>
    findAnswers(query, prices).ids;

/** Any one of these is enough, however long the message around it. */
const ALARMING =
  /fraud|scam|stole|hack(ed|er)|mugged|robbed|thie[fv]|theft|unauthori[sz]ed|phishing|lost phone/i;

/** An urgent answer counts when it scores at least this share of the best one. */
const URGENT_SHARE = 0.85;

/** Whether a message suggests fraud or a lost phone. */
export function soundsUrgent(message: string): boolean {
  if (ALARMING.test(message)) return true;
  // A word or two, or the start of one, is too little to raise an alarm on.
  if (plainWords(cutText(message, LONGEST_QUERY)).length < 3) return false;
  const matches = matchesOf(message, undefined);
  const least = Math.max(WEAKEST_SCORE, (matches[0]?.score ?? 0) * URGENT_SHARE);
  return matches.some(({ id, score }) => ANSWERS[id].isUrgent && score >= least);
}
