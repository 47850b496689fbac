import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../domain/core/refusal';
import { IDLE_LOCK } from '../../domain/signIn/policy';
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
