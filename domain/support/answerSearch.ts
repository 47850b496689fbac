import once from 'lodash-es/once';
import MiniSearch from 'minisearch';
import type { PriceVersion } from '../fees/prices';
import { plainWords } from '../text/words';
import { ANSWER_IDS, type AnswerId, ANSWERS, answerText } from './answers';

/** Results this far behind the best have matched only a common word or two. */
const WEAKEST_SHARE = 0.25;

function indexAnswers(prices: PriceVersion | undefined) {
  const index = new MiniSearch({
    fields: ['question', 'keywords', 'text'],
    tokenize: plainWords,
    searchOptions: {
      boost: { question: 3, keywords: 3 },
      prefix: (_term, place, terms) => place === terms.length - 1,
      fuzzy: term => term.length > 3 && 0.25,
    },
  });
  index.addAll(
    ANSWER_IDS.map(id => ({ id, ...ANSWERS[id], text: answerText(ANSWERS[id], prices) })),
  );
  return index;
}

/** A search of the answers, best first, that forgives a slip and a half-typed word. */
export function answerSearch(prices: PriceVersion | undefined): (query: string) => AnswerId[] {
  const index = once(() => indexAnswers(prices));
  return query => {
    if (plainWords(query).length === 0) return ANSWER_IDS;
    const found = index().search(query);
    const weakest = (found[0]?.score ?? 0) * WEAKEST_SHARE;
    return found.filter(({ score }) => score >= weakest).map(({ id }) => id);
  };
}
