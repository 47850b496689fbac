import { distance } from 'geokdbush';

export type Point = [latitude: number, longitude: number];

const KM_PER_MILE = 1.609344;

/** As the crow flies. */
export const milesBetween = (a: Point, b: Point): number =>
  distance(a[1], a[0], b[1], b[0]) / KM_PER_MILE;

export const formatMiles = (miles: number): string => `${miles.toFixed(miles < 100 ? 1 : 0)} mi`;
