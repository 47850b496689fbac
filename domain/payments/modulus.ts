// Vocalink's modulus check of a UK account, from its specification "Validating account numbers".
// That calls the account number's digits a to h, and numbers its exceptions from 1 to 14.
import sum from 'lodash-es/sum';
import type { UkAccount } from '../accounts/bankDetails';

export interface ModulusCheck {
  method: string;
  /** One for each digit of the sort code and the account number. */
  weights: number[];
  /** Zero for none. */
  exception: number;
  /** The sort codes that it applies to, each as "040006" or "010004-016715". */
  ranges: string[];
}

export interface ModulusTable {
  version: string;
  checks: ModulusCheck[];
  /** The sort codes that exception 5 checks as if they were others. */
  substitutes: Record<string, string>;
}

/** A sort code with two checks must pass both, except with these exceptions, where one is enough. */
const EITHER_WILL_DO = [2, 9, 10, 11, 12, 13];

/** These two exceptions check every account as if it had one fixed sort code. */
const FIXED_SORT_CODES: Record<number, string> = { 8: '090126', 9: '309634' };

function weightsFor({ weights, exception }: ModulusCheck, number: string): number[] {
  const isG9 = number[6] === '9';
  if (exception === 2 && number[0] !== '0') {
    return isG9
      ? [0, 0, 0, 0, 0, 0, 0, 0, 8, 7, 10, 9, 3, 1]
      : [0, 0, 1, 2, 5, 3, 6, 4, 8, 7, 10, 9, 3, 1];
  }
  const startsAtC = isG9 && (exception === 7 || (exception === 10 && /^[09]9/.test(number)));
  return startsAtC ? weights.map((weight, n) => (n < 8 ? 0 : weight)) : weights;
}

function remainderOf(check: ModulusCheck, sortCode: string, number: string): number {
  const products = weightsFor(check, number).map(
    (weight, n) => weight * Number((sortCode + number)[n]),
  );
  const total = sum(check.method === 'DBLAL' ? [...products.join('')].map(Number) : products);
  return (total + (check.exception === 1 ? 27 : 0)) % (check.method === 'MOD11' ? 11 : 10);
}

function passes(check: ModulusCheck, table: ModulusTable, account: UkAccount): boolean {
  const { exception, method } = check;
  const { accountNumber: number } = account;
  const substitute = exception === 5 ? table.substitutes[account.sortCode] : undefined;
  const sortCode = substitute ?? FIXED_SORT_CODES[exception] ?? account.sortCode;
  const remainder = remainderOf(check, sortCode, number);
  switch (exception) {
    case 3:
      return remainder === 0 || /^..[69]/.test(number);
    case 4:
      return remainder === Number(number.slice(6));
    case 5:
      return method === 'MOD11'
        ? (11 - remainder) % 11 === Number(number[6])
        : (10 - remainder) % 10 === Number(number[7]);
    case 6: {
      const isForeignCurrency = /^[4-8]/.test(number) && number[6] === number[7];
      return remainder === 0 || isForeignCurrency;
    }
    case 14:
      return (
        remainder === 0 ||
        (/[019]$/.test(number) && remainderOf(check, sortCode, `0${number.slice(0, 7)}`) === 0)
      );
    default:
      return remainder === 0;
  }
}

/** A sort code that the table doesn't cover passes, as the specification says. */
export function passesModulusCheck(table: ModulusTable, account: UkAccount): boolean {
  const { sortCode } = account;
  const checks = table.checks.filter(({ ranges }) =>
    ranges.some(range => range.slice(0, 6) <= sortCode && sortCode <= range.slice(-6)),
  );
  const isPassed = (check: ModulusCheck) => passes(check, table, account);
  return checks.some(({ exception }) => EITHER_WILL_DO.includes(exception))
    ? checks.some(isPassed)
    : checks.every(isPassed);
}
