export type Point = [latitude: number, longitude: number];

const MILES_PER_DEGREE = 69.1;

/** As the crow flies. Across Britain, treating the ground as flat is out by under 1%. */
export function milesBetween(a: Point, b: Point): number {
  const north = a[0] - b[0];
  const east = (a[1] - b[1]) * Math.cos(((a[0] + b[0]) * Math.PI) / 360);
  return Math.sqrt(north * north + east * east) * MILES_PER_DEGREE;
}

/** Never more than `milesBetween`, and far quicker, for ruling most points out. */
export const milesNorthOrSouth = (a: Point, b: Point): number =>
  Math.abs(a[0] - b[0]) * MILES_PER_DEGREE;

export const formatMiles = (miles: number): string => `${miles.toFixed(1)} mi`;
