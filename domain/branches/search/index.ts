import dropWhile from 'lodash-es/dropWhile';
import partition from 'lodash-es/partition';
import takeWhile from 'lodash-es/takeWhile';
import { cutText } from '../../text/characters';
import { plainWords } from '../../text/words';
import type { Branch } from '../model';
import { isCounty } from '../places/gazetteer';
import type { Place } from '../places/names';
import { townOfArea } from '../places/postcodeAreas';
import { keysOf } from '../places/spelling';
import { runAtOnce, type Steps } from '../steps';
import { inFull } from './abbreviations';
import { meaningsOf } from './meanings';
import { type BranchTest, type Hit, nearestTo } from './nearest';
import { indexNetwork } from './network';
import { indexPostcodes, type Postcode, postcodeIn } from './postcodes';

export const LONGEST_SEARCH = 100;

/** A place with fewer branches than this has its list made up with the nearest. */
const FEWEST_SHOWN = 5;
const MOST_CHOICES = 12;

export type Found = { hits: Hit[] } & (
  | { by: 'words' }
  | { by: 'postcode'; district: string; area: string; isInDistrict: boolean }
  /** A postcode whose whole area has no branch, so miles are from the area's `town`. */
  | { by: 'area'; area: string; town: Place }
  /** The start of several towns' names. `choices` are places of just that name. */
  | { by: 'start'; choices: Place[] }
  /** `isAsTyped` is false when the search was taken for a slip or another name. */
  | { by: 'place'; place: Place; choices: Place[]; isAsTyped: boolean }
);

interface SearchOptions {
  keep?: BranchTest;
  /** One of the `choices` that this same search gave. */
  chosen?: Place | null;
}

const hasDigit = (word: string) => /\d/.test(word);
const hitsOf = (branches: Branch[]) => branches.map(branch => ({ branch }));

export type Search = (query: string, options?: SearchOptions) => Found;

/** Indexes a directory, and gives the function that searches it. */
export function* prepareSearch(branches: Branch[]): Steps<Search> {
  const network = yield* indexNetwork(branches);
  const byPostcode = yield* indexPostcodes(branches);

  function around(place: Place, keep: BranchTest): Hit[] {
    const own = network.branchesIn.get(place)?.filter(keep) ?? [];
    const wanted = FEWEST_SHOWN - own.length;
    if (wanted <= 0 || !place.point) return hitsOf(own);
    const isOther = (branch: Branch) => !own.includes(branch) && keep(branch);
    return [...hitsOf(own), ...nearestTo(place.point, branches, isOther, wanted)];
  }

  function asPostcode(postcode: Postcode, keep: BranchTest): Found {
    const { area, outward } = postcode;
    const { inDistrict, beyond } = byPostcode(postcode);
    const hits = hitsOf([...inDistrict, ...beyond].filter(keep));
    const town = hits.length === 0 ? townOfArea(area) : undefined;
    return town?.point
      ? { by: 'area', area, town, hits: nearestTo(town.point, branches, keep, FEWEST_SHOWN) }
      : { by: 'postcode', district: outward, area, isInDistrict: inDistrict.some(keep), hits };
  }

  return function search(query, { keep = () => true, chosen } = {}): Found {
    const typed = plainWords(cutText(query.trim(), LONGEST_SEARCH));
    const nothing: Found = { by: 'words', hits: [] };
    if (typed.length === 0) return nothing;

    const postcode = postcodeIn(typed);
    if (postcode) {
      const byCode = asPostcode(postcode, keep);
      if (byCode.by === 'postcode' && byCode.isInDistrict) return byCode;
      // In "Abergele LL22", the town is a better guide than a district with no branch.
      const town = takeWhile(dropWhile(typed, hasDigit), word => !hasDigit(word)).join(' ');
      const byTown = town.length > 2 ? search(town, { keep, chosen }) : nothing;
      return byTown.by === 'place' ? byTown : byCode;
    }

    const words = inFull(typed);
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
      const starts = typed.map(word => ` ${word}`);
      const hits = network.addresses.filter(
        each => starts.every(start => each.words.includes(start)) && keep(each.branch),
      );
      if (hits.length === 0) return undefined;
      // For "Oxford Street", branches on a street of that name come before branches in Oxford.
      const phrase = starts.join('');
      return { by: 'words', hits: partition(hits, each => each.words.includes(phrase)).flat() };
    }

    // Exact place names are tried before typos, so Abergele is not read as a misspelt Abergavenny.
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
      asPlace(meanings.inAddress()) ??
      nothing
    );
  };
}

export const createSearch = (branches: Branch[]): Search => runAtOnce(prepareSearch(branches));
