import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  readFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import { folderAt, pathOf, uriOf } from '../../src/native/files';
import { newUuid } from '../../src/native/uuid';
import { appUser, pretendMedia, type Shelf } from '../pretendMedia';

const folder = folderAt(`${DocumentDirectoryPath}/media`);

const pathFor = (key: string) =>
  folder.pathFor(`${key}.${key.startsWith('document') ? 'pdf' : 'jpg'}`);

/** Keeps files on the phone that sent them, so the back-office panel can't open them. */
export const fileShelf: Shelf = {
  newUuid,
  sizeOf: async uri => (await stat(pathOf(uri))).size,
  textOf: uri => readFile(pathOf(uri), 'ascii'),
  keep: async (key, uri) => copyFile(pathOf(uri), await pathFor(key)),
  async uriOf(key) {
    const path = await pathFor(key);
    if (!(await exists(path))) throw new Error(`This phone holds no file ${key}`);
    return uriOf(path);
  },
};

export const fileMedia = pretendMedia(fileShelf, appUser);
