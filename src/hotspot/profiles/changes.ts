import { changedFields, isEmpty } from '@/lib/changed-fields';
import type { Profile } from '@/routeros/menus/profiles';
import type { PlanDraft } from '../expiry/save-plan';
import { NO_TERMS, termsOf, type PlanTerms } from '../plan';
import { readRateLimit, writeRateLimit, type Speed } from './speed';

/** Everything that the operator can set on a profile. */
export interface ProfileDraft
  extends
    Pick<Profile, 'name' | 'sharedUsers' | 'sessionTimeout'>,
    Partial<Pick<Profile, 'addressPool' | 'parentQueue'>> {
  speed: Speed;
  terms: Omit<PlanTerms, 'otherFields' | 'kept'>;
  /** See `PlanDraft`. */
  reachesStock?: boolean;
  /** See `paintPlan`. */
  colour?: string;
}

const NO_SPEED: Speed = { download: 0, upload: 0, extras: '' };

/** Without a validity the router does nothing at expiry, so that choice is no change. */
function termChanges(before: PlanTerms, terms: ProfileDraft['terms']): Partial<PlanTerms> {
  const idle = terms.validity === 0 && { onExpiry: before.onExpiry };
  return changedFields(before, { ...terms, ...idle });
}

export function newProfile({ speed, terms, reachesStock, ...fields }: ProfileDraft): PlanDraft {
  const changes = termChanges(NO_TERMS, terms);
  return {
    fields: { ...fields, rateLimit: writeRateLimit(speed) },
    terms: isEmpty(changes) ? undefined : { ...NO_TERMS, ...changes },
  };
}

/** Only what the operator changed since the form `opened`, laid over what the router holds `now`. */
export function editedProfile(opened: Profile, now: Profile, draft: ProfileDraft): PlanDraft {
  const { speed, terms, name, reachesStock, ...plain } = draft;
  const fields: PlanDraft['fields'] = changedFields(opened, plain);
  if (name !== opened.name.trim()) fields.name = name;

  const speedOf = ({ rateLimit }: Profile): Speed => readRateLimit(rateLimit) ?? NO_SPEED;
  const newSpeed = changedFields(speedOf(opened), speed);
  if (!isEmpty(newSpeed)) fields.rateLimit = writeRateLimit({ ...speedOf(now), ...newSpeed });

  const newTerms = termChanges(termsOf(opened), terms);
  return {
    id: opened.id,
    fields,
    reachesStock,
    terms: isEmpty(newTerms) ? undefined : { ...termsOf(now), ...newTerms },
  };
}
