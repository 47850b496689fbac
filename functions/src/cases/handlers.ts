import { mayBeExtended } from '../../../domain/cases/deadlines';
import { type Case, type Dispute, isLate } from '../../../domain/cases/model';
import { caseName, holdingReply } from '../../../domain/cases/wording';
import { Refusal } from '../../../domain/core/refusal';
import type { caseCalls } from '../../../domain/support/caseCalls';
import type { Handlers } from '../access/handler';
import { type Bank, today } from '../core/bank';
import { readPage } from '../core/paging';
import { readUser } from '../people/knownUser';
import { casesOf, readCase } from '../support/records';
import { changeCase, deadlineOf, ofKind, saveCase } from './cases';
import { complaintHandlers } from './complaints';
import { decideDispute } from './decide';
import { reportProblem } from './report';

const listCases = (bank: Bank, userId: string, cursor?: string) =>
  readPage(casesOf(bank, userId), { by: 'receivedAt', cursor });

function requireExtendable(bank: Bank, found: Case): void {
  if (!mayBeExtended(found)) {
    throw new Refusal('against_rules', 'Only a scam or a payment complaint can be extended.');
  }
  if (found.extendedBecause) throw new Refusal('conflict', 'That has already been extended.');
  if (isLate(found, today(bank))) {
    throw new Refusal('expired', "A deadline can't be extended once it has been missed.");
  }
}

export const caseHandlers: Handlers<typeof caseCalls> = {
  ...complaintHandlers,
  decideDispute,

  reportProblem: (bank, { user, session }, report) =>
    reportProblem(bank, { user, sessionId: session.id }, report),

  async recordProblem(bank, { staff }, { userId, ...report }) {
    const user = await readUser(bank.db, bank, userId);
    return reportProblem(bank, { user, takenBy: staff.firstName }, report);
  },

  listCases: (bank, { uid }, { cursor }) => listCases(bank, uid, cursor),

  listCustomerCases: (bank, _agent, { userId, cursor }) => listCases(bank, userId, cursor),

  async listComplaints(bank, { uid }, { cursor }) {
    const { items, next } = await listCases(bank, uid, cursor);
    return { items: items.filter(each => each.kind === 'complaint'), next };
  },

  getCase: (bank, { uid }, { caseId }) => readCase(bank, uid, caseId),

  getComplaint: async (bank, { uid }, { complaintId }) =>
    ofKind('complaint', await readCase(bank, uid, complaintId)),

  // A stop or a block stays in place, because it may be the thief who is withdrawing.
  withdrawCase: (bank, { uid }, { caseId }) =>
    changeCase(bank, uid, caseId, (tx, open, found) =>
      saveCase<Case>(
        tx,
        open,
        { ...found, status: 'withdrawn' },
        { body: `You've withdrawn ${caseName(found)}.`, quiet: true },
      ),
    ),

  investigateDispute: (bank, _agent, { userId, caseId }) =>
    changeCase(bank, userId, caseId, (tx, open, found) =>
      saveCase<Dispute>(tx, open, { ...ofKind('dispute', found), status: 'investigating' }),
    ),

  extendCase: (bank, { staff }, { userId, caseId, reason }) =>
    changeCase(bank, userId, caseId, async (tx, open, found): Promise<Case> => {
      requireExtendable(bank, found);
      const extended = { ...found, extendedBecause: reason, status: 'investigating' as const };
      extended.dueOn = await deadlineOf(bank, extended);
      return saveCase(tx, open, extended, {
        agentName: staff.firstName,
        body: holdingReply(extended, reason),
      });
    }),
};
