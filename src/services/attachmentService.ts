import difference from 'lodash-es/difference';
import noop from 'lodash-es/noop';
import { Refusal } from '../../domain/core/refusal';
import { LONGEST_FILE_NAME, sizeProblem } from '../../domain/support/attachments';
import { fitLine } from '../../domain/text/clean';
import { selectUserId } from '../store/sessionSlice';
import { type Attachment, draftChanged } from '../store/supportSlice';
import type { Photo } from '../types/camera';
import type { Unsubscribe } from '../types/device';
import type { FileKind } from '../types/files';
import { uploadPhoto } from './photoService';
import type { Runtime } from './runtime';

const WRONG_KIND: Record<FileKind, string> = {
  photo: "That file isn't a photo. Choose another.",
  pdf: "That file isn't a PDF. Choose another, or send a screenshot of it.",
};

export async function attachPhoto({ device, store }: Runtime, { uri }: Photo): Promise<void> {
  const fileName = await device.files.keep(uri);
  store.dispatch(draftChanged({ attachment: { kind: 'photo', fileName } }));
}

/** Puts a file from the phone's picker on the draft. False means that the customer backed out. */
export async function attachPicked({ device, store }: Runtime, kind: FileKind): Promise<boolean> {
  const userId = selectUserId(store.getState());
  const picked = await device.files.pick(kind);
  if (!picked) return false;
  // It is kept first, so that a refused file leaves no copy behind either.
  const fileName = await device.files.keep(picked.uri);
  const { sizeBytes } = picked;
  const problem = picked.isKindAsked ? sizeProblem(sizeBytes) : WRONG_KIND[kind];
  const hasSignedOut = selectUserId(store.getState()) !== userId;
  if (problem || hasSignedOut) await device.files.remove(fileName);
  if (problem) throw new Refusal('invalid_input', problem);
  if (hasSignedOut) return false;

  const name = fitLine(picked.name, LONGEST_FILE_NAME) || 'Document.pdf';
  const attachment = kind === 'pdf' ? { kind, fileName, name, sizeBytes } : { kind, fileName };
  store.dispatch(draftChanged({ attachment }));
  return true;
}

/** Gives its key in the `MediaStore`. */
export async function uploadAttachment(runtime: Runtime, { kind, fileName }: Attachment) {
  const uri = await runtime.device.files.uriOf(fileName).catch(() => {
    throw new Refusal('not_found', 'Its file is no longer on this phone, so write it again.');
  });
  return uploadPhoto(runtime, kind === 'pdf' ? 'document' : 'support', uri);
}

/** Deletes our copy of each file once no draft or waiting message has it. */
export function deleteUnusedFiles({ device, store, saved }: Runtime): Unsubscribe {
  function inUse() {
    const { draft, outbox } = store.getState().support;
    return [draft, ...outbox].flatMap(({ attachment }) => attachment?.fileName ?? []);
  }

  let latest = inUse();
  return store.subscribe(() => {
    const before = latest;
    latest = inUse();
    // The state is saved first. Otherwise a restart could bring back a message without its file.
    for (const fileName of difference(before, latest))
      saved()
        .then(() => device.files.remove(fileName))
        .catch(noop);
  });
}
