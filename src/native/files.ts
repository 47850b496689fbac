import { CachesDirectoryPath, exists, mkdir, readdir, unlink } from '@dr.pogodin/react-native-fs';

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

/** Deletes the files that a library has left at the top of the app's cache. */
export async function removeCached(namePrefix: string): Promise<void> {
  const names = (await readdir(CachesDirectoryPath)).filter(name => name.startsWith(namePrefix));
  await Promise.all(names.map(name => unlink(`${CachesDirectoryPath}/${name}`)));
}
