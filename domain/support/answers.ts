import { OTHER_COMPLAINT_WEEKS, PAYMENT_COMPLAINT_DAYS } from '../cases/deadlines';
import type { DatedFee } from '../fees/billing';
import type { PriceVersion } from '../fees/prices';
import { RISE_NOTICE_MONTHS } from '../fees/publishing';
import { quoteOf } from '../fees/quote';
import { FEE_FREE_MONTHS } from '../fees/schedule';
import { formatPrice } from '../money/format';
import { CODE_TRIES, IDLE_LOCK, LOCK_OUT } from '../signIn/policy';
import { MINUTE } from '../time/clock';

export interface HelpAnswer {
  question: string;
  /** Other words that people use for it. */
  keywords: string;
  /** `steps` is the monthly fee that the reader will pay, which may not be today's list price. */
  text: string | ((prices: PriceVersion, steps?: DatedFee[]) => string);
  /** Where the reader may want to go next. */
  leadsTo?: 'prices' | 'branches' | 'phones';
}

const answers = {
  feeStart: {
    question: 'When does my monthly fee start?',
    keywords: 'free year period cost maintenance switched',
    text: (_prices, steps) =>
      `New customers pay no monthly fee for ${FEE_FREE_MONTHS} months. After that it is ${steps ? quoteOf(steps) : 'on our price list.'} We take it after each month, on the day of the month when you opened the account. Home shows your date, and we remind you beforehand.\n\nIf you switched in from another account with us, there is no free period. Savings and loans have no monthly fee.`,
    leadsTo: 'prices',
  },
  feeShort: {
    question: "What if I can't cover the fee?",
    keywords: 'overdraft overdrawn negative afford enough low',
    text: 'We warn you if your balance is short in the three days before. If it is still short on the day, we take the fee and the balance goes below zero. That costs you no interest or penalty, and Home says how much to pay in.\n\nThere is no overdraft, so nothing else can take you below zero.',
  },
  charges: {
    question: 'What else do you charge for?',
    keywords: 'fees price cost tariff rise',
    text: prices =>
      `A cheque costs ${formatPrice(prices.chequeChargePence)} to pay in. An international payment costs ${formatPrice(prices.internationalFeePence)} to send and ${formatPrice(prices.incomingInternationalFeePence)} to receive. These apply in your fee-free period too. UK payments are free.\n\nWe give ${RISE_NOTICE_MONTHS} months' notice of any price rise.`,
    leadsTo: 'prices',
  },
  dailyLimit: {
    question: 'How much can I pay in a day?',
    keywords: 'daily limit allowance maximum transfer send',
    text: prices =>
      `Up to ${formatPrice(prices.dailyPaymentLimitPence)}, across UK and international payments. The allowance starts again at midnight, UK time, and Home shows what is left for your current account.\n\nMoves between your own Coppice accounts don't count.`,
  },
  abroad: {
    question: 'Can I send and receive money abroad?',
    keywords: 'international overseas iban swift bic exchange',
    text: prices =>
      `Yes, with over 200 countries and territories. Sending costs ${formatPrice(prices.internationalFeePence)} and receiving costs ${formatPrice(prices.incomingInternationalFeePence)}.\n\nYou see the rate, the fee and the amount received before you confirm.`,
    leadsTo: 'prices',
  },
  wrongPayment: {
    question: 'What if a payment goes wrong?',
    keywords: 'mistake missing pending failed twice refund dispute',
    text: 'Open it in Transactions and tap "Ask about this", so that we can see which one you mean. If a payment is rejected, you get the money and any fee back.\n\nIf your connection drops as you pay, don\'t start again. The app checks what happened, and never makes that payment twice.',
  },
  cheques: {
    question: 'How do I pay in a cheque?',
    keywords: 'deposit scan check limit clear',
    text: prices =>
      `With a current account, tap "Deposit cheque" on Home, enter the amount and photograph both sides. The app takes up to ${formatPrice(prices.chequeLimitPence)} a cheque and ${formatPrice(prices.dailyChequeLimitPence)} a day. Take a larger one to a branch.\n\nYou can spend the money once the cheque has cleared. We then charge ${formatPrice(prices.chequeChargePence)}. A rejected cheque costs nothing.`,
    leadsTo: 'branches',
  },
  chequeBook: {
    question: 'Can I have a cheque book?',
    keywords: 'chequebook checkbook write order',
    text: 'No, this account has no cheque book. You can pay people from the app, and pay in cheques that you are given.',
  },
  secondUser: {
    question: 'Can someone else use my account?',
    keywords: 'second user add accountant bookkeeper partner employee joint access',
    text: 'No. It has one user: the sole trader or the only director. Never share your password or a code.\n\nTo give your accountant the figures, tap More, then "Statements", and share one.',
  },
  currencies: {
    question: 'Can I hold euros or dollars?',
    keywords: 'foreign currency account',
    text: 'No, the account holds pounds only. Money from abroad reaches it in pounds, and you can send payments in other currencies.',
  },
  statements: {
    question: 'Where are my statements?',
    keywords: 'pdf download export print tax',
    text: 'Tap More, then "Statements". There is a PDF for each finished month, which you can open or share.',
  },
  products: {
    question: 'Do you offer savings or loans?',
    keywords: 'borrow interest rate credit',
    text: 'Yes: a savings account and a small business loan. Neither needs a current account. Tap More, then "Savings and loan". If you are new to us, tap "Apply", then "I only want savings or a loan".\n\nA loan needs a credit check. We show you the cost and ask for your consent first.',
  },
  withdrawing: {
    question: 'How do I take money out of savings?',
    keywords: 'withdraw withdrawal nominated nominate move',
    text: prices =>
      `With a Coppice current account, tap "Savings" on Home, then "Move money". It is instant, and outside your daily limit.\n\nWithout one, tap "Withdraw" to send up to ${formatPrice(prices.dailyPaymentLimitPence)} a day to one UK account. Your first withdrawal nominates that account. Message us to change it.`,
  },
  lostPhone: {
    question: 'What if my phone is lost or stolen?',
    keywords: 'mobile device theft number changed',
    text: `Call our fraud line straight away, from any phone. The app locks itself after ${IDLE_LOCK / MINUTE} minutes without use.\n\nOnce you can get texts again, sign in on another phone. Tap More, then "Security", then "Devices", and remove the lost one. If your mobile number has changed, call us: only we can change it.`,
    leadsTo: 'phones',
  },
  scams: {
    question: 'How do I spot or report a scam?',
    keywords: 'fraud scammed phishing suspicious unauthorised hacked recognise',
    text: "We never ask you to tell us your password or a code, or to move money to keep it safe. Our texts never contain links. If a supplier sends new bank details, check them on a number that you already know.\n\nIf you've paid a scammer, or see a payment that you didn't make, call our fraud line now.",
    leadsTo: 'phones',
  },
  signIn: {
    question: "What if I can't sign in?",
    keywords: 'forgot forgotten login log locked reset application',
    text: `Tap "Forgotten your password?" on the sign-in screen. You'll still need the code that we text you. If you've applied and have no password yet, tap "Find your application" on the first screen.\n\nAfter ${CODE_TRIES} wrong codes, sign-in is locked for ${LOCK_OUT / MINUTE} minutes. If no code arrives, call us.`,
    leadsTo: 'phones',
  },
  complaints: {
    question: 'How do I complain?',
    keywords: 'complaint unhappy',
    text: `Sign in and tap "Make a complaint" in Help, or call us. We must answer within ${PAYMENT_COMPLAINT_DAYS} business days if it is about a payment or a fee, and within ${OTHER_COMPLAINT_WEEKS} weeks otherwise.\n\nIf we're late, or you're not happy with our answer, you may be able to go to the Financial Ombudsman Service.`,
    leadsTo: 'phones',
  },
} satisfies Record<string, HelpAnswer>;

export type AnswerId = keyof typeof answers;

export const ANSWERS: Record<AnswerId, HelpAnswer> = answers;

export const ANSWER_IDS = Object.keys(answers) as AnswerId[];

/** Undefined for an answer that quotes prices, until the price list has been read. */
export const answerText = ({ text }: HelpAnswer, prices: PriceVersion | undefined) =>
  typeof text === 'string' ? text : prices && text(prices);
