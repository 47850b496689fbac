// Each customer has two Firebase Auth users: one that sessions' custom tokens name, and a "login"
// that holds the password. Firebase can't revoke a custom token, and lets its holder set a password
// on the user that it names. So only a password on the login user is accepted for signing in.
const PREFIX = 'login_';

export const loginIdOf = (userId: string): string => PREFIX + userId;

/** Only the server can choose an Auth user's id, so any other id is nobody's login. */
export const userIdOfLogin = (authId: string): string | null =>
  authId.startsWith(PREFIX) ? authId.slice(PREFIX.length) : null;
