// Nothing in this folder imports from the bank, so that a mistake there can't be repeated here.
import { auditApprovals } from './approvals';
import { auditBalances } from './balances';
import { auditCases } from './cases';
import { auditClosing } from './closing';
import { auditEntries } from './entries';
import { indexDiary } from './evidence';
import { auditFees } from './fees';
import { auditInterest } from './interest';
import { auditKeys } from './keys';
import { auditLimits } from './limits';

const CHECKS = [
  auditApprovals,
  auditBalances,
  auditClosing,
  auditCases,
  auditEntries,
  auditFees,
  auditInterest,
  auditKeys,
  auditLimits,
];

/** A line for each thing that is wrong. */
export function audit({ books, diary, now }) {
  const evidence = { books, diary: indexDiary(diary), now };
  return CHECKS.flatMap(check => [...check(evidence)]);
}
