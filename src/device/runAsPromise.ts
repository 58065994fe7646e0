/** Runs a synchronous operation so that an exception becomes a rejection. */
export function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}
