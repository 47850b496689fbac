import { keepSignedIn } from '../../dev/emulators/keepSignedIn';
import { addCustomer } from '../support/customers';
import { letPasswordAge, resetPassword } from '../support/passwords';
import { newPhone, openTestBank, outcomeOf } from '../support/testBank';

async function askAuth({ projectId }, method, body?) {
  const api = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  const response = await fetch(`${api}/projects/${projectId}/accounts:${method}`, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  expect(response.ok).toBe(true);
  return response.json();
}

/** The two calls with which the Firebase CLI saves and loads the Auth emulator's users. */
async function saveAndLoad(bank) {
  const { users } = await askAuth(bank, 'batchGet?maxResults=-1');
  await bank.auth.deleteUsers(users.map(({ localId }) => localId));
  await askAuth(bank, 'batchCreate', { users });
}

test('a restart of the dev command revokes no token and ends no session', async () => {
  const bank = await openTestBank();
  const customer = await addCustomer(bank);
  // Firebase makes this Auth user at a phone's first sign-in, and the phone's tokens name it.
  const { uid, metadata } = await bank.auth.createUser({ uid: customer.userId });
  await resetPassword(bank, customer);
  expect(await outcomeOf(customer.call('keepAlive', { idleMs: 0 }))).toBe('session_ended');
  const phone = await newPhone(bank, customer);
  await letPasswordAge(bank, customer);

  await saveAndLoad(bank);
  await keepSignedIn(bank);

  expect(await outcomeOf(phone.call('keepAlive', { idleMs: 0 }))).toBe('answered');
  expect((await bank.auth.getUser(uid)).tokensValidAfterTime).toBe(metadata.creationTime);
});
