import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

export type Point = [latitude: number, longitude: number];

const KM_PER_MILE = 1.609344;

/** As the crow flies. */
export const milesBetween = (a: Point, b: Point): number =>
  distance(a[1], a[0], b[1], b[0]) / KM_PER_MILE;

export const formatMiles = (miles: number): string => `${miles.toFixed(miles < 100 ? 1 : 0)} mi`;

/** Gives the function that lists the closest items that `keep` passes, closest first. */
export function indexByPoint<Item>(items: Item[], pointOf: (item: Item) => Point | null) {
  const located = items.flatMap(item => {
    const point = pointOf(item);
    return point ? { item, point } : [];
  });
  const tree = new KDBush(located.length, 16);
  for (const { point } of located) tree.add(point[1], point[0]);
  tree.finish();
  const itemAt = (position: number) => located[position]?.item as Item;
  return (from: Point, count: number, keep: (item: Item) => boolean = () => true): Item[] =>
    around(tree, from[1], from[0], count, Infinity, at => keep(itemAt(at))).map(itemAt);
}
