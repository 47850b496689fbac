import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { type FirebaseServices, openFirebase } from '../src/services/firebaseApp';
import { type Ports, PROJECT_ID } from './emulators/address';

/** The app's Firebase services, pointed at the emulators. */
export function openEmulatedFirebase(
  host: string,
  ports: Ports,
  persistence: Persistence,
  name?: string,
): FirebaseServices {
  const services = openFirebase({ projectId: PROJECT_ID, apiKey: 'demo' }, persistence, name);
  for (const auth of [services.auth, services.passwordAuth])
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(services.firestore, host, ports.firestore);
  connectFunctionsEmulator(services.functions, host, ports.functions);
  return services;
}
