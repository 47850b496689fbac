import type { FileKind, Files } from '../../../src/types/files';

const SHELF = 'preview.files';
const TYPES: Record<FileKind, string[]> = {
  photo: ['image/jpeg', 'image/png', 'image/gif', 'image/webp'],
  pdf: ['application/pdf'],
};

const choose = (kind: FileKind) =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: TYPES[kind].join(),
    });
    for (const event of ['change', 'cancel'])
      input.addEventListener(event, () => resolve(input.files?.[0]));
    input.click();
  });

/** Picks with the browser's own file dialog, and keeps files in its cache storage. */
export const browserFiles: Files = {
  async pick(kind) {
    const file = await choose(kind);
    if (!file) return null;
    const isKindAsked = TYPES[kind].includes(file.type);
    return { name: file.name, sizeBytes: file.size, isKindAsked, uri: URL.createObjectURL(file) };
  },
  async keep(uri) {
    const fileName = crypto.randomUUID();
    await (await caches.open(SHELF)).put(`/${fileName}`, await fetch(uri));
    return fileName;
  },
  async uriOf(fileName) {
    // In release 1.0.0 the pretend camera's photo was saved as its own uri.
    if (fileName.startsWith('data:')) return fileName;
    const kept = await caches.match(`/${fileName}`, { cacheName: SHELF });
    if (!kept) throw new Error('The file is gone');
    return URL.createObjectURL(await kept.blob());
  },
  async remove(fileName) {
    await (await caches.open(SHELF)).delete(`/${fileName}`);
  },
  async clear() {
    await caches.delete(SHELF);
  },
};
