import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import times from 'lodash-es/times';
import zip from 'lodash-es/zip';
import * as v from 'valibot';
import { photoKey } from '../../domain/core/fields';
import { LARGEST_ATTACHMENT } from '../../domain/support/attachments';
import { UPLOAD_TIMEOUT } from '../../src/constants/timing';
import type { MediaKind, MediaStore } from '../../src/types/media';
import { inTime, type Suite } from './suite';

export type Person = 'sender' | 'otherCustomer' | 'visitor' | 'staff';

export interface MediaSandbox {
  /** A new adapter each time, signed in as that person. A visitor is an anonymous user. */
  connect(as: Person): MediaStore;
  /** The sender's adapter, whose every upload fails. */
  connectFailing(): MediaStore;
  /** A phone gives `file:` URIs. Choose `blob` for an adapter that reads them with `fetch`. */
  localUris: 'file' | 'blob';
  /** A harmless PDF that the scanner treats as malware, such as one that holds the EICAR test file. */
  flaggedPdf: Buffer;
}

const JPEG = { name: 'photo.jpg', type: 'image/jpeg' };
const SAMPLES: Record<MediaKind, typeof JPEG> = {
  cheque: JPEG,
  identity: JPEG,
  selfie: JPEG,
  support: { name: 'screenshot.png', type: 'image/png' },
  document: { name: 'invoice.pdf', type: 'application/pdf' },
};
const KINDS = Object.keys(SAMPLES) as MediaKind[];

const KEYS_COMPARED = 16;
const FEWEST_RANDOM_BITS = 64;

const sampleOf = (kind: MediaKind) => readFile(join('test/providers/files', SAMPLES[kind].name));

/** Readers of all three formats ignore spaces after the end. */
async function sampleOfSize(kind: MediaKind, size: number) {
  const padded = Buffer.alloc(size, ' ');
  (await sampleOf(kind)).copy(padded);
  return padded;
}

/** Uploads a file, and then deletes the local copy as the app does. */
async function upload(
  sandbox: MediaSandbox,
  kind: MediaKind,
  { bytes, store = sandbox.connect('sender') }: { bytes?: Buffer; store?: MediaStore } = {},
): Promise<string> {
  const { name, type } = SAMPLES[kind];
  const content = bytes ?? (await sampleOf(kind));
  if (sandbox.localUris === 'blob') {
    const uri = URL.createObjectURL(new Blob([new Uint8Array(content)], { type }));
    return store.put(kind, uri).finally(() => URL.revokeObjectURL(uri));
  }
  const folder = await mkdtemp(join(tmpdir(), 'coppice-media-'));
  await writeFile(join(folder, name), content);
  const uri = pathToFileURL(join(folder, name)).href;
  return store.put(kind, uri).finally(() => rm(folder, { recursive: true }));
}

async function download(sandbox: MediaSandbox, as: Person, key: string): Promise<Buffer> {
  const uri = await sandbox.connect(as).get(key);
  if (uri.startsWith('file:')) return readFile(fileURLToPath(uri));
  const response = await fetch(uri);
  assert(response.ok, `Its address answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/**
 * Estimates randomness from the places at which keys vary freely. That catches a counter, a clock
 * or a short suffix, but not a hash of one.
 */
function randomBitsIn(keys: string[]): number {
  const varying = zip(...keys.map(key => [...key])).filter(place => new Set(place).size >= 4);
  return varying.length * Math.log2(new Set(varying.flat()).size || 1);
}

export const mediaSuite: Suite<MediaSandbox> = {
  deadlineMs: UPLOAD_TIMEOUT,
  checks: {
    async 'Gives the sender each kind of file back unchanged'(sandbox) {
      for (const kind of KINDS) {
        const stored = await download(sandbox, 'sender', await upload(sandbox, kind));
        assert(stored.equals(await sampleOf(kind)), `A ${kind} file came back changed`);
      }
    },

    async 'Shows a file to staff'(sandbox) {
      for (const kind of KINDS) await download(sandbox, 'staff', await upload(sandbox, kind));
    },

    async 'Shows a file to nobody else'(sandbox) {
      for (const kind of KINDS) {
        const key = await upload(sandbox, kind);
        for (const person of ['otherCustomer', 'visitor'] as const)
          await assert.rejects(download(sandbox, person, key), `${person} opening a ${kind} file`);
      }
    },

    async 'Gives keys that the server accepts'(sandbox) {
      for (const kind of KINDS) {
        const key = await upload(sandbox, kind);
        assert(v.safeParse(photoKey, key).success, `It gave ${key}`);
      }
    },

    async "Gives keys that can't be guessed"(sandbox) {
      const keys = await Promise.all(times(KEYS_COMPARED, () => upload(sandbox, 'cheque')));
      assert.equal(new Set(keys).size, keys.length, 'Two uploads got the same key');
      assert(randomBitsIn(keys) >= FEWEST_RANDOM_BITS, `These are too alike: ${keys.join(' ')}`);
    },

    async 'Takes a file of 10 MB, and refuses a larger one'(sandbox) {
      await upload(sandbox, 'support', {
        bytes: await sampleOfSize('support', LARGEST_ATTACHMENT),
      });
      for (const kind of ['cheque', 'document'] as const) {
        const bytes = await sampleOfSize(kind, LARGEST_ATTACHMENT + 1);
        await assert.rejects(upload(sandbox, kind, { bytes }), `a larger ${kind} file`);
      }
    },

    async 'Scans each PDF before staff open it'(sandbox) {
      const uploading = upload(sandbox, 'document', { bytes: sandbox.flaggedPdf });
      const opening = uploading.then(key => download(sandbox, 'staff', key));
      await assert.rejects(opening, 'staff opening the flagged PDF');
    },

    async 'Rejects when an upload fails'(sandbox) {
      await assert.rejects(upload(sandbox, 'cheque', { store: sandbox.connectFailing() }));
    },

    async 'Answers in time'(sandbox, deadlineMs) {
      const bytes = await sampleOfSize('cheque', LARGEST_ATTACHMENT / 2);
      await inTime(deadlineMs, 'put', upload(sandbox, 'cheque', { bytes }));
    },
  },
};
