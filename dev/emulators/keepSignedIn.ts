import { SECOND } from '../../domain/time/clock';
import { type Login, userIdOfLogin } from '../../functions/src/access/logins';
import type { UserRecord } from '../../functions/src/people/records';
import type { EmulatedServices } from '../functions/emulatedServices';

/** When the bank last knew this Auth user's password to change, or else when it was made. */
async function knownChangeOf({ db }: EmulatedServices, { uid, metadata }: Login) {
  const userId = userIdOfLogin(uid);
  const user = userId ? ((await db.doc(`users/${userId}`).get()).data() as UserRecord) : undefined;
  return user?.loginChangedAt ?? Date.parse(metadata.creationTime);
}

/** The Admin SDK can set this date only to the present, so this uses the REST call beneath it. */
async function backdate(services: EmulatedServices, authUser: Login) {
  const validSince = String((await knownChangeOf(services, authUser)) / SECOND);
  const api = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  const response = await fetch(`${api}/projects/${services.projectId}/accounts:update`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ localId: authUser.uid, validSince }),
  });
  if (!response.ok) throw new Error(`Could not restore ${authUser.uid}: ${await response.text()}`);
}

/**
 * When the Auth emulator loads saved data, it revokes every user's tokens, as a password reset does.
 * The app would then be signed out, which deletes its drafts. This puts each user's date back.
 */
export async function keepSignedIn(services: EmulatedServices, pageToken?: string): Promise<void> {
  const page = await services.auth.listUsers(undefined, pageToken);
  await Promise.all(page.users.map(authUser => backdate(services, authUser)));
  if (page.pageToken) await keepSignedIn(services, page.pageToken);
}
