import type { Profile } from '@/routeros/menus/profiles';
import { readPlanHeader } from '../plan';
import { LIVE } from './edition';
import { onLoginScript } from './on-login';
import { isNewer, isSealed } from './seal';

/** `outdated` is ours from an earlier version of the app. One of ours that somebody edited is `foreign`. */
export type ScriptOwner = 'none' | 'ours' | 'outdated' | 'newer' | 'mikhmon' | 'foreign';

type Scripted = Pick<Profile, 'onLogin'>;

export function scriptOwner({ onLogin }: Scripted): ScriptOwner {
  if (onLogin.trim() === '') return 'none';
  if (isNewer(onLogin)) return 'newer';
  const terms = readPlanHeader(onLogin);
  if (!terms) return 'foreign';
  if (isSealed(onLogin)) return onLogin === onLoginScript(terms) ? 'ours' : 'outdated';
  return onLogin.includes(':local Seal ') ? 'foreign' : 'mikhmon';
}

/** Whether our monitor ends this profile's vouchers. It goes by the tag alone, edited script or not. */
export function usesOurMonitor({ onLogin }: Scripted): boolean {
  return onLogin.includes(LIVE.tag);
}

export function validityOf({ onLogin }: Scripted): number {
  return readPlanHeader(onLogin)?.validity ?? 0;
}
