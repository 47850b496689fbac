/**
 * Nothing usable came back. The bank may or may not have done what was asked. The phone can't tell
 * a poor signal from a bank that is down, so the wording blames neither.
 */
export class NoAnswer extends Error {
  constructor(message = "We couldn't reach Coppice. Try again in a moment.") {
    super(message);
    this.name = 'NoAnswer';
  }
}

/** The request arrived, and the bank's side failed. */
export const serverFault = () =>
  new NoAnswer('Something went wrong at our end. Try again in a moment.');
