/** Nothing usable came back. The bank may or may not have done what was asked. */
export class NoAnswer extends Error {
  constructor() {
    super("We couldn't reach Coppice. Check your connection and try again.");
    this.name = 'NoAnswer';
  }
}
