/** Creates a promise that the test resolves. Node 20 has no `Promise.withResolvers`. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}
