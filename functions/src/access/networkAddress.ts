import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber has every address that shares its first 64 bits. */
const SUBSCRIBER_BYTES = 8;

/**
 * Where a request came from, for counting. A sender can put anything in X-Forwarded-For, so only its
 * last entry is used, which Google's front end adds.
 */
export function networkAddressOf({ headers, socket }: IncomingMessage): string {
  const forwarded = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  const address = forwarded ?? socket.remoteAddress ?? '';
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, SUBSCRIBER_BYTES).join('.');
}
