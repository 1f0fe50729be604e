/** Turns `handler(transaction, request)` into an action's `execute(request)`. */
export function wrapInTransaction(handler) {
  return (request) =>
    request.backend.store.runTransaction((transaction) => handler(transaction, request));
}
