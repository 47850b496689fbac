import { act, render } from '@testing-library/react-native';
import { createElement } from 'react';
import { documents } from '../../../src/native/documents';
import { files } from '../../../src/native/keptFiles';
import { newUuid } from '../../../src/native/uuid';

const mockDisk = new Set();
const mockUnder = path => [...mockDisk].filter(file => `${file}/`.startsWith(`${path}/`));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/new home',
  mkdir: async () => {},
  exists: async path => mockUnder(path).length > 0,
  readdir: async path => mockUnder(path).map(file => file.split('/')[2]),
  moveFile: async (from, to) => mockDisk.delete(from) && mockDisk.add(to),
  unlink: async path => mockUnder(path).forEach(file => mockDisk.delete(file)),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-share', () => ({}));
jest.mock('../../../src/native/uuid', () => ({ newUuid: jest.fn(() => 'unique') }));

beforeEach(() => mockDisk.clear());

test('a kept file is found by its name, in the folder that the app has now', async () => {
  mockDisk.add('/cache/photos/taken.jpg');
  expect(await files.keep('file:///cache/photos/taken.jpg')).toBe('unique.jpg');
  expect(await files.uriOf('unique.jpg')).toBe('file:///new%20home/photos/unique.jpg');
  await expect(files.uriOf('other.jpg')).rejects.toThrow('gone');
});

/** Opens a PDF at a web address. Gives the viewer, and the file that the library downloads to. */
function view(uri) {
  const viewer = render(createElement(documents.Viewer, { uri }));
  const { cacheFileName } = viewer.UNSAFE_getByType('Pdf').props.source;
  return { viewer, download: `/cache/${cacheFileName}` };
}

test('each viewer downloads to a file of its own, and deletes it when it closes', async () => {
  newUuid.mockReturnValueOnce('one').mockReturnValueOnce('two');
  const [first, second] = ['https://media.test/a', 'https://media.test/b'].map(view);
  mockDisk.add(first.download).add(second.download);
  await act(async () => first.viewer.unmount());
  expect([...mockDisk]).toEqual([second.download]);
});

test('clearing also deletes the copies that libraries leave behind', async () => {
  for (const file of [
    '/new home/photos/kept.jpg',
    '/cache/photos/retaken.jpg',
    '/cache/documents/statement.pdf',
    '/cache/rn_image_picker_lib_temp_1.jpg',
    view('https://media.test/a').download,
    '/cache/not-ours',
  ])
    mockDisk.add(file);
  await Promise.all([files.clear(), documents.clear()]);
  expect([...mockDisk]).toEqual(['/cache/not-ours']);
});
