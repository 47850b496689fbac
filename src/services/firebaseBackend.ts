import {
  sendPasswordResetEmail,
  signInAnonymously,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type UserCredential,
} from 'firebase/auth';
import {
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import noop from 'lodash-es/noop';
import * as v from 'valibot';
import { definitionOf } from '../../domain/contract';
import { preferencesSchema } from '../../domain/people/preferences';
import { pathOf } from '../../domain/routing';
import { withinTime } from '../../domain/time/withinTime';
import { CALL_TIMEOUT, FILE_TIMEOUT } from '../constants/timing';
import type { Backend } from '../types/backend';
import type { MediaStore } from '../types/media';
import type { FirebaseServices } from './firebaseApp';
import { withAppErrors } from './firebaseErrors';

export function firebaseBackend(services: FirebaseServices, media: MediaStore | null): Backend {
  const { auth, passwordAuth, firestore, functions } = services;
  const preferencesOf = (userId: string) => doc(firestore, `users/${userId}/settings/preferences`);
  let becomingVisitor: Promise<UserCredential> | null = null;
  // Firestore logs a lost connection as an error, and on a phone it is routine.
  setLogLevel('silent');

  async function ensureToken() {
    await auth.authStateReady();
    // A callable that can't refresh its token goes without one, which would read as a sign-out.
    if (auth.currentUser) return auth.currentUser.getIdToken();
    becomingVisitor ??= signInAnonymously(auth).finally(() => {
      becomingVisitor = null;
    });
    return becomingVisitor;
  }

  /** A sign-out or an anonymous sign-in that finished later would undo this, so it waits its turn. */
  const signingIn = (signIn: () => Promise<UserCredential>) =>
    withAppErrors(async () => {
      await withinTime(CALL_TIMEOUT, Promise.allSettled([auth.authStateReady(), becomingVisitor]));
      // On a phone, Auth by itself waits a full minute.
      await withinTime(CALL_TIMEOUT, signIn());
    });

  return {
    media,
    call: (name, input) =>
      withAppErrors(async () => {
        await withinTime(CALL_TIMEOUT, ensureToken());
        // The SDK would send an undefined field as null, where JSON leaves it out.
        const data: unknown = JSON.parse(JSON.stringify(input));
        const timeout = definitionOf(name).makesFile ? FILE_TIMEOUT : CALL_TIMEOUT;
        const send = httpsCallable(functions, pathOf(name), { timeout });
        return (await send(data)).data;
      }),
    signInWithPassword: (email, password) =>
      signingIn(() => signInWithEmailAndPassword(auth, email, password)),
    provePassword: (email, password) =>
      withAppErrors(async () => {
        const signIn = signInWithEmailAndPassword(passwordAuth, email, password);
        const token = await (await withinTime(CALL_TIMEOUT, signIn)).user.getIdToken();
        await signOut(passwordAuth);
        return token;
      }),
    signInWithToken: token => signingIn(() => signInWithCustomToken(auth, token)),
    async signOut() {
      await auth.authStateReady();
      if (!auth.currentUser?.isAnonymous) await signOut(auth);
    },
    sendPasswordReset: email =>
      withAppErrors(() => withinTime(CALL_TIMEOUT, sendPasswordResetEmail(auth, email))),
    watchChanges: (userId, onChange, onDenied) =>
      onSnapshot(
        doc(firestore, `users/${userId}/live/changes`),
        snapshot => snapshot.exists() && onChange(snapshot.data()),
        onDenied,
      ),
    watchPreferences: (userId, onChange) =>
      onSnapshot(
        preferencesOf(userId),
        { includeMetadataChanges: true },
        snapshot => {
          // Offline, a document that was never fetched looks like one that doesn't exist.
          if (!snapshot.metadata.fromCache)
            onChange(v.parse(preferencesSchema, snapshot.data() ?? {}));
        },
        noop,
      ),
    // Enabling alone would leave Firestore waiting out its back-off.
    reconnect: () => disableNetwork(firestore).then(() => enableNetwork(firestore)),
    // Firestore would wait for a connection for ever.
    savePreferences: (userId, changed) =>
      withAppErrors(() =>
        withinTime(CALL_TIMEOUT, setDoc(preferencesOf(userId), changed, { merge: true })),
      ),
  };
}
