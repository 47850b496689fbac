import { ANSWER_IDS, ANSWERS } from '../../domain/support/answers';
import { answerSearch, findAnswers, soundsUrgent } from '../../domain/support/answerSearch';
import { fc } from '../support/seeded';
import { QUESTIONS, UNANSWERED } from './support/helpQuestions';

const PRICES = {
  monthlyFeePence: 650,
  chequeChargePence: 50,
  internationalFeePence: 800,
  incomingInternationalFeePence: 300,
  dailyPaymentLimitPence: 2_500_000,
  chequeLimitPence: 500_000,
  dailyChequeLimitPence: 1_000_000,
};

const search = answerSearch(PRICES);
const CASES = Object.entries(QUESTIONS).flatMap(([id, all]) => all.map(question => [question, id]));

test('every price in an answer comes from the price list', () => {
  const prices = Object.fromEntries(Object.keys(PRICES).map(name => [name, 7777]));
  const fees = [{ dueOn: '2027-02-15', amountPence: 7777 }];
  const texts = Object.values(ANSWERS).map(({ text }) =>
    typeof text === 'string' ? text : text(prices, fees),
  );
  const mostTurnover = '£6,500,000';
  expect(new Set(texts.join().match(/£[\d,.]*\d|\d+p\b/g))).toEqual(
    new Set(['£77.77', mostTurnover]),
  );
});

test('each answer is found first by its own question', () => {
  expect(ANSWER_IDS.map(id => search(ANSWERS[id].question)[0])).toEqual(ANSWER_IDS);
});

test.each(CASES)('"%s" finds %s', (question, id) => expect(search(question)[0]).toBe(id));

test.each(UNANSWERED)('nothing fits "%s" well', question => {
  expect(findAnswers(question, PRICES).fitsWell).toBe(false);
});

test('an amount is known by the price list, not by heart', () => {
  const question = 'what is this £7.50';
  expect(search(question)[0]).not.toBe('feeStart');
  expect(answerSearch({ ...PRICES, monthlyFeePence: 750 })(question)[0]).toBe('feeStart');
});

test('case, spacing, punctuation and invisible characters change nothing', () => {
  const gaps = fc.constantFrom('  ', '\u00a0', ' \u200b', '\n', '\t');
  fc.assert(
    fc.property(
      fc.constantFrom(...CASES),
      gaps,
      fc.constantFrom('', '?', '!!', ' 🙏'),
      ([question], gap, end) => {
        expect(search(gap + question.toUpperCase().replaceAll(' ', gap) + end)).toEqual(
          search(question),
        );
      },
    ),
  );
});

test('any text at all gives at most five answers', () => {
  const awkward = fc.constantFrom('constructor', '__proto__', '£1,,,', '9'.repeat(100_000));
  fc.assert(
    fc.property(fc.oneof(awkward, fc.string({ unit: 'binary' })), text => {
      expect(ANSWER_IDS).toEqual(expect.arrayContaining(search(text)));
      expect(search(text).length).toBeLessThanOrEqual(5);
    }),
  );
});

test.each([
  ["I didn't make this payment", true],
  ['someone took money from my account', true],
  ["I've lost my phone", true],
  [
    'Good evening. My builder sent a new invoice on Tuesday and I now fear that it was a scam.',
    true,
  ],
  ['I need to change my phone number', false],
  ['When is my next fee?', false],
  ['Thanks, that has sorted it', false],
  ['ph', false],
])('whether "%s" offers Stop payments', (message, isUrgent) => {
  expect(soundsUrgent(message)).toBe(isUrgent);
});
