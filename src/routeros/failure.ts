export type Failure =
  /** No connection, or one that broke. */
  | { kind: 'offline'; cause: 'name-not-found' | 'port-closed' | 'unreachable' | 'closed' }
  | { kind: 'timeout' }
  | { kind: 'unauthorized' }
  /** The account lacks a policy. `detail` is the router's text. */
  | { kind: 'forbidden'; detail: string }
  | { kind: 'certificate'; cause: 'untrusted' | 'changed' | 'missing' | 'not-tls' }
  /** The router understood and said no, in its own words. */
  | { kind: 'refused'; detail: string }
  /** The row is gone. */
  | { kind: 'not-found' }
  /** This router has no such menu, verb or argument. */
  | { kind: 'unsupported'; detail: string }
  /** Something answered, but not the service asked for. */
  | { kind: 'not-router'; cause: 'login-page' | 'no-rest' | 'rest-disabled' | 'other-protocol' }
  | { kind: 'bad-reply'; cause: 'malformed' | 'cut-off' | 'too-large' }
  /** The router has no room for new users, so none was sent. */
  | { kind: 'disk-full' }
  /** Dropped from the queue before it was sent. */
  | { kind: 'cancelled' };

/** Holds no request and no `cause`, since either could carry the login. */
export class RouterError extends Error {
  constructor(readonly failure: Failure) {
    super('detail' in failure ? `${failure.kind}: ${failure.detail}` : failure.kind);
    this.name = 'RouterError';
  }
}

export function malformedReply(): RouterError {
  return new RouterError({ kind: 'bad-reply', cause: 'malformed' });
}

export function failedWith(error: unknown, ...kinds: Failure['kind'][]): error is RouterError {
  return error instanceof RouterError && kinds.includes(error.failure.kind);
}

/** True when a write may have been applied although it failed: look before sending it again. */
export function outcomeUnknown(error: unknown): boolean {
  return failedWith(error, 'offline', 'timeout', 'bad-reply', 'not-router');
}

/** True when the connection ended with no answer. */
export function hungUp(error: unknown): boolean {
  return error instanceof RouterError && error.failure.kind === 'offline' && error.failure.cause === 'closed';
}
