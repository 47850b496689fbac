// Each limit is checked before the work that it bounds, so that junk is refused quickly.
import sumBy from 'lodash-es/sumBy';
import * as v from 'valibot';
import { Refusal } from '../../core/refusal';
import type { Branch } from '../model';
import { textAt, valuesAt } from './loose';

/** Mobile stops and repeats count too. */
const MOST_ENTRIES = 5000;

/** A real entry has about 90 values, in under 2,000 characters, and one or two notes. */
const MOST_VALUES = MOST_ENTRIES * 150;
const LONGEST_ENTRY = 20_000;
const MOST_NOTES = 50;
const MOST_FIELDS = 200;
const DEEPEST = 64;

/**
 * Android reads at most 2 MB from one storage entry, which the directory shares with its closures,
 * the holidays, the price list and our phone numbers.
 */
export const MOST_DIRECTORY_BYTES = 1_500_000;

export const refuse = (message: string) => new Refusal('invalid_input', message);

export const notADirectory = (cause: string) =>
  refuse(`That file is not a branch directory: ${cause}`);

/** Parsed, 20 MB of empty objects would fill the server's memory, so values are counted as text. */
export function checkShape(json: string): void {
  /** How many fields each object or list that is still open has had. */
  const open: number[] = [];
  let values = 0;
  let isInString = false;
  for (let at = 0; at < json.length; at += 1) {
    const character = json[at];
    if (character === '"') isInString = !isInString;
    else if (isInString) at += Number(character === '\\');
    else if (character === ',') values += 1;
    else if (character === ':') open.push((open.pop() ?? 0) + 1);
    else if (character === ']' || character === '}') open.pop();
    else if (character === '[' || character === '{') {
      open.push(0);
      values += 1;
    }
    if (open.length > DEEPEST) throw notADirectory('it is nested too deeply.');
    if ((open.at(-1) ?? 0) > MOST_FIELDS) {
      throw notADirectory(`it is not JSON, or has an object with over ${MOST_FIELDS} fields.`);
    }
    if (values > MOST_VALUES) {
      throw refuse(`That file holds more than ${MOST_VALUES} values, which no directory needs.`);
    }
  }
}

export function checkCount(entries: number): void {
  if (entries > MOST_ENTRIES) throw refuse(`That file lists more than ${MOST_ENTRIES} entries.`);
}

export function checkEntry(entry: unknown): void {
  if (JSON.stringify(entry).length <= LONGEST_ENTRY) return;
  const id = textAt(entry, 'Identification');
  throw refuse(`The entry "${id}" is over ${LONGEST_ENTRY} characters long.`);
}

/** A long run with no space or comma counts as several words. */
const WORD = /[^\s,]{1,15}/g;

const wordsIn = (value: unknown): number =>
  typeof value === 'object' && value !== null
    ? sumBy(Object.values(value), wordsIn)
    : (String(value).match(WORD)?.length ?? 0);

/** `each` is for one entry of a full file, and is about twice what a real entry has. */
const MOST_WORDS = [
  { of: 'names', path: ['Name'], each: 8 },
  { of: 'addresses', path: ['PostalAddress'], each: 28 },
  { of: 'contact details', path: ['ContactInfo'], each: 10 },
  { of: 'entries', path: [], each: 130 },
];

/** Reading takes time by the word, so this keeps any file about as quick as a real one. */
export function checkWords(entries: unknown[]): void {
  for (const { of, path, each } of MOST_WORDS) {
    const most = MOST_ENTRIES * each;
    let words = 0;
    for (const value of valuesAt(entries, ...path)) {
      words += wordsIn(value);
      if (words > most) throw refuse(`That file's ${of} run to more than ${most} words.`);
    }
  }
}

export function checkNotes({ id, variations }: Branch): void {
  if (variations.length > MOST_NOTES) {
    throw refuse(`The entry "${id}" has more than ${MOST_NOTES} notes.`);
  }
}

const tooLargeForPhone = () =>
  refuse(
    `Those branches need more than the ${MOST_DIRECTORY_BYTES / 1e6} MB that a phone keeps for them. List fewer, or shorten their notes.`,
  );

/** Gives a check for each entry as it is read, which stops a file that is far too large early. */
export function runningSizeCheck(): <Read>(read: Read) => Read {
  let length = 0;
  return read => {
    length += JSON.stringify(read).length;
    // Repeats have yet to be dropped, so the exact check comes last.
    if (length > 2 * MOST_DIRECTORY_BYTES) throw tooLargeForPhone();
    return read;
  };
}

const fitsPhone = v.pipe(v.string(), v.maxBytes(MOST_DIRECTORY_BYTES));

export function checkFitsPhone(branches: Branch[]): void {
  if (!v.is(fitsPhone, JSON.stringify(branches))) throw tooLargeForPhone();
}
