import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import memoize from 'lodash-es/memoize';
import { systemClock } from '../../domain/time/clock';
import { cloudFunctions } from './cloudFunctions';
import type { Providers } from './core/providers';

/** Each vendor's key goes here, made with `defineSecret`: see docs/deploy.md. */
const secrets = {};

/** The bank's vendors go here, and may read `secrets`. What needs a missing one is refused. */
const connectProviders = (): Providers => ({});

const app = initializeApp();

export = cloudFunctions({
  secrets: Object.values(secrets),
  openBank: memoize(() => ({
    ...connectProviders(),
    db: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    securityClock: systemClock,
  })),
});
