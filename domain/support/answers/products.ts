import { formatPrice } from '../../money/format';
import type { HelpAnswer } from './model';

export const productAnswers = {
  products: {
    question: 'Do you offer savings or loans?',
    keywords: 'loan borrow interest savings',
    phrasings: [
      'Open a savings account',
      'What is the interest rate on savings?',
      'Can I earn interest?',
      'When is interest paid?',
      'Can I put money aside in a pot for tax?',
      'I want to save',
      'Start a savings account',
      'Can I borrow money?',
      'Apply for a business loan',
      'What is the APR?',
      'Do you lend to small businesses?',
      'I need finance for a van or equipment',
      'What would the loan repayments be?',
      'Does a loan need a credit check?',
      'Can I have savings without a current account?',
    ],
    text: 'Yes: a savings account and a small business loan. Neither needs a current account.\n\nA loan needs a credit check. We show you the cost and ask for your consent first.',
    tasks: ['products'],
  },
  withdrawing: {
    question: 'How do I take money out of savings?',
    keywords: 'withdraw nominated',
    phrasings: [
      'Withdraw from my savings',
      'Make a savings withdrawal',
      'Move savings back to my current account',
      'Transfer money from savings',
      'Can I get at my savings straight away?',
      'Is there a notice period or penalty for withdrawing?',
      'I need my savings back',
      'Change my nominated account',
      'Move money between my current account and savings',
    ],
    text: prices =>
      `With a Coppice current account, move it across whenever you like. It is instant, free and outside your daily limit.\n\nWithout one, you can send up to ${formatPrice(prices.dailyPaymentLimitPence)} a day to one UK account. Your first withdrawal nominates that account. Message us to change it.`,
    tasks: ['savings', 'products'],
  },
  categories: {
    question: 'How do I change a category?',
    keywords: 'category',
    phrasings: [
      'This is in the wrong category',
      'Recategorise an expense',
      'How is my spending categorised?',
      'Add a note or label',
      'Search my spending by category',
    ],
    text: 'We choose a category from the name and reference. Open a transaction to change it or add a note. Later ones to or from the same name then follow your choice.',
    tasks: ['transactions'],
  },
  insights: {
    question: 'Where can I see my cash flow and carbon?',
    keywords: 'insights carbon',
    phrasings: [
      'Show me insights',
      'A chart or graph of income and spending',
      'What is my carbon footprint?',
      'How are emissions estimated?',
      'Cashflow trend',
    ],
    text: 'Insights shows money in and out by month, and spending by category. Carbon estimates your emissions by multiplying that spending by a published factor for each category.',
    tasks: ['insights'],
  },
  perks: {
    question: 'Which perks come with the account?',
    keywords: 'perk cashback',
    phrasings: [
      'Are there partner offers?',
      'Do I get discounts or deals?',
      'Is there cashback or rewards?',
      'Where is my voucher or promo code?',
    ],
    text: 'Current account holders get offers from our partners. Each one shows its terms and end date, and gives you a code to use.',
    tasks: ['perks'],
  },
} satisfies Record<string, HelpAnswer>;
