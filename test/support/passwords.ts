import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../domain/time/clock';
import { changedAtOf, loginIdOf, readLogin } from '../../functions/src/access/logins';

export { passwordTokenOf } from '../../dev/seed/actor';

/** Auth dates a password in whole seconds, so a new one can be told from the last only a second on. */
export const letPasswordAge = async (bank, { userId }) =>
  sleep(Math.max(0, changedAtOf(await readLogin(bank, userId)) + SECOND + 5 - Date.now()));

/** As the link in Firebase's e-mail does it, with no word to the bank. */
export async function resetPassword(bank, customer, password = 'a brand new password') {
  await letPasswordAge(bank, customer);
  await bank.auth.updateUser(loginIdOf(customer.userId), { password });
}

/** The same bank, but `meanwhile` runs once Auth's `method` has taken effect, and before it answers. */
export const pausingAfter = (bank, method, meanwhile) => ({
  ...bank,
  auth: Object.assign(Object.create(bank.auth), {
    [method]: (...change) => bank.auth[method](...change).finally(meanwhile),
  }),
});

/** The id of the Auth user that these details open, if any. */
export async function loginOpenedBy({ projectId }, email, password) {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ email, password, targetProjectId: projectId }),
    },
  );
  return (await response.json()).localId;
}
