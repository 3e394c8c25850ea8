/** `promise` is one of the names in docs/reliability.md. */
export class Violation extends Error {
  constructor(promise, detail) {
    super(`${promise}: ${detail}`);
    this.promise = promise;
  }
}

export function demand(promise, holds, detail) {
  if (!holds) throw new Violation(promise, detail);
}
