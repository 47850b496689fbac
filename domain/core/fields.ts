// The fields that calls and forms share. Each has a stated maximum.
import * as v from 'valibot';
import { MAX_PENCE, parsePounds } from '../money/parse';
import { lengthOf } from '../text/characters';
import { cleanCode, cleanLine, cleanText, longestUncleaned } from '../text/clean';
import { plainWords } from '../text/words';
import { isIsoDate } from '../time/calendar';

/** Safe to use as one segment of a document path. */
export const id = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'That is not an id'));

export const uuid = v.pipe(v.string(), v.uuid('That is not a UUID'), v.toLowerCase());

/** What `MediaStore` gave for an upload. */
export const photoKey = v.pipe(v.string(), v.regex(/^[\w-]{1,200}$/, 'That is not a photo key'));

export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const instant = v.pipe(count, v.maxValue(Date.UTC(2200, 0)));

export const isoDate = v.pipe(
  v.string(),
  v.check(text => isIsoDate(text) && text >= '1900' && text < '2200', 'That is not a real date'),
);

export const isoMonth = v.pipe(
  v.string(),
  v.regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'That is not a real month'),
);

export const signedPence = v.pipe(
  v.number(),
  v.safeInteger('An amount is a whole number of pence'),
);

export const pence = v.pipe(
  signedPence,
  v.minValue(0, 'An amount cannot be negative'),
  v.maxValue(MAX_PENCE, 'That amount is too large'),
);

export const positivePence = v.pipe(pence, v.minValue(1, 'Enter an amount above zero'));

/** For forms: pounds as typed, to pence. Pipe it into `pence` or `positivePence`. */
export const typedPounds = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const parsed = parsePounds(dataset.value);
    if ('pence' in parsed) return parsed.pence;
    addIssue({ message: parsed.problem });
    return NEVER;
  }),
);

/** Text that fits `max` once it is clean. What is far too long is refused without being read. */
export const cleaned = (
  clean: (typed: string) => string,
  max: number,
  whenTooLong = `Use ${max} characters or fewer`,
) =>
  v.pipe(
    v.string(),
    v.maxLength(longestUncleaned(max), whenTooLong),
    v.transform(clean),
    v.check(kept => lengthOf(kept) <= max, whenTooLong),
  );

/** One clean line, which may be empty. */
export const text = (max: number) => cleaned(cleanLine, max);

export const requiredText = (max: number, whenEmpty: string) =>
  v.pipe(text(max), v.nonEmpty(whenEmpty));

/** Clean, trimmed text that keeps its line breaks, and may be empty. */
export const multilineText = (max: number) => cleaned(typed => cleanText(typed).trim(), max);

export const requiredMultilineText = (max: number, whenEmpty: string) =>
  v.pipe(multilineText(max), v.nonEmpty(whenEmpty));

/** A person's or business's name. Without a letter or digit, it could not be checked or found. */
export const requiredName = (max: number, whenEmpty: string) =>
  v.pipe(
    text(max),
    v.check(name => plainWords(name).length > 0, whenEmpty),
  );

export const LONGEST_CODE = 80;

/** A code as typed, to capitals without spaces or dashes. Pipe it into a check of its shape. */
export const typedCode = (whenTooLong: string) => cleaned(cleanCode, LONGEST_CODE, whenTooLong);

/** Why an agent did something, for the audit record. */
export const reason = requiredMultilineText(500, 'Give a reason');

/** The input or output of a call that has none. */
export const nothing = v.strictObject({});

/** Where a page starts: the `next` of the page before it. */
export const cursor = v.optional(
  v.pipe(v.string(), v.regex(/^\d{1,15}:[A-Za-z0-9][\w-]{0,199}$/, 'That is not a page marker')),
);

export const pageOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.pipe(v.array(item), v.maxLength(200)), next: v.nullable(v.string()) });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
