import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { LOOPBACK } from '../../../dev/emulators/address';
import { signed } from '../../../dev/functions/signedEvents';
import { checkAtOtherBank } from '../../../dev/otherBanks';
import type {
  NetworkEvent,
  OutgoingPayment,
  ReturnedPayment,
} from '../../../functions/src/core/paymentNetwork';
import type { SmsSender } from '../../../functions/src/core/providers';
import type { Webhook } from '../networkSandbox';
import { outcomeFor } from './testAccounts';

type Text = Parameters<SmsSender['send']>[0];

interface Exchange {
  body: string;
  act(): unknown;
  response: ServerResponse;
}

/** The ways that a request can go wrong. A refusal quotes the request, as vendors' errors often do. */
export const FAULTS = {
  refuses: ({ response, body }) => response.writeHead(503).end(`Vendor refused ${body}`),
  hangs: () => undefined,
  'acts and then hangs': ({ act }) => act(),
  'acts and then drops the connection'({ act, response }) {
    act();
    response.destroy();
  },
} satisfies Record<string, (exchange: Exchange) => unknown>;

function addOnce<Item extends { id: string }>(list: Item[], item: Item) {
  if (!list.some(({ id }) => id === item.id)) list.push(item);
}

/** A vendor of texts and payments on a loopback port. It keeps what it does in memory. */
export async function startVendor() {
  const key = randomUUID();
  const texts: Text[] = [];
  const paid: OutgoingPayment[] = [];
  const sentBack: ReturnedPayment[] = [];
  const events: NetworkEvent[] = [];
  /** A request fails in the given way if its body holds the given words. */
  const faults = new Map<string, keyof typeof FAULTS>();

  const routes: Record<string, (data: never) => unknown> = {
    '/names': checkAtOtherBank,
    '/returns': (returned: ReturnedPayment) => addOnce(sentBack, returned),
    '/texts'(text: Text) {
      if (!text.to.startsWith('+447')) throw new Error('Not a UK mobile number');
      addOnce(texts, text);
    },
    '/payments'(payment: OutgoingPayment) {
      const outcome = outcomeFor(payment);
      if (outcome.type === 'completed') addOnce(paid, payment);
      events.push(outcome);
    },
  };

  const server = createServer(async (request, response) => {
    const body = await readText(request);
    const act = () => routes[request.url ?? '']?.(JSON.parse(body) as never);
    const fault = [...faults].find(([words]) => body.includes(words))?.[1];
    try {
      if (request.headers.authorization !== `Bearer ${key}`) throw new Error('Wrong key');
      if (fault) FAULTS[fault]({ body, act, response });
      else response.end(JSON.stringify(act() ?? null));
    } catch (error) {
      response.writeHead(400).end(String(error));
    }
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    key,
    texts,
    paid,
    sentBack,
    events,
    faults,
    /** Sends each waiting event, and keeps for next time any that is not acknowledged. */
    async deliverEvents(webhook: Webhook) {
      for (const event of events.splice(0))
        if ((await webhook(signed(event, key))).status >= 300) events.push(event);
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export type Vendor = Awaited<ReturnType<typeof startVendor>>;
