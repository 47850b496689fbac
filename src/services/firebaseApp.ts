import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import { REGION } from '../../domain/core/define';

export interface FirebaseServices {
  auth: Auth;
  /** Checks a password without replacing the session that `auth` holds. It stores nothing. */
  passwordAuth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function openFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  name?: string,
): FirebaseServices {
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    passwordAuth: initializeAuth(initializeApp(options, `${app.name}-password`), {
      persistence: inMemoryPersistence,
    }),
    firestore: getFirestore(app),
    functions: getFunctions(app, REGION),
  };
}
