// Banks disagree about what is a list and what is one value, and about capitals in field names.
import unescape from 'lodash-es/unescape';
import { cleanLine, fitLine } from '../../text/clean';

const LONGEST_TEXT = 300;

/** Directories are often exported from a website. */
const MARKUP = /<\/?[a-z][^<>]*>|&nbsp;/gi;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function fieldOf(value: unknown, name: string): unknown {
  if (!isRecord(value)) return undefined;
  const lower = name.toLowerCase();
  return value[name] ?? value[Object.keys(value).find(key => key.toLowerCase() === lower) ?? name];
}

const listed = (value: unknown): unknown[] => [value ?? []].flat();

/** Every value at the end of `path`, through any lists on the way. */
export const valuesAt = (root: unknown, ...path: string[]): unknown[] =>
  path.reduce((found, name) => found.flatMap(each => listed(fieldOf(each, name))), listed(root));

const tidy = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number'
    ? cleanLine(unescape(fitLine(String(value), LONGEST_TEXT).replace(MARKUP, ' ')))
    : '';

const isBlank = (text: string) => /^(|[-.]+|n\/a|null|none|unknown)$/i.test(text);

export const textsAt = (root: unknown, ...path: string[]): string[] =>
  valuesAt(root, ...path)
    .map(tidy)
    .filter(text => !isBlank(text));

export const textAt = (root: unknown, ...path: string[]): string =>
  tidy(valuesAt(root, ...path).find(value => !isBlank(tidy(value))));
