import { readdirSync, readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { preferencesSchema } from '../../domain/people/preferences';

const PREFERENCES = 'users/nia/settings/preferences';
const CHANGES = 'users/nia/live/changes';

const SERVER_SOURCE = readdirSync('functions/src', { recursive: true })
  .filter(file => file.endsWith('.ts') && file !== 'core/documents.ts')
  .map(file => readFileSync(`functions/src/${file}`, 'utf8'))
  .join('\n');

const DECLARATIONS = [
  ...SERVER_SOURCE.matchAll(/(collection|document)At<[^(]*\(\s*bank,\s*['`](.*?)['`]/g),
];

/** A document in every place that the server's source names, with each id being the owner's. */
const SERVER_PATHS = DECLARATIONS.map(
  ([, kind, path]) => path.replace(/\$\{.*?\}/g, 'nia') + (kind === 'collection' ? '/nia' : ''),
);

let emulator;

const signedIn = (uid, claims) => emulator.authenticatedContext(uid, claims).firestore();
const owner = () => signedIn('nia', { sessionId: 'phone' });

beforeAll(async () => {
  setLogLevel('silent');
  emulator = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await emulator.withSecurityRulesDisabled(async context => {
    const db = context.firestore();
    const sessions = ['users/nia/sessions/phone', 'users/sam/sessions/desk', 'staff/sam'];
    for (const path of [...SERVER_PATHS, ...sessions])
      await db.doc(path).set({ ownerUserId: 'nia', userId: 'nia', lastActiveAt: 0 });
    await db.doc(PREFERENCES).set({ notifyFees: true });
  });
});

afterAll(() => emulator.cleanup());

async function expectNoWriting(db, path) {
  await assertFails(db.doc(path).set({ notifyFees: false }));
  await assertFails(db.doc(path).update({ notifyFees: false }));
  await assertFails(db.doc(path).delete());
  await assertFails(db.doc(path).parent.add({ ownerUserId: 'nia', userId: 'nia' }));
}

async function expectNoAccess(db, path) {
  await assertFails(db.doc(path).get());
  await assertFails(db.doc(path).parent.get());
  await expectNoWriting(db, path);
}

test('the places under test are all that the server uses, roles, balances and prices among them', () => {
  expect(
    SERVER_SOURCE.match(/(collection|document)At[<(]|db\s*\.(collection|doc)\(/g),
  ).toHaveLength(DECLARATIONS.length);
  expect(SERVER_PATHS).toEqual(
    expect.arrayContaining([
      'staff/nia',
      'users/nia',
      'accounts/nia',
      'accounts/nia/transactions/nia',
      'reference/prices',
      'users/nia/closingRequests/nia',
      CHANGES,
    ]),
  );
});

test.each([
  ['someone signed out', () => emulator.unauthenticatedContext().firestore()],
  ['another user, even an agent', () => signedIn('sam', { sessionId: 'desk' })],
  ["another user who names the owner's session", () => signedIn('sam', { sessionId: 'phone' })],
  [
    'the owner with a password alone',
    () => signedIn('nia', { firebase: { sign_in_provider: 'password' } }),
  ],
  ['the owner in a revoked session', () => signedIn('nia', { sessionId: 'gone' })],
])('%s can read and write nothing', async (_who, open) => {
  const db = open();
  for (const path of [PREFERENCES, ...SERVER_PATHS]) await expectNoAccess(db, path);
});

describe('the owner, in a session, locked or not', () => {
  test('can read and write each preference', async () => {
    const preferences = owner().doc(PREFERENCES);
    const allOff = Object.fromEntries(
      Object.keys(preferencesSchema.entries).map(name => [name, false]),
    );
    await assertSucceeds(preferences.set(allOff));
    expect((await preferences.get()).data()).toEqual(allOff);
  });

  test.each([
    { role: 'agent' },
    { isAgent: true },
    { notifyPrices: false },
    { notifyFees: 'no' },
    { monthlyFeePence: 0 },
  ])('cannot put %j among them', async extra => {
    await assertFails(owner().doc(PREFERENCES).set(extra, { merge: true }));
  });

  test('can read the change counters but not write them', async () => {
    const db = owner();
    await assertSucceeds(db.doc(CHANGES).get());
    await expectNoWriting(db, CHANGES);
  });

  test('can reach nothing else, though it is about them', async () => {
    const db = owner();
    for (const path of SERVER_PATHS.filter(path => path !== CHANGES))
      await expectNoAccess(db, path);
  });
});
