import { type } from 'arktype';
import ipaddr from 'ipaddr.js';
import { randomId } from '@/platform/random';
import { defineTable } from '../table';

const port = '1 <= number.integer <= 65535';
const protocol = "'rest' | 'api'";

const router = type({
  id: 'string',
  name: '1 <= string <= 40',
  host: 'string',
  port,
  protocol,
  useHttps: 'boolean',
  allowSelfSigned: 'boolean',
  /** SHA-256 of the public key that the operator approved for this router. */
  'pinnedKey?': 'string',
  /** A second way to the same service, which counts only with `pinnedKey`. */
  'away?': { host: 'string', port },
  username: 'string',
  /** A key into the secure store. */
  passwordRef: 'string',
  /** What "Secure this connection" has begun or done from this device, so that it can be finished or undone. */
  'securing?': {
    /** The name of this device's account, and of its group. */
    account: 'string',
    /** The clear-text service that was left, and how the encrypted one was set before. */
    'left?': { port, protocol },
    'found?': { certificate: 'string', disabled: 'boolean' },
    'madeCertificate?': 'boolean',
  },
  lastStatus: "'online' | 'offline' | 'unknown'",
  'lastSeenAt?': 'number',
  createdAt: 'number',
});

export type SavedRouter = typeof router.infer;

const isPlainHost = (host: string): boolean => /^[a-z\d.-]+$/.test(host) || ipaddr.IPv6.isValid(host);

/** Each is kept under its own id as `routerId`. */
export const routers = defineTable<SavedRouter>('routers', router, {
  // Another device makes an account of its own, and leaves this one's alone.
  forBackup: (saved) => ({ ...saved, passwordRef: '', securing: undefined }),
  isSound: ({ id, host, away }, place) =>
    [host, away?.host ?? host].every(isPlainHost) &&
    /^[\w-]+$/.test(id) &&
    id === place.routerId &&
    place.id === '',
  // A new reference, so that no file can point a saved password at another host, or name an account to replace.
  merge: (here, backedUp) =>
    here ?? {
      ...backedUp,
      securing: undefined,
      passwordRef: `password.${randomId()}`,
      lastStatus: 'unknown',
    },
});
