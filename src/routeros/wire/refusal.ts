import type { Failure } from '../failure';

/** Sorts a router's error text, which is the same on both protocols. */
export function refusal(detail: string): Failure {
  if (/^no such item/.test(detail)) return { kind: 'not-found' };
  if (/^(std failure: )?(not allowed \(9\)|not enough permissions)/.test(detail)) {
    return { kind: 'forbidden', detail };
  }
  if (/^(no such command|unknown parameter|bad command name)/.test(detail)) {
    return { kind: 'unsupported', detail };
  }
  // The router's own time limit: the command may still have run.
  if (detail === 'Session closed') return { kind: 'timeout' };
  return { kind: 'refused', detail };
}
