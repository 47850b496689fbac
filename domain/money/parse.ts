import { cleanFigures } from '../text/clean';

/** £10 billion: above any real amount, and far below where sums of pence lose precision. */
export const MAX_PENCE = 1_000_000_000_000;

export type ParsedAmount = { pence: number } | { problem: string };

/** Far more than any amount needs, however it is padded. */
const LONGEST_TYPED = 100;

const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:\.(\d*))?$/;

type Figure = { whole: string; fraction: string } | { problem: string };

/** The digits are read as text, never through a float. `marks` are the currency's sign and code. */
function readFigure(typed: string, marks: RegExp, units: string, smallUnits: string): Figure {
  if (typed.length > LONGEST_TYPED) return { problem: 'That is too long to be an amount' };
  const text = cleanFigures(typed).replace(marks, '');
  if (!/\d/.test(text)) return { problem: `Enter an amount in ${units}, like 25.50` };
  if (text.startsWith('-')) return { problem: 'Enter the amount without a minus sign' };

  const match = AMOUNT.exec(text);
  if (!match) {
    return /^[\d.]*,[\d,.]*$/.test(text)
      ? {
          problem: `Use a full stop before the ${smallUnits} and commas only for thousands, like 1,500.80`,
        }
      : { problem: 'Use only digits and a full stop, like 25.50' };
  }
  const [, whole = '', fraction = ''] = match;
  return { whole: whole.replace(/\D/g, '') || '0', fraction };
}

/** Reads pounds as people type them. */
export function parsePounds(typed: string): ParsedAmount {
  const figure = readFigure(typed, /^(£|GBP) ?| ?GBP$/i, 'pounds', 'pence');
  if ('problem' in figure) return figure;
  const { whole, fraction } = figure;
  if (fraction.length > 2) return { problem: 'Use no more than two digits after the full stop' };
  const pence = Number(whole + fraction.padEnd(2, '0'));
  return pence > MAX_PENCE ? { problem: 'That amount is too large' } : { pence };
}

const CURRENCIES_BY_SIGN: Record<string, string[]> = {
  '£': ['GBP'],
  $: ['AUD', 'CAD', 'HKD', 'MXN', 'NZD', 'SGD', 'USD'],
  '€': ['EUR'],
  '¥': ['CNY', 'JPY'],
  '₹': ['INR'],
};

/** Drops the currency's own sign from the start. Another currency's stays, to be refused. */
export const withoutSign = (typed: string, code: string): string =>
  typed.replace(/^\s*([£$€¥₹])\s*/, (start, sign: string) =>
    CURRENCIES_BY_SIGN[sign]?.includes(code) ? '' : start,
  );

/** Reads an amount of a foreign currency, to decimal text. Another currency's sign is refused. */
export function parseForeign(
  typed: string,
  code: string,
): { amount: string } | { problem: string } {
  const [sign] = typed.match(/[£$€¥₹]/) ?? [];
  if (sign && !CURRENCIES_BY_SIGN[sign]?.includes(code))
    return { problem: `Enter the amount in ${code}, without the ${sign} sign` };
  const mark = `([$€¥₹]|${code})`;
  const figure = readFigure(typed, new RegExp(`^${mark} ?| ?${mark}$`, 'i'), code, 'decimals');
  if ('problem' in figure) return figure;
  return { amount: figure.fraction ? `${figure.whole}.${figure.fraction}` : figure.whole };
}

/**
 * For a keypad whose decimal key is a comma: an edit that adds nothing but a comma adds a full stop.
 * A comma that arrives along with digits was pasted, may mark thousands, and is left as it is.
 */
export function withTypedCommaAsPoint(before: string, after: string): string {
  const comma = after.lastIndexOf(',');
  const [head, tail] = [after.slice(0, comma), after.slice(comma + 1)];
  if (comma < 0 || !before.startsWith(head)) return after;
  const replaced = before.slice(comma);
  const isCommaKey = !replaced.includes(',') && replaced.endsWith(tail);
  // A quick typist's next digit can arrive before the box has swapped the comma for the full stop.
  const isNextKey = replaced === `.${tail.slice(0, -1)}`;
  return isCommaKey || isNextKey ? `${head}.${tail}` : after;
}
