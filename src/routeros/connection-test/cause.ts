import type { Failure } from '../failure';

export type Cause =
  | 'name-not-found'
  | 'unreachable'
  | 'port-closed'
  | 'no-answer'
  | 'address-not-allowed'
  | 'tls-on-plain-port'
  | 'plain-on-tls-port'
  | 'other-service'
  | 'no-certificate'
  | 'untrusted-certificate'
  | 'changed-certificate'
  | 'login-page'
  | 'no-rest'
  | 'rest-disabled'
  | 'wrong-password'
  | 'missing-policy'
  | 'bad-reply';

/** Nothing answered, which may be the phone's doing. */
export const NOT_REACHED: readonly Cause[] = ['name-not-found', 'unreachable'];

const BY_CAUSE = {
  'name-not-found': 'name-not-found',
  'port-closed': 'port-closed',
  unreachable: 'unreachable',
  // A router hangs up without a word on an address outside the service's list.
  closed: 'address-not-allowed',
  untrusted: 'untrusted-certificate',
  changed: 'changed-certificate',
  missing: 'no-certificate',
  'not-tls': 'tls-on-plain-port',
  'login-page': 'login-page',
  'no-rest': 'no-rest',
  'rest-disabled': 'rest-disabled',
  'other-protocol': 'other-service',
} satisfies Record<string, Cause>;

/** What a failure suggests by itself, before anything else is tried. */
export function likelyCause(failure: Failure): Cause {
  switch (failure.kind) {
    case 'offline':
    case 'certificate':
    case 'not-router':
      return BY_CAUSE[failure.cause];
    case 'timeout':
      return 'no-answer';
    case 'unauthorized':
      return 'wrong-password';
    case 'forbidden':
      return 'missing-policy';
    default:
      return 'bad-reply';
  }
}
