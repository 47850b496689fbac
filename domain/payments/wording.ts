import { formatSortCode } from '../accounts/model';
import { formatPence, withCommas } from '../money/format';
import { formatDate, formatMoment } from '../time/format';
import { ukDate } from '../time/ukTime';
import type { Payee, Payment } from './model';

export const PURPOSE_LABELS: Record<NonNullable<Payment['purpose']>, string> = {
  goods: 'Goods',
  services: 'Services',
  wages: 'Wages',
  rent: 'Rent or property',
  tax: 'Tax or official fees',
  refund: 'A refund',
  other: 'Something else',
};

export const PAYMENT_STATUS_LABELS: Record<Payment['status'], string> = {
  awaiting_confirmation: 'Not sent',
  submitted: 'On its way',
  completed: 'Paid',
  rejected: 'Rejected',
};

/** "1,164.20 EUR", from decimal text */
export const formatForeign = (amount: string, currency: string): string =>
  `${amount.replace(/^\d+/, withCommas)} ${currency}`;

const formatIban = (iban: string) => iban.replace(/(.{4})(?=.)/g, '$1 ');

export const payeeLine = ({
  sortCode,
  accountNumber,
  iban,
  countryName,
  currency,
}: Payee): string =>
  [
    sortCode ? formatSortCode(sortCode) : `${countryName} · ${currency}`,
    iban ? formatIban(iban) : accountNumber,
  ].join(' · ');

export const paymentCard = ({ payee, amountPence, confirmedAt, createdAt }: Payment) => ({
  title: `Payment to ${payee.name}`,
  subtitle: `${formatPence(amountPence)} · ${formatDate(ukDate(confirmedAt ?? createdAt))}`,
});

/** By label, as the review, the receipt and an agent all see them. */
export function paymentDetails(payment: Payment): Record<string, string> {
  const { payee, amountPence, feePence, currency, fxRate, amountReceived } = payment;
  const hasFee = feePence > 0 && payment.status !== 'rejected';
  return {
    ...(amountReceived &&
      payment.status !== 'rejected' && {
        'Amount received': formatForeign(amountReceived, currency),
      }),
    ...(fxRate && { Rate: `£1 = ${formatForeign(fxRate, currency)}` }),
    Fee: hasFee ? formatPence(feePence) : 'None',
    ...(hasFee && { 'Total cost': formatPence(amountPence + feePence) }),
    ...(payee.sortCode
      ? { 'Sort code': formatSortCode(payee.sortCode) }
      : { Country: payee.countryName }),
    ...(payee.accountNumber && { 'Account number': payee.accountNumber }),
    ...(payee.iban && { IBAN: formatIban(payee.iban) }),
    ...(payee.bic && { 'SWIFT/BIC': payee.bic }),
    ...(payment.purpose && { Purpose: PURPOSE_LABELS[payment.purpose] }),
    ...(payment.reference && { Reference: payment.reference }),
    ...(payment.confirmedAt !== null && { Confirmed: formatMoment(payment.confirmedAt) }),
  };
}
