import { RISE_NOTICE_MONTHS } from '../../fees/publishing';
import { quoteOf } from '../../fees/quote';
import { FEE_FREE_MONTHS } from '../../fees/schedule';
import { formatPence, formatPrice } from '../../money/format';
import { formatDate } from '../../time/format';
import type { HelpAnswer } from './model';

export const feeAnswers = {
  feeStart: {
    question: 'When does my monthly fee start?',
    keywords: 'monthly maintenance subscription',
    phrasings: [
      'Why was I charged the monthly fee?',
      'What is this monthly fee on my statement?',
      'You have taken the monthly fee out of my account',
      'How much does the account cost a month?',
      'When does my free year end?',
      'How long is the free period?',
      'Is the account free for the first 12 months?',
      'What happens when free banking runs out?',
      'When is my next fee due?',
      'What day of the month do you take the fee?',
      'When will I start paying for the account?',
      'What is the account maintenance fee?',
      'Is there a subscription?',
      'I switched from another account, so do I get the free months?',
      'Why did I not get a fee-free year?',
      'I thought this account was free',
      'What do I pay after the introductory offer ends?',
      'When is my first bill?',
      'Which date is the account fee taken on?',
      'You charge me every month',
      'How much is the monthly service charge?',
      'When does the free trial expire?',
      'Can the monthly fee be waived?',
    ],
    text: (_prices, monthlyFees) =>
      `New customers pay no monthly fee for ${FEE_FREE_MONTHS} months. After that it is ${quoteOf(monthlyFees)} We take it after each month, on the day of the month when you opened the account, and remind you beforehand.\n\nThere is no free period if you switched in from another account with us, or have had this one before. Savings and loans have no monthly fee.`,
    forYou: ({ nextFee }) =>
      nextFee &&
      `Your next fee is ${formatPence(nextFee.amountPence)}, on ${formatDate(nextFee.dueOn)}.`,
    tasks: ['fees', 'priceList'],
  },
  feeShort: {
    question: "What if I can't cover the fee?",
    keywords: 'overdraft overdrawn negative minus afford',
    phrasings: [
      "I can't afford the fee this month",
      'There is not enough money in the account for the fee',
      'What happens if my balance is too low on the fee date?',
      'Why is my balance negative?',
      'My account has gone below zero',
      'The fee has made me overdrawn',
      'Can I have an overdraft?',
      'Do you offer an arranged overdraft facility?',
      'Is there a penalty for going into the red?',
      'Do I pay interest on a minus balance?',
      'What if I miss the monthly fee?',
      'My account is empty and the fee is due',
      'I have insufficient funds to pay the fee',
      'How much do I owe you?',
      'Why did I get a low balance warning?',
      'Can I pay the fee late?',
    ],
    text: 'We warn you if your balance is short in the three days before. If it is still short on the day, we take the fee and the balance goes below zero. That costs you no interest or penalty, and Home says how much to pay in.\n\nThere is no overdraft, so nothing else can take you below zero.',
    forYou: ({ account, nextFee }) =>
      nextFee &&
      `You have ${formatPence(account.availablePence)} available, and ${formatPence(nextFee.amountPence)} is due on ${formatDate(nextFee.dueOn)}.`,
    tasks: ['getPaid', 'priceList'],
  },
  charges: {
    question: 'What else do you charge for?',
    keywords: 'fee charge cost price tariff',
    phrasings: [
      'What are your fees?',
      'Show me the price list or tariff',
      'Are there any hidden charges?',
      'Are UK payments charged for?',
      'Do bank transfers cost anything?',
      'Is it free to send money?',
      'Why did a transfer come with a fee?',
      'You charged me an extra fee for sending money',
      'There is an additional fee on my transfer that I did not expect',
      'What was the fee for on that payment?',
      'Why did it cost more than the amount I transferred?',
      'Do I pay a fee to receive money?',
      'Will I be charged for topping up with a bank transfer?',
      'What does a top-up cost?',
      'Is there a charge to add money by transfer?',
      'How much do you charge per transaction?',
      'The person I paid received less than I sent',
      'Are your prices going up?',
      'Will you tell me about a price rise or increase?',
      'How much have I paid in bank charges this tax year?',
      'Explain this extra charge on a transfer',
      'I was charged a fee after transferring money',
      "Aren't transfers supposed to be free?",
      'I thought that sending a transfer was free',
      'The receiver got less than the full amount',
      'Does making a transfer have a fee or cost?',
    ],
    text: prices =>
      `UK payments are free, in and out. A cheque costs ${formatPrice(prices.chequeChargePence)} to pay in. An international payment costs ${formatPrice(prices.internationalFeePence)} to send and ${formatPrice(prices.incomingInternationalFeePence)} to receive. These apply in your fee-free period too.\n\nWe give ${RISE_NOTICE_MONTHS} months' notice of any price rise. If a charge looks wrong, you can report it.`,
    tasks: ['fees', 'priceList'],
  },
} satisfies Record<string, HelpAnswer>;
