import { rmSync } from 'node:fs';
import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { fileShelf } from '../../dev/phone/fileMedia';
import { browserShelf } from '../../dev/preview/phone/media';
import { mediaOn } from '../providers/example/sandboxes';
import { mediaSuite } from '../providers/media';
import { brokenPromises } from '../providers/suite';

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

const cached = new Map();
const cache = {
  put: async (path, response) => void cached.set(path, await response.blob()),
  match: async path => cached.has(path) && new Response(cached.get(path)),
};
const browser = {
  caches: { open: async () => cache },
  localStorage: { getItem: () => null },
  navigator: { onLine: true },
};
for (const [name, value] of Object.entries(browser))
  Object.defineProperty(globalThis, name, { value });

afterAll(() => rmSync(DocumentDirectoryPath, { recursive: true }));

test.each([
  ["the debug build's", mediaOn(fileShelf, 'file')],
  ["the preview's", mediaOn(browserShelf, 'blob')],
])('%s media store keeps every promise', async (_name, sandbox) => {
  expect(await brokenPromises(mediaSuite, sandbox)).toEqual({});
});

test('a file that release 1.0.0 stored, with no sender in its key, still opens', async () => {
  const key = `support-${crypto.randomUUID()}`;
  await cache.put(`/${key}`, new Response('A photo'));
  const uri = await mediaOn(browserShelf, 'blob').connect('sender').get(key);
  expect(await (await fetch(uri)).text()).toBe('A photo');
});
