import minBy from 'lodash-es/minBy';
import sortBy from 'lodash-es/sortBy';
import uniqWith from 'lodash-es/uniqWith';
import { cutText } from '../../text/characters';
import { plainWords } from '../../text/words';
import type { Branch } from '../model';
import { LOCALITY_MILES } from '../places/gazetteer';
import { milesFrom, type Place } from '../places/names';
import { postcodeIn } from '../places/postcodes';
import { meaningsIn } from './meanings';
import { type BranchTest, type Hit, hitFrom, nearestTo } from './nearest';
import { indexNetwork } from './network';
import { placeOfPostcode } from './postcodes';

export const LONGEST_SEARCH = 100;

const MOST_CHOICES = 15;

export interface Found {
  /** What the search was taken to mean, and so where the miles are from. */
  place: Place | null;
  /** Every place that it may mean, likeliest first, when there is more than one. */
  choices: Place[];
  hits: Hit[];
}

interface SearchOptions {
  keep?: BranchTest;
  /** One of the `choices` that this same search gave. */
  chosen?: Place | null;
}

export type Search = (query: string, options?: SearchOptions) => Found;

/** A village with a branch is known both to the directory and to Ordnance Survey. */
const isSamePlace = (a: Place, b: Place) =>
  a.name === b.name && milesFrom(a, b.point) <= LOCALITY_MILES;

/** Indexes a directory, and gives the function that searches it. */
export function createSearch(branches: Branch[]): Search {
  const network = indexNetwork(branches);
  const meaningsOf = meaningsIn(network);

  function hitsAround({ point }: Place, leading: Branch[], keep: BranchTest): Hit[] {
    const first = leading.filter(keep).map(branch => hitFrom(point, branch));
    const isOther = (branch: Branch) => !leading.includes(branch) && keep(branch);
    return [...sortBy(first, 'miles'), ...(point ? nearestTo(point, branches, isOther) : [])];
  }

  /**
   * Whoever types a town expects its branch first, even if a neighbour's is nearer to its middle. An
   * outlying one that only has it as a post town, as Rothbury has Morpeth, waits its turn by miles.
   */
  function ownBranchOf(place: Place): Branch[] {
    const own = network.branchesIn.get(place) ?? [];
    const central = minBy(
      own.map(branch => hitFrom(place.point, branch)),
      'miles',
    );
    if (central?.miles === undefined) return own;
    return central.miles <= LOCALITY_MILES ? [central.branch] : [];
  }

  return function search(query, { keep = () => true, chosen } = {}) {
    const words = plainWords(cutText(query.trim(), LONGEST_SEARCH));
    const postcode = postcodeIn(words);
    const coded = postcode && placeOfPostcode(postcode, network);
    if (coded) {
      return {
        place: coded.place,
        choices: [],
        hits: hitsAround(coded.place, coded.leading, keep),
      };
    }

    const meanings = words.length > 0 ? meaningsOf(words) : [];
    const choices = uniqWith(meanings.slice(0, MOST_CHOICES), isSamePlace);
    const place = choices.find(each => each === chosen) ?? choices[0];
    if (!place) return { place: null, choices, hits: [] };
    return {
      place,
      choices: choices.length > 1 ? choices : [],
      hits: hitsAround(place, ownBranchOf(place), keep),
    };
  };
}
