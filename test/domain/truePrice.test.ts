import { LAUNCH_PRICES } from '../../dev/seed/fees';
import { isRefusal } from '../../domain/core/refusal';
import { accountPrices, holdIfToldOn } from '../../domain/fees/accountPrices';
import { comingFees, isPayable, newFeeAccount, unsettledFees } from '../../domain/fees/billing';
import { feeOutlook } from '../../domain/fees/outlook';
import { feePeriodAfter } from '../../domain/fees/periods';
import { priceNotice } from '../../domain/fees/priceNotice';
import { pricesFrom } from '../../domain/fees/prices';
import { latestEdition, withVersion } from '../../domain/fees/publishing';
import { newcomerSteps, priceSteps, quoteOf } from '../../domain/fees/quote';
import { datedReminders } from '../../domain/fees/reminders';
import { payInAdvice, shortfallOf } from '../../domain/fees/shortfall';
import { plusDays, plusMonths } from '../../domain/time/calendar';
import { fc } from '../support/seeded';

const publish = (versions, announcedOn, effectiveFrom, monthlyFeePence) =>
  withVersion(versions, { ...LAUNCH_PRICES, announcedOn, effectiveFrom, monthlyFeePence });

const LAUNCHED = publish([], '2024-01-01', '2024-01-01', 650);
const RISING = publish(LAUNCHED, '2026-04-30', '2026-07-15', 750);
const onThe9th = { ...newFeeAccount('2025-01-09', false), nextFeeOn: '2026-05-09' };

test('nobody is quoted a price that they will never pay', () => {
  expect(quoteOf(newcomerSteps(RISING, '2026-04-30', false))).toBe('£7.50 a month.');
  expect(quoteOf(newcomerSteps(RISING, '2026-04-30', true))).toBe(
    '£6.50 a month. Your first £7.50 fee is on 30 Aug 2026.',
  );
  expect(quoteOf(priceSteps(onThe9th, RISING, '2026-04-30'))).toBe(
    '£6.50 a month. Your first £7.50 fee is on 9 Sep 2026.',
  );
  const waived = { ...onThe9th, waivedThrough: '2026-08-09' };
  expect(quoteOf(priceSteps(waived, RISING, '2026-04-30'))).toBe('£7.50 a month.');
});

test('a rise leads to closing, and a cut does not', () => {
  const noticeOf = versions =>
    priceNotice({ ...onThe9th, priceEdition: 1 }, versions, 2, '2026-04-30');
  expect(noticeOf(RISING)).toMatchObject({
    body: expect.stringContaining('Close by 8 Sep 2026 and you never pay £7.50.'),
    offersClosing: true,
  });
  expect(noticeOf(publish(LAUNCHED, '2026-04-30', '2026-07-15', 600)).offersClosing).toBe(false);
});

test('with three fees waived in the free year, the first real one is still listed', () => {
  const account = { ...newFeeAccount('2025-03-01', false), waivedThrough: '2026-06-01' };
  expect(feeOutlook(account, LAUNCHED, '2026-01-15')).toMatchObject({
    comingFees: [...Array(3).fill({ excuse: 'waived' }), { to: '2026-07-01', excuse: null }],
    leaving: { closeBy: '2026-06-30', isPaying: false },
  });
});

test.each([
  [650, '2026-03-31', null],
  [100, '2026-03-28', null],
  [100, '2026-03-29', 'Pay in £5.50 to cover the fee due on 1 Apr 2026.'],
  [-450, '2026-03-28', "Pay in £4.50 to get back to zero. There's no interest or penalty."],
  [
    -450,
    '2026-03-29',
    "Pay in £11.00 to get back to zero and cover the fee due on 1 Apr 2026. There's no interest or penalty.",
  ],
])('holding %dp on %s, the advice is: %s', (pence, today, advice) => {
  const shortfall = shortfallOf(pence, { dueOn: '2026-04-01', amountPence: 650 }, today);
  expect(shortfall && payInAdvice(shortfall)).toBe(advice);
});

const penceIn = words => Number(words.match(/£(\d+\.\d\d)/)[1].replace('.', ''));
const dateIn = words => new Date(`${words} UTC`).toISOString().slice(0, 10);

/** Reads a quote as a customer would, and gives the price that it promises for a due date. */
function promiseIn(quote) {
  const changes = [...quote.matchAll(/Your first (£\S+) fee is on (\d+ \w+ \d+)/g)];
  return dueOn => penceIn(changes.findLast(([, , day]) => dateIn(day) <= dueOn)?.[1] ?? quote);
}

const oneFee = (day, pence) => dueOn => (dueOn === day ? pence : undefined);

/** What Home, Fees, Help and the reminders say today. */
function promisesOn(account, prices, today) {
  const outlook = feeOutlook(account, prices, today);
  return [
    promiseIn(quoteOf(outlook.priceSteps)),
    oneFee(outlook.nextFee.dueOn, outlook.nextFee.amountPence),
    ...outlook.comingFees.map(({ to, amountPence }) => oneFee(to, amountPence)),
    ...datedReminders(account, prices, today).map(({ id, body }) =>
      id.startsWith('freePeriod') ? promiseIn(body) : oneFee(id.split('_')[1], penceIn(body)),
    ),
  ];
}

test('every price quoted is the one later charged, unless a newer notice said otherwise', () => {
  const step = fc.record({
    wait: fc.nat(150),
    change: fc.option(
      fc.record({ ahead: fc.nat(130), pence: fc.constantFrom(500, 650, 750, 900) }),
    ),
    isJobRunning: fc.constantFrom(true, true, false),
    waive: fc.constantFrom(0, 0, 0, 2),
  });
  let feesChecked = 0;

  function live(daysAfterRise, internalSwitch, steps) {
    let versions = RISING;
    let today = plusDays('2026-04-30', daysAfterRise);
    const account = { ...newFeeAccount(today, internalSwitch), priceEdition: 2 };
    const welcome = quoteOf(newcomerSteps(pricesFrom(versions, today), today, internalSwitch));
    const quotes = [{ priceOn: promiseIn(welcome) }];

    function runJob() {
      const notices = versions
        .filter(({ edition }) => edition > account.priceEdition)
        .map(({ edition }) => priceNotice(account, versions, edition, today).body);
      if (notices.length > 0) for (const quote of quotes) quote.overtakenOn ??= today;
      for (const [, price, day] of notices.join().matchAll(/first (£\S+) fee is on (\d+ \w+ \d+)/g))
        quotes.push({ priceOn: oneFee(dateIn(day), penceIn(price)) });
      account.priceHold = holdIfToldOn(account, versions, today);
      account.priceEdition = latestEdition(versions);

      const due = unsettledFees(account, accountPrices(account, versions, today), today);
      for (const { from, to, amountPence } of due.filter(isPayable)) {
        for (const { priceOn, overtakenOn } of quotes) {
          const quoted = priceOn(to) ?? amountPence;
          if (!overtakenOn) expect(amountPence).toBe(quoted);
          else if (from < plusMonths(overtakenOn, 2)) expect(amountPence <= quoted).toBe(true);
        }
        feesChecked += 1;
      }
      account.nextFeeOn = feePeriodAfter(account, today).to;
    }

    for (const { wait, change, isJobRunning, waive } of steps) {
      try {
        if (change)
          versions = publish(versions, today, plusDays(today, change.ahead), change.pence);
      } catch (error) {
        if (!isRefusal(error)) throw error;
      }
      if (isJobRunning) runJob();
      if (waive) account.waivedThrough = comingFees(account, versions, waive).at(-1).to;
      const shown = promisesOn(account, accountPrices(account, versions, today), today);
      quotes.push(...shown.map(priceOn => ({ priceOn })));
      today = plusDays(today, wait);
    }
    today = plusMonths(today, 15);
    runJob();
  }

  const steps = fc.array(step, { minLength: 1, maxLength: 6 });
  fc.assert(fc.property(fc.nat(120), fc.boolean(), steps, live), { numRuns: 80 });
  expect(feesChecked).toBeGreaterThan(500);
});
