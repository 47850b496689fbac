import '../emulators/stayLocal';
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Providers } from '../../functions/src/core/providers';
import { pretendNetwork } from './pretendNetwork';
import { smsInbox } from './smsInbox';

/** The server's half of an emulated project, with a stand-in for each provider. */
export function emulatedServices(projectId: string) {
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  const providers: Required<Providers> = { sms: smsInbox(db), network: pretendNetwork(db) };
  const remove = (url: string) =>
    fetch(url, { method: 'DELETE', headers: { authorization: 'Bearer owner' } });

  return {
    ...providers,
    projectId,
    db,
    auth: getAuth(app),
    async wipe() {
      const { FIRESTORE_EMULATOR_HOST: firestore, FIREBASE_AUTH_EMULATOR_HOST: auth } = process.env;
      const project = `emulator/v1/projects/${projectId}`;
      const responses = await Promise.all([
        remove(`http://${firestore}/${project}/databases/(default)/documents`),
        remove(`http://${auth}/${project}/accounts`),
      ]);
      if (responses.some(response => !response.ok)) throw new Error(`Could not empty ${projectId}`);
    },
    async close() {
      await db.terminate();
      await deleteApp(app);
    },
  };
}

export type EmulatedServices = ReturnType<typeof emulatedServices>;
