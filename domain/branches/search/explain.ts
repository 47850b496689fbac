import type { Place } from '../places/names';
import type { Found } from '.';

/** Nearer than this, a branch may well be in the place, whatever its address says. */
const ON_THE_DOORSTEP_MILES = 1;

export const withCounty = ({ name, county }: Place): string =>
  county ? `${name}, ${county}` : name;

/** What the search was taken to mean, where the list alone would not say. */
export function explain(found: Found, isFiltered: boolean): string | null {
  const [first] = found.hits;
  if (!first) return null;
  const noneIn = (where: string) =>
    `No branch in ${where}${isFiltered ? ' matches your filters' : ''}.`;

  if (found.by === 'postcode' && !found.isInDistrict) {
    return `${noneIn(found.district)} These are in the ${found.area} postcode area.`;
  }
  if (found.by === 'area') {
    return `${noneIn(`the ${found.area} postcode area`)} These are the nearest to ${found.town.name}.`;
  }
  if (found.by !== 'place') return null;

  const { place, isAsTyped } = found;
  if (first.miles === undefined) return isAsTyped ? null : `Showing results for ${place.name}.`;
  return first.miles < ON_THE_DOORSTEP_MILES
    ? `These are the nearest to ${withCounty(place)}.`
    : `${noneIn(withCounty(place))} These are the nearest.`;
}
