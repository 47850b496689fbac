import config from '../../firebase.dev.json';

/** Firebase never reaches a real service for a project whose id starts with "demo-". */
export const PROJECT_ID = 'demo-coppice';
export const LOOPBACK = '127.0.0.1';

export interface Ports {
  auth: number;
  firestore: number;
  functions: number;
}

const { auth, firestore, functions } = config.emulators;

/** The ports of `npm run dev`. Tests and benchmarks find their own. */
export const DEV_PORTS: Ports = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
};
export const DEV_PREVIEW_PORT = 5173;
