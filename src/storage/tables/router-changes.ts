import { type } from 'arktype';
import { defineTable } from '../table';

const values = type({ '[string]': 'string' });

const purpose = type.enumerated(
  ...([
    'enable-server',
    'enable-ntp',
    'time-zone',
    'disable-fasttrack',
    'reject-ipv6',
    'serve-pages',
  ] as const),
  ...(['guest-network', 'guard-router', 'guard-network', 'block-sharing', 'add-server'] as const),
  ...(['guest-port', 'wifi-country', 'guest-wifi', 'lock-wifi'] as const),
);

const step = type({
  /** Names the sentence that tells the operator what it does, and `subject` fills that in. */
  purpose,
  subject: 'string',
  menu: 'string',
  key: values,
  'before?': values,
  'after?': values,
  /** A new row goes above all others. */
  'first?': 'boolean',
  /** The change goes on if the router refuses it. */
  'optional?': 'boolean',
  /** The field that takes a password, which is itself never stored. */
  'secret?': 'string',
  /** What a field means while the router prints none. */
  'unset?': values,
});

const keptChange = type({
  job: "'server' | 'time' | 'fasttrack' | 'ipv6' | 'hotspot' | 'guard-router' | 'guard-network' | 'sharing'",
  /** Any other than `applied` was cut off, or is under way. */
  state: "'applying' | 'applied' | 'undoing'",
  /** By the phone's clock. */
  at: 'number',
  steps: step.array(),
});

export type KeptChange = typeof keptChange.infer;

/** By job: what the app has changed in a router's set-up, so that it can be finished or undone. */
export const routerChanges = defineTable<KeptChange>('router-changes', keptChange);
