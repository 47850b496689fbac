import type { IncomingMessage } from 'node:http';

/**
 * Where a request came from. A sender can put anything in X-Forwarded-For, so only its last entry is
 * used, which Google's front end adds.
 */
export function networkAddressOf({ headers, socket }: IncomingMessage): string {
  const forwarded = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  return (forwarded ?? socket.remoteAddress) || 'unknown';
}
