import type { Nation } from '../calendar/holidays';
import type { Branch } from './model';
import type { Point } from './places/distance';

/** TD15 is Berwick-upon-Tweed, the one English town in a Scottish postcode area. */
const SCOTTISH_POSTCODE = /^(?!TD15 )(AB|DD|DG|EH|FK|G|HS|IV|KA|KW|KY|ML|PA|PH|TD|ZE)\d/;

const OWN_POSTCODE_AREAS: Record<string, Nation> = {
  BT: 'northernIreland',
  GY: 'guernsey',
  IM: 'isleOfMan',
  JE: 'jersey',
};

/** The border is taken as the Solway Firth, and then a straight line from Gretna to the Tweed. */
function nationAt([latitude, longitude]: Point): Nation | null {
  if (longitude < -5.4 && latitude > 54 && latitude < 55.3) return 'northernIreland';
  if (latitude < 49.8) return latitude < 49.35 ? 'jersey' : 'guernsey';
  if (longitude < -4.2 && latitude > 54 && latitude < 54.5) return 'isleOfMan';
  const solway = longitude < -3.7 ? 54.6 : 54.93;
  return latitude > Math.max(solway, 55 + (longitude + 3.04) * 0.8) ? 'scotland' : null;
}

/** Whose holidays a branch keeps. Null stands for England and Wales. */
export function nationOf({ postcode, point }: Branch): Nation | null {
  if (!postcode) return point && nationAt(point);
  if (SCOTTISH_POSTCODE.test(postcode)) return 'scotland';
  return OWN_POSTCODE_AREAS[postcode.slice(0, 2)] ?? null;
}
