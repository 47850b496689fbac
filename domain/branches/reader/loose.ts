// Banks disagree about what is a list and what is one value, and about capitals in field names.
import flatMap from 'lodash-es/flatMap';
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

function listed(value: unknown): unknown[] {
  if (value === undefined || value === null) return [];
  return Array.isArray(value) ? value : [value];
}

/** Every value at the end of `path`, through any lists on the way. */
export const valuesAt = (root: unknown, ...path: string[]): unknown[] =>
  path.reduce((found, name) => flatMap(found, each => listed(fieldOf(each, name))), listed(root));

const tidy = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number'
    ? cleanLine(unescape(fitLine(String(value), LONGEST_TEXT).replace(MARKUP, ' ')))
    : '';

const isBlank = (text: string) => /^(|[-.]+|n\/a|null|none|unknown)$/i.test(text);

export const textsAt = (root: unknown, ...path: string[]): string[] =>
  valuesAt(root, ...path)
    .map(tidy)
    .filter(text => !isBlank(text));

/** The first of `textsAt`, found without tidying the rest. */
export function textAt(root: unknown, ...path: string[]): string {
  for (const value of valuesAt(root, ...path)) {
    const text = tidy(value);
    if (!isBlank(text)) return text;
  }
  return '';
}
