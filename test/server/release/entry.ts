// functions/src/index.ts as a bank would fill it in, but with clocks that a test can move.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { clocksAhead, readOffsets } from '../../../dev/functions/movableClock';
import { cloudFunctions } from '../../../functions/src/cloudFunctions';
import { exampleNetwork, exampleSms } from '../../providers/example/adapters';

const url = defineString('VENDOR_URL');
const key = defineSecret('VENDOR_KEY');

const app = initializeApp({}, 'connected');
const db = getFirestore(app);

export = cloudFunctions({
  secrets: [key],
  async openBank() {
    const account = { url: url.value(), key: key.value() };
    return {
      sms: exampleSms(account),
      network: exampleNetwork(account),
      db,
      auth: getAuth(app),
      ...clocksAhead(await readOffsets(db)),
    };
  },
});
