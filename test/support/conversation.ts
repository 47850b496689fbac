import { randomUUID } from 'node:crypto';

export const say = (customer, body, more = {}) =>
  customer.call('sendSupportMessage', { id: randomUUID(), body, ...more });

/** The agent has seen the whole thread, unless `seenSeq` says otherwise. */
export const reply = (agent, { userId }, body, more = {}) =>
  agent.call('replyToSupportCase', { userId, id: randomUUID(), body, seenSeq: 1e9, ...more });
