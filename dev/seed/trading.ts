import { DAY, HOUR, type Instant } from '../../domain/time/clock';
import type { Sample } from './postings';

/** Who, the reference, every how many days, and about how many pounds (below zero for money out). */
type Habit = [counterparty: string, reference: string, everyDays: number, pounds: number];

export const TRADES = {
  joinery: [
    ['Marsh Lane Café', 'Invoice #', 23, 3180],
    ['Alder & Finch Homes', 'Invoice #', 12, 2460],
    ['Mrs E Vaughan', 'Kitchen doors', 37, 940],
    ['Fenland Timber', 'Order #', 11, -1240],
    ['Brasswick Fixings', 'Order #', 9, -86],
    ['Eastern Rail', 'Ticket', 13, -48],
    ['Copper Beech Fuels', 'Van', 8, -72],
    ['Wensum Energy', 'Workshop', 30, -188],
    ['N Pritchard', 'Salary', 30, -2900],
    ['HMRC', 'VAT return', 91, -4300],
    ['Quayside Lettings', 'Workshop rent', 30, -850],
  ],
  design: [
    ['Northlight Books', 'Invoice #', 27, 2900],
    ['Inkwell Stationery', 'Order #', 33, -64],
    ['Skylark Broadband', 'Studio', 30, -42],
    ['T Okafor', 'Salary', 30, -2500],
  ],
  gardening: [
    ['Mr D Ashworth', 'Hedges', 14, 180],
    ['Rookery Court Residents', 'Invoice #', 28, 620],
    ['Thornfield Garden Supplies', 'Order #', 17, -96],
    ['P Nair', 'Drawings', 30, -700],
  ],
} satisfies Record<string, Habit[]>;

/** Between 0.8 and 1.2, and the same on every run. */
const wobble = (n: number) => 0.8 + ((n * 7919) % 397) / 992;

/** A believable history, after a first payment large enough that no later one bounces. */
export function tradingHistory(habits: Habit[], from: Instant, to: Instant): Sample[] {
  const outgoings = habits.reduce((sum, [, , , pounds]) => sum - Math.min(0, pounds), 0);
  const samples = [
    {
      at: from + HOUR,
      pence: outgoings * 100,
      counterparty: 'Own account',
      reference: 'Opening balance',
    },
  ];
  habits.forEach(([counterparty, reference, everyDays, pounds], order) => {
    const latest = to - (order + 1) * 21 * HOUR;
    for (let n = 0; latest - n * everyDays * DAY > from + DAY; n += 1) {
      samples.push({
        at: latest - n * everyDays * DAY,
        pence: Math.round(pounds * 100 * (everyDays === 30 ? 1 : wobble(n + order))),
        counterparty,
        reference: reference.replace('#', String(1400 + order * 100 - n)),
      });
    }
  });
  return samples.sort((a, b) => a.at - b.at);
}
