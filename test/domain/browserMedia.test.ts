import { browserShelf } from '../../dev/preview/phone/media';
import { mediaOn } from '../providers/example/sandboxes';
import { mediaSuite } from '../providers/media';
import { brokenPromises } from '../providers/suite';

const cached = new Map();
const cache = {
  put: async (path, response) => void cached.set(path, await response.blob()),
  match: async path => cached.has(path) && new Response(cached.get(path)),
};
const BROWSER = {
  caches: { open: async () => cache },
  localStorage: { getItem: () => null },
  navigator: { onLine: true },
};

for (const [name, value] of Object.entries(BROWSER)) {
  const original = Object.getOwnPropertyDescriptor(globalThis, name);
  beforeAll(() => void Object.defineProperty(globalThis, name, { value, configurable: true }));
  afterAll(() => {
    if (original) Object.defineProperty(globalThis, name, original);
    else Reflect.deleteProperty(globalThis, name);
  });
}

const sandbox = mediaOn(browserShelf, 'blob');

test("the preview's media store keeps every promise", async () => {
  expect(await brokenPromises(mediaSuite, sandbox)).toEqual({});
});

test('a file that release 1.0.0 stored, with no sender in its key, still opens', async () => {
  const key = `support-${crypto.randomUUID()}`;
  await cache.put(`/${key}`, new Response('A photo'));
  const uri = await sandbox.connect('sender').get(key);
  expect(await (await fetch(uri)).text()).toBe('A photo');
});
