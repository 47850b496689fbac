import sortedLastIndexBy from 'lodash-es/sortedLastIndexBy';
import type { Branch } from '../model';
import { milesBetween, milesNorthOrSouth, type Point } from '../places/distance';
import { pointOf } from './network';

export interface Hit {
  branch: Branch;
  /** Given for a branch that is near the place searched for, rather than in it. */
  miles?: number;
}

export type BranchTest = (branch: Branch) => boolean;

/** The closest `count` branches that `keep` passes, closest first. */
export function nearestTo(point: Point, branches: Branch[], keep: BranchTest, count: number) {
  const closest: Required<Hit>[] = [];
  let furthest = Infinity;
  for (const branch of branches) {
    const there = pointOf(branch);
    if (!there || milesNorthOrSouth(point, there) >= furthest) continue;
    const miles = milesBetween(point, there);
    if (miles >= furthest || !keep(branch)) continue;
    const hit = { branch, miles };
    closest.splice(
      sortedLastIndexBy(closest, hit, each => each.miles),
      0,
      hit,
    );
    closest.splice(count);
    furthest = closest[count - 1]?.miles ?? Infinity;
  }
  return closest;
}
