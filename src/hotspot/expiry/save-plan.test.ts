import { OTHER_QUIRKS } from '@simulator/core';
import { PROFILES, SCHEDULER, SCRIPTS, USERS } from '@simulator/core/paths';
import { addMikhmonPlan, addVoucher, commentOf, connectedSite, DAY_PLAN, salesOf } from '@test/support/plans';
import { profiles } from '@/routeros/menus/profiles';
import { users } from '@/routeros/menus/users';
import { put } from '@/storage/table';
import { scriptCopies, selfTests } from '@/storage/tables/expiry';
import { NO_TERMS } from '../plan';
import { scriptOwner } from '../scripts/script-owner';
import { seal } from '../scripts/seal';
import { readEvidence } from '../voucher/evidence';
import { confirmPlans } from './confirmation';
import { planTrouble } from './plan-trouble';
import { forgetPlan, savePlan } from './save-plan';
import { restoreCopy } from './script-copies';

const NEW_DAY = { fields: { name: 'Day' }, terms: DAY_PLAN };
const names = (router, menu) => router.rows(menu).map(({ name }) => name);
const everything = (router) => [PROFILES, USERS, SCRIPTS, SCHEDULER].map((menu) => router.rows(menu));

test.each([{ version: '6.49' }, { version: '7.9' }, {}, { quirks: OTHER_QUIRKS }])(
  'a new plan is proven, leaves no test behind, and is enforced without the phone (%#)',
  async (options) => {
    const { router, target } = await connectedSite(options);
    const { id } = await savePlan(target, NEW_DAY);
    expect(router.journal.requests.filter(({ verb }) => verb === 'run')).toHaveLength(3);
    expect([USERS, PROFILES, SCRIPTS].map((menu) => names(router, menu))).toEqual([
      ['default-trial'],
      ['default', 'Day'],
      ['hotspot-clock'],
    ]);
    expect(router.rows(SCHEDULER)).toMatchObject([{ policy: 'read,write', 'start-time': 'startup' }]);
    expect(scriptOwner(await profiles.get(target.run, id))).toBe('ours');

    addVoucher(router, 'k7m3p2');
    router.customers.login('k7m3p2');
    router.clock.advance('25h');
    expect(router.customers.login('k7m3p2').ok).toBe(false);
    expect(salesOf(router)).toHaveLength(1);
  },
);

test('plans share one monitor and one self-test, and the monitor goes with the last of them', async () => {
  const { router, target } = await connectedSite();
  const day = await savePlan(target, NEW_DAY);
  router.journal.clear();
  const week = await savePlan(target, {
    fields: { name: 'Week' },
    terms: { ...DAY_PLAN, validity: 604_800 },
  });
  expect(router.journal.writes).toHaveLength(1);

  await savePlan(target, { id: day.id, fields: {}, terms: NO_TERMS });
  expect(router.find(PROFILES, 'Day')['on-login'] ?? '').toBe('');
  expect(router.rows(SCHEDULER)).toHaveLength(1);
  const deleted = await profiles.get(target.run, week.id);
  router.remove(PROFILES, 'Week');
  await forgetPlan(target, deleted);
  expect(router.rows(SCHEDULER)).toEqual([]);
});

test('a profile with no terms is one plain add, on a server with no other paths', async () => {
  const { router, target } = await connectedSite({ bare: true });
  await savePlan(target, { fields: { name: 'Plain', sharedUsers: 2 }, terms: NO_TERMS });
  expect(router.journal.requests).toMatchObject([{ verb: 'add', args: { name: 'Plain' } }]);
  expect(router.find(PROFILES, 'Plain')['on-login'] ?? '').toBe('');
});

test('a profile that the router rejects leaves nothing behind', async () => {
  const { router, target } = await connectedSite();
  router.add(PROFILES, { name: 'Day' });
  const before = everything(router);
  await expect(savePlan(target, NEW_DAY)).rejects.toThrow(/already exists/);
  expect(everything(router)).toEqual(before);
});

test('a plan whose reply was lost is found, not added twice', async () => {
  const { simulator, router, target } = await connectedSite();
  const fault = simulator.faults.add({
    kind: 'lost-reply',
    match: ({ verb, args }) => verb === 'add' && args.name === 'Day',
  });
  expect(await savePlan(target, NEW_DAY)).toEqual({ kind: 'saved', id: router.find(PROFILES, 'Day')['.id'] });
  expect(fault.struck).toBe(1);
});

test.each([
  ['scheduler-blocked', { deviceMode: 'home' }, () => {}],
  [
    'needs-rights',
    { policies: ['read', 'write', 'api', 'rest-api'], quirks: { schedulerWithoutPolicyRight: 'refused' } },
    () => {},
  ],
  ['clock-wrong', {}, (router) => router.reboot({ clock: '1970' })],
  ['self-test-failed', {}, (router) => router.machine.menus.delete('/ip/cloud')],
])('validity is not turned on when %s', async (reason, options, prepare) => {
  const { router, target } = await connectedSite(options);
  prepare(router);
  const before = everything(router);
  expect(await savePlan(target, NEW_DAY)).toMatchObject({ kind: 'cannot-enforce', reason });
  expect(everything(router)).toEqual(before);
});

test('a self-test whose scripts run but give a wrong result fails', async () => {
  const { router, target } = await connectedSite();
  const forgetful = (command, options) =>
    target.run(command, options).then((rows) => {
      if (command.verb === 'run')
        router.set(USERS, 'hotspot-test-login', { comment: 'jan/08/2027 14:05:09 vc:hotspot-test' });
      return rows;
    });
  const waits = jest.spyOn(globalThis, 'setTimeout');
  const realTimeout = waits.getMockImplementation() ?? require('node:timers').setTimeout;
  waits.mockImplementation((then, delay) => realTimeout(then, delay === 500 ? 0 : delay));
  expect(await savePlan({ ...target, run: forgetful }, NEW_DAY)).toMatchObject({
    reason: 'self-test-failed',
  });
  waits.mockRestore();
  expect(names(router, PROFILES)).toEqual(['default']);
});

test('a self-test works right after a boot, and leaves real plans alone', async () => {
  const { router, target } = await connectedSite();
  addMikhmonPlan(router, 'Theirs');
  addVoucher(router, 'late', { profile: 'Theirs', comment: 'jan/01/2020 00:00:00' });
  router.reboot({ clock: { behind: '1h' } });
  expect(await savePlan(target, NEW_DAY)).toMatchObject({ kind: 'saved' });
  expect(router.customers.login('late').ok).toBe(true);
});

test("Mikhmon's plan is taken over only with consent, and can be put back", async () => {
  const { router, target } = await connectedSite();
  const { id, onLogin } = addMikhmonPlan(router);
  addVoucher(router, 'late', { comment: '2027-01-01 09:00:00' });
  const draft = { id, fields: { name: 'Day' }, terms: DAY_PLAN };

  const request = await savePlan(target, draft);
  expect(request).toMatchObject({
    replaces: { owner: 'mikhmon', script: onLogin },
    cutOff: [{ name: 'late' }],
  });
  addVoucher(router, 'later', { comment: '2027-01-02 09:00:00' });
  const again = await savePlan(target, draft, request);
  expect(again.cutOff).toHaveLength(2);
  expect(router.journal.writes).toEqual([]);

  expect(await savePlan(target, draft, again)).toEqual({ kind: 'saved', id });
  expect(names(router, SCHEDULER)).toEqual(['Hotspot Monitor expiry']);

  await restoreCopy(target, target.storage.list(scriptCopies)[0]);
  expect(router.find(PROFILES, 'Day')['on-login']).toBe(onLogin);
  expect(router.rows(SCHEDULER)).toMatchObject([{ name: 'Day', 'on-event': ':put "/"', interval: '2m30s' }]);
  expect(target.storage.list(scriptCopies)).toEqual([]);
});

test("a speed change leaves someone else's script alone, and a rename that would break it asks", async () => {
  const { router, target } = await connectedSite();
  const { id, onLogin } = addMikhmonPlan(router);
  expect(await savePlan(target, { id, fields: { rateLimit: '1M/2M' } })).toMatchObject({ kind: 'saved' });
  expect(router.find(PROFILES, id)['on-login']).toBe(onLogin);
  expect(await savePlan(target, { id, fields: { name: 'Daily' } })).toMatchObject({ kind: 'needs-consent' });
});

test('a script of ours that the operator added to is no longer ours to replace', async () => {
  const { router, target } = await connectedSite();
  const { id } = await savePlan(target, NEW_DAY);
  const ours = router.find(PROFILES, id)['on-login'];
  router.set(PROFILES, id, { 'on-login': `${ours};:log info "mine"` });
  const outcome = await savePlan(target, { id, fields: {}, terms: { ...DAY_PLAN, price: 1000 } });
  expect(outcome).toMatchObject({ replaces: { owner: 'foreign' } });

  const older = ours.slice(0, ours.indexOf(';:local Seal')).replace('21600s', '60s');
  expect(scriptOwner({ onLogin: seal(older) })).toBe('outdated');
});

test('a plan is confirmed by a real login, and fails loudly when one was not stamped', async () => {
  const { router, target } = await connectedSite();
  const id = router.add(PROFILES, { name: 'Day' });
  addVoucher(router, 'earlier', { uptime: '1h' });
  await savePlan(target, { id, fields: {}, terms: { ...DAY_PLAN, onExpiry: 'remove' } });
  const { run } = target;
  const state = async () =>
    (await confirmPlans(target, await users.list(run), await readEvidence(target))).get(id);
  expect(await state()).toBe('unconfirmed');

  addVoucher(router, 'first');
  router.customers.login('first');
  expect(await state()).toBe('confirmed');
  router.clock.advance('25h');
  expect(commentOf(router, 'first')).toBeUndefined();
  expect(await state()).toBe('confirmed');

  addVoucher(router, 'missed', { uptime: '10m' });
  expect(await state()).toBe('failing');
  router.reboot({ clock: { behind: '1h' } });
  expect(await state()).toBe('confirmed');
});

test('before vouchers are issued, a broken plan is named and an upgrade is tested again', async () => {
  const { router, target } = await connectedSite();
  const { id } = await savePlan(target, NEW_DAY);
  const profile = await profiles.get(target.run, id);
  router.journal.clear();
  expect(await planTrouble(target, profile)).toBeUndefined();
  expect(router.journal.writes).toEqual([]);

  const passed = target.storage.get(selfTests, { routerId: 'r' });
  await target.storage.save([put(selfTests, { routerId: 'r' }, { ...passed, version: '7.1 (stable)' })]);
  router.machine.menus.delete('/ip/cloud');
  expect(await planTrouble(target, profile)).toBe('self-test-failed');
  router.set(SCHEDULER, 'Hotspot Monitor expiry', { disabled: 'true' });
  expect(await planTrouble(target, profile)).toBe('monitor-disabled');
  router.set(PROFILES, id, { 'on-login': '' });
  expect(await planTrouble(target, profile)).toBe('script-gone');
});
