import { PROFILES, SCHEDULER } from '@simulator/core/paths';
import { addEntry, entry } from '@test/support/books';
import { addMikhmonPlan, addVoucher, DAY_PLAN, salesOf } from '@test/support/plans';
import { openSite } from '@test/support/sales';
import { TRANSPORTS } from '@test/support/simulators';
import { termsOf } from '../plan';
import { onLoginScript } from '../scripts/on-login';
import { copyPlan } from './copy-plan';

const TERMS = { ...DAY_PLAN, timeLimit: 3600 };
const profile = {
  id: '*77',
  name: 'Day',
  rateLimit: '1M/2M',
  sharedUsers: 2,
  sessionTimeout: 0,
  addressPool: 'only-here',
  parentQueue: 'only-here',
  onLogin: onLoginScript({ ...TERMS, kept: { key: 'abcdef', longest: 900_000 } }),
};
const PLAN = { profile, currency: 'KES' };

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test('a copy sells and ends vouchers there, and a second copy writes nothing', async () => {
    const site = await openSite({ protocol });
    const { router } = site;
    expect((await copyPlan(site, PLAN)).kind).toBe('saved');
    const [row] = router.rows(PROFILES, { name: 'Day' });
    expect(row).toMatchObject({ 'rate-limit': '1M/2M', 'shared-users': '2' });
    expect(termsOf({ onLogin: row['on-login'] })).toEqual(TERMS);
    expect(router.rows(SCHEDULER)).toHaveLength(1);
    addVoucher(router, 'k7m3p2');
    router.customers.login('k7m3p2');
    expect(salesOf(router)).toEqual([expect.stringContaining('-|-k7m3p2-|-5000-|-')]);

    const written = router.journal.writes.length;
    expect(await copyPlan(site, PLAN)).toEqual({ kind: 'already-there' });
    expect(router.journal.writes).toHaveLength(written);
  });

  test("another currency, a taken name and someone else's script each wait for a yes", async () => {
    const site = await openSite({ protocol });
    const { router } = site;
    addMikhmonPlan(router);
    addVoucher(router, 'printed');
    const shop = entry('shop', { currency: 'UGX', hotspotName: '', loginAddress: '' });
    addEntry(router, shop, { comment: 'hotspot-books:shop' });

    expect(await copyPlan(site, PLAN)).toEqual({ kind: 'other-currency', currency: 'UGX' });
    expect(await copyPlan(site, PLAN, { currency: true })).toEqual({ kind: 'name-taken' });
    const consent = await copyPlan(site, PLAN, { currency: true, replacing: true });
    expect(consent).toMatchObject({ kind: 'needs-consent', replaces: { owner: 'mikhmon' } });
    expect(router.journal.writes).toEqual([]);

    expect((await copyPlan(site, PLAN, { currency: true, replacing: true, consent })).kind).toBe('saved');
    router.customers.login('printed');
    expect(salesOf(router)).toEqual([expect.stringContaining('-|-printed-|-0.25-|-')]);
    expect(await copyPlan(site, PLAN)).toEqual({ kind: 'already-there' });
  });

  test('a profile that is no plan gets no script', async () => {
    const site = await openSite({ protocol });
    await copyPlan(site, { ...PLAN, profile: { ...profile, rateLimit: '', onLogin: ':log info hello' } });
    expect(site.router.rows(PROFILES, { name: 'Day' })[0]['on-login'] ?? '').toBe('');
    expect(site.router.rows(SCHEDULER)).toEqual([]);
  });
});
