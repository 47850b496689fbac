import { DAY } from '../time/clock';
import { MOST_DEVICES, UNUSED_SESSION_LIFE } from './policy';

/**
 * What an open session can ask for a fresh proof for. Each ends the sentences "123456 is your Coppice
 * code to …" and "We check that it's you before we …".
 */
export const PROOF_PURPOSES = {
  enrol: 'let a face or fingerprint unlock the app and confirm payments',
  liftStop: 'let money leave your account again',
  changeBusiness: 'change your business details',
  closeAccount: 'close your account',
};

export type ProofPurpose = keyof typeof PROOF_PURPOSES;

/** What a phone is told when it finds that its session has ended. */
export const SESSION_ENDINGS = {
  signedOut: 'Sign in again to carry on.',
  removed: 'This phone was removed from your account, on another of your devices.',
  passwordChanged: 'Your password or sign-in has changed since you signed in on this phone.',
  signInCreated: 'You created your sign-in on another phone. Use it to sign in here.',
  unused: `Coppice hadn't been used on this phone for ${UNUSED_SESSION_LIFE / DAY} days.`,
  tooManyDevices: `You can be signed in on ${MOST_DEVICES} devices, and this one had gone unused for longest.`,
  phoneLost: 'A phone was reported lost, so we signed out every device on your account.',
  fraudReported: 'A payment was reported as fraud on another of your devices.',
  byBank: 'We signed out every device on your account, to keep it safe.',
};

export type SessionEnding = keyof typeof SESSION_ENDINGS;

/** Tells apart two devices of one name. Each phone shows its own in Devices. */
export const deviceTag = (sessionId: string): string => `#${sessionId.slice(0, 4).toUpperCase()}`;
