const entryWhere = (books, matches) => books.flatMap(({ entries }) => entries).find(matches);
const isMonthlyFee = ({ cause, leg }) => cause === 'monthlyFee' && leg === 'charge';

function postAgain(books, matches) {
  const entry = entryWhere(books, matches);
  books.find(({ id }) => id === entry.accountId).entries.push(entry);
}

/** Each spoils a copy of the evidence, beside what the auditor must then say. */
export const PLANTED_FAULTS = [
  [/its balance is/, ({ books }) => (books[0].balancePence += 1)],
  [/fee of .* expected 1, found 2/, ({ books }) => postAgain(books, isMonthlyFee)],
  [
    /fee of .* expected 1, found 0/,
    ({ books }) => (entryWhere(books, isMonthlyFee).amountPence += 1),
  ],
  [
    /payment .* expected 1, found 2/,
    ({ books }) => postAgain(books, ({ cause }) => cause === 'payment'),
  ],
  [
    /started while closing/,
    ({ diary }) => (diary.find(({ isPayOut }) => isPayOut).isPayOut = false),
  ],
  [/not written off once/, ({ books }) => postAgain(books, ({ cause }) => cause === 'writeOff')],
  [
    /paid out to another account/,
    ({ diary }) => (diary.find(({ isPayOut }) => isPayOut).destination = '00000000'),
  ],
  [
    /one agent moved/,
    ({ diary }) => (diary.find(({ type }) => type === 'released').isApproved = false),
  ],
  [
    /returnedPayment .* expected 0, found 1/,
    ({ books }) => (entryWhere(books, ({ cause }) => cause === 'returnedPayment').amountPence += 1),
  ],
  // A single extra penny can itself earn enough to round the total due up by a penny.
  [
    /in interest/,
    ({ books }) =>
      postAgain(books, ({ cause, amountPence }) => cause === 'interest' && amountPence > 1),
  ],
  [/under 14 days' notice/, ({ diary }) => delete diary.find(({ cutOn }) => cutOn).cutOn],
  [
    /left while payments were stopped/,
    ({ diary }) =>
      diary.push({
        ...diary.find(({ type }) => type === 'paid'),
        type: 'stop',
        isStopped: true,
        number: 0,
      }),
  ],
  [
    /was paid back, but only/,
    ({ diary }) =>
      (diary.find(({ cause, paymentId }) => cause === 'reimbursement' && paymentId).amountPence +=
        200_001),
  ],
  [
    /counted as a sale/,
    ({ books }) => (entryWhere(books, ({ cause }) => cause === 'reimbursement').category = 'sales'),
  ],
  [
    /wrongly taken/,
    ({ diary }) => {
      const refused = diary.find(({ type, limit }) => type === 'overLimit' && limit === 'payments');
      Object.assign(refused, { type: 'paid', id: 'planted' });
    },
  ],
  [
    /key .* paid .* and notPaid/,
    ({ diary }) => diary.push({ ...diary.find(({ type }) => type === 'notPaid'), type: 'paid' }),
  ],
];
