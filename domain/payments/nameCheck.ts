import { isWithinOneSlip, LEGAL_FORMS, nameWords } from '../text/words';
import type { AccountType, NameVerdict } from './model';

const TITLES = ['mr', 'mrs', 'ms', 'miss', 'mx', 'dr'];
const ABBREVIATIONS = new Map(Object.entries({ limited: 'ltd', cyfyngedig: 'cyf' }));

/** In anything shorter, one wrong letter makes a different name. */
const SHORTEST_WITH_A_SLIP = 4;
const MOST_WORDS_LEFT_OUT = 2;
/** Pairing compares every word with every other, so longer names are compared only as a whole. */
const MOST_WORDS_PAIRED = 12;

interface Name {
  title: string;
  words: string[];
  legalForm: string;
}

function readName(written: string): Name {
  const all = nameWords(written)
    .filter(word => word !== 'the')
    .map(word => ABBREVIATIONS.get(word) ?? word);
  const legalForms = all.filter(word => LEGAL_FORMS.includes(word));
  const words = all.filter(word => !legalForms.includes(word));
  const [first = '', ...rest] = words;
  // A company has no title: the start of "MS Plumbing Ltd" is part of its name.
  const isTitled = TITLES.includes(first) && rest.length > 0 && legalForms.length === 0;
  return {
    title: isTitled ? first : '',
    words: isTitled ? rest : words,
    legalForm: legalForms.join(''),
  };
}

/** A title may be on one name and not the other, but two titles must agree. */
function isSame(typed: Name, actual: Name): boolean {
  const untitled = ({ words, legalForm }: Name) => words.join('') + legalForm;
  if (untitled(typed) === '') return false;
  if (typed.title + untitled(typed) === actual.title + untitled(actual)) return true;
  return !(typed.title && actual.title) && untitled(typed) === untitled(actual);
}

const isAlike = (a: string, b: string) =>
  a === b || (Math.max(a.length, b.length) >= SHORTEST_WITH_A_SLIP && isWithinOneSlip(a, b));

const isInitial = (word: string) => word.length === 1;

const isSameWord = (a: string, b: string) => !isInitial(a) && isAlike(a, b);

const sharesInitial = (a: string, b: string) =>
  (isInitial(a) && b.startsWith(a)) || (isInitial(b) && a.startsWith(b));

/** Pairs each typed word with a different actual one, in any order, and gives what is left over. */
function pairOff(typed: string[], actual: string[], pairs: (a: string, b: string) => boolean) {
  const left = { typed: [] as string[], actual: [...actual] };
  for (const word of typed) {
    const at = left.actual.findIndex(other => pairs(word, other));
    if (at < 0) left.typed.push(word);
    else left.actual.splice(at, 1);
  }
  return left;
}

function isClose({ words: typed }: Name, { words: actual }: Name): boolean {
  if (typed.length === 0) return false;
  if (isAlike(typed.join(''), actual.join(''))) return true;
  if (Math.abs(typed.length - actual.length) > MOST_WORDS_LEFT_OUT) return false;
  if (Math.min(typed.length, actual.length) < 2 || typed.length > MOST_WORDS_PAIRED) return false;

  const afterWords = pairOff(typed, actual, isSameWord);
  const unpaired = pairOff(afterWords.typed, afterWords.actual, sharesInitial);
  const contradicts = unpaired.typed.length > 0 && unpaired.actual.length > 0;
  // Otherwise "Building Services" would reveal the name of every builder.
  const knowsTheStart = !unpaired.actual.includes(actual[0] ?? '');
  const knowsTwoWords = actual.length - afterWords.actual.length >= 2;
  const knowsTheSurname = typed.some(word => !isInitial(word) && word === actual.at(-1));
  return !contradicts && knowsTheStart && (knowsTwoWords || knowsTheSurname);
}

/** Compares a typed name with each name that an account goes by. docs/text.md gives the rule. */
export function compareNames(typedName: string, actualNames: string[]): NameVerdict {
  const typed = readName(typedName);
  if (actualNames.some(name => isSame(typed, readName(name)))) return { nameCheck: 'match' };
  const actualName = actualNames.find(name => isClose(typed, readName(name)));
  return actualName ? { nameCheck: 'close', actualName } : { nameCheck: 'no_match' };
}

/** An account's type is revealed only to someone who knows its name. With no type asked, any will do. */
export function checkAgainst(
  held: { names: string[]; accountType: AccountType },
  asked: { name: string; accountType?: AccountType },
): NameVerdict {
  const verdict = compareNames(asked.name, held.names);
  const isOtherType = (asked.accountType ?? held.accountType) !== held.accountType;
  return verdict.nameCheck === 'match' && isOtherType ? { nameCheck: 'wrong_type' } : verdict;
}
