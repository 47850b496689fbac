// A password has a Firebase Auth user of its own. Firebase can't revoke a session's custom token,
// and lets its holder set the password of the Auth user that it names, so that one can't count.
const PREFIX = 'login_';

export const loginIdOf = (userId: string): string => PREFIX + userId;

/** Only the server can choose an Auth user's id, so any other id is nobody's login. */
export const userIdOfLogin = (authId: string): string | null =>
  authId.startsWith(PREFIX) ? authId.slice(PREFIX.length) : null;
