/** Returns `enqueueOperation(operation)`, which runs async operations one at a time, in order. */
export function createOperationQueue() {
  let lastOperation = Promise.resolve();
  return function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };
}
