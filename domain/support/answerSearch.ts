import type { Prices } from '../fees/prices';
import { parsePounds } from '../money/parse';
import { cutText } from '../text/characters';
import { plainWords } from '../text/words';
import { ANSWER_IDS, type AnswerId, ANSWERS } from './answers';
import { suggestsFraud } from './fraudHints';
import { hasFraudSign } from './fraudSigns';
import { indexPhrasings } from './phrasingIndex';

/** Only this much of a long message is read. */
export const LONGEST_QUERY = 400;

const MOST_RESULTS = 5;

/** From this score, the best answer is offered as the answer, and not as a guess. */
const GOOD_SCORE = 2.5;

/** It needs this score instead if it lacks any of the question's words. */
const GOOD_PARTIAL_SCORE = 3.3;

/** Below this score, even the best answer shares only a stray word with the question. */
const WEAKEST_SCORE = 1.5;

/** An answer is left out if it scores less than this share of the best one. */
const WEAKEST_SHARE = 0.4;

/** An urgent answer's score is multiplied by this when the question has a sign of fraud. */
const URGENT_WEIGHT = 2;

const index = indexPhrasings(
  ANSWER_IDS.map(id => {
    const { question, keywords, phrasings } = ANSWERS[id];
    return { id, keywords, phrasings: [question, ...phrasings] };
  }),
);

/** Does a small part of the first search's work ahead of it. Gives false once none is left. */
export const indexNextAnswer = index.indexNext;

const AMOUNT = /£ ?\d[\d,]*(?:\.\d\d?)?k?|\b\d[\d,]*(?:\.\d\d|[pk]|,?000)\b/gi;

const MINUS_SIGN = /(^|\s)[-−](?=£?\d)/g;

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

function matchesOf(query: string, prices: Prices | undefined) {
  const question = cutText(query, LONGEST_QUERY)
    .replace(MINUS_SIGN, ' minus ')
    .replace(AMOUNT, amount => ` ${nameOfAmount(amount, prices)} `);
  const urgentWeight = hasFraudSign(question) ? URGENT_WEIGHT : 1;
  return index
    .search(question)
    .map(match =>
      ANSWERS[match.id].isUrgent ? { ...match, score: match.score * urgentWeight } : match,
    )
    .sort((a, b) => b.score - a.score);
}

export function findAnswers(query: string, prices: Prices | undefined): FoundAnswers {
  const matches = matchesOf(query, prices);
  const { score: best = 0, isPartial } = matches[0] ?? {};
  const worthShowing =
    best < WEAKEST_SCORE ? [] : matches.filter(({ score }) => score >= best * WEAKEST_SHARE);
  return {
    ids: worthShowing.slice(0, MOST_RESULTS).map(({ id }) => id),
    fitsWell: best >= (isPartial ? GOOD_PARTIAL_SCORE : GOOD_SCORE),
  };
}

/** The answers to a question in the customer's own words, best first. */
export const answerSearch =
  (prices: Prices | undefined) =>
  (query: string): AnswerId[] =>
    findAnswers(query, prices).ids;

/** With no sign, an urgent answer must be the best match, and score this much. */
const URGENT_SCORE = 5;

/** Fewer, such as "can you phone me", match strongly and say too little. */
const FEWEST_WORDS = 5;

/** Whether a message suggests fraud or a lost phone. */
export function soundsUrgent(message: string): boolean {
  if (suggestsFraud(message)) return true;
  if (plainWords(message).length < FEWEST_WORDS) return false;
  const [best] = matchesOf(message, undefined);
  return !!best && !!ANSWERS[best.id].isUrgent && best.score >= URGENT_SCORE;
}
