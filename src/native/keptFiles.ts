import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { Files } from '../types/files';
import { folderAt, pathOf, uriOf } from './files';
import { pickFile, removePickerCopies } from './pickers';
import { newUuid } from './uuid';

/** It holds PDFs too, but keeps its name so that photos saved by release 1.0.0 are still found. */
const keptFolder = folderAt(`${DocumentDirectoryPath}/photos`);

/** Where the camera puts a photo until it is accepted. */
export const takenFolder = folderAt(`${CachesDirectoryPath}/photos`);

export const files: Files = {
  pick: pickFile,
  async keep(uri) {
    const fileName = newUuid() + (/\.\w+$/.exec(uri)?.[0] ?? '');
    await moveFile(pathOf(uri), await keptFolder.pathFor(fileName));
    return fileName;
  },
  async uriOf(fileName) {
    const path = await keptFolder.pathFor(fileName);
    if (!(await exists(path))) throw new Error('The file is gone');
    return uriOf(path);
  },
  remove: async fileName => unlink(await keptFolder.pathFor(fileName)),
  async clear() {
    await Promise.all([keptFolder.remove(), takenFolder.remove(), removePickerCopies()]);
  },
};
