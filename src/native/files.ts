import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

const SCHEME = 'file://';

export const uriOf = (path: string) => SCHEME + encodeURI(path);
export const pathOf = (uri: string) => decodeURI(uri.slice(SCHEME.length));

/** A folder that is made when it is needed. */
export const folderAt = (path: string) => ({
  async pathFor(fileName: string): Promise<string> {
    await mkdir(path);
    return `${path}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  },
  async remove(): Promise<void> {
    if (await exists(path)) await unlink(path);
  },
});
