import type { Account } from '../accounts/model';
import { LEGAL_FORMS, plainWords } from '../text/words';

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

const FIRM_WORDS = [...LEGAL_FORMS, 'and|business|co|company|group|plus|services?|uk'].join('|');

/** For a word that says what a firm does only when it ends the name, as in "Welsh Water Ltd". */
const endingIn = (words: string) => new RegExp(`(^| )(${words})( (${FIRM_WORDS}))*$`);

/** "Water Lane" and "Railway Terrace" are addresses, and say nothing of what was bought. */
const STREET = /\S+ (avenue|drive|lane|place|rd|road|square|st|street|terrace)( |$)/g;

const HMRC: Rule = ['tax', anyOf('hmrc|h m r c|hm revenue')];

const CLEAR_EITHER_WAY: Rule[] = [
  HMRC,
  ['tax', anyOf('corporation tax|self assessment|business rates')],
  ['transfers', anyOf('dividends?|directors loan|own account')],
];

/** Words that leave no doubt about what a payment was for. */
const CLEAR_SPENDING: Rule[] = [
  ...CLEAR_EITHER_WAY,
  ['transfers', anyOf('drawings')],
  ['payroll', anyOf('salary|salaries|wages?|payroll|pensions?')],
  ['tax', anyOf('vat return|paye')],
  ['utilities', anyOf('(electric|electricity|energy|gas|water) bill')],
];

const TRADES: Rule[] = [
  [
    'travel',
    anyOf(
      'rail|railways?|trains|trainline|tfl|taxis?|cabs|uber|coaches|ferries|airways|airlines?',
      'flights|hotels?|travel|parking|fuels?|petrol|diesel|(car|van) hire',
    ),
  ],
  [
    'supplies',
    anyOf(
      'supplies|suppliers?|wholesale|merchants|materials|timber|hardware|tools|fixings',
      'stationery|packaging|parts|screwfix|toolstation',
    ),
  ],
  ['utilities', anyOf('energy|electricity|broadband|telecoms?|utilities')],
];

/** These also turn up by chance in names, such as "Electric Umbrella" and "Toll House Bakery". */
const HINTS: [Category, string][] = [
  ['travel', 'bus|cab|ferry|flight|tolls?|train'],
  ['utilities', '(electric|gas|water)( supply)?'],
  ['supplies', 'supply|builders merchant'],
  ['tax', 'tax'],
];

const REFERENCE_HINTS: Rule[] = [
  ['supplies', anyOf('stock')],
  ...HINTS.map(([category, words]): Rule => [category, anyOf(words)]),
];

const NAME_HINTS = HINTS.map(([category, words]): Rule => [category, endingIn(words)]);

interface Entry {
  direction: 'in' | 'out';
  counterparty: string;
  reference: string;
}

function wordsOf(entry: Entry) {
  const name = plainWords(entry.counterparty).join(' ');
  const reference = plainWords(entry.reference).join(' ');
  return {
    name,
    reference,
    nameLessStreets: name.replace(STREET, '').trim(),
    referenceLessStreets: reference.replace(STREET, '').trim(),
  };
}

/** Where to look and what for, from the surest sign to the weakest. */
const SIGNS: Record<'in' | 'out', [keyof ReturnType<typeof wordsOf>, Rule[]][]> = {
  in: [
    ['name', [HMRC]],
    ['reference', CLEAR_EITHER_WAY],
    ['name', [['transfers', anyOf('own account')]]],
  ],
  out: [
    ['name', [HMRC]],
    ['reference', CLEAR_SPENDING],
    ['nameLessStreets', [...CLEAR_SPENDING, ...TRADES]],
    ['referenceLessStreets', [...TRADES, ...REFERENCE_HINTS]],
    ['nameLessStreets', NAME_HINTS],
  ],
};

/** With no sign, money in is a sale. Savings hold the customer's own money, so there it is a transfer. */
export function categorise(entry: Entry, accountKind: Account['kind'] = 'current'): Category {
  const words = wordsOf(entry);
  if (accountKind === 'savings') return HMRC[1].test(words.name) ? 'tax' : 'transfers';
  for (const [field, rules] of SIGNS[entry.direction]) {
    const rule = rules.find(([, keywords]) => keywords.test(words[field]));
    if (rule) return rule[0];
  }
  return entry.direction === 'in' ? 'sales' : 'other';
}
