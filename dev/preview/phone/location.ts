import type { Point } from '../../../domain/branches/places/distance';
import type { Device } from '../../../src/types/device';
import { condition } from './conditions';

/** The pretend phone is in Slaidburn, a Lancashire village with no branch. */
const HERE: Point = [53.967, -2.441];

export const browserLocate: Device['locate'] = async timeoutMs => {
  if (condition('location') === 'allowed') return { point: HERE };
  if (condition('location') === 'refused') return { failure: 'refused' };
  await new Promise(resolve => setTimeout(resolve, timeoutMs));
  return { failure: 'noFix' };
};
