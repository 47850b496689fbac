import { Refusal } from '../../../domain/core/refusal';
import type { AgentNote, customerCalls } from '../../../domain/customers/calls';
import type { Handlers } from '../access/handler';
import type { Bank } from '../core/bank';
import { collectionAt, readAll } from '../core/documents';
import { readPage } from '../core/paging';
import { transact } from '../core/transact';
import { knownUser } from '../people/knownUser';

/** Kept apart from the thread, so that nothing which shows or prints the thread can include one. */
const notesOn = (bank: Bank, userId: string) =>
  collectionAt<AgentNote>(bank, `users/${userId}/agentNotes`);

export const noteHandlers = {
  listCustomerNotes: (bank, _agent, { userId, cursor }) =>
    readPage(notesOn(bank, userId), { by: 'writtenAt', cursor }),

  // It raises no change counter, since the customer's phone would see that something had happened.
  addCustomerNote: (bank, agent, { userId, id, body }) =>
    transact(bank, async tx => {
      const ref = notesOn(bank, userId).doc(id);
      const { first } = await readAll(tx, {
        customer: knownUser(bank, userId),
        first: ref,
      });
      if (first?.body === body) return first;
      if (first) throw new Refusal('conflict', 'A different note was saved with that id.');
      const { id: agentId, fullName: agentName } = agent.user;
      const note = { id, body, agentId, agentName, writtenAt: bank.clock.now() };
      tx.create(ref, note);
      return note;
    }),
} satisfies Partial<Handlers<typeof customerCalls>>;
