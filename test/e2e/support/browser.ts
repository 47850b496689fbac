import { findChromium } from '../../../dev/emulators/prerequisites';

export const PHONE = { width: 390, height: 844 };

/** A Chromium that talks to nothing but loopback. */
export const launchOptions = (...args: string[]) => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    // A phone sends no CORS preflight before a call, so nor does this.
    '--disable-web-security',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ...args,
  ],
});
