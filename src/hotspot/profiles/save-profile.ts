import { failedWith, RouterError } from '@/routeros/failure';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { savePlan, type ConsentRequest, type SaveOutcome } from '../expiry/save-plan';
import type { RouterTarget } from '../router-target';
import { editedProfile, newProfile, type ProfileDraft } from './changes';
import { paintPlan } from './plan-colour';
import { NO_RATE_LIMIT } from './speed';

/** Creates a profile, or changes the one that the form `opened`. To give consent, pass the request back. */
export async function saveProfile(
  target: RouterTarget,
  opened: Profile | undefined,
  { colour, ...draft }: ProfileDraft,
  consent?: ConsentRequest,
): Promise<SaveOutcome> {
  const outcome = await saveOnRouter(target, opened, draft, consent);
  if (outcome.kind === 'saved') await paintPlan(target, opened?.name ?? draft.name, draft.name, colour);
  return outcome;
}

async function saveOnRouter(
  target: RouterTarget,
  opened: Profile | undefined,
  draft: ProfileDraft,
  consent?: ConsentRequest,
): Promise<SaveOutcome> {
  if (!opened) return savePlan(target, newProfile(draft), consent);
  const current = await profiles.get(target.run, opened.id);
  // Its id may have passed to another profile. It has the new name if an earlier save lost its reply.
  if (!current || ![opened.name, draft.name].includes(current.name))
    throw new RouterError({ kind: 'not-found' });

  const edit = editedProfile(opened, current, draft);
  return savePlan(target, edit, consent).catch((error: unknown) => {
    if (edit.fields.rateLimit !== '' || !failedWith(error, 'refused')) throw error;
    // Some routers take no empty rate limit.
    return savePlan(target, { ...edit, fields: { ...edit.fields, rateLimit: NO_RATE_LIMIT } }, consent);
  });
}
