import upperFirst from 'lodash-es/upperFirst';
import { JOINING_WORDS } from '../places/spelling';

const INITIALS = /^(po|uk|atm)$|\d(?!\d*(st|nd|rd|th)$)/;

/** "WESTON-SUPER-MARE" as "Weston-super-Mare". Text in mixed case is left as its author wrote it. */
export function properCase(text: string): string {
  if (text !== text.toUpperCase() && text !== text.toLowerCase()) return text;
  const lower = text.toLowerCase();
  return lower.replace(/[\p{L}\p{N}'’]+/gu, (word, at: number) => {
    if (INITIALS.test(word)) return word.toUpperCase();
    const followsWord = (word === 'the' ? /(-|\b(on|in|by|next|of) )$/ : /\p{L}{2}[ -]$/u).test(
      lower.slice(0, at),
    );
    if (JOINING_WORDS.has(word) && followsWord) return word;
    return upperFirst(word).replace(
      /^(Mc|O['’])(.+)/,
      (_all, clan, rest) => clan + upperFirst(rest),
    );
  });
}
