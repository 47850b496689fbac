import { Refusal } from '../../domain/core/refusal';
import { LONGEST_FILE_NAME, sizeProblem } from '../../domain/support/attachments';
import { fitLine } from '../../domain/text/clean';
import { selectUserId } from '../store/sessionSlice';
import { type Attachment, draftChanged } from '../store/supportSlice';
import type { FileKind } from '../types/files';
import { uploadFile } from './photoService';
import type { Runtime } from './runtime';

const WRONG_KIND: Record<FileKind, string> = {
  photo: "That file isn't a photo. Choose another.",
  pdf: "That file isn't a PDF. Choose another, or send a screenshot of it.",
};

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
export const uploadAttachment = (runtime: Runtime, { kind, fileName }: Attachment) =>
  uploadFile(runtime, kind === 'pdf' ? 'document' : 'support', fileName);
