import { groupBy } from '@/lib/group-by';
import type { Run } from '@/routeros/command';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { resource } from '@/routeros/menus/resource';
import { sessions, type Session } from '@/routeros/menus/sessions';
import type { Storage } from '@/storage/storage';
import { batches } from '@/storage/tables/batches';
import { sightings, type Sighting } from '@/storage/tables/sightings';
import { glanceAtRouterTime, readRouterTime, type RouterTime } from '../clock/reading';
import { termsOf, type PlanTerms } from '../plan';
import type { RouterTarget } from '../router-target';
import { openSalesCopy } from '../sales/copy';
import type { Ledger } from '../sales/ledger';
import { copySales } from '../sales/sync';
import { readWaitingRows, type WaitingRows } from '../scripts/waiting-logins';
import { issuedCodes, type IssuedCodes } from './issued';
import { anyKeepsTerms, NONE_KEPT, readKeptTerms, type KeptTerms } from './own-terms';

/** What this device knows of a router's vouchers without asking it. */
export interface DeviceRecords extends Ledger {
  issued: IssuedCodes;
  sightings: ReadonlyMap<string, Sighting>;
}

/** What the router says, beside a user's own row. */
export interface RouterFacts extends RouterTime {
  /** By the phone's clock, in milliseconds. */
  bootedAt: number;
  online: readonly Session[];
  allProfiles: readonly Profile[];
  waiting: WaitingRows;
  kept: KeptTerms;
}

/** Everything that bears on where a voucher stands. A row alone proves nothing: a power cut can wipe its use. */
export interface Evidence extends DeviceRecords, RouterFacts {
  sessionsByUser: ReadonlyMap<string, readonly Session[]>;
  /** By the profile's name. */
  terms: ReadonlyMap<string, PlanTerms>;
}

export function deviceRecords(storage: Storage, routerId: string, { sales, books }: Ledger): DeviceRecords {
  const seen = storage.get(sightings, { routerId }) ?? [];
  return {
    sales,
    books,
    issued: issuedCodes(storage.list(batches, routerId)),
    sightings: new Map(seen.map((sighting) => [sighting.user, sighting])),
  };
}

export async function openDeviceRecords({ storage, routerId }: RouterTarget): Promise<DeviceRecords> {
  return deviceRecords(storage, routerId, (await openSalesCopy(storage, routerId)).ledger);
}

export function evidenceOf(records: DeviceRecords, facts: RouterFacts): Evidence {
  return {
    ...records,
    ...facts,
    sessionsByUser: groupBy(facts.online, ({ user }) => user),
    terms: new Map(facts.allProfiles.map((profile) => [profile.name, termsOf(profile)])),
  };
}

async function readRouterFacts(run: Run, readTime: (run: Run) => Promise<RouterTime>): Promise<RouterFacts> {
  const [online, time, allProfiles, { uptime }, waiting] = await Promise.all([
    sessions.list(run),
    readTime(run),
    profiles.list(run),
    resource.only(run),
    readWaitingRows(run),
  ]);
  const bootedAt = Date.now() - uptime * 1000;
  const kept = anyKeepsTerms(allProfiles) ? await readKeptTerms(run) : NONE_KEPT;
  return { ...time, bootedAt, online, allProfiles, waiting, kept };
}

/** For a write, a print or an export: the router as it is now, and the sales and books brought up to date. */
export async function readEvidence(target: RouterTarget): Promise<Evidence> {
  const facts = await readRouterFacts(target.run, readRouterTime);
  // After the waiting logins, so that one which the router finishes meanwhile is seen as a sale.
  const { salesCopy } = await copySales(target);
  return evidenceOf(deviceRecords(target.storage, target.routerId, salesCopy.ledger), facts);
}

/** For a list: the router as it is now, and the sales that the device already holds. */
export async function readListEvidence({ run, storage, routerId }: RouterTarget): Promise<Evidence> {
  const [facts, { ledger }] = await Promise.all([
    readRouterFacts(run, glanceAtRouterTime),
    openSalesCopy(storage, routerId),
  ]);
  return evidenceOf(deviceRecords(storage, routerId, ledger), facts);
}
