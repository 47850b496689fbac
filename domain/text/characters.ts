// Hermes has no Intl.Segmenter, so a library finds where one character ends and the next begins.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Limits count code points, so "𠮷" and a plain emoji each count once. */
export const lengthOf = (text: string): number => [...text].length;

/** The start of `text`, up to a `lengthOf` `max`. No letter loses its accent, nor an emoji a part. */
export function cutText(text: string, max: number): string {
  if (text.length <= max) return text;
  let kept = '';
  let room = max;
  // One code point past the limit shows whether the last character is whole, so no more is read.
  for (const character of splitGraphemes(text.slice(0, 2 * (max + 1)))) {
    room -= lengthOf(character);
    if (room < 0) break;
    kept += character;
  }
  return kept;
}

export function firstCharacterOf(text: string): string {
  const [first = ''] = splitGraphemes(text);
  return first;
}
