import { isLate } from '../../../domain/cases/model';
import { caseCard, lateText } from '../../../domain/cases/wording';
import { openCasesIn } from '../../../domain/support/agentCalls';
import { ukInstant } from '../../../domain/time/ukTime';
import { type Bank, today } from '../core/bank';
import { allOf, readAll } from '../core/documents';
import { type Job, sweep } from '../core/job';
import { transact } from '../core/transact';
import { addBankMessage } from '../support/messages';
import { casesOf, messagesOf, threads } from '../support/records';
import { saveThread, threadOf } from '../support/thread';

/** One id for each deadline, so that however often the job runs, the customer is told once. */
const apologyId = ({ id, dueOn }: { id: string; dueOn: string }) => `${id}_late_${dueOn}`;

const apologise = (bank: Bank, userId: string) =>
  transact(bank, async tx => {
    const { open } = await readAll(tx, { open: threadOf(bank, userId) });
    const late = openCasesIn(open.thread).filter(each => isLate(each, today(bank)));
    const { cases, sent } = await readAll(tx, {
      cases: allOf(late.map(({ id }) => casesOf(bank, userId).doc(id))),
      sent: allOf(late.map(each => messagesOf(bank, userId).doc(apologyId(each)))),
    });
    for (const each of cases) {
      const id = apologyId(each);
      if (sent.some(message => message.id === id)) continue;
      addBankMessage(tx, open, { id, body: lateText(each), about: caseCard(each) });
    }
    saveThread(tx, open);
  });

const flagLateCases = (bank: Bank) =>
  sweep(bank, {
    name: 'flagLateCases',
    query: threads(bank).where('complaintDueAt', '<', ukInstant(today(bank))),
    by: 'complaintDueAt',
    work: doc => apologise(bank, doc.id),
  });

export const caseJobs = {
  flagLateCases: { schedule: 'hourly', run: flagLateCases },
} satisfies Record<string, Job>;
