import type { Branch } from '../model';
import { indexByPoint, milesBetween, type Point } from '../places/distance';
import { townNamed } from '../places/gazetteer';
import { pointOfAddress } from '../places/postcodes';

export interface Hit {
  branch: Branch;
  /** Missing when there is no point to measure from, or to. */
  miles?: number;
}

export type BranchTest = (branch: Branch) => boolean;

/** How many branches a search lists. */
const MOST_HITS = 10;

/**
 * Where a branch is. Its postcode stands in for missing coordinates. Its town does only if it has no
 * postcode, because one outside the table, such as Bangor's in County Down, rules out our Bangor.
 */
export const pointOf = ({ point, postcode, town }: Branch): Point | null =>
  point ?? (postcode ? pointOfAddress(postcode) : (townNamed(town ?? '', null)?.point ?? null));

export function hitFrom(point: Point | null, branch: Branch): Hit {
  const there = pointOf(branch);
  return point && there ? { branch, miles: milesBetween(point, there) } : { branch };
}

const indexes = new WeakMap<Branch[], ReturnType<typeof indexByPoint<Branch>>>();

/** The closest branches that `keep` passes, closest first. */
export function nearestTo(point: Point, all: Branch[], keep: BranchTest, count = MOST_HITS): Hit[] {
  const around = indexes.get(all) ?? indexByPoint(all, pointOf);
  indexes.set(all, around);
  return around(point, count, keep).map(branch => hitFrom(point, branch));
}
