import type { Run } from '@/routeros/command';
import { profiles } from '@/routeros/menus/profiles';
import { scheduler } from '@/routeros/menus/scheduler';
import { storedScripts } from '@/routeros/menus/stored-scripts';
import { removeThrowaways, type Throwaway } from '@/routeros/menus/throwaways';
import { users } from '@/routeros/menus/users';
import { terminalLine } from '@/routeros/terminal';
import { routerTests } from '@/storage/tables/router-tests';
import { SELF_TEST_ROWS } from '../expiry/self-test';
import { delayedEntry } from '../setup/undo-timer';
import { throwawayRows } from '../throwaway-rows';

/** Names are fixed, so that leftovers are found without their ids. */
export const NAME = 'hotspot-monitor-test';
export const BATCH = Array.from({ length: 8 }, (_, index) => `${NAME}-${index + 1}`);
export const FILE = `${NAME}.txt`;
export const LATE_ENTRY = `${NAME}-late`;
const SWEEP_MINUTES = 15;
export const LOGGING = '/system/logging';
export const FILES = '/file';

/** The sweeper comes last, so that it stays for as long as anything else does. */
const THROWAWAYS: Throwaway[] = [
  ...SELF_TEST_ROWS,
  { menu: users.path, field: 'name', values: [NAME, NAME.toUpperCase(), ...BATCH] },
  { menu: profiles.path, field: 'name', values: [NAME] },
  { menu: storedScripts.path, field: 'name', values: [NAME] },
  { menu: LOGGING, field: 'prefix', values: [NAME] },
  { menu: FILES, field: 'name', values: [FILE] },
  { menu: scheduler.path, field: 'name', values: [LATE_ENTRY, NAME] },
];

export const testRows = throwawayRows(routerTests, (run) => removeThrowaways(run, THROWAWAYS));

/** Has the router itself remove the test's rows, and then this entry, if the phone never comes back. */
export async function addSweeper(run: Run, mayUseFiles: boolean): Promise<void> {
  const lines = THROWAWAYS.flatMap(({ menu, field, values }) =>
    values.map((value) => terminalLine({ menu, key: { [field]: value } })),
  );
  await scheduler.add(run, {
    ...delayedEntry(NAME, SWEEP_MINUTES, lines),
    comment: 'Tidies up after a test by the Hotspot Monitor app, and removes itself.',
    policy: mayUseFiles ? 'read,write,ftp' : 'read,write',
  });
}
