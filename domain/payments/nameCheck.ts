import { isWithinOneSlip } from '../branches/places/spelling';
import { plainWords } from '../text/words';
import type { NameCheck } from './model';

/** The real name is given away only to someone who nearly knows it. */
export type NameVerdict =
  { nameCheck: 'close'; actualName: string } | { nameCheck: Exclude<NameCheck, 'close'> };

const IGNORED = ['and', 'the', 'mr', 'mrs', 'ms', 'miss', 'mx', 'dr'];
const LEGAL_FORMS = ['ltd', 'plc', 'llp', 'cyf'];

function formsOf(name: string) {
  const words = plainWords(name)
    .filter(word => !IGNORED.includes(word))
    .map(word => (word === 'limited' ? 'ltd' : word));
  const [first = '', ...rest] = words.filter(word => !LEGAL_FORMS.includes(word));
  return {
    whole: words.join(''),
    bare: first + rest.join(''),
    initialled: rest.length > 0 ? first.charAt(0) + rest.at(-1) : null,
  };
}

/** Compares a typed name with each name that an account goes by. */
export function compareNames(typed: string, actualNames: string[]): NameVerdict {
  const { whole, bare } = formsOf(typed);
  if (actualNames.some(name => formsOf(name).whole === whole)) return { nameCheck: 'match' };
  const actualName = actualNames.find(name => {
    const actual = formsOf(name);
    return bare === actual.initialled || isWithinOneSlip(bare, actual.bare);
  });
  return actualName ? { nameCheck: 'close', actualName } : { nameCheck: 'no_match' };
}
