import { isRefusal } from '../../domain/core/refusal';
import { NoAnswer } from '../services/noAnswer';

/** Wording for the customer. Other errors' messages are for programmers, so they are not shown. */
export const problemText = (error: unknown): string =>
  isRefusal(error) || error instanceof NoAnswer
    ? error.message
    : 'Something went wrong. Try again.';
