/** An answer to `getHome`. */
export const homeWith = (balancePence = 10_000) => ({
  firstName: 'Nia',
  businessName: 'Harbour Joinery Ltd',
  unread: { notices: 0, replies: 0 },
  current: {
    account: {
      id: 'current',
      businessId: 'harbour',
      kind: 'current',
      sortCode: '990412',
      accountNumber: '40271853',
      balancePence,
      availablePence: balancePence,
      openedAt: '2025-03-01',
      feeFreeUntil: '2026-03-01',
      monthlyFeePence: 650,
      interestRateBps: null,
      status: 'active',
    },
    allowanceLeftPence: 2_500_000,
    nextFee: { dueOn: '2026-04-01', amountPence: 650 },
    comingFees: [{ from: '2026-03-02', to: '2026-04-01', amountPence: 650, excuse: null }],
    nextYearPence: 6500,
    savedPence: 6500,
    reminders: [],
    recent: [],
  },
});
