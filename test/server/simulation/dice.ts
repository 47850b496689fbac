import sortBy from 'lodash-es/sortBy';
import { fc } from '../../support/seeded';

const SIDES = 2 ** 30;

/** Choices that fall the same way for the same seed. */
export function diceFor(seed) {
  const [rolls] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat(SIDES - 1))), { seed, numRuns: 1 });
  const fraction = () => rolls.next().value / SIDES;
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: percent => fraction() * 100 < percent,
    pick: list => list[between(0, list.length - 1)],
    shuffle: list => sortBy(list, fraction),
    /** Mostly small, and now and then near `most`. */
    pence: most => 1 + Math.floor(fraction() ** 3 * most),
  };
}
