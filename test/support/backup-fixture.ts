// Writes test/fixtures/backup-<format>.hsbackup, which every later version must open whole:
//   npx jest --selectProjects logic --testMatch '**/backup-fixture.ts'
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readBackup } from '@/hotspot/backup/read-backup';
import { takeSnapshot } from '@/hotspot/backup/take-snapshot';
import { writeBackup } from '@/hotspot/backup/write-backup';
import { savePlan } from '@/hotspot/expiry/save-plan';
import { FORMAT_VERSION } from '@/storage/format';
import { put } from '@/storage/table';
import { DEFAULT_SETTINGS, settings } from '@/storage/tables/settings';
import { DEFAULT_SITE, sites } from '@/storage/tables/sites';
import { batchOf, PASSPHRASE, putBatch, putRouter, savedRouter } from './backups';
import { addVoucher, connectedSite, DAY_PLAN } from './plans';

test('write the backup fixture', async () => {
  const { router, target } = await connectedSite();
  const { storage } = target;
  await storage.save([
    putRouter(savedRouter()),
    putBatch(batchOf(['k7m3p2', { name: 'x4n8q5', handedOverAt: 2 }])),
    put(settings, {}, { ...DEFAULT_SETTINGS, theme: 'dark' }),
    put(sites, { routerId: 'r' }, { ...DEFAULT_SITE, currency: 'KES', hotspotName: 'Café قهوة' }),
  ]);
  await savePlan(target, { fields: { name: 'Day' }, terms: DAY_PLAN });
  for (const name of ['k7m3p2', 'x4n8q5']) addVoucher(router, name, { password: name, 'limit-uptime': '3h' });
  router.customers.login('x4n8q5');
  router.customers.use('x4n8q5', { time: '1h' });

  const file = await writeBackup(storage, new Map([['r', await takeSnapshot(target)]]), PASSPHRASE);
  expect((await readBackup(file, PASSPHRASE)).snapshots.get('r').users).toHaveLength(2);
  const folder = join(__dirname, '../fixtures');
  mkdirSync(folder, { recursive: true });
  // A frozen file is never replaced.
  writeFileSync(join(folder, `backup-${FORMAT_VERSION}.hsbackup`), file, { flag: 'wx' });
});
