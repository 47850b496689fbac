import { appUser, pretendMedia, type Shelf } from '../../pretendMedia';
import { condition } from './conditions';

const cache = () => caches.open('preview.media');

const blobAt = async (uri: string) => (await fetch(uri)).blob();

/** Keeps files in the browser, where the back-office panel can open them too. */
export const browserShelf: Shelf = {
  newUuid: () => crypto.randomUUID(),
  sizeOf: async uri => (await blobAt(uri)).size,
  textOf: async uri => (await blobAt(uri)).text(),
  async keep(key, uri) {
    if (condition('uploads') === 'fail' || !navigator.onLine) throw new Error('The upload failed');
    await (await cache()).put(`/${key}`, await fetch(uri));
  },
  async uriOf(key) {
    const stored = await (await cache()).match(`/${key}`);
    if (!stored) throw new Error(`This browser holds no file ${key}`);
    return URL.createObjectURL(await stored.blob());
  },
};

export const browserMedia = pretendMedia(browserShelf, appUser);
