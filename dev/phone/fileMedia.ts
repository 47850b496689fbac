import { copyFile, DocumentDirectoryPath, exists } from '@dr.pogodin/react-native-fs';
import { folderAt, pathOf, uriOf } from '../../src/native/files';
import { newUuid } from '../../src/native/uuid';
import type { MediaStore } from '../../src/types/media';

const shelf = folderAt(`${DocumentDirectoryPath}/media`);

const pathFor = (key: string) =>
  shelf.pathFor(`${key}.${key.startsWith('document') ? 'pdf' : 'jpg'}`);

/** Keeps files on the phone that sent them, so the back-office panel can't open them. */
export const fileMedia: MediaStore = {
  async put(kind, localUri) {
    const key = `${kind}-${newUuid()}`;
    await copyFile(pathOf(localUri), await pathFor(key));
    return key;
  },
  async get(key) {
    const path = await pathFor(key);
    if (!(await exists(path))) throw new Error(`This phone holds no file ${key}`);
    return uriOf(path);
  },
};
