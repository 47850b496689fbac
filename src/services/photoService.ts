import difference from 'lodash-es/difference';
import noop from 'lodash-es/noop';
import { Refusal } from '../../domain/core/refusal';
import { withinTime } from '../../domain/time/withinTime';
import { UPLOAD_TIMEOUT } from '../constants/timing';
import type { RootState } from '../store';
import type { MediaKind, MediaStore } from '../types/media';
import type { Runtime } from './runtime';

export const NO_MEDIA_STORE = "We can't accept or show photos at the moment.";

function mediaOf({ backend }: Runtime): MediaStore {
  if (!backend.media) throw new Refusal('not_set_up', NO_MEDIA_STORE);
  return backend.media;
}

/** Gives the upload's key. The file stays on the phone, so a failed upload can be tried again. */
export async function uploadFile(
  runtime: Runtime,
  kind: MediaKind,
  fileName: string,
): Promise<string> {
  const uri = await runtime.device.files.uriOf(fileName).catch(() => {
    throw new Refusal(
      'not_found',
      kind === 'support' || kind === 'document'
        ? 'Its file is no longer on this phone, so write it again.'
        : 'The photo is no longer on this phone, so retake it.',
    );
  });
  return withinTime(UPLOAD_TIMEOUT, mediaOf(runtime).put(kind, uri)).catch(() => {
    const what = kind === 'document' ? 'PDF' : 'photo';
    throw new Refusal('provider_failed', `The ${what} didn't upload. It's still on your phone.`);
  });
}

export const storedPhotoUri = async (runtime: Runtime, key: string): Promise<string> =>
  mediaOf(runtime).get(key);

const filesInUse = ({ application, cheque, support }: RootState): string[] =>
  [
    ...application.drafts.flatMap(({ answers }) => [answers.idDoc, answers.selfie]),
    ...Object.values(application.replies).map(reply => reply.photo),
    cheque.front,
    cheque.back,
    ...[support.draft, ...support.outbox].map(message => message.attachment),
  ].flatMap(file => file?.fileName ?? []);

/** From now on, deletes our copy of each file once no draft or waiting message has it. */
export function deleteUnusedFiles({ device, store, saved }: Runtime): void {
  let latest = filesInUse(store.getState());
  store.subscribe(() => {
    const before = latest;
    latest = filesInUse(store.getState());
    // The state is saved first. Otherwise a restart could bring back a draft without its file.
    for (const fileName of difference(before, latest))
      saved()
        .then(() => device.files.remove(fileName))
        .catch(noop);
  });
}
