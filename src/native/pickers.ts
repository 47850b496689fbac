import { moveFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FileKind, PickedFile } from '../types/files';
import { pathOf, removeCached } from './files';

/** Leaves a screenshot as it is, and brings a 48-megapixel photo well under the size limit. */
const LONGEST_SIDE = 4096;

/** Android turns every photo but a PNG into a JPEG, yet leaves it a name such as ".heic". */
async function trulyNamed(uri: string): Promise<string> {
  if (Platform.OS !== 'android' || /\.(jpg|png)$/.test(uri)) return uri;
  await moveFile(pathOf(uri), `${pathOf(uri)}.jpg`);
  return `${uri}.jpg`;
}

/** Both phones' photo pickers run outside the app, so they need no permission. */
async function pickPhoto(): Promise<PickedFile | null> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
    // iOS names a HEIC photo ".jpg", and really converts it only at a quality below 1.
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return null;
  const { uri, fileSize = 0 } = assets?.[0] ?? {};
  if (!uri) throw new Error(`The photo picker failed: ${errorCode}`);
  return { uri: await trulyNamed(uri), name: 'Photo', sizeBytes: fileSize, isKindAsked: true };
}

function noneIfCancelled(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
  throw error;
}

async function pickPdf(): Promise<PickedFile | null> {
  const [picked] = await pick({ type: types.pdf }).catch(noneIfCancelled);
  if (!picked) return null;
  // Android gives a content:// uri that soon stops working, and sometimes gives no size.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'picked.pdf' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return {
    uri: copy.localUri,
    name: picked.name ?? '',
    sizeBytes: (await stat(pathOf(copy.localUri))).size,
    isKindAsked: picked.hasRequestedType,
  };
}

export const pickFile = (kind: FileKind) => (kind === 'pdf' ? pickPdf() : pickPhoto());

/** On Android, the photo picker makes a second copy of each photo and never deletes it. */
export const removePickerCopies = () => removeCached('rn_image_picker_lib_temp_');
