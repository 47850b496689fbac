import { moveFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickFile } from '../../../src/native/pickers';
import { onBothPlatforms } from '../support/platforms';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  moveFile: jest.fn(),
  stat: async () => ({ size: 2400 }),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { pdf: 'application/pdf' },
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

onBothPlatforms(() => {
  test.each([
    ['a.jpg', 'a.jpg'],
    ['a.png', 'a.png'],
    ['a.heic', 'a.heic.jpg'],
    ['a.gif', 'a.gif.jpg'],
  ])('a photo picked as %s is named for what it holds', async (given, onAndroid) => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: `file:///cache/${given}` }] });
    const name = Platform.OS === 'android' ? onAndroid : given;
    expect(await pickFile('photo')).toMatchObject({ uri: `file:///cache/${name}` });
    expect(moveFile.mock.calls).toEqual(
      name === given ? [] : [[`/cache/${given}`, `/cache/${name}`]],
    );
  });
});

test('backing out of either picker picks nothing', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect([await pickFile('photo'), await pickFile('pdf')]).toEqual([null, null]);
});

test("a PDF is given as the app's own copy, or not at all", async () => {
  pick.mockResolvedValue([{ uri: 'content://7', name: 'Invoice.pdf', hasRequestedType: true }]);
  keepLocalCopy
    .mockResolvedValueOnce([{ status: 'success', localUri: 'file:///cache/picked.pdf' }])
    .mockResolvedValueOnce([{ status: 'error', copyError: 'No space left' }]);
  expect(await pickFile('pdf')).toEqual({
    uri: 'file:///cache/picked.pdf',
    name: 'Invoice.pdf',
    sizeBytes: 2400,
    isKindAsked: true,
  });
  await expect(pickFile('pdf')).rejects.toThrow('No space left');
});
