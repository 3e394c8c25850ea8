import { type } from 'arktype';
import { defineTable } from '../table';

const amount = type('number.integer >= 0');
const limits = type({ timeLimit: amount, dataLimit: amount, uploadLimit: amount, downloadLimit: amount });

const known = type({
  profile: 'string',
  profileId: 'string',
  /** The kinds of limits on its unused cards when it last had any, the commonest first. */
  stock: limits.array(),
  /** For a plan that never had any: those of its running vouchers, which may have been topped up. */
  running: limits.array(),
  /** What the operator said. */
  'answer?': limits,
});

export type KnownLimits = typeof known.infer;

/** By the profile's name: what this device has learnt of a plan that names no limits of its own. */
export const planLimits = defineTable<KnownLimits>('planLimits', known, {
  isSound: ({ profile }, { id }) => profile === id,
  merge: (here, backedUp) => (here ? { ...here, answer: here.answer ?? backedUp.answer } : backedUp),
});
