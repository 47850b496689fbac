import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import { fix, toNormalised } from 'postcode';
import { plainWords } from '../../text/words';
import type { Branch } from '../model';
import { milesBetween } from '../places/distance';
import type { Steps } from '../steps';

const OUTWARD = /^([A-Z]{1,2})(\d\d?)([A-Z]?)(?: ?(\d[A-Z]{0,2}))?$/;

/** A postcode, whole or as far as it has been typed. */
function readPostcode(words: string[]) {
  // No district's number starts with a zero, so that is a letter O, as in "P019" and "0X1".
  const typed = words.join(' ').replace(/^([a-z]?)0(?=\w)/, '$1o');
  const text = toNormalised(fix(typed.replaceAll(' ', ''))) ?? typed.toUpperCase();
  const [, area, number, letter, inward = ''] = OUTWARD.exec(text.replace(/^(\D+) /, '$1')) ?? [];
  return area ? { area, number: Number(number), outward: area + number + letter, inward } : null;
}

export type Postcode = NonNullable<ReturnType<typeof readPostcode>>;

/** The postcode that a search is, or that it ends with, as a pasted address does. */
export function postcodeIn(words: string[]): Postcode | null {
  const [found = null] = [words, words.slice(-2), words.slice(-1)]
    .filter(some => /\d/.test(some.join('')))
    .flatMap(some => readPostcode(some) ?? []);
  return found;
}

/** 0 for the same postcode, then the same sector, outward code, district and area. */
function remoteness(typed: Postcode, { number, outward, inward }: Postcode): number {
  if (outward !== typed.outward) return number === typed.number ? 3 : 4;
  return inward === typed.inward ? 0 : inward[0] === typed.inward[0] ? 1 : 2;
}

/** The branches in a postcode's area: those in its district, and the rest. */
type ByPostcode = (typed: Postcode) => { inDistrict: Branch[]; beyond: Branch[] };

export function* indexPostcodes(branches: Branch[]): Steps<ByPostcode> {
  const coded: { branch: Branch; code: Postcode }[] = [];
  for (const branch of branches) {
    const code = readPostcode(plainWords(branch.postcode ?? ''));
    if (code) coded.push({ branch, code });
    yield;
  }
  const areas = groupBy(coded, ({ code }) => code.area);

  return typed => {
    const inArea = sortBy(areas[typed.area], ({ code }) => remoteness(typed, code));
    const inDistrict = inArea.filter(({ code }) => code.number === typed.number);
    const centre = inDistrict[0]?.branch.point;
    // With no branch to measure from, neighbouring numbers are the best guess at neighbours.
    const beyond = sortBy(inArea.slice(inDistrict.length), ({ branch, code }) =>
      centre
        ? branch.point && milesBetween(centre, branch.point)
        : Math.abs(code.number - typed.number),
    );
    return {
      inDistrict: inDistrict.map(({ branch }) => branch),
      beyond: beyond.map(({ branch }) => branch),
    };
  };
}
