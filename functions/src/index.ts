import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { systemClock } from '../../domain/time/clock';
import { cloudFunctions } from './cloudFunctions';
import type { Providers } from './core/providers';

/** The bank's vendors go here: see docs/deploy.md. What needs a missing one is refused. */
const providers: Providers = {};

const app = initializeApp();

export = cloudFunctions(() => ({
  ...providers,
  db: getFirestore(app),
  auth: getAuth(app),
  clock: systemClock,
  securityClock: systemClock,
}));
