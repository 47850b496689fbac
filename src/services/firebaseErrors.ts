import { FirebaseError } from 'firebase/app';
import * as v from 'valibot';
import { Refusal, refusalSchema } from '../../domain/core/refusal';
import { SESSION_ENDINGS } from '../../domain/signIn/wording';
import { NoAnswer, serverFault } from './noAnswer';

const WRONG_DETAILS = [
  'auth/invalid-credential',
  'auth/invalid-email',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/wrong-password',
];

/** A callable gives `internal` for a crash and for a dropped connection, which has status 0. */
const cameFromServer = ({ code, message }: FirebaseError) =>
  code === 'auth/internal-error' || /\[[45]\d\d\]$/.test(message);

function translated(error: unknown): Error {
  if (!(error instanceof FirebaseError)) return new NoAnswer();
  if ('details' in error && v.is(refusalSchema, error.details)) {
    const { code, message, figures, field } = error.details;
    return new Refusal(code, message, figures, field);
  }
  if (WRONG_DETAILS.includes(error.code)) {
    return new Refusal(
      'wrong_password',
      "That e-mail address and password don't match. Check both and try again.",
    );
  }
  if (error.code === 'auth/too-many-requests') {
    return new Refusal('rate_limited', 'There have been too many tries. Wait a few minutes.');
  }
  if (error.code === 'auth/user-token-expired') {
    return new Refusal('session_ended', SESSION_ENDINGS.signedOut);
  }
  return cameFromServer(error) ? serverFault() : new NoAnswer();
}

/** Runs a Firebase operation, and fails only in the two ways that the app knows. */
export async function withAppErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw translated(error);
  }
}
