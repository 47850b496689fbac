// Firestore can only ask whether a list holds one exact string. So each transaction is stored with
// short fragments of its words, which narrow the query, and `matches` then checks each result.
import uniq from 'lodash-es/uniq';
import { parsePounds } from '../money/parse';
import { lengthOf } from '../text/characters';
import { cleanFigures } from '../text/clean';
import { plainWords } from '../text/words';
import type { Transaction } from './model';

type Searchable = Pick<Transaction, 'counterparty' | 'reference' | 'note' | 'amountPence'>;

export interface Search {
  /** Every matching transaction has all of these in its `searchWords`, so a query can use any one. */
  fragments: string[];
  matches(entry: Searchable): boolean;
}

/** One way to spell a text. `run` is its words without gaps, so that "inv1042" finds "INV-1042". */
interface Spelling {
  words: string[];
  run: string;
}

/** A transaction as a search sees it, worked out once however many words were typed. */
interface Folded {
  spellings: Spelling[];
  pounds: string;
  /** The amount itself, and any that its words mention. */
  amounts: number[];
}

/** One word or amount of a search. */
interface Term {
  fragments: string[];
  isIn(entry: Folded): boolean;
}

/** Anything shorter is found only at the start of a word. */
const SHORTEST_INSIDE = 3;
const LONGEST_FRAGMENT = 4;

/** Money that is written as money: "£1,240", "48.2" or "50p". Bounded repeats keep it linear. */
const MONEY =
  /£\d+(,\d{3}){0,4}(\.\d\d?)?|(?<!\d)\d{1,12}((,\d{3}){0,4}\.\d\d?|(,\d{3}){1,4})|\b\d\d?p\b/gi;

const poundsOf = (pence: number) => String(Math.floor(pence / 100));

function penceIn(figure: string): number | undefined {
  if (/^\d\d?p$/i.test(figure)) return parseInt(figure, 10);
  const parsed = parsePounds(figure);
  return 'pence' in parsed ? parsed.pence : undefined;
}

const withoutAnd = (words: string[]) => words.filter(word => word !== 'and');

/** With and without "and", so that "bandq" and "bq" both find "B&Q". */
function spellingsOf(text: string): Spelling[] {
  const all = plainWords(text);
  const ways = all.includes('and') ? [all, withoutAnd(all)] : [all];
  return ways.map(words => ({ words, run: words.join('') }));
}

function fold({ counterparty, reference, note, amountPence }: Searchable): Folded {
  const texts = [counterparty, reference, note ?? ''];
  const figures = texts.join(' ').match(MONEY) ?? [];
  return {
    spellings: texts.flatMap(spellingsOf),
    pounds: poundsOf(amountPence),
    amounts: [amountPence, ...figures.flatMap(figure => penceIn(figure) ?? [])],
  };
}

/** Where each word starts in the run, when each is as long as `measure` says. */
function startsOf(words: string[], measure: (word: string) => number): number[] {
  let end = 0;
  return words.map(word => {
    const start = end;
    end += measure(word);
    return start;
  });
}

/**
 * Cuts between code points, so that every fragment is well-formed. `cutText` would not do: it keeps
 * a vowel sign with its letter, and a search that has only reached the letter must still match.
 */
function cutterOf(text: string) {
  const letters = [...text];
  return (from: number, to?: number) => letters.slice(from, to).join('');
}

function endsOf(word: string): string[] {
  const cut = cutterOf(word);
  return [cut(0, LONGEST_FRAGMENT), cut(-LONGEST_FRAGMENT)];
}

function fragmentsOf({ words, run }: Spelling): string[] {
  const cut = cutterOf(run);
  const fragments = startsOf(words, lengthOf).flatMap(at => [cut(at, at + 1), cut(at, at + 2)]);
  const lastStart = lengthOf(run) - SHORTEST_INSIDE;
  for (let at = 0; at <= lastStart; at += 1) {
    fragments.push(cut(at, at + SHORTEST_INSIDE), cut(at, at + LONGEST_FRAGMENT));
  }
  return fragments;
}

/** What is stored beside a transaction so that a search can find it. */
export function searchWordsOf(entry: Searchable): string[] {
  const { spellings, pounds, amounts } = fold(entry);
  return uniq([
    ...spellings.flatMap(fragmentsOf),
    ...endsOf(pounds),
    ...amounts.map(pence => `£${poundsOf(pence)}`),
  ]);
}

/** A bare number may be an order number or the whole pounds. */
function wordTerm(typed: string): Term {
  const mayBeInside = lengthOf(typed) >= SHORTEST_INSIDE;
  const isSpelt = ({ words, run }: Spelling) =>
    run.includes(typed) &&
    ((mayBeInside && words.some(word => word.includes(typed))) ||
      startsOf(words, word => word.length).some(at => run.startsWith(typed, at)));
  return {
    fragments: endsOf(typed),
    isIn: ({ pounds, spellings }) => typed === pounds || spellings.some(isSpelt),
  };
}

/** The pounds must be the same, and the pence as far as they were typed. */
function amountTerm(typed: string): Term | undefined {
  const figure = typed.replace(/^[-+]|[.,]$/g, '');
  const pence = /\D/.test(figure) ? penceIn(figure) : undefined;
  if (pence === undefined) return undefined;
  const spread = /(\.\d\d|\dp)$/i.test(figure) ? 1 : /\.\d$/.test(figure) ? 10 : 100;
  return {
    fragments: [`£${poundsOf(pence)}`],
    isIn: ({ amounts }) => amounts.some(amount => amount >= pence && amount < pence + spread),
  };
}

function termsOf(typed: string): Term[] {
  const parts = cleanFigures(typed).replaceAll('£ ', '£').split(' ');
  const amounts = parts.map(amountTerm);
  const words = uniq(parts.filter((_, n) => !amounts[n]).flatMap(plainWords));
  // Other banks often drop the "&" from a name, so beside other words "and" need not be found.
  const needed = words.length > 1 ? withoutAnd(words) : words;
  return [...amounts.filter(term => term !== undefined), ...needed.map(wordTerm)];
}

/** Every word and amount that was typed must be found, in any order and in any field. */
export function searchFor(typed: string): Search {
  const terms = termsOf(typed);
  return {
    fragments: uniq(terms.flatMap(term => term.fragments)),
    matches(entry) {
      if (terms.length === 0) return true;
      const folded = fold(entry);
      return terms.every(term => term.isIn(folded));
    },
  };
}
