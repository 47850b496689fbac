import { requireMayLeave } from '../../domain/accounts/moneyOut';
import { dueOnFor } from '../../domain/cases/deadlines';
import { problemsWith } from '../../domain/cases/disputes';
import { problemSchema } from '../../domain/cases/model';
import { ALL_HOURS, fraudLineHours } from '../../domain/support/desk';
import { plusDays } from '../../domain/time/calendar';
import { fc } from '../support/seeded';

const EASTER = { '2027-03-26': 'Good Friday', '2027-03-29': 'Easter Monday' };
const BUSINESS_DAYS = { notMade: 1, notArrived: 3, tricked: 5, wrongFee: 5, mistake: 20 };

test.each([
  ['2027-01-09', 'notMade', '2027-01-11'],
  ['2027-01-09', 'tricked', '2027-01-15'],
  ['2027-03-25', 'notMade', '2027-03-30'],
  ['2027-03-25', 'tricked', '2027-04-05'],
])('reported on %s as %s, a dispute is due on %s', (reportedOn, problem, dueOn) =>
  expect(dueOnFor({ kind: 'dispute', problem }, reportedOn, EASTER)).toBe(dueOn),
);

test('a dispute is due on a business day, with just its allowance of them gone by', () => {
  const day = n => plusDays('2027-01-01', n);
  const problems = fc.constantFrom(...problemSchema.options);
  fc.assert(
    fc.property(
      fc.nat(60),
      problems,
      fc.array(fc.nat(120)),
      fc.boolean(),
      (from, problem, off, isExtended) => {
        const holidays = Object.fromEntries(off.map(n => [day(n), 'Holiday']));
        const matter = { kind: 'dispute', problem, extendedBecause: isExtended ? 'Waiting' : null };
        const working = Array.from({ length: 120 }, (_, n) => day(from + 1 + n)).filter(
          date => new Date(date).getUTCDay() % 6 !== 0 && !(date in holidays),
        );
        expect(dueOnFor(matter, day(from), holidays)).toBe(
          working[(isExtended ? 35 : BUSINESS_DAYS[problem]) - 1],
        );
      },
    ),
  );
});

test('no amount may leave under any stop, whatever the balance', () => {
  const cause = fc.constantFrom('customer', 'lostPhone', 'fraudReport');
  fc.assert(
    fc.property(cause, fc.integer({ min: 1 }), fc.nat(), (why, amountPence, spare) => {
      const account = { status: 'active', availablePence: amountPence + spare };
      const leave = paymentStop => () =>
        requireMayLeave({ ...account, paymentStop }, { amountPence });
      expect(leave(null)).not.toThrow();
      expect(leave({ cause: why, since: 0 })).toThrow(/^Payments are stopped/);
    }),
  );
});

test.each([
  ['out', 'payment', 'amount', 'pending', ['notMade', 'tricked', 'mistake', 'notArrived']],
  ['out', 'payment', 'amount', 'failed', ['notMade', 'tricked']],
  ['out', 'monthlyFee', 'charge', 'posted', ['wrongFee']],
  ['out', 'payment', 'charge', 'failed', []],
  ['out', 'ownTransfer', 'amount', 'posted', []],
  ['in', 'external', 'amount', 'posted', []],
])('%s, %s, %s, %s can be reported as %j', (direction, cause, leg, status, problems) =>
  expect(problemsWith({ direction, cause, leg, status })).toEqual(problems),
);

test("the fraud line keeps the desk's hours unless it has its own", () => {
  const desk = { hours: { ...ALL_HOURS, sun: null, mon: [480, 1200] }, holidays: {} };
  const sunday = Date.parse('2027-01-10T12:00Z');
  expect(fraudLineHours(desk, sunday)).toBe('Closed until Mon 8am');
  expect(fraudLineHours({ ...desk, fraudHours: ALL_HOURS }, sunday)).toBe('Open 24 hours');
});
