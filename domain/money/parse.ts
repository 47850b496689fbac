import { cleanFigures } from '../text/clean';

/** £10 billion: above any real amount, and far below where sums of pence lose precision. */
export const MAX_PENCE = 1_000_000_000_000;

export type ParsedAmount = { pence: number } | { problem: string };

/** Far more than any amount needs, however it is padded. */
const LONGEST_TYPED = 100;

const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:\.(\d*))?$/;

/** Reads pounds as people type them. The digits are read as text, never through a float. */
export function parsePounds(typed: string): ParsedAmount {
  if (typed.length > LONGEST_TYPED) return { problem: 'That is too long to be an amount' };
  const text = cleanFigures(typed).replace(/^(£|GBP) ?| ?GBP$/i, '');
  if (!/\d/.test(text)) return { problem: 'Enter an amount in pounds, like 25.50' };
  if (text.startsWith('-')) return { problem: 'Enter the amount without a minus sign' };

  const match = AMOUNT.exec(text);
  if (!match) {
    return /^[\d.]*,[\d,.]*$/.test(text)
      ? { problem: 'Use a full stop before the pence and commas only for thousands, like 1,500.80' }
      : { problem: 'Use only digits and a full stop, like 25.50' };
  }

  const [, pounds = '', fraction = ''] = match;
  if (fraction.length > 2) return { problem: 'Use no more than two digits after the full stop' };
  const pence = Number(pounds.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return pence > MAX_PENCE ? { problem: 'That amount is too large' } : { pence };
}
