import { copyFile, DocumentDirectoryPath, exists } from '@dr.pogodin/react-native-fs';
import { folderAt, pathOf, uriOf } from '../../src/native/files';
import { newUuid } from '../../src/native/uuid';
import type { MediaStore } from '../../src/types/media';

const shelf = folderAt(`${DocumentDirectoryPath}/media`);

/** Keeps photos on the phone that took them, so the back-office panel can't open them. */
export const fileMedia: MediaStore = {
  async put(kind, localUri) {
    const key = `${kind}-${newUuid()}`;
    await copyFile(pathOf(localUri), await shelf.pathFor(`${key}.jpg`));
    return key;
  },
  async get(key) {
    const path = await shelf.pathFor(`${key}.jpg`);
    if (!(await exists(path))) throw new Error(`This phone holds no photo ${key}`);
    return uriOf(path);
  },
};
