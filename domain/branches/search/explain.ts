import { mainPlaceNearest, POST_TOWN_MILES } from '../places/gazetteer';
import type { Place } from '../places/names';
import { keyOf } from '../places/spelling';
import type { Found } from '.';

/** Nearer than this, a branch may well be in the place, whatever its address says. */
const ON_THE_DOORSTEP_MILES = 1;

export const withCounty = ({ name, county }: Place): string =>
  county ? `${name}, ${county}` : name;

/** Names one of `choices` by its county or, where two share that, by the nearest town. */
export function choiceLabel(place: Place, choices: Place[]): string {
  const isAmbiguous = choices.some(
    each => each !== place && withCounty(each) === withCounty(place),
  );
  const town = isAmbiguous && mainPlaceNearest(place.point, POST_TOWN_MILES);
  return town && town !== place ? `${place.name}, near ${town.name}` : withCounty(place);
}

/** Says which place was understood. */
export function explain({ place, choices, hits }: Found, isFiltered: boolean): string | null {
  const [first] = hits;
  if (!place || !first) return null;
  const where = choiceLabel(place, choices);
  const isInOrder = hits.every(({ miles = 0 }, n) => miles >= (hits[n - 1]?.miles ?? 0));
  if (!isInOrder) {
    return place.kind === 'settlement'
      ? `The branch in ${where} comes first, then the nearest.`
      : `Branches with an address in ${where} come first, then the nearest.`;
  }
  const isElsewhere =
    place.kind === 'settlement' &&
    (first.miles ?? 0) >= ON_THE_DOORSTEP_MILES &&
    !hits.some(({ branch }) => keyOf(place.name).includes(keyOf(branch.town ?? branch.name)));
  return isElsewhere
    ? `No branch in ${where}${isFiltered ? ' matches your filters' : ''}. These are the nearest.`
    : `These are the nearest to ${where}.`;
}
