import type { Run } from '@/routeros/command';
import { outcomeUnknown } from '@/routeros/failure';
import { ifAvailable } from '@/routeros/menus/menu';
import {
  pppoeServers,
  pppProfiles,
  secretProfiles,
  VPN_SERVICES,
  type PppProfile,
} from '@/routeros/menus/ppp';
import { readMoney, writeMoney, type Money } from '../../money';
import { setKeepingComment } from '../../users/foreign-bytes';
import type { MemberPlan } from './login-kind';

/** A PPP profile as it is sold. Its price leads its comment. */
export interface SpeedPlan extends PppProfile, MemberPlan {
  /** The PPPoE server's own. */
  isDefault: boolean;
}

const PRICE = /^price:([\d.]+)(?: |$)/;

/** Undefined on a router with no PPPoE server. */
export async function readSpeedPlans(run: Run): Promise<SpeedPlan[] | undefined> {
  const [servers = [], all = [], ofVpns = []] = await Promise.all([
    ifAvailable(pppoeServers.list(run)),
    ifAvailable(pppProfiles.list(run)),
    ifAvailable(secretProfiles.list(run, { service: VPN_SERVICES })),
  ]);
  if (servers.length === 0) return undefined;
  return all.map((profile) => {
    const price = readMoney(PRICE.exec(profile.comment)?.[1] ?? '');
    const isDefault = servers.some(({ defaultProfile }) => defaultProfile === profile.name);
    // A profile that hands out no address connects nobody.
    const serves = profile.addressPool !== '' && !ofVpns.includes(profile.name);
    return { ...profile, price: price ?? 0, offered: price !== undefined || serves, isDefault };
  });
}

/** The plan from which a new one takes its gateway, name servers and pool. */
export function modelPlan(plans: readonly SpeedPlan[]): SpeedPlan | undefined {
  const working = plans.filter(({ offered, addressPool }) => offered && addressPool);
  return working.find(({ price }) => price > 0) ?? working.find(({ isDefault }) => isDefault) ?? working[0];
}

export interface SpeedPlanFields {
  name: string;
  rateLimit: string;
  price: Money;
  addressPool: string;
}

const commentWith = (price: Money, comment = ''): string =>
  `price:${writeMoney(price)} ${comment.replace(PRICE, '')}`.trimEnd();

export async function addSpeedPlan(
  run: Run,
  fields: SpeedPlanFields,
  model: SpeedPlan | undefined,
): Promise<void> {
  const { name, rateLimit, price, addressPool } = fields;
  const args = {
    ...model?.settings,
    name,
    comment: commentWith(price),
    // Or one payment would serve every home that knows the password.
    'only-one': 'yes',
    ...(rateLimit && { 'rate-limit': rateLimit }),
    ...(addressPool && { 'remote-address': addressPool }),
  };
  await pppProfiles.add(run, args).catch(async (error: unknown) => {
    if (!outcomeUnknown(error) || (await pppProfiles.list(run, { name })).length === 0) throw error;
  });
}

/** The name stays, since the router finds a suspended member's plan by it. */
export function editSpeedPlan(
  run: Run,
  plan: SpeedPlan,
  fields: Omit<SpeedPlanFields, 'name'>,
): Promise<void> {
  const { rateLimit, price, addressPool } = fields;
  return setKeepingComment(run, pppProfiles, plan, {
    comment: commentWith(price, plan.comment),
    // Some routers refuse an empty rate.
    ...(rateLimit !== plan.rateLimit && { 'rate-limit': rateLimit || '0/0' }),
    ...(addressPool && addressPool !== plan.addressPool && { 'remote-address': addressPool }),
  });
}
