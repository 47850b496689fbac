import { findChromium } from '../../../dev/emulators/prerequisites';

export const PHONE = { width: 390, height: 844 };

/** A phone sends no CORS preflight before a call, and with this nor does Chromium. */
export const NO_CORS = '--disable-web-security';

/** A Chromium that talks to nothing but loopback. */
export const launchOptions = (...args: string[]) => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ...args,
  ],
});
