import { DAY, MINUTE } from '../../domain/time/clock';
import declared from '../../firestore.indexes.json';
import { migrationJobs } from '../../functions/src/migrations';
import { serve } from '../../functions/src/serve';
import { addPayer } from '../support/payments';
import {
  byPassword,
  everyDocument,
  lastCode,
  openTestBank,
  outcomeOf,
  VISITOR,
} from '../support/testBank';

const STRANGER = '+447700900987';

let bank, payer;

beforeEach(async () => {
  bank = await openTestBank();
  bank.securityClock = bank.clock;
  payer = await addPayer(bank);
});

/** The emulator has no TTL, so this deletes what the declared ones would, as early as they could. */
async function letPass(ms) {
  bank.clock.advance(ms);
  for (const { collectionGroup, fieldPath } of declared.fieldOverrides.filter(({ ttl }) => ttl)) {
    const { docs } = await bank.db.collectionGroup(collectionGroup).get();
    const due = docs.filter(doc => doc.get(fieldPath)?.toMillis() <= bank.clock.now());
    await Promise.all(due.map(doc => doc.ref.delete()));
  }
}

const pathsLeft = async () =>
  Object.keys(await everyDocument(bank))
    .filter(path => /^(payments|guards|tallies|codesSent|codesAsked)\//.test(path))
    .sort();
const pathsOf = (...payments) => payments.map(({ id }) => `payments/${id}`).sort();
const signInCall = (name, input = {}) => outcomeOf(serve(bank, name, byPassword(payer), input));

test("codes, tallies, reviews and strangers' numbers go, and confirmed payments stay", async () => {
  await serve(bank, 'requestMobileCode', VISITOR, { mobile: STRANGER });
  const { businessName: name, sortCode, accountNumber } = await addPayer(bank);
  const { payee } = await payer.call('addPayee', { name, sortCode, accountNumber });
  const paid = [await payer.pay(100), await payer.pay(100, payee.id)];
  const unsent = await payer.signed(await payer.review(200));
  const { paymentId, idempotencyKey } = unsent;

  await letPass(DAY);
  expect(JSON.stringify(await everyDocument(bank))).not.toContain(STRANGER.slice(3));
  expect(await pathsLeft()).toEqual(pathsOf(...paid, { id: paymentId }));

  await letPass(7 * DAY);
  expect(await outcomeOf(payer.call('settlePayment', { paymentId, idempotencyKey }))).toBe(
    'not_found',
  );
  expect(await outcomeOf(payer.call('confirmPayment', unsent))).toBe('not_found');
  await letPass(3650 * DAY);
  expect(await pathsLeft()).toEqual(pathsOf(...paid));
});

test('a lock-out that begins just before its document would go still lasts in full', async () => {
  async function guess() {
    await signInCall('requestSignInCode');
    const code = lastCode(bank) === '000000' ? '111111' : '000000';
    return signInCall('answerSignInCode', { code, deviceName: 'Phone' });
  }
  await guess();
  await guess();
  await letPass(DAY - MINUTE);
  expect(await guess()).toBe('locked_out');
  await letPass(30 * MINUTE - 1);
  expect(await signInCall('requestSignInCode')).toBe('locked_out');
});

test('what 1.0.0 stored goes in the same way once it is migrated', async () => {
  const stored = async ({ id }) => (await bank.db.doc(`payments/${id}`).get()).data();
  const { deleteAt, ...review } = await stored(await payer.review(200));
  const paid = { ...review, id: 'paid', status: 'completed' };
  const paidDuringDeploy = { ...paid, id: 'paidDuringDeploy', deleteAt };
  const now = bank.clock.now();
  const lockOut = { wrongTries: 0, lockedUntil: now + 30 * MINUTE, code: null, challenge: null };
  await Promise.all([
    ...[review, paid, paidDuringDeploy].map(each => bank.db.doc(`payments/${each.id}`).set(each)),
    bank.db.doc(`guards/${payer.userId}`).set({ ...lockOut, subject: payer.userId }),
    bank.db.doc(`codesSent/${STRANGER}`).set({ stranger: [now] }),
    bank.db.doc('codesAsked/newcomer_visitor').set({ stranger: [now] }),
  ]);

  expect(await migrationJobs.migrate.run(bank)).toMatchObject({ failed: 0 });
  await letPass(29 * MINUTE);
  expect(await signInCall('requestSignInCode')).toBe('locked_out');
  await letPass(8 * DAY);
  expect(await pathsLeft()).toEqual(pathsOf(paid, paidDuringDeploy));
});
