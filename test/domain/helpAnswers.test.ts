import { ANSWER_IDS, ANSWERS } from '../../domain/support/answers';
import { answerSearch, findAnswers, soundsUrgent } from '../../domain/support/answerSearch';
import { fc } from '../support/seeded';
import { HINTS, ORDINARY } from './support/fraudHints';
import { HELD_OUT, OFF_TOPIC } from './support/heldOutQuestions';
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

test('held-out questions meet the targets, and few off-topic ones seem to fit', () => {
  const places = Object.entries(HELD_OUT).flatMap(([right, all]) =>
    all.map(question => search(question).findIndex(id => right.split(' ').includes(id))),
  );
  const shareIn = top => places.filter(place => place >= 0 && place < top).length / places.length;
  expect(shareIn(1)).toBeGreaterThanOrEqual(0.9);
  expect(shareIn(3)).toBeGreaterThanOrEqual(0.97);
  const fitting = OFF_TOPIC.filter(question => findAnswers(question, PRICES).fitsWell);
  expect(fitting.length / OFF_TOPIC.length).toBeLessThanOrEqual(0.15);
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
  ['someone has taken £400 out of my account', true],
  ["there's a payment to J Smith that wasn’t me", true],
  ['theres a payee i never added', true],
  ["Received a code I didn't ask for", true],
  ['a man phoned and I read out the code', true],
  ['please stop all payments', true],
  ['£50 missing from my account', true],
  [`${'I was at the merchants this morning. '.repeat(20)}When I got back my phone was gone.`, true],
  ['A man from your security team rang and had me move my money', true],
  ['Payments went out at 3am while I was asleep', true],
  ["The van I paid for doesn't exist", true],
  ['My bag was taken at the pub with everything in it', true],
  ['Someone paid me but I cannot see it yet', false],
  ['why was £6.50 taken from my account', false],
  ["I've lost my statement can you resend", false],
  ["I've got a new phone", false],
  ['can someone call me back', false],
  ['I gave my sort code to a customer but nothing has come', false],
  ["I didn't make it to the branch today", false],
  ['I need to change my phone number', false],
  ['When is my next fee?', false],
  ['Thanks, that has sorted it', false],
  ['ph', false],
])('whether draft %# offers Stop payments', (message, isUrgent) => {
  expect([message, soundsUrgent(message)]).toEqual([message, isUrgent]);
});

test('most reports that only hint at fraud offer Stop payments, and ordinary messages do not', () => {
  expect(HINTS.filter(soundsUrgent).length).toBeGreaterThanOrEqual(21);
  expect(ORDINARY.filter(soundsUrgent)).toEqual([]);
});
