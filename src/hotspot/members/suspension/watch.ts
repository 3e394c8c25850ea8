import { type } from 'arktype';
import type { Run } from '@/routeros/command';
import { readDeviceMode } from '@/routeros/menus/device-mode';
import { ifAvailable } from '@/routeros/menus/menu';
import { resource } from '@/routeros/menus/resource';
import { scheduler, type ScheduledScript } from '@/routeros/menus/scheduler';
import { asciiJson } from '../../documents/ascii-json';
import { cannotEnforce, whyNotScheduled, type CannotEnforce } from '../../expiry/cannot-enforce';
import { runsEachMinute, scheduleEachMinute, type EntrySettings } from '../../expiry/each-minute';
import { isNewer } from '../../scripts/seal';
import { KIND_NAMES, type KindName } from '../logins/login-kind';
import type { Rules } from '../member';
import { suspensionScript } from './script';
import { testSuspension } from './self-test';

export const MOST_GRACE_DAYS = 60;
export const DEFAULT_RULES: Rules = { suspends: true, graceDays: 0, latePlan: '' };

const entryName = (kind: KindName): string => `Hotspot Monitor members (${kind})`;
const PURPOSE = 'Suspends members who have not paid. Kept up by the Hotspot Monitor app.';

/** At the end of the entry's comment, so that every device has the same rules. */
const noted = type('string.json.parse').to({
  graceDays: `0 <= number.integer <= ${MOST_GRACE_DAYS}`,
  latePlan: 'string',
  /** The version of RouterOS on which the script passed its test. */
  testedOn: 'string',
});

function noteOn(entry: ScheduledScript | undefined): typeof noted.infer | undefined {
  const note = entry && noted(entry.comment.slice(entry.comment.indexOf('{')));
  return note instanceof type.errors ? undefined : note;
}

export interface Watches {
  rules: Rules;
  /** `kept` follows the rules, which may be to suspend nobody. `broken` was edited, or is from an earlier version. */
  states: Record<KindName, 'kept' | 'missing' | 'broken' | 'newer'>;
  entries: Partial<Record<KindName, ScheduledScript>>;
}

export async function readWatches(run: Run): Promise<Watches> {
  const found = (await ifAvailable(scheduler.list(run, { name: KIND_NAMES.map(entryName) }))) ?? [];
  const entries: Watches['entries'] = {};
  for (const kind of KIND_NAMES) entries[kind] = found.find(({ name }) => name === entryName(kind));
  const { graceDays, latePlan } = found.map(noteOn).findLast(Boolean) ?? DEFAULT_RULES;
  const rules = {
    suspends: found.length === 0 || found.some(({ disabled }) => !disabled),
    graceDays,
    latePlan,
  };
  function stateOf(kind: KindName): Watches['states'][KindName] {
    const entry = entries[kind];
    if (!entry) return 'missing';
    if (isNewer(entry.script)) return 'newer';
    return follows(entry, kind, rules) ? 'kept' : 'broken';
  }
  return { rules, entries, states: { hotspot: stateOf('hotspot'), pppoe: stateOf('pppoe') } };
}

const follows = (entry: ScheduledScript, kind: KindName, rules: Rules): boolean =>
  entry.script === suspensionScript(kind, rules) &&
  entry.disabled !== rules.suspends &&
  runsEachMinute(entry);

export function watchSettings(kind: KindName, rules: Rules, version: string): EntrySettings {
  const { suspends, graceDays, latePlan } = rules;
  const comment = `${PURPOSE} ${asciiJson({ graceDays, latePlan, testedOn: suspends ? version : '' })}`;
  return { name: entryName(kind), comment, script: suspensionScript(kind, rules), disabled: !suspends };
}

/**
 * Has the router suspend members of these kinds, by the given rules or else its own. A script is tested before it is
 * installed, and again after an upgrade of RouterOS. With nothing to change it only reads.
 */
export async function keepWatch(
  run: Run,
  kinds: readonly KindName[],
  wanted?: Rules,
): Promise<CannotEnforce | undefined> {
  const [{ rules: present, entries, states }, { version }] = await Promise.all([
    readWatches(run),
    resource.only(run),
  ]);
  const rules = wanted ?? present;
  if (Object.values(states).includes('newer')) return cannotEnforce('newer-scripts');
  for (const kind of KIND_NAMES) {
    const entry = entries[kind];
    if (!entry && !kinds.includes(kind)) continue;
    const settings = watchSettings(kind, rules, version);
    if (entry?.comment === settings.comment && follows(entry, kind, rules)) continue;
    const mode = await readDeviceMode(run);
    if (!mode.scheduler || mode.flagged)
      return cannotEnforce(mode.scheduler ? 'flagged' : 'scheduler-blocked');
    try {
      // Switching it off must never depend on a test.
      const failure = rules.suspends ? await testSuspension(run, kind, rules) : undefined;
      if (failure) return failure;
      await scheduleEachMinute(run, entry, settings);
    } catch (error) {
      return whyNotScheduled(error);
    }
  }
  return undefined;
}
