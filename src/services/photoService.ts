import { Refusal } from '../../domain/core/refusal';
import { MINUTE } from '../../domain/time/clock';
import { withinTime } from '../../domain/time/withinTime';
import type { MediaKind, MediaStore } from '../types/media';
import type { Runtime } from './runtime';

export const NO_MEDIA_STORE = "We can't accept or show photos at the moment.";

const UPLOAD_TIMEOUT = 2 * MINUTE;

function mediaOf({ backend }: Runtime): MediaStore {
  if (!backend.media) throw new Refusal('not_set_up', NO_MEDIA_STORE);
  return backend.media;
}

/** Gives the upload's key. The file stays on the phone, so a failed upload can be tried again. */
export async function uploadPhoto(runtime: Runtime, kind: MediaKind, uri: string): Promise<string> {
  return withinTime(UPLOAD_TIMEOUT, mediaOf(runtime).put(kind, uri)).catch(() => {
    const what = kind === 'document' ? 'PDF' : 'photo';
    throw new Refusal('provider_failed', `The ${what} didn't upload. It's still on your phone.`);
  });
}

export const storedPhotoUri = async (runtime: Runtime, key: string): Promise<string> =>
  mediaOf(runtime).get(key);
