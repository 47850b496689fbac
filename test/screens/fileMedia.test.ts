import { rmSync } from 'node:fs';
import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { fileShelf } from '../../dev/phone/fileMedia';
import { mediaOn } from '../providers/example/sandboxes';
import { mediaSuite } from '../providers/media';
import { brokenPromises } from '../providers/suite';

jest.mock('firebase/auth', () => ({}));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { existsSync, mkdtempSync, promises: fs } = jest.requireActual('node:fs');
  return {
    DocumentDirectoryPath: mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/coppice-phone-`),
    copyFile: fs.copyFile,
    exists: async path => existsSync(path),
    mkdir: path => fs.mkdir(path, { recursive: true }),
    readFile: fs.readFile,
    stat: fs.stat,
  };
});

afterAll(() => rmSync(DocumentDirectoryPath, { recursive: true }));

test("the debug build's media store keeps every promise", async () => {
  expect(await brokenPromises(mediaSuite, mediaOn(fileShelf, 'file'))).toEqual({});
});
