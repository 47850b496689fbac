// Finds which of several topics a sentence is about, from example phrasings of each. Word stems,
// and pairs of neighbouring stems, are ranked by BM25.
import maxBy from 'lodash-es/maxBy';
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
  /** Whether the topic lacks any of the sentence's words, other than the weak ones. */
  isPartial: boolean;
}

const NEGATION =
  /^(?:(?:ca|wo|do|does|did|is|are|was|were|has|have|had|could|would)nt|cannot|unable|never)$/;

/** Words that say nothing of the topic. */
const FILLERS = new Set(
  `a an the i im ive me my you we us it its this that there theres is are am was were be been do
  does did have has had can could would will should to of for on at with and or but so if as please
  hi hello thanks thank help just some any want like need know tell about very really actually anything
  stuff lot ever ok wanna january february march april june july august september october november
  december`.split(/\s+/),
);

/** These help to choose between topics, but are no sign of one by themselves. */
const WEAK_WORDS = new Set(
  `what whats where wheres when whens why who how which not no in out up from by get got much
  your`.split(/\s+/),
);

/** It takes this many to make a question of weak words alone, such as "can't get in". */
const FEWEST_WEAK = 3;

/** A pair of neighbouring words counts for this much beside a single word. */
const PAIR_WEIGHT = 0.5;

/** What being one of a topic's keywords adds to a word's weight. */
const KEYWORD_WEIGHT = 0.6;

/** A low `b`, because a topic has many phrasings when it is broad, and should not lose by that. */
const BM25 = { k: 1.5, b: 0.3, d: 0 };

/** A word that no phrasing has makes a sentence count as this many words longer. */
const UNKNOWN_WEIGHT = 3;

const SHORTEST_WITH_SLIP = 4;

/** Of two words that were typed with no space between them. */
const SHORTEST_PART = 3;

/** The stemmer would make "account" of "accountant" and "accounting", and "limit" of "limited". */
const stemOf = (word: string) =>
  word.match(/^(?:account(?:ant|ing)|limited|personal)/)?.[0] ?? stemmer(word);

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

function isSlipFor(typed: string, word: string): boolean {
  if (typed.length < SHORTEST_WITH_SLIP || typed[0] !== word[0]) return false;
  // In a short word, a wrong letter usually makes another real one: "snow" is no slip for "show".
  const hasWrongLetter = () => [...typed].some(letter => !word.includes(letter));
  return isWithinOneSlip(typed, word) && (typed.length > SHORTEST_WITH_SLIP || !hasWrongLetter());
}

/** The words that the phrasings use, by which a typed word is understood. */
function createVocabulary() {
  const known = new Map<string, { word: string; stem: string; uses: number }>();
  const stems = new Set<string>();

  const commonest = (fits: (word: string) => boolean) =>
    maxBy(
      [...known.values()].filter(({ word }) => fits(word)),
      'uses',
    )?.stem;

  return {
    /** Gives the word's stem. */
    learn(word: string): string {
      const entry = known.get(word) ?? { word, stem: stemOf(word), uses: 0 };
      entry.uses += 1;
      known.set(word, entry);
      stems.add(entry.stem);
      return entry.stem;
    },

    /** "sortcode" is "sort" and "code". */
    split(typed: string): string[] {
      if (stems.has(stemOf(typed))) return [typed];
      for (let at = SHORTEST_PART; at <= typed.length - SHORTEST_PART; at += 1) {
        const parts = [typed.slice(0, at), typed.slice(at)];
        if (parts.every(part => known.has(part))) return parts;
      }
      return [typed];
    },

    stemMeant(typed: string, isBeingTyped: boolean): string | undefined {
      const stem = stemOf(typed);
      if (stems.has(stem)) return stem;
      if (/\d/.test(typed) || (typed.length < SHORTEST_WITH_SLIP && !isBeingTyped))
        return undefined;
      return commonest(word => word.startsWith(typed)) ?? commonest(word => isSlipFor(typed, word));
    },
  };
}

export function indexPhrasings<Id extends string>(topics: Topic<Id>[]) {
  const vocabulary = createVocabulary();
  const index = new MiniSearch({
    fields: ['keywords', 'terms'],
    tokenize: terms => terms.split(' '),
    searchOptions: {
      bm25: BM25,
      boost: { keywords: KEYWORD_WEIGHT },
      boostTerm: term => (term.includes('+') ? PAIR_WEIGHT : 1),
    },
  });
  const learn = (text: string) => wordsOf(text).map(vocabulary.learn);

  /** Indexes one more topic, or gives false if none is left. A search does any that remain. */
  function indexNext(): boolean {
    const topic = topics[index.documentCount];
    if (!topic) return false;
    const keywords = learn(topic.keywords).join(' ');
    const phrasings = topic.phrasings.map(phrasing => termsOf(learn(phrasing)));
    index.add({ id: topic.id, keywords, terms: [keywords, ...phrasings].join(' ') });
    return true;
  }

  /** In no order. It forgives a slip, a missing space and a half-typed word. */
  function search(query: string): Match<Id>[] {
    while (indexNext());
    const words = wordsOf(query).flatMap(vocabulary.split);
    const stems = words.map((word, n) => vocabulary.stemMeant(word, n === words.length - 1));
    const telling = stems.filter((_stem, n) => !WEAK_WORDS.has(words[n] ?? ''));
    const isTooVague = telling.length > 0 ? !telling.some(Boolean) : words.length < FEWEST_WEAK;
    if (isTooVague) return [];
    const unknownCount = stems.filter(stem => !stem).length;
    const scale = Math.sqrt(words.length + UNKNOWN_WEIGHT * unknownCount);
    return index.search(termsOf(stems)).map(({ id, score, queryTerms }) => ({
      id: id as Id,
      // MiniSearch multiplies by the number of terms matched, which would favour common words.
      score: score / queryTerms.length / scale,
      isPartial: !telling.every(stem => stem && queryTerms.includes(stem)),
    }));
  }

  return { indexNext, search };
}
