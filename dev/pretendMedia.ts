import { getAuth } from 'firebase/auth';
import { LARGEST_ATTACHMENT, SIZE_LIMIT } from '../domain/support/attachments';
import type { MediaStore } from '../src/types/media';

/** Where one kind of device keeps the pretend store's files. */
export interface Shelf {
  newUuid(): string;
  sizeOf(uri: string): Promise<number>;
  textOf(uri: string): Promise<string>;
  keep(key: string, uri: string): Promise<void>;
  uriOf(key: string): Promise<string>;
}

interface Viewer {
  userId?: string;
  isStaff?: boolean;
}

/** Words from the EICAR test file, which is all that the pretend scanner knows. */
export const FLAGGED_WORDS = 'EICAR-STANDARD-ANTIVIRUS-TEST-FILE';

/** Whoever is signed in to the app. */
export async function appUser(): Promise<Viewer> {
  const auth = getAuth();
  await auth.authStateReady();
  return { userId: auth.currentUser?.uid };
}

/**
 * Applies a real store's rules, so that the app meets them in development. They are applied on the
 * device, so they protect nothing. A key ends with its sender's id, except one from release 1.0.0.
 */
export const pretendMedia = (shelf: Shelf, viewer: () => Promise<Viewer>): MediaStore => ({
  async put(kind, localUri) {
    if ((await shelf.sizeOf(localUri)) > LARGEST_ATTACHMENT)
      throw new Error(`The file is over ${SIZE_LIMIT}`);
    if (kind === 'document' && (await shelf.textOf(localUri)).includes(FLAGGED_WORDS))
      throw new Error('The scanner flagged the file');
    const { userId = 'nobody' } = await viewer();
    const key = `${kind}-${shelf.newUuid()}_${userId}`;
    await shelf.keep(key, localUri);
    return key;
  },
  async get(key) {
    const { isStaff, userId } = await viewer();
    const senderId = /_(.+)/.exec(key)?.[1];
    if (!isStaff && senderId && senderId !== userId) throw new Error("That is someone else's file");
    return shelf.uriOf(key);
  },
});
