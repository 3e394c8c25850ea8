import { PROFILES, SCHEDULER, USERS } from '@simulator/core/paths';
import { cutAfter, leftOutOn, phoneFollows, siteToBackUp } from '@test/support/backup-sites';
import { putBatch, putRouter, savedRouter } from '@test/support/backups';
import { addMikhmonPlan, addVoucher, commentOf, connectedSite, DAY_PLAN, salesOf } from '@test/support/plans';
import { addRecord } from '@test/support/sales';
import { batchOf } from '@test/support/sample-records';
import { createClient } from '@/routeros/client';
import { RouterError } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import { scheduler } from '@/routeros/menus/scheduler';
import { users } from '@/routeros/menus/users';
import { batches } from '@/storage/tables/batches';
import { scriptCopies } from '@/storage/tables/expiry';
import { planLimits } from '@/storage/tables/plan-limits';
import { confirmPlans } from '../expiry/confirmation';
import { savePlan } from '../expiry/save-plan';
import { copySales } from '../sales/sync';
import { scriptOwner } from '../scripts/script-owner';
import { changeKnownLimits } from '../stock/sold-limits';
import { readEvidence } from '../voucher/evidence';
import { limitsOf } from '../voucher/limits';
import { voucherStatus } from '../voucher/status';
import { putBack } from './put-back';
import { countMasked } from './snapshot';
import { survey } from './survey';

const MB = 2 ** 20;

afterEach(() => jest.restoreAllMocks());

describe.each(['7.24', '6.49'])('on RouterOS %s', (version) => {
  test('a replacement gets the plans and stock, enforces validity and counts each sale once', async () => {
    const { router, target, backUp, addCards, wipe } = await siteToBackUp({ version });
    addCards('fresh');
    addVoucher(router, 'busy', {
      'limit-uptime': '3h',
      'limit-bytes-total': String(100 * MB),
      'mac-address': '02:00:5E:00:00:01',
    });
    router.customers.login({ name: 'busy', mac: '02:00:5E:00:00:01' });
    router.customers.use('busy', { time: '2h', download: 30 * MB });
    const stamp = commentOf(router, 'busy');
    const source = await backUp();
    wipe();

    expect((await survey(target, source)).stock).toEqual({ count: 1, amount: DAY_PLAN.price });
    expect(await putBack(target, source)).toMatchObject({ added: 2, missing: 0, error: undefined });
    expect(router.find(PROFILES, 'Day')['rate-limit']).toBe('1M/2M');
    expect(router.find(USERS, 'busy')).toMatchObject({
      password: 'x',
      comment: stamp,
      'limit-uptime': '1h',
      'limit-bytes-total': String(70 * MB),
      'mac-address': '02:00:5E:00:00:01',
    });

    const { run } = target;
    const proof = await confirmPlans(target, await users.list(run), await readEvidence(target));
    expect([...proof.values()]).toEqual(['unconfirmed']);

    expect(router.customers.login({ name: 'busy', mac: '02:00:5E:00:00:01' }).ok).toBe(true);
    expect(router.customers.login({ name: 'fresh', password: 'fresh' }).ok).toBe(true);
    expect(salesOf(router)).toEqual([expect.stringContaining('-|-fresh-|-')]);
    router.clock.advance('1d10m');
    expect(router.customers.login('fresh').ok).toBe(false);
  });

  test('a replacement that is saved as another router keeps what a plan is sold with', async () => {
    const { target, backUp, wipe } = await siteToBackUp({ version });
    const [plan] = await profiles.list(target.run, { name: 'Day' });
    const answer = limitsOf({ downloadLimit: 500 * MB });
    await changeKnownLimits(target, plan, [plan], { answer });
    const source = await backUp();
    wipe();
    await putBack({ ...target, routerId: 'new' }, source);
    expect(target.storage.list(planLimits, 'new')).toMatchObject([{ profile: 'Day', answer }]);
  });

  test('a plan keeps its other settings, and names one that the router will not take', async () => {
    const { router, target, backUp, wipe } = await siteToBackUp({ version });
    const [{ name: pool }] = router.rows('/ip/pool');
    router.add('/ip/pool', { name: 'guests', ranges: '10.9.0.2-10.9.0.9' });
    const settings = {
      'parent-queue': 'all',
      'idle-timeout': '5m',
      'keepalive-timeout': 'none',
      'add-mac-cookie': 'false',
      'mac-cookie-timeout': '1d',
      'address-list': 'paid',
    };
    router.set(PROFILES, 'Day', { ...settings, 'address-pool': pool });
    router.set(PROFILES, 'default', { 'idle-timeout': '9m' });
    router.add(PROFILES, { name: 'Guest', 'address-pool': 'guests', 'idle-timeout': '7m' });
    router.add('/ip/hotspot', { name: 'annex', interface: 'ether1' });
    addVoucher(router, 'tied', { server: 'annex' });
    const source = await backUp();
    wipe();

    expect((await survey(target, source)).missingServers).toEqual(['annex']);
    const { refusedSettings } = await putBack(target, source);
    expect(router.find(PROFILES, 'Day')).toMatchObject({ ...settings, 'address-pool': pool });
    expect(['default', 'Guest'].map((name) => router.find(PROFILES, name)['idle-timeout'])).toEqual([
      '9m',
      '7m',
    ]);
    expect(Object.fromEntries(refusedSettings)).toEqual({ Guest: ['address-pool=guests'] });
  });

  test('users whose adding got no answer are not confirmed, and the next run gives the total', async () => {
    const { target, backUp, addCards, wipe, names } = await siteToBackUp({ version });
    addCards('a', 'b', 'c', 'd', 'e');
    const source = await backUp();
    wipe();
    const run = cutAfter(target.run, ({ args }) => args?.name === 'c' || args?.script?.includes('name="c"'));

    const earlier = await putBack({ ...target, run }, source);
    expect([earlier.unconfirmed > 0, earlier.added + earlier.unconfirmed]).toEqual([true, names().length]);
    expect(await putBack(target, source, { earlier })).toMatchObject({
      added: 5,
      unconfirmed: 0,
      missing: 0,
    });
  });

  test('cut off after any write, the next run finishes with no doubles', async () => {
    const { router, target, backUp, addCards, names } = await siteToBackUp({ version });
    addCards('a', 'b', 'c', 'd', 'e');
    const source = await backUp();
    let finished = false;
    for (let cut = 0; !finished; cut++) {
      router.wipe();
      let writes = 0;
      const run = async (command, options) => {
        if (writes > cut) throw new RouterError({ kind: 'timeout' });
        const rows = await target.run(command, options);
        if (command.verb !== 'print' && writes++ === cut) throw new RouterError({ kind: 'timeout' });
        return rows;
      };
      await putBack({ ...target, run }, source).catch(() => undefined);
      finished = writes <= cut;
      expect(await putBack(target, source)).toMatchObject({ missing: 0, error: undefined });
      expect(names()).toEqual(['a', 'b', 'c', 'd', 'e']);
      expect(router.rows(PROFILES).map(({ name }) => name)).toEqual(['default', 'Day']);
      expect([router.rows(SCHEDULER).length, salesOf(router)]).toEqual([1, []]);
    }
  });
});

test('making a backup and looking at a replacement write nothing to the router', async () => {
  const { target, backUp, addCards } = await siteToBackUp();
  addCards('a');
  const run = jest.fn(target.run);
  await survey({ ...target, run }, await backUp({ ...target, run }));
  expect(new Set(run.mock.calls.map(([{ verb }]) => verb))).toEqual(new Set(['print']));
});

test('no spent voucher comes back usable, and a member comes back ready for renewal', async () => {
  const { router, target, backUp, wipe, names } = await siteToBackUp();
  const spent = {
    time: { 'limit-uptime': '1h', uptime: '1h' },
    data: { 'limit-bytes-total': '100', 'bytes-out': '100' },
    download: { 'limit-bytes-out': '100', 'bytes-out': '100' },
    marked: { 'limit-uptime': '1s' },
    soon: { comment: 'jan/07/2027 15:00:00 vc:b1' },
  };
  for (const [name, values] of Object.entries(spent)) {
    addVoucher(router, name, { password: name, ...values });
    addVoucher(router, `member-${name}`, values);
  }
  const source = await backUp();
  wipe();
  router.clock.advance('2h');
  phoneFollows(router);
  await putBack(target, source);

  expect(names()).toEqual(
    Object.keys(spent)
      .map((name) => `member-${name}`)
      .sort(),
  );
  for (const name of names()) {
    const mark = {
      'member-data': { 'limit-bytes-total': '1' },
      'member-download': { 'limit-bytes-out': '1' },
    }[name] ?? { 'limit-uptime': '1s' };
    expect(router.find(USERS, name)).toMatchObject({ disabled: 'true', ...mark });
  }
});

test('stock is valued at the price that the takings count, not the one on the card', async () => {
  const { router, target, backUp, wipe } = await siteToBackUp();
  const terms = { ...DAY_PLAN, price: 20_000_000, sellingPrice: 22_000_000 };
  await savePlan(target, { fields: { name: 'Week' }, terms });
  addVoucher(router, 'card', { profile: 'Week' });
  const source = await backUp();
  wipe();
  expect((await survey(target, source)).stock).toEqual({ count: 1, amount: 20_000_000 });
});

test('a limit on downloads alone is kept, and a part-used card without a stamp is not stock again', async () => {
  const { router, target, backUp, wipe } = await siteToBackUp();
  addVoucher(router, 'part', { profile: 'default', 'limit-bytes-out': '1000', 'bytes-out': '400' });
  const source = await backUp();
  wipe();
  await putBack(target, source);
  const [user] = await users.list(target.run);
  expect(voucherStatus(user, await readEvidence(target))).toMatchObject({
    stage: 'in-use',
    downloadLeft: 600,
  });
});

test('codes used or voided since stay spent, while later batches and paid-for cards come back', async () => {
  const { router, target, backUp, addCards, wipe, names } = await siteToBackUp();
  const { storage } = target;
  addCards('used', 'voided', 'on-target', 'paid', 'misdated');
  await storage.save([putBatch(batchOf(['used', 'voided', 'on-target', 'paid']))]);
  const source = await backUp();

  router.customers.login('used');
  await copySales(target);
  await storage.save([
    putBatch(
      batchOf(['used', { name: 'voided', voidedAt: 9 }, 'on-target', { name: 'paid', handedOverAt: 9 }]),
    ),
    putBatch(
      batchOf(['later', { name: 'unsent', state: 'pending' }], {
        id: 'b2',
        createdAt: Date.now() + 1,
        timeLimit: 3600,
      }),
    ),
  ]);
  wipe();
  addRecord(router, { user: 'on-target', date: '2027-01-08' });
  addRecord(router, { user: 'misdated', date: '1970-01-02', comment: 'vc:b1' });
  addRecord(router, { user: 'paid', date: '2025-01-01', comment: 'vc:an-older-batch' });

  expect(await leftOutOn(target, source)).toEqual({ spent: 4 });
  await putBack(target, source);
  expect(names()).toEqual(['later', 'paid']);
  expect(router.find(USERS, 'later')).toMatchObject({
    password: 'later',
    comment: 'vc:b2',
    'limit-uptime': '1h',
  });
});

test('nothing that the router has is overwritten, and no voucher lands on a plan that would never end it', async () => {
  const { router, target, backUp, addCards, wipe, names } = await siteToBackUp();
  addCards('a', 'b');
  addVoucher(router, 'orphan', { profile: '*99' });
  const source = await backUp();
  wipe();
  router.add(PROFILES, { name: 'Day', 'rate-limit': '9M/9M' });
  addVoucher(router, 'a', { password: 'theirs' });
  const before = [router.rows(PROFILES), router.rows(USERS)];

  expect(await leftOutOn(target, source)).toEqual({ there: 1, 'no-plan': 2 });
  await putBack(target, source);
  expect([router.rows(PROFILES), router.rows(USERS)]).toEqual(before);
  expect(names()).toEqual(['a']);
});

test('vouchers wait while the plan that the router already has is not enforced', async () => {
  const { router, target, backUp, addCards, names } = await siteToBackUp();
  addCards('a');
  const source = await backUp();
  router.remove(USERS, 'a');
  const monitor = router.rows(SCHEDULER)[0]['.id'];
  await scheduler.set(target.run, monitor, { disabled: 'yes' });

  expect(await leftOutOn(target, source)).toEqual({ 'plan-broken': 1 });
  await putBack(target, source);
  expect(names()).toEqual([]);
  await scheduler.set(target.run, monitor, { disabled: 'no' });
  await putBack(target, source);
  expect(names()).toEqual(['a']);
});

test("Mikhmon's plans get our script, a stranger's script is only kept, and the blank default is filled in", async () => {
  const { router, target, backUp, wipe } = await siteToBackUp();
  addMikhmonPlan(router, 'Theirs');
  router.add(PROFILES, { name: 'Odd', 'on-login': '/system reboot' });
  router.set(PROFILES, 'default', { 'rate-limit': '512k/1M' });
  const source = await backUp();
  wipe();

  expect((await survey(target, source)).foreignScripts).toEqual(['Odd']);
  await putBack(target, source);
  const owners = (await profiles.list(target.run)).map((profile) => [profile.name, scriptOwner(profile)]);
  expect(Object.fromEntries(owners)).toEqual({ default: 'none', Day: 'ours', Theirs: 'ours', Odd: 'none' });
  expect(router.find(PROFILES, 'default')['rate-limit']).toBe('512k/1M');
  expect(target.storage.list(scriptCopies)).toMatchObject([
    { profileName: 'Odd', onLogin: '/system reboot' },
  ]);
});

test('a replacement that cannot enforce validity gets none of that plan’s vouchers', async () => {
  const { target, backUp, addCards } = await siteToBackUp();
  addCards('a');
  const source = await backUp();
  const other = await connectedSite({ now: '1970-01-02 00:00:00' });
  const replacement = { ...target, run: other.target.run };

  expect((await survey(replacement, source)).clockDiffers).toBe(true);
  const result = await putBack(replacement, source);
  expect(result).toMatchObject({ added: 0, missing: 1, failedPlans: new Map([['Day', 'clock-wrong']]) });
  expect(other.router.find(USERS, 'a')).toBeUndefined();
});

test('another saved router is given the stock’s batches, but not the sales', async () => {
  const { router, target, backUp, addCards } = await siteToBackUp();
  addCards('fresh', 'used');
  router.customers.login('used');
  await target.storage.save([
    putBatch(batchOf(['fresh', 'used'])),
    putRouter(savedRouter({ id: 'new', name: 'Spare' })),
  ]);
  const source = await backUp();
  const other = await connectedSite();

  await putBack({ ...target, routerId: 'new', run: other.target.run }, source);
  expect(target.storage.list(batches, 'new')).toEqual([batchOf(['fresh'], { routerId: 'new' })]);
  expect(target.storage.list(batches, 'r')).toEqual([batchOf(['fresh', 'used'])]);
  expect(salesOf(other.router)).toEqual([]);
});

test('masked passwords are never stored, and only our own batches can supply them', async () => {
  const { simulator, router, target, backUp, addCards, wipe, names } = await siteToBackUp();
  addCards('ours', 'theirs');
  await target.storage.save([putBatch(batchOf(['ours']))]);
  const login = { username: 'clerk', password: 'clerk-password' };
  router.setAccount({ name: 'clerk', password: login.password, policies: ['read', 'api', 'rest-api'] });
  const clerk = createClient(
    { host: simulator.host, port: simulator.ports.api, protocol: 'api', tls: false },
    login,
  );
  const source = await backUp({ ...target, run: clerk.run }).finally(() => clerk.close());
  expect(countMasked(source.snapshot)).toBe(2);
  expect(JSON.stringify(source.snapshot)).not.toContain('**');
  wipe();

  expect(await leftOutOn(target, source)).toEqual({ 'no-password': 1 });
  await putBack(target, source);
  expect([names(), router.find(USERS, 'ours').password]).toEqual([['ours'], 'ours']);
});
