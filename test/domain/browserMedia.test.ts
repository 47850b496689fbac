import { browserShelf } from '../../dev/preview/phone/media';
import { mediaOn } from '../providers/example/sandboxes';
import { mediaSuite } from '../providers/media';
import { brokenPromises } from '../providers/suite';

const cached = new Map();
const cache = {
  put: async (path, response) => void cached.set(path, await response.blob()),
  match: async path => cached.has(path) && new Response(cached.get(path)),
};

beforeAll(() => {
  vi.stubGlobal('caches', { open: async () => cache });
  vi.stubGlobal('localStorage', { getItem: () => null });
  vi.stubGlobal('navigator', { onLine: true });
});

afterAll(() => vi.unstubAllGlobals());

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
