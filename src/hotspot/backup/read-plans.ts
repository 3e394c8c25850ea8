import type { Row, Run } from '@/routeros/command';
import { identified } from '@/routeros/menus/menu';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { readDuration } from '@/routeros/values/duration';
import { readRawBytes } from '../users/raw-bytes';
import type { SavedPlan } from './snapshot';

/** Each with the factory's value. Scripts are not among them, since one from elsewhere is never installed. */
const SETTINGS: Record<string, string> = {
  'address-pool': 'none',
  'parent-queue': 'none',
  'insert-queue-before': '',
  'queue-type': '',
  'idle-timeout': 'none',
  'keepalive-timeout': '2m',
  'status-autorefresh': '1m',
  'add-mac-cookie': 'true',
  'mac-cookie-timeout': '3d',
  'address-list': '',
  'incoming-filter': '',
  'outgoing-filter': '',
  'incoming-packet-mark': '',
  'outgoing-packet-mark': '',
  'open-status-page': 'always',
  'transparent-proxy': 'false',
  advertise: 'false',
  'advertise-url': '',
  'advertise-interval': '',
  'advertise-timeout': '',
};

/** Of a row or of a file, only the settings that we know and that are not the factory's. */
export function ownSettings(values: Row): Record<string, string> {
  return Object.fromEntries(
    Object.entries(SETTINGS).flatMap(([setting, factory]) => {
      const value = values[setting] || factory;
      const isFactory = value === factory || (readDuration(value) ?? NaN) === readDuration(factory);
      return isFactory ? [] : [[setting, value]];
    }),
  );
}

export async function readPlans(run: Run): Promise<(Profile & SavedPlan)[]> {
  const rows = identified(await run({ menu: profiles.path, verb: 'print' }));
  const plans = rows.map((row) => ({ ...profiles.parse(row), settings: ownSettings(row) }));
  const raw = await readRawBytes(run, plans, profiles.path);
  return plans.map((plan) => ({ ...plan, rawBytes: raw.get(plan.id) }));
}
