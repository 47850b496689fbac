import { axisFor, formatMark } from '../../domain/insights/axis';
import { runningNet } from '../../domain/insights/model';
import { formatKg } from '../../domain/transactions/carbon';
import { fc } from '../support/seeded';

test('an axis takes in zero and every value, in a few short marks', () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), pence => {
      const pounds = pence.map(each => each / 100);
      const { low, high, marks } = axisFor(pounds);
      expect(pounds.filter(value => value < low || value > high)).toEqual([]);
      expect([marks[0], marks.at(-1)]).toEqual([low, high]);
      expect(marks).toContain(0);
      expect(marks.map(mark => `${formatMark(mark, '£')} `).join('')).toMatch(
        /^(−?£[\d.]{1,3}[km]? ){2,5}$/,
      );
    }),
  );
});

test('the trend adds each day to those before it', () => {
  const days = [
    { inPence: 100, outPence: 0 },
    { inPence: 0, outPence: 0 },
    { inPence: 20, outPence: 150 },
  ];
  expect(runningNet(days).map(day => day.netPence)).toEqual([100, 100, -30]);
});

test('kilograms have one decimal place', () => {
  expect([0, 737.8, 12_345].map(formatKg)).toEqual(['0.0 kg', '737.8 kg', '12,345.0 kg']);
});
