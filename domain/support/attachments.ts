import * as v from 'valibot';
import { count, photoKey, requiredText } from '../core/fields';

/** Phones count a megabyte as a million bytes, so a file's size here is the one that they show. */
const MEGABYTE = 1_000_000;

export const LARGEST_ATTACHMENT = 10 * MEGABYTE;
export const LONGEST_FILE_NAME = 100;

/** "240 KB" or "2.5 MB", rounded up so that a file over the limit never reads as being on it. */
export const formatSize = (bytes: number): string =>
  bytes <= 999_000
    ? `${Math.ceil(bytes / 1000)} KB`
    : `${Math.ceil(bytes / (MEGABYTE / 10)) / 10} MB`;

export const SIZE_LIMIT = formatSize(LARGEST_ATTACHMENT);

/** Why a file of this size can't be attached, if it can't. */
export function sizeProblem(bytes: number): string | undefined {
  if (bytes === 0) return 'That file is empty. Choose another.';
  if (bytes <= LARGEST_ATTACHMENT) return undefined;
  return `That file is ${formatSize(bytes)}, and we can take up to ${SIZE_LIMIT}. Choose a smaller one, or send a screenshot of the part that matters.`;
}

/** A PDF on a message. The file itself is in the `MediaStore`, under `key`. */
export const documentSchema = v.strictObject({
  key: photoKey,
  name: requiredText(LONGEST_FILE_NAME, 'Name the file'),
  sizeBytes: v.pipe(count, v.maxValue(LARGEST_ATTACHMENT, `A file can be up to ${SIZE_LIMIT}`)),
});

export type SentDocument = v.InferOutput<typeof documentSchema>;
