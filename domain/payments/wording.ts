import { formatIban } from '../accounts/bankDetails';
import { formatSortCode } from '../accounts/model';
import { formatPence, withCommas } from '../money/format';
import { labelledLines } from '../text/words';
import { formatDate, formatMoment } from '../time/format';
import { ukDate } from '../time/ukTime';
import type { FromAbroad } from '../transactions/model';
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

export const formatRate = (rate: string, currency: string): string =>
  `£1 = ${formatForeign(rate, currency)}`;

/** What the customer calls a payee. */
export const payeeTitle = ({ nickname, name }: Payee): string => nickname ?? name;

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

export const payeeDetails = (payee: Payee): Record<string, string> => ({
  ...(payee.sortCode
    ? { 'Sort code': formatSortCode(payee.sortCode) }
    : { Country: payee.countryName }),
  ...(payee.accountNumber && { 'Account number': payee.accountNumber }),
  ...(payee.iban && { IBAN: formatIban(payee.iban) }),
  ...(payee.bic && { 'SWIFT/BIC': payee.bic }),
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
    ...(fxRate && { Rate: formatRate(fxRate, currency) }),
    Fee: hasFee ? formatPence(feePence) : 'None',
    ...(hasFee && { 'Total cost': formatPence(amountPence + feePence) }),
    ...payeeDetails(payee),
    ...(payment.purpose && { Purpose: PURPOSE_LABELS[payment.purpose] }),
    ...(payment.reference && { Reference: payment.reference }),
    ...(payment.confirmedAt !== null && {
      Confirmed: formatMoment(payment.confirmedAt),
      'Payment ID': payment.id,
    }),
  };
}

/** A receipt to send to the payee, so without what the payment cost the customer. */
export const receiptText = (payment: Payment, payerName: string | null): string =>
  labelledLines({
    'Coppice payment': PAYMENT_STATUS_LABELS[payment.status],
    Amount: formatPence(payment.amountPence),
    ...(payerName && { From: payerName }),
    To: payment.payee.name,
    ...Object.fromEntries(
      Object.entries(paymentDetails(payment)).filter(
        ([label]) => label !== 'Fee' && label !== 'Total cost',
      ),
    ),
  });

export const fromAbroadDetails = ({ original, feePence }: FromAbroad): Record<string, string> => ({
  ...(original && {
    'They sent': formatForeign(original.amount, original.currency),
    Rate: formatRate(original.rate, original.currency),
  }),
  'Our fee': feePence > 0 ? formatPence(feePence) : 'None',
});
