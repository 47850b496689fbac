import memoize from 'lodash-es/memoize';
import { fix, toNormalised } from 'postcode';
import { plainWords } from '../../text/words';
import type { Point } from './distance';
import { unpackCentres } from './packing';
import table from './postcodes.json';

/** For CH41 1AA: the area CH, the district CH41 and the inward code 1AA, or as much as is typed. */
export interface Postcode {
  area: string;
  district: string;
  inward: string;
}

const PARTS = /^([A-Z]{1,2}) ?(\d[A-Z\d]?)(?: ?(\d[A-Z]{0,2}))?$/;

function readPostcode(words: string[]): Postcode | null {
  // No district's number starts with a zero, so that is a letter O, as in "P019" and "0X1".
  const typed = words.join(' ').replace(/^([a-z]?)0(?=\w)/, '$1o');
  const text = toNormalised(fix(typed.replaceAll(' ', ''))) ?? typed.toUpperCase();
  const [, area, number, inward = ''] = PARTS.exec(text) ?? [];
  return area ? { area, district: area + number, inward } : null;
}

/** The last whole postcode in some plain words. */
const WHOLE = /^.*\b([a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2})\b/;

/** The postcode that some words are, or the last among them, as in a pasted address. */
export function postcodeIn(words: string[]): Postcode | null {
  const last = words.map(word => /\d/.test(word)).lastIndexOf(true);
  if (last < 0) return null;
  return (
    readPostcode(words) ??
    readPostcode(words.slice(Math.max(0, last - 1), last + 1)) ??
    readPostcode(words.slice(last, last + 1)) ??
    // A flat's or a phone's number may follow it.
    readPostcode(WHOLE.exec(words.join(' '))?.slice(1) ?? [])
  );
}

export const postcodeOf = (text: string | null): Postcode | null =>
  postcodeIn(plainWords(text ?? ''));

/** EC2 for EC2V: central London's districts are parted by a letter, which people leave off. */
export const wholeDistrict = (district: string): string => district.replace(/(\d)[A-Z]$/, '$1');

const byArea: Record<string, string> = table;

/** An area is unpacked when it is first asked for. Its codes leave out the area's letters. */
const centresIn = memoize((area: string) => (byArea[area] ? unpackCentres(byArea[area]) : null));

/** The middle of each part of a postcode that is in the table, which covers Great Britain. */
export function centresOf({ area, district, inward }: Postcode) {
  const centre = (code: string): Point | undefined => centresIn(area)?.get(code.slice(area.length));
  return {
    sector: centre(`${district} ${inward.charAt(0)}`),
    district: centre(district) ?? centre(wholeDistrict(district)),
    area: centre(area),
  };
}

/** Roughly where an address is, by its postcode. */
export function pointOfAddress(address: string | null): Point | null {
  const postcode = postcodeOf(address);
  const centres = postcode && centresOf(postcode);
  return centres?.sector ?? centres?.district ?? null;
}
