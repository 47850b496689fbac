/** Long work that pauses often, so that a screen can draw between its steps. */
export type Steps<Result> = Generator<void, Result, void>;

const SLICE_MS = 12;

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export async function runGradually<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    for (const started = Date.now(); Date.now() - started < SLICE_MS;) {
      const step = steps.next();
      if (step.done) return step.value;
    }
  }
}
