// Firestore can only ask whether a list holds one exact string. So each transaction is stored with
// short fragments of its words, which narrow a search down, and `matches` has the last word.
import { parsePounds } from '../money/parse';
import { plainWords } from '../text/words';
import type { Transaction } from './model';

type Searchable = Pick<Transaction, 'counterparty' | 'reference' | 'note' | 'amountPence'>;

export interface Search {
  /** Each of these is among the `searchWordsOf` every match. */
  fragments: string[];
  matches(entry: Searchable): boolean;
}

/** Anything shorter is found only at the start of a word. */
const SHORTEST_INSIDE = 3;
const LONGEST_FRAGMENT = 4;

/** Money that is written as money: "£1,240", "48.2" or "50p". */
const MONEY = /£\d+(,\d{3})*(\.\d\d?)?|\d+(,\d{3})*\.\d\d?|\d+(,\d{3})+|\b\d\d?p\b/gi;

const textsOf = (entry: Searchable) => [entry.counterparty, entry.reference, entry.note ?? ''];

/** From each word to the end, without gaps, so that "inv1042" finds "INV-1042". */
const runsOf = (words: string[]) => words.map((_, n) => words.slice(n).join(''));

const endsOf = (word: string) => [word.slice(0, LONGEST_FRAGMENT), word.slice(-LONGEST_FRAGMENT)];

const poundsOf = (pence: number) => String(Math.floor(pence / 100));

function penceIn(figure: string): number | undefined {
  if (/^\d\d?p$/i.test(figure)) return parseInt(figure, 10);
  const parsed = parsePounds(figure);
  return 'pence' in parsed ? parsed.pence : undefined;
}

/** The amount itself, and any that its words mention. */
const amountsOf = (entry: Searchable) => [
  entry.amountPence,
  ...(textsOf(entry).join(' ').match(MONEY) ?? []).flatMap(figure => penceIn(figure) ?? []),
];

function fragmentsOf(text: string): string[] {
  const runs = runsOf(plainWords(text));
  const [whole = ''] = runs;
  const fragments = runs.flatMap(run => [run.slice(0, 1), run.slice(0, 2)]);
  for (let n = 0; n + SHORTEST_INSIDE <= whole.length; n += 1) {
    fragments.push(whole.slice(n, n + SHORTEST_INSIDE), whole.slice(n, n + LONGEST_FRAGMENT));
  }
  return fragments;
}

/** What is stored beside a transaction so that a search can find it. */
export const searchWordsOf = (entry: Searchable): string[] => [
  ...new Set([
    ...textsOf(entry).flatMap(fragmentsOf),
    ...endsOf(poundsOf(entry.amountPence)),
    ...amountsOf(entry).map(pence => `£${poundsOf(pence)}`),
  ]),
];

/** A bare number may be an order number or the whole pounds. */
function wordSearch(typed: string): Search {
  const isIn = (words: string[]) =>
    runsOf(words).some(run => run.startsWith(typed)) ||
    (typed.length >= SHORTEST_INSIDE && words.some(word => word.includes(typed)));
  return {
    fragments: endsOf(typed),
    matches: entry =>
      typed === poundsOf(entry.amountPence) || textsOf(entry).map(plainWords).some(isIn),
  };
}

/** The pounds must be the same, and the pence as far as they were typed. */
function amountSearch(figure: string, pence: number): Search {
  const spread = /(\.\d\d|\dp)$/i.test(figure) ? 1 : /\.\d$/.test(figure) ? 10 : 100;
  return {
    fragments: [`£${poundsOf(pence)}`],
    matches: entry => amountsOf(entry).some(amount => amount >= pence && amount < pence + spread),
  };
}

function partsOf(typed: string): Search[] {
  const figure = typed.replace(/^[-+−–]|[.,]$/g, '');
  const pence = /\D/.test(figure) ? penceIn(figure) : undefined;
  return pence === undefined ? plainWords(typed).map(wordSearch) : [amountSearch(figure, pence)];
}

/** Every word and amount that was typed must be found, in any order and in any field. */
export function searchFor(typed: string): Search {
  const parts = typed.normalize('NFKC').replace(/£\s+/g, '£').split(/\s+/).flatMap(partsOf);
  return {
    fragments: [...new Set(parts.flatMap(part => part.fragments))],
    matches: entry => parts.every(part => part.matches(entry)),
  };
}
