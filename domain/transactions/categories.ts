import { plainWords } from '../text/words';

export const CATEGORIES = [
  'sales',
  'supplies',
  'travel',
  'utilities',
  'payroll',
  'fees',
  'tax',
  'transfers',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

type Rule = [Category, RegExp];

const anyOf = (...lines: string[]) => new RegExp(`(^| )(${lines.join('|')})( |$)`);

const EITHER_WAY: Rule[] = [
  ['tax', anyOf('hmrc|h m r c|hm revenue|corporation tax|self assessment|business rates')],
  ['transfers', anyOf('drawings|dividends?|directors loan|own account')],
];

const SPENDING: Rule[] = [
  ...EITHER_WAY,
  ['payroll', anyOf('salary|salaries|wages?|payroll|pensions?')],
  [
    'travel',
    anyOf(
      'rail|railways?|trains?|trainline|tfl|taxis?|cabs?|uber|bus|coaches|ferry|ferries|tolls?',
      'airways|airlines?|flights?|hotels?|travel|parking|fuels?|petrol|diesel|(car|van) hire',
    ),
  ],
  [
    'supplies',
    anyOf(
      'supply|supplies|suppliers?|wholesale|merchants?|materials|timber|hardware|tools|fixings',
      'stationery|packaging|stock|parts|screwfix|toolstation',
    ),
  ],
  ['utilities', anyOf('energy|electric|electricity|gas|water|broadband|telecoms?|utilities')],
  ['tax', anyOf('vat return|paye|tax')],
];

/** Who was paid counts for more than the reference. Money in is a sale unless a rule says not. */
export function categorise(entry: {
  direction: 'in' | 'out';
  counterparty: string;
  reference: string;
}): Category {
  const rules = entry.direction === 'in' ? EITHER_WAY : SPENDING;
  for (const text of [entry.counterparty, entry.reference]) {
    const words = plainWords(text).join(' ');
    const rule = rules.find(([, keywords]) => keywords.test(words));
    if (rule) return rule[0];
  }
  return entry.direction === 'in' ? 'sales' : 'other';
}
