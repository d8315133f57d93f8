/** Returns a function that runs operations one at a time, in the order of the calls. */
export function createMutex() {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    // The caller receives the rejection. The next operation only waits for it.
    lastOperation = result.catch(() => {});
    return result;
  };
}
