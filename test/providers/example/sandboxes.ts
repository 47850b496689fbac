// npm run test:providers -- test/providers/example/sandboxes.ts
import { resolveObjectURL } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import type { Cleanups } from '../../../dev/commands/command';
import { FLAGGED_WORDS, pretendMedia, type Shelf } from '../../../dev/pretendMedia';
import type { MediaSandbox } from '../media';
import { deliveryOf, type NetworkSandbox } from '../networkSandbox';
import type { SmsSandbox } from '../sms';
import { exampleNetwork, exampleSms } from './adapters';
import { otherBankOn, TEST_ACCOUNTS, TEST_NUMBERS } from './testAccounts';
import { startVendor } from './vendor';

export async function sms(cleanups: Cleanups): Promise<SmsSandbox> {
  const { url, key, texts, close } = await startVendor();
  cleanups.push(close);
  return {
    connect: () => exampleSms({ url, key }),
    connectFailing: () => exampleSms({ url, key: 'wrong' }),
    numbers: TEST_NUMBERS,
    textsTo: async number => texts.filter(({ to }) => to === number).map(({ body }) => body),
  };
}

export async function network(cleanups: Cleanups): Promise<NetworkSandbox> {
  const { url, key, paid, sentBack, events, deliverEvents, close } = await startVendor();
  cleanups.push(close);
  return {
    connect: () => exampleNetwork({ url, key }),
    connectFailing: () => exampleNetwork({ url, key: 'wrong' }),
    accounts: TEST_ACCOUNTS,
    settle: deliverEvents,
    // A prefix is enough, so that an adapter which adds to an id can't hide a second payment.
    deliveriesOf: async id => paid.filter(each => each.id.startsWith(id)).map(deliveryOf),
    timesSentBack: async id => sentBack.filter(each => each.id.startsWith(id)).length,
    otherBank: otherBankOn(event => events.push(event)),
  };
}

/** The pretend store on any shelf. */
export const mediaOn = (shelf: Shelf, localUris: MediaSandbox['localUris']): MediaSandbox => ({
  connect: as => pretendMedia(shelf, async () => ({ userId: as, isStaff: as === 'staff' })),
  connectFailing: () =>
    pretendMedia({ ...shelf, keep: key => shelf.keep(key, 'file:///gone') }, async () => ({})),
  localUris,
  flaggedPdf: Buffer.from(`%PDF-1.3\n${FLAGGED_WORDS}\n%%EOF`),
});

export function memoryShelf(): Shelf {
  const kept = new Map<string, Blob>();
  function found(blob: Blob | undefined) {
    if (!blob) throw new Error('There is no such file');
    return blob;
  }
  const blobAt = (uri: string) => found(resolveObjectURL(uri) as Blob | undefined);
  return {
    newUuid: randomUUID,
    sizeOf: async uri => blobAt(uri).size,
    textOf: async uri => blobAt(uri).text(),
    keep: async (key, uri) => void kept.set(key, blobAt(uri)),
    uriOf: async key => URL.createObjectURL(found(kept.get(key))),
  };
}

export const media = (): MediaSandbox => mediaOn(memoryShelf(), 'blob');
