import { USERS } from '@simulator/core/paths';
import {
  fill,
  launchApp,
  navigate,
  openRouter,
  press,
  saveRouterFor,
  screen,
  see,
  simulate,
  storedData,
  waitFor,
} from '@test/support/app';
import { takeSnapshot } from '@/hotspot/backup/take-snapshot';
import { filePicker } from '@test/device/expo-document-picker';
import { PASSPHRASE, putBatch, putRouter, quickFile, savedRouter } from '@test/support/backups';
import { addMikhmonPlan, connectedSite } from '@test/support/plans';
import { addRecord } from '@test/support/sales';
import { batchOf } from '@test/support/sample-records';

// Active, Batches, Check, Expiry, Import, Profiles, Sell and Users show this in their own tests.
const READ_ONLY = { policies: ['read', 'api', 'rest-api', 'sensitive'] };

const isOff = (name) => waitFor(() => expect(screen.getAllByRole('button', { name }).at(-1)).toBeDisabled());

test('a read-only account cannot reboot, clear sales, save a user, add a rule or finish earlier work', async () => {
  const { router, routerId } = await openRouter('dashboard', {
    ...READ_ONLY,
    async prepare({ router }, routerId) {
      addMikhmonPlan(router);
      addRecord(router, { date: 'jan/10/2020' });
      const open = [{ name: 'k7m3p2', state: 'unknown' }];
      const sale = batchOf(open, { routerId, id: 'sold-1', counterSale: true });
      await (await storedData()).save([putBatch(batchOf(open, { routerId })), putBatch(sale)]);
    },
  });
  const go = (page) => navigate(`/router/${routerId}/${page}`);
  await see('Read-only account');
  await press('More actions');
  await isOff('Reboot');
  await press('Close');

  await go('clear-sales');
  await press('Export CSV');
  await see(/^Exported/);
  await isOff('Clear from router');

  for (const [page, ...controls] of [
    ['users', 'Resume'],
    ['sell', 'Cancel the sale', 'Finish the sale'],
    ['user/new', 'Create'],
    [`user/${router.find(USERS, 'staff')['.id']}`, 'Save', 'Delete'],
    ['profile/new', 'Save'],
  ]) {
    await go(page);
    for (const control of controls) await isOff(control);
  }
  await go('devices');
  await press('Bindings');
  await isOff(/^Add/);
});

test('a backup is previewed on a read-only router, but cannot be put on it', async () => {
  const { target } = await connectedSite({ site: 'small' });
  await target.storage.save([putRouter(savedRouter())]);
  const content = await quickFile(target.storage, { r: await takeSnapshot(target) });
  filePicker.file = { name: 'cafe.hsbackup', content };
  await saveRouterFor(await simulate({ ...READ_ONLY, site: 'empty' }), { name: 'Spare' });
  await launchApp('/backup');
  await press('Restore a backup');
  await press('Choose a file');
  await fill({ Passphrase: PASSPHRASE });
  await press('Open backup');
  await press('Put Cafe on a router');
  await press('Spare', 'menuitem');
  await see('Read-only account');
  await isOff('Put on the router');
});
