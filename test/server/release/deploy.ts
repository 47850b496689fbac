import '../../../dev/emulators/stayLocal';
import { fork } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import mapValues from 'lodash-es/mapValues';
import { outputOf } from '../../../dev/bundle/outputOf';
import { PASSWORD } from '../../../dev/logins';
import { SCRIPT_SESSION } from '../../../dev/seed/actor';
import { Refusal } from '../../../domain/core/refusal';
import { callableOf } from '../../../domain/routing';

/** Signs in at the Auth emulator, as the app does. */
async function idTokenBy({ projectId }, method, details) {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:${method}`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ ...details, returnSecureToken: true, targetProjectId: projectId }),
    },
  );
  if (!response.ok) throw new Error(await response.text());
  return (await response.json()).idToken;
}

function clientOf(bank, urls) {
  const callingWith =
    idToken =>
    async (name, data = {}) => {
      const response = await fetch(`${urls[callableOf(name)]}/${name}`, {
        method: 'POST',
        headers: { authorization: `Bearer ${idToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({ data }),
      });
      const { result, error } = await response.json();
      if (error?.details) throw new Refusal(error.details.code, error.details.message);
      if (error) throw new Error(`${name} ended in ${error.status}`);
      return result;
    };
  const withToken = async token =>
    callingWith(await idTokenBy(bank, 'signInWithCustomToken', { token }));

  return {
    urls,
    withToken,
    inSession: async ({ userId }) =>
      withToken(await bank.auth.createCustomToken(userId, { sessionId: SCRIPT_SESSION })),
    byPassword: async ({ email }) =>
      callingWith(await idTokenBy(bank, 'signInWithPassword', { email, password: PASSWORD })),
    webhook: ({ headers, rawBody }) =>
      fetch(urls.paymentNetworkEvents, { method: 'POST', headers, body: rawBody }),
    /** Starts a scheduled function as Cloud Scheduler does, and gives the status of its answer. */
    run: async schedule => (await fetch(urls[`${schedule}Jobs`], { method: 'POST' })).status,
  };
}

/**
 * Builds the functions and serves them from another process, on the test bank's data. `shipped` has
 * no providers, and `connected` has the vendor's.
 */
export async function deploy(bank, vendor, cleanups) {
  // Inside the checkout, so that the functions find its node_modules.
  mkdirSync('.local', { recursive: true });
  const folder = mkdtempSync('.local/release-');
  cleanups.push(() => rmSync(folder, { recursive: true }));
  await outputOf(process.execPath, ['--import', 'tsx', 'test/server/release/build.ts', folder]);

  const host = fork('test/server/release/host.js', [folder], {
    execArgv: [],
    silent: true,
    env: {
      ...process.env,
      GCLOUD_PROJECT: bank.projectId,
      VENDOR_URL: vendor.url,
      VENDOR_KEY: vendor.key,
    },
  });
  cleanups.push(() => host.kill());
  let log = '';
  for (const stream of [host.stdout, host.stderr]) stream.on('data', chunk => (log += chunk));
  const urls = await new Promise((started, failed) => {
    host.once('message', started);
    host.once('close', () => failed(new Error(`The functions did not start: ${log}`)));
  });
  return { ...mapValues(urls, each => clientOf(bank, each)), readLog: () => log };
}
