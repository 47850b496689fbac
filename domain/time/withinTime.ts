/** Fails if `work` has not settled in time. The work itself carries on. */
export const withinTime = <Result>(ms: number, work: Promise<Result>) =>
  new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Timed out')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
