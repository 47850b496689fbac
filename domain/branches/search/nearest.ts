import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Branch } from '../model';
import { milesBetween, type Point } from '../places/distance';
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

function indexByPoint(branches: Branch[]) {
  const located = branches.flatMap(branch => {
    const point = pointOf(branch);
    return point ? { branch, point } : [];
  });
  const tree = new KDBush(located.length, 16);
  for (const { point } of located) tree.add(point[1], point[0]);
  return { tree: tree.finish(), branches: located.map(({ branch }) => branch) };
}

const indexes = new WeakMap<Branch[], ReturnType<typeof indexByPoint>>();

/** The closest branches that `keep` passes, closest first. */
export function nearestTo(point: Point, all: Branch[], keep: BranchTest, count = MOST_HITS): Hit[] {
  const index = indexes.get(all) ?? indexByPoint(all);
  indexes.set(all, index);
  const branchAt = (position: number) => index.branches[position] as Branch;
  return around(index.tree, point[1], point[0], count, Infinity, at => keep(branchAt(at))).map(at =>
    hitFrom(point, branchAt(at)),
  );
}
