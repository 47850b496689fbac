import { MINUTE, SECOND } from '../../../domain/time/clock';

const mockLibrary = {
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(found => found({ coords: { latitude: 53.3, longitude: -3.5 } })),
};
jest.mock('@react-native-community/geolocation', () => mockLibrary);

const mockPhone = {
  Platform: { OS: 'ios' },
  PermissionsAndroid: {
    PERMISSIONS: { ACCESS_COARSE_LOCATION: 'coarse', ACCESS_FINE_LOCATION: 'fine' },
    check: jest.fn(),
    requestMultiple: jest.fn(),
  },
};
jest.mock('react-native', () => mockPhone);

const HERE = { point: [53.3, -3.5] };
const DENIED = { code: 1, PERMISSION_DENIED: 1 };

/** The adapter as it is when the app has just started. */
let locate;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.isolateModules(() => ({ locate } = jest.requireActual('../../../src/native/location')));
});

test('on iOS the wait for a fix starts once the prompt is answered, and a second tap has no wait', async () => {
  const located = locate(8 * SECOND);
  await jest.advanceTimersByTimeAsync(20 * SECOND);
  expect(mockLibrary.getCurrentPosition).not.toHaveBeenCalled();
  const [[allow]] = mockLibrary.requestAuthorization.mock.calls;
  allow();
  expect(await located).toEqual(HERE);
  expect(await locate(8 * SECOND)).toEqual(HERE);
});

test('a refusal at the prompt is a refusal', async () => {
  mockLibrary.requestAuthorization.mockImplementationOnce((_allow, refuse) => refuse(DENIED));
  mockLibrary.getCurrentPosition.mockImplementationOnce((_found, fail) => fail(DENIED));
  expect(await locate(8 * SECOND)).toEqual({ failure: 'refused' });
});

test('a prompt that is never answered doesn’t leave Near me waiting for good', async () => {
  const located = locate(8 * SECOND);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(await located).toEqual(HERE);
});

test('on Android an approximate position is enough, and is not asked about again', async () => {
  jest.replaceProperty(mockPhone.Platform, 'OS', 'android');
  const { check, requestMultiple } = mockPhone.PermissionsAndroid;
  requestMultiple.mockResolvedValueOnce({ coarse: 'denied', fine: 'denied' });
  expect(await locate(8 * SECOND)).toEqual({ failure: 'refused' });
  requestMultiple.mockResolvedValueOnce({ coarse: 'granted', fine: 'denied' });
  expect(await locate(8 * SECOND)).toEqual(HERE);
  check.mockImplementationOnce(async permission => permission === 'coarse');
  expect(await locate(8 * SECOND)).toEqual(HERE);
  expect(requestMultiple).toHaveBeenCalledTimes(2);
});
