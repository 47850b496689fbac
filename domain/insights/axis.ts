import range from 'lodash-es/range';

const MOST_STEPS = 3;

/** Round, evenly spaced marks that take in zero and every value, lowest first. */
export function axisFor(values: number[]) {
  const [least, most] = [Math.min(0, ...values), Math.max(0, ...values)];
  const rough = Math.max(1, (most - least) / MOST_STEPS);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find(multiple => multiple * power >= rough) ?? 10);
  const low = Math.floor(least / step) * step;
  const high = Math.max(Math.ceil(most / step) * step, low + step);
  return { low, high, marks: range(low, high + step, step) };
}

/** "500", "1.5k", "−£2m" */
export function formatMark(mark: number, sign = ''): string {
  const size = Math.abs(mark);
  const short = size >= 1e6 ? `${size / 1e6}m` : size >= 1000 ? `${size / 1000}k` : size;
  return `${mark < 0 ? '−' : ''}${sign}${short}`;
}
