import type { MediaStore } from '../../../src/types/media';
import { condition } from './conditions';

const shelf = () => caches.open('preview.media');

/** Keeps files in the browser, where the back-office panel can open them too. */
export const browserMedia: MediaStore = {
  async put(kind, localUri) {
    if (condition('uploads') === 'fail' || !navigator.onLine) throw new Error('The upload failed');
    const key = `${kind}-${crypto.randomUUID()}`;
    await (await shelf()).put(`/${key}`, await fetch(localUri));
    return key;
  },
  async get(key) {
    const stored = await (await shelf()).match(`/${key}`);
    if (!stored) throw new Error(`This browser holds no file ${key}`);
    return URL.createObjectURL(await stored.blob());
  },
};
