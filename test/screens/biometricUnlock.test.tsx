import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../domain/core/refusal';
import { IDLE_LOCK } from '../../domain/signIn/policy';
import { DAY } from '../../domain/time/clock';
import { pass, renderApp, signedInStorage } from './support/renderApp';

const SIGNED = { signature: 'AAAA' };
const requestUnlockChallenge = () => ({ challenge: 'fresh' });
const refusing = code => () => Promise.reject(new Refusal(code, 'The bank says no.'));

test.each([
  [
    'opens when the bank takes the signature',
    { requestUnlockChallenge, unlock: () => ({}) },
    SIGNED,
    true,
  ],
  ["opens the cache when the bank can't be reached", {}, SIGNED, true],
  ['opens no cache if the prompt is cancelled', {}, { failure: 'cancelled' }, false],
  [
    'stays locked during a lock-out',
    { requestUnlockChallenge: refusing('locked_out') },
    SIGNED,
    false,
  ],
  [
    'stays locked when the signature is refused',
    { requestUnlockChallenge, unlock: refusing('wrong_code') },
    SIGNED,
    false,
  ],
])('with biometrics, the app %s', async (_title, answers, signed, opens) => {
  const storage = signedInStorage({ biometrics: { label: 'Touch ID', hasLostKey: false } });
  const { device } = await renderApp({ answers, storage });
  device.biometrics.sign.mockResolvedValue(signed);
  await pass(IDLE_LOCK);
  fireEvent.press(screen.getByLabelText('Unlock with Touch ID'));
  await pass(10);
  expect(screen.queryByText('Coppice is locked') === null).toBe(opens);
});

test('offline, they open the cache for 7 days since the bank last answered, whatever the clock says later', async () => {
  const storage = signedInStorage({ biometrics: { label: 'Touch ID', hasLostKey: false } });
  const answeredAt = Date.now();
  const { device } = await renderApp({ storage, online: false });
  device.biometrics.sign.mockResolvedValue(SIGNED);

  async function opensAfter(days) {
    await pass(IDLE_LOCK);
    jest.setSystemTime(answeredAt + days * DAY);
    fireEvent.press(screen.getByLabelText('Unlock with Touch ID'));
    await pass(10);
    return screen.queryByText('Coppice is locked') === null;
  }

  expect([await opensAfter(6.9), await opensAfter(7), await opensAfter(1)]).toEqual([
    true,
    false,
    false,
  ]);
  expect(screen.getByText(/hasn't reached us for 7 days/)).toBeVisible();
});
