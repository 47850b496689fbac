import takeWhile from 'lodash-es/takeWhile';
import { plainWords } from '../../text/words';
import type { Branch } from '../model';
import { isCounty } from '../places/gazetteer';
import type { Place } from '../places/names';
import { keysOf } from '../places/spelling';
import { meaningsOf } from './meanings';
import { type Hit, type Keep, nearestTo } from './nearest';
import { indexNetwork } from './network';
import { indexPostcodes, postcodeIn } from './postcodes';

export const LONGEST_SEARCH = 100;

/** A place with fewer branches than this has its list made up with the nearest. */
const FEWEST_SHOWN = 5;
const MOST_CHOICES = 12;

export type Found = { hits: Hit[] } & (
  | { by: 'words' }
  | { by: 'postcode'; district: string; area: string; isInDistrict: boolean }
  /** The start of several towns' names. `choices` are places of just that name. */
  | { by: 'start'; choices: Place[] }
  /** `isAsTyped` is false when the search was taken for a slip or another name. */
  | { by: 'place'; place: Place; choices: Place[]; isAsTyped: boolean }
);

interface SearchOptions {
  keep?: Keep;
  /** One of the `choices` that this same search gave. */
  chosen?: Place | null;
}

const hitsOf = (branches: Branch[]) => branches.map(branch => ({ branch }));

/** Indexes a directory, and gives the function that searches it. */
export function createSearch(branches: Branch[]) {
  const network = indexNetwork(branches);
  const byPostcode = indexPostcodes(branches);

  function around(place: Place, keep: Keep): Hit[] {
    const own = network.branchesIn.get(place)?.filter(keep) ?? [];
    const wanted = FEWEST_SHOWN - own.length;
    if (wanted <= 0 || !place.point) return hitsOf(own);
    const isOther = (branch: Branch) => !own.includes(branch) && keep(branch);
    return [...hitsOf(own), ...nearestTo(place.point, branches, isOther, wanted)];
  }

  return function search(query: string, { keep = () => true, chosen }: SearchOptions = {}): Found {
    const words = plainWords(query.trim().slice(0, LONGEST_SEARCH));
    const nothing: Found = { by: 'words', hits: [] };
    if (words.length === 0) return nothing;

    const postcode = postcodeIn(words);
    if (postcode) {
      const { inDistrict, beyond } = byPostcode(postcode);
      // In "Abergele LL22", the town is a better guide than a district with no branch.
      const town = takeWhile(words, word => !/\d/.test(word)).join(' ');
      const byTown = inDistrict.length === 0 && town.length > 2 && search(town, { keep, chosen });
      if (byTown && byTown.by === 'place') return byTown;
      return {
        by: 'postcode',
        district: postcode.outward,
        area: postcode.area,
        isInDistrict: inDistrict.some(keep),
        hits: hitsOf([...inDistrict, ...beyond].filter(keep)),
      };
    }

    const meanings = meaningsOf(words, network);

    function asPlace(places: Place[]): Found | undefined {
      const place = chosen && places.includes(chosen) ? chosen : places[0];
      return (
        place && {
          by: 'place',
          place,
          choices: places.length > 1 ? places.slice(0, MOST_CHOICES) : [],
          isAsTyped: keysOf(plainWords(place.name)).includes(words.join('')),
          hits: around(place, keep),
        }
      );
    }

    function asStart(places: Place[]): Found | undefined {
      if (chosen || !places[0] || meanings.exact.has(places[0])) return undefined;
      const own = new Set(places.flatMap(place => network.branchesIn.get(place) ?? []));
      const hits = hitsOf([...own].filter(keep));
      return hits.length > 0 ? { by: 'start', choices: [...meanings.exact], hits } : undefined;
    }

    function asAddress(): Found | undefined {
      const starts = words.map(word => ` ${word}`);
      const hits = network.addresses.filter(
        each => starts.every(start => each.words.includes(start)) && keep(each.branch),
      );
      return hits.length > 0 ? { by: 'words', hits } : undefined;
    }

    // A real place is looked up before any slip: Abergele is not a misspelt Abergavenny.
    const plain = meanings.plain();
    const isOnlyCounty = meanings.exact.size === 0 && isCounty(words.join(''));
    return (
      (isOnlyCounty ? asAddress() : undefined) ??
      asStart(plain) ??
      asPlace(plain) ??
      asPlace(meanings.slipForBranch()) ??
      asPlace(meanings.unfinished()) ??
      asPlace(meanings.qualified()) ??
      asAddress() ??
      asPlace(meanings.slip()) ??
      asPlace(meanings.unfinishedSlip()) ??
      nothing
    );
  };
}
