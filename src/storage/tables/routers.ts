import { type } from 'arktype';
import { defineTable } from '../table';

const router = type({
  id: 'string',
  name: '1 <= string <= 40',
  host: 'string',
  port: '1 <= number.integer <= 65535',
  protocol: "'rest' | 'api'",
  useHttps: 'boolean',
  allowSelfSigned: 'boolean',
  /** SHA-256 of the public key that the operator approved for this router. */
  'pinnedKey?': 'string',
  username: 'string',
  /** A key into the secure store. */
  passwordRef: 'string',
  lastStatus: "'online' | 'offline' | 'unknown'",
  'lastSeenAt?': 'number',
  createdAt: 'number',
});

export type SavedRouter = typeof router.infer;

/** Each is kept under its own id as `routerId`. */
export const routers = defineTable<SavedRouter>('routers', router);
