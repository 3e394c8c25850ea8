import { type } from 'arktype';
import { defineTable } from '../table';

const values = type({ '[string]': 'string' });

const step = type({
  /** Names the sentence that tells the operator what it does, and `subject` fills that in. */
  purpose: "'enable-server' | 'enable-ntp' | 'disable-fasttrack' | 'reject-ipv6' | 'serve-pages'",
  subject: 'string',
  menu: 'string',
  key: values,
  'before?': values,
  'after?': values,
  /** A new row goes above all others. */
  'first?': 'boolean',
});

const keptChange = type({
  job: "'server' | 'time' | 'fasttrack' | 'ipv6'",
  /** Any other than `applied` was cut off, or is under way. */
  state: "'applying' | 'applied' | 'undoing'",
  /** By the phone's clock. */
  at: 'number',
  steps: step.array(),
});

export type KeptChange = typeof keptChange.infer;

/** By job: what the app has changed in a router's set-up, so that it can be finished or undone. */
export const routerChanges = defineTable<KeptChange>('router-changes', keptChange);
