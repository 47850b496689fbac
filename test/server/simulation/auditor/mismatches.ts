import countBy from 'lodash-es/countBy';

/** Compares two lists of descriptions, in which order means nothing and a repeat does. */
export function* mismatches(expected, found) {
  const [wanted, got] = [countBy(expected), countBy(found)];
  for (const each of Object.keys({ ...wanted, ...got })) {
    if (wanted[each] !== got[each]) {
      yield `${each}: expected ${wanted[each] ?? 0}, found ${got[each] ?? 0}`;
    }
  }
}
