import * as v from 'valibot';
import { pence } from '../core/fields';
import { formatPrice } from '../money/format';
import { BUSINESS_TYPES, type Residence, RESIDENCES } from '../people/fields';

export const MAX_TURNOVER_PENCE = 650_000_000;

const SERVED: Residence[] = ['england', 'wales'];

export const eligibilitySchema = v.strictObject({
  type: v.picklist(BUSINESS_TYPES, 'Choose your type of business'),
  soleDirectorShareholder: v.boolean(),
  soleOwner: v.boolean(),
  turnoverPence: pence,
  residenceCountry: v.picklist(RESIDENCES, 'Choose where you live'),
});

export type Eligibility = v.InferOutput<typeof eligibilitySchema>;

/** Every reason why these answers rule out a current account. A missing answer rules out nothing. */
export function reasonsAgainst(answers: Partial<Eligibility>): string[] {
  const { type, soleDirectorShareholder, soleOwner, turnoverPence = 0, residenceCountry } = answers;
  return [
    residenceCountry &&
      !SERVED.includes(residenceCountry) &&
      'You need to live in England or Wales.',
    turnoverPence > MAX_TURNOVER_PENCE &&
      `Your yearly turnover needs to be ${formatPrice(MAX_TURNOVER_PENCE)} or less.`,
    type === 'limited' &&
      soleDirectorShareholder === false &&
      "You need to be your company's only director and only shareholder.",
    type === 'soleTrader' &&
      soleOwner === false &&
      'You need to be the only owner of your business.',
  ].filter(reason => typeof reason === 'string');
}
