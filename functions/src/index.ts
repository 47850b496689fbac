import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { expr, projectID } from 'firebase-functions/params';
import memoize from 'lodash-es/memoize';
import { systemClock } from '../../domain/time/clock';
import { cloudFunctions } from './cloudFunctions';
import type { Providers } from './core/providers';

/** Each vendor's key goes here, made with `defineSecret`: see docs/deploy.md. */
const secrets = {};

/** The bank's vendors go here, and may read `secrets`. What needs a missing one is refused. */
const connectProviders = (): Providers => ({});

// The default account is shared with builds, and can often edit the whole project. The address is
// given in full because the Firebase CLI doesn't expand a short one for schedules or secrets.
setGlobalOptions({
  serviceAccount: expr`coppice-functions@${projectID}.iam.gserviceaccount.com`,
});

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
