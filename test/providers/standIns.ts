// Sandboxes for the stand-ins of `npm run dev`, which keep what they do in an emulated Firestore.
import { type EmulatedServices, emulatedServices } from '../../dev/functions/emulatedServices';
import {
  conclude,
  concluded,
  deliverEvents,
  pretendNetwork,
  queueEvent,
  sentBack,
  waitingPayments,
} from '../../dev/functions/pretendNetwork';
import { latestTexts, smsInbox } from '../../dev/functions/smsInbox';
import { readOne } from '../../functions/src/core/documents';
import { otherBankOn, outcomeFor, TEST_ACCOUNTS, TEST_NUMBERS } from './example/testAccounts';
import { deliveryOf, type NetworkSandbox } from './networkSandbox';
import type { SmsSandbox } from './sms';

/** Stand-ins whose connection to Firestore has been closed. */
async function disconnected(projectId: string) {
  const services = emulatedServices(projectId);
  await services.close();
  return services;
}

export async function smsInboxSandbox({ db, projectId }: EmulatedServices): Promise<SmsSandbox> {
  const { sms: failing } = await disconnected(projectId);
  return {
    connect: () => smsInbox(db),
    connectFailing: () => failing,
    numbers: TEST_NUMBERS,
    textsTo: async number =>
      (await latestTexts(db, 20)).filter(({ to }) => to === number).map(({ body }) => body),
  };
}

export async function pretendNetworkSandbox({
  db,
  projectId,
}: EmulatedServices): Promise<NetworkSandbox> {
  const { network: failing } = await disconnected(projectId);
  return {
    connect: () => pretendNetwork(db),
    connectFailing: () => failing,
    accounts: TEST_ACCOUNTS,
    async settle(webhook) {
      for (const payment of await waitingPayments(db))
        await conclude(db, payment, outcomeFor(payment));
      await deliverEvents(db, webhook);
    },
    async deliveriesOf(id) {
      const record = await readOne(concluded(db, id));
      return record?.outcome.type === 'completed' ? [deliveryOf(record.payment)] : [];
    },
    timesSentBack: async id => Number((await sentBack(db, id).get()).exists),
    otherBank: otherBankOn(event => queueEvent(db, event)),
  };
}
