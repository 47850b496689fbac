import groupBy from 'lodash-es/groupBy';
import once from 'lodash-es/once';
import { plainWords } from '../../text/words';
import type { Branch } from '../model';
import { counties, mainPlaces, POST_TOWN_MILES, townNamed } from '../places/gazetteer';
import { indexNames, milesFrom, type Name, nameFor, type Place, spotAt } from '../places/names';
import { postcodeOf } from '../places/postcodes';
import { keyOf } from '../places/spelling';
import { pointOf } from './nearest';

/** Ties each branch to its post town, which is made up where Ordnance Survey has no such town. */
function indexTowns(branches: Branch[]) {
  const branchesIn = new Map<Place, Branch[]>();
  const names: Name[] = [];
  for (const sameTown of Object.values(groupBy(branches, ({ town }) => keyOf(town ?? '')))) {
    const places: Place[] = [];
    for (const branch of sameTown) {
      const { town: name, county } = branch;
      if (!name) continue;
      const point = pointOf(branch);
      const known =
        (point && townNamed(name, point)) ??
        places.find(other => !point || milesFrom(other, point) <= POST_TOWN_MILES);
      const place = known ?? { kind: 'settlement', name, county, point, size: 0 };
      if (!places.includes(place)) {
        places.push(place);
        names.push(nameFor(place, name, true));
      }
      branchesIn.set(place, [...(branchesIn.get(place) ?? []), branch]);
    }
  }
  return { branchesIn, names };
}

/** A directory, indexed by town, and when first needed by address and by postcode. */
export function indexNetwork(branches: Branch[]) {
  const { branchesIn, names } = indexTowns(branches);
  return {
    /** A post town's branches, or the one branch that a place in `addresses` stands for. */
    branchesIn,
    /** Everywhere but the villages, which are unpacked a letter at a time. */
    towns: indexNames([...names, ...mainPlaces().all, ...counties().all]),
    /** Each branch as a place, with every word of its name and address, each after a space. */
    addresses: once(() =>
      branches.map(branch => {
        const { name, address, town, county } = branch;
        const place = { ...spotAt(pointOf(branch), address ?? name), county: town };
        branchesIn.set(place, [branch]);
        const words = plainWords([name, address, town, county].join(' '));
        return { place, words: ` ${words.join(' ')}` };
      }),
    ),
    postcodesByArea: once(() =>
      groupBy(
        branches.flatMap(branch => {
          const postcode = postcodeOf(branch.postcode);
          return postcode ? { branch, ...postcode } : [];
        }),
        'area',
      ),
    ),
  };
}

export type Network = ReturnType<typeof indexNetwork>;
