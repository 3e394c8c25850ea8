import type { Run } from '@/routeros/command';
import { RouterError } from '@/routeros/failure';
import { readClock } from '@/routeros/menus/clock';
import { profiles, type Profile, type ProfileFields } from '@/routeros/menus/profiles';
import { scheduler } from '@/routeros/menus/scheduler';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { drop } from '@/storage/table';
import { watchedPlans } from '@/storage/tables/expiry';
import { recordEntries } from '../books/outbox';
import { countsWithoutValidity, termsOf, writePlanHeader, type PlanTerms } from '../plan';
import type { RouterTarget } from '../router-target';
import { onLoginScript } from '../scripts/on-login';
import { scriptOwner, usesOurMonitor } from '../scripts/script-owner';
import { isPastDue } from '../voucher/ending';
import { cannotEnforce, type CannotEnforce } from './cannot-enforce';
import { installScript, startEnforcing, writeProfile } from './install';
import { addKeptTerms, dropUnwantedTerms, forgetKeptTerms, planTermsChange } from './kept-terms';
import {
  hasNewerScripts,
  mikhmonMonitor,
  monitorState,
  readSchedule,
  removeIdleMonitor,
  type Schedule,
} from './monitor-entry';
import { proveScripts } from './prove-scripts';

export interface PlanDraft {
  /** Absent for a new profile. */
  id?: string;
  /** On an edit, only those that changed. */
  fields: Omit<ProfileFields, 'onLogin'>;
  /** Absent keeps the profile's own. */
  terms?: PlanTerms;
  /** Replaces Mikhmon's script with ours, although nothing else calls for it. */
  takeOver?: boolean;
  /** A new price or validity also goes to the unsold cards. Otherwise every voucher keeps what it was made with. */
  reachesStock?: boolean;
}

export interface ConsentRequest {
  kind: 'needs-consent';
  replaces?: { owner: 'mikhmon' | 'foreign'; script: string };
  /** Past their stamp, and so ended as soon as the monitor looks at them. */
  cutOff: HotspotUser[];
}

export type SaveOutcome = { kind: 'saved'; id: string } | ConsentRequest | CannotEnforce;

/** The script to write, or undefined when the profile's own can stay. */
function scriptFor({ fields, terms, takeOver }: PlanDraft, current: Profile | undefined): string | undefined {
  const currentTerms = termsOf(current);
  const wanted = terms ?? currentTerms;
  if (writePlanHeader(wanted) !== writePlanHeader(currentTerms)) return onLoginScript(wanted);
  // Mikhmon's script and monitor both hold the profile's name, and would stop working.
  const renamed = current && fields.name !== undefined && fields.name !== current.name;
  return current && (renamed || takeOver) && wanted.validity > 0 && scriptOwner(current) === 'mikhmon'
    ? onLoginScript(wanted)
    : undefined;
}

/** The users that the monitor does not look after yet, and will. */
async function newlyWatched(
  run: Run,
  schedule: Schedule,
  allProfiles: readonly Profile[],
  current: Profile | undefined,
): Promise<HotspotUser[]> {
  const watched = allProfiles.filter(usesOurMonitor).map(({ name }) => name);
  const names = ['running', 'older'].includes(monitorState(schedule)) ? [] : watched;
  if (current && !usesOurMonitor(current)) names.push(current.name);
  return names.length > 0 ? users.list(run, { profile: names }, { long: true }) : [];
}

function covers(consent: ConsentRequest | undefined, { replaces, cutOff }: ConsentRequest): boolean {
  const agreed = new Set(consent?.cutOff.map(({ id }) => id));
  return (
    (!replaces || replaces.script === consent?.replaces?.script) && cutOff.every(({ id }) => agreed.has(id))
  );
}

/** Creates or edits a profile with its terms. To give consent, pass the request back. */
export async function savePlan(
  target: RouterTarget,
  draft: PlanDraft,
  consent?: ConsentRequest,
): Promise<SaveOutcome> {
  const { run } = target;
  const current = draft.id === undefined ? undefined : await profiles.get(run, draft.id);
  if (draft.id !== undefined && !current) throw new RouterError({ kind: 'not-found' });
  const change =
    current &&
    draft.terms &&
    (await planTermsChange(target, current, draft.terms, draft.reachesStock ?? false));
  const terms = draft.terms && {
    ...draft.terms,
    kept: change ? change.kept : (termsOf(current).kept ?? draft.terms.kept),
  };
  const onLogin = scriptFor({ ...draft, terms }, current);
  if (onLogin === undefined) return { kind: 'saved', id: await writeProfile(run, current, draft.fields) };

  const enforced = usesOurMonitor({ onLogin });
  const schedule = await readSchedule(run);
  const allProfiles = await profiles.list(run);
  if (hasNewerScripts(schedule, allProfiles)) return cannotEnforce('newer-scripts');
  const members = enforced ? await newlyWatched(run, schedule, allProfiles, current) : [];
  const now = members.length > 0 ? await readClock(run) : undefined;
  const owner = current && scriptOwner(current);
  const request: ConsentRequest = {
    kind: 'needs-consent',
    replaces:
      current && (owner === 'mikhmon' || owner === 'foreign')
        ? { owner, script: current.onLogin }
        : undefined,
    cutOff: members.filter((user) => now !== undefined && isPastDue(user, now)),
  };
  if (!covers(consent, request)) return request;

  let failure: CannotEnforce | undefined;
  if (enforced) failure = await startEnforcing(target, schedule);
  else if (countsWithoutValidity(termsOf({ onLogin }))) failure = await proveScripts(target);
  if (failure) return failure;
  if (change) {
    await addKeptTerms(run, change);
    // First, since the script's reply may be lost. Should it not arrive, the records still carry the old price.
    await recordEntries(target, change.entries);
  }
  const id = await installScript(target, schedule, current, { ...draft.fields, onLogin }, members);
  if (change) await dropUnwantedTerms(run, change);
  return { kind: 'saved', id };
}

/** Removes what served a profile that has just been deleted. */
export async function forgetPlan(target: RouterTarget, profile: Profile): Promise<void> {
  const { run, storage, routerId } = target;
  await storage.save([drop(watchedPlans, { routerId, id: profile.id })]);
  if (scriptOwner(profile) === 'none') return;
  await forgetKeptTerms(run, profile);
  const oldMonitor = mikhmonMonitor(await readSchedule(run), profile.name);
  if (oldMonitor) await scheduler.remove(run, oldMonitor.id);
  await removeIdleMonitor(run);
}
