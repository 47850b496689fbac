import { isRefusal } from '../../domain/core/refusal';
import type { CodeSent } from '../../domain/signIn/calls';

export const needsPassword = (error: unknown) => isRefusal(error, 'wrong_password');

/** Gives null in place of the bank's refusal to text a code until it has had the password. */
export const unlessPasswordFirst = (request: Promise<CodeSent>) =>
  request.catch((error: unknown) => {
    if (!needsPassword(error)) throw error;
    return null;
  });
