// Finds which of several topics a sentence is about, from example phrasings of each. Word stems,
// and pairs of neighbouring stems, are ranked by BM25.
import countBy from 'lodash-es/countBy';
import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import { isWithinOneSlip, plainWords } from '../text/words';

interface Topic<Id> {
  id: Id;
  keywords: string;
  phrasings: string[];
}

export interface Match<Id> {
  id: Id;
  /** Comparable between short and long sentences. Words that no phrasing has lower it. */
  score: number;
}

const NEGATION =
  /^(?:(?:ca|wo|do|does|did|is|are|was|were|has|have|had|could|would)nt|cannot|unable|never)$/;

/** Words that say nothing of the topic. */
const FILLERS = new Set(
  `a an the i im ive me my you your we us it its this that there is are am was were be been do does
  did have has had can could would will should to of for on at with and or but so if as please hi
  hello thanks thank help just some any want like need know tell about`.split(/\s+/),
);

/** These help to choose between topics, but are no sign of one by themselves. */
const WEAK_WORDS = new Set(
  'what whats where when why who how which not no in out up from by get got much'.split(' '),
);

/** A pair of neighbouring words counts for this much beside a single word. */
const PAIR_WEIGHT = 0.5;

/** What being one of a topic's keywords adds to a word's weight. */
const KEYWORD_WEIGHT = 0.6;

/** A low `b`, because a topic has many phrasings when it is broad, and should not lose by that. */
const BM25 = { k: 1.5, b: 0.3, d: 0 };

/** A word that no phrasing has makes a sentence count as this many words longer. */
const UNKNOWN_WEIGHT = 3;

const SHORTEST_WITH_SLIP = 4;

/** The stemmer would make "account" of "accountant" and "accounting". */
const stemOf = (word: string) => word.match(/^account(ant|ing)/)?.[0] ?? stemmer(word);

const wordsOf = (text: string) =>
  plainWords(text)
    .map(word => (NEGATION.test(word) ? 'not' : word))
    .filter(word => !FILLERS.has(word));

/** Each stem and each pair of neighbours, once. A missing stem is a word that no phrasing has. */
function termsOf(stems: (string | undefined)[]): string {
  const terms = stems.flatMap((stem, n) => [
    stem,
    stem && stems[n + 1] && `${stem}+${stems[n + 1]}`,
  ]);
  return [...new Set(terms)].filter(Boolean).join(' ');
}

/** Gives a search of the topics, best first. It forgives a slip, and a half-typed word. */
export function indexPhrasings<Id extends string>(topics: Topic<Id>[]) {
  const worded = topics.map(({ id, keywords, phrasings }) => ({
    id,
    keywords: wordsOf(keywords),
    words: phrasings.map(wordsOf),
  }));
  const commonestFirst = Object.entries(
    countBy(worded.flatMap(({ keywords, words }) => [...keywords, ...words.flat()])),
  )
    .sort(([, a], [, b]) => b - a)
    .map(([word]) => word);
  const stemByWord = new Map(commonestFirst.map(word => [word, stemOf(word)]));
  const knownStems = new Set(stemByWord.values());

  const index = new MiniSearch({
    fields: ['keywords', 'terms'],
    tokenize: terms => terms.split(' '),
    searchOptions: {
      bm25: BM25,
      boost: { keywords: KEYWORD_WEIGHT },
      boostTerm: term => (term.includes('+') ? PAIR_WEIGHT : 1),
    },
  });
  index.addAll(
    worded.map(({ id, keywords, words }) => ({
      id,
      keywords: keywords.map(stemOf).join(' '),
      terms: words.map(phrasing => termsOf(phrasing.map(word => stemByWord.get(word)))).join(' '),
    })),
  );

  function stemMeant(typed: string, isBeingTyped: boolean): string | undefined {
    const stem = stemOf(typed);
    if (knownStems.has(stem)) return stem;
    const isLong = typed.length >= SHORTEST_WITH_SLIP;
    if (/\d/.test(typed) || !(isLong || isBeingTyped)) return undefined;
    const meant =
      commonestFirst.find(word => word.startsWith(typed)) ??
      commonestFirst.find(word => isLong && word[0] === typed[0] && isWithinOneSlip(typed, word));
    return meant && stemByWord.get(meant);
  }

  return (query: string): Match<Id>[] => {
    const words = wordsOf(query);
    const stems = words.map((word, n) => stemMeant(word, n === words.length - 1));
    if (!words.some((word, n) => stems[n] && !WEAK_WORDS.has(word))) return [];
    const unknownCount = stems.filter(stem => !stem).length;
    const scale = Math.sqrt(words.length + UNKNOWN_WEIGHT * unknownCount);
    return (
      index
        .search(termsOf(stems))
        // MiniSearch multiplies by the number of terms matched, which would favour common words.
        .map(({ id, score, queryTerms }) => ({
          id: id as Id,
          score: score / queryTerms.length / scale,
        }))
        .sort((a, b) => b.score - a.score)
    );
  };
}
