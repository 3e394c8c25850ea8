import type { Quirks } from '@simulator/core';
import type { Row, Run } from '@/routeros/command';
import type { Endpoint } from '@/routeros/endpoint';
import { failedWith } from '@/routeros/failure';
import { ifAvailable } from '@/routeros/menus/menu';
import { versionAtLeast } from '@/routeros/values/scalars';
import type { RouterTarget } from '../router-target';

export interface Account extends Pick<Endpoint, 'protocol'> {
  username: string;
}

/** A test that is under way, with its throwaway profile and that profile's disabled user. */
export interface Trial extends RouterTarget, Account {
  version: string;
  /** Undefined where the router will not tell. */
  policies: readonly string[] | undefined;
  profileId: string;
  userId: string;
}

/** How to tell each behaviour apart, under its name in the simulator. Undefined where this router cannot show it. */
export type Probes = { [Name in keyof Quirks]?: (trial: Trial) => Promise<Quirks[Name] | undefined> };

export const before = ({ version }: Trial, major: number, minor: number): boolean =>
  !versionAtLeast(version, major, minor);

/** False when the router understood and said no. Any other failure tells nothing, and is passed on. */
export async function accepts(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (failedWith(error, 'refused')) return false;
    throw error;
  }
}

export async function hasMenu(run: Run, menu: string): Promise<boolean> {
  return (await ifAvailable(run({ menu, verb: 'print' }))) !== undefined;
}

/** As the router prints it, before any typed menu has smoothed it over. */
export async function rawRow(run: Run, menu: string, id: string, field: string): Promise<Row | undefined> {
  return (await run({ menu, verb: 'print', ids: [id], fields: ['.id', field] }))[0];
}
