import { type } from 'arktype';
import { defineTable } from '../table';

const watchedPlan = type({
  name: 'string',
  /** A real login on this plan has been stamped by the router. */
  confirmed: 'boolean',
  /** Users who prove nothing either way: used before the plan had a validity, or stamped by a repair. */
  earlierUsers: 'string[]',
});

export type WatchedPlan = typeof watchedPlan.infer;

/** By profile id: the plans that were given our script. */
export const watchedPlans = defineTable<WatchedPlan>('watched-plans', watchedPlan);

const selfTest = type({ version: 'string', scripts: 'string' });

/** The RouterOS version, and a digest of the scripts, that last passed the self-test. */
export const selfTests = defineTable<typeof selfTest.infer>('self-tests', selfTest);

const scriptCopy = type({
  id: 'string',
  profileId: 'string',
  profileName: 'string',
  /** By the phone's clock. */
  savedAt: 'number',
  /** Absent when only a monitor was removed. */
  'onLogin?': 'string',
  'monitor?': {
    name: 'string',
    comment: 'string',
    script: 'string',
    interval: 'string',
    startTime: 'string',
    disabled: 'boolean',
  },
});

/** Someone else's script, as it was before ours replaced it. */
export type ScriptCopy = typeof scriptCopy.infer;

export const scriptCopies = defineTable<ScriptCopy>('script-copies', scriptCopy);
