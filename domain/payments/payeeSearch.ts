import { nameWords } from '../text/words';
import type { Payee } from './model';

/** Each word or run of digits that was typed must be in one of the payee's names or numbers. */
export function payeeSearch(typed: string): (payee: Payee) => boolean {
  const sought = nameWords(typed);
  return ({ name, nickname, sortCode, accountNumber, iban }) => {
    const fields = [name, nickname, sortCode, accountNumber, iban].map(field =>
      nameWords(field ?? '').join(''),
    );
    return sought.every(word => fields.some(field => field.includes(word)));
  };
}
