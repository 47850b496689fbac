import { createHmac, timingSafeEqual } from 'node:crypto';
import type { NetworkEvent, NetworkRequest } from '../../functions/src/core/paymentNetwork';

const PRETEND_KEY = 'pretend-network';

const signatureOf = (body: Buffer, key: string) => createHmac('sha256', key).update(body).digest();

/** The request by which a pretend network reports an event. */
export function signed(event: NetworkEvent, key = PRETEND_KEY) {
  const rawBody = Buffer.from(JSON.stringify(event));
  const signature = signatureOf(rawBody, key).toString('hex');
  return { headers: { 'content-type': 'application/json', 'x-signature': signature }, rawBody };
}

export function readSigned({ headers, rawBody }: NetworkRequest, key = PRETEND_KEY) {
  const expected = signatureOf(rawBody, key);
  const given = Buffer.from(String(headers['x-signature']), 'hex');
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
  return isGenuine ? (JSON.parse(rawBody.toString()) as NetworkEvent) : null;
}
