import type { supportCalls } from '../../../domain/support/calls';
import type { Handlers } from '../access/handler';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { agentHandlers } from './agentHandlers';
import { getConversation } from './conversation';
import { deskHandlers } from './deskHandlers';
import { addCustomerMessage, repeatOf } from './messages';
import { messagesOf } from './records';
import { cardFor } from './subjects';
import { changeThread, readThread, saveThread, threadOf } from './thread';

export const supportHandlers: Handlers<typeof supportCalls> = {
  ...agentHandlers,
  ...deskHandlers,

  getSupportThread: (bank, { user }, { beforeSeq, fromSeq }) =>
    readThread(bank, user, beforeSeq, fromSeq),
  getConversation: (bank, { user }, { beforeSeq }) => getConversation(bank, user, beforeSeq),

  sendSupportMessage: (bank, { user }, { id, body, about, ...files }) =>
    transact(bank, async tx => {
      const { open, sent } = await readAll(tx, {
        open: threadOf(bank, user.id),
        sent: messagesOf(bank, user.id).doc(id),
      });
      if (sent) return repeatOf(sent, { body, fromAgent: false });
      const card = about && (await cardFor(bank, user, about));
      const message = addCustomerMessage(tx, open, { id, body, about: card, ...files });
      saveThread(tx, open);
      return message;
    }),

  markSupportRead: (bank, { user }, { seqs }) =>
    changeThread(bank, user.id, thread => {
      thread.unread = thread.unread.filter(({ seq }) => !seqs.includes(seq));
    }),
};
