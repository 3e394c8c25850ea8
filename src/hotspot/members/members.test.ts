import fc from 'fast-check';
import { PPP_PROFILES, SCHEDULER, SECRETS, USERS } from '@simulator/core/paths';
import { addPppoe } from '@simulator/sites/pppoe';
import { siteToBackUp } from '@test/support/backup-sites';
import {
  addMemberPlans,
  dueOnRouter,
  getsOnline,
  MEMBER_ROUTERS,
  memberSite,
  MENUS,
  newcomer,
  pay,
  shownMember,
} from '@test/support/members';
import { salesOf } from '@test/support/plans';
import { connect } from '@test/support/simulators';
import { readDate } from '@/routeros/values/wall-time';
import { putBack } from '../backup/put-back';
import { survey } from '../backup/survey';
import { readMemberComment, writeMemberComment } from '../comment/member';
import { checkExpiry } from '../expiry/check';
import { planRepair } from '../expiry/repair-plan';
import { removeUsers, setUsers } from '../users/change-users';
import { removeFinishedVouchers } from '../users/finished-vouchers';
import { deleteMember, editMember, releaseMember } from './change-member';
import { adopted, readCandidates } from './joining/adoption';
import { enrol } from './joining/enrol';
import { KINDS } from './logins';
import { addSpeedPlan, editSpeedPlan, modelPlan, readSpeedPlans } from './logins/speed-plans';
import { readMember } from './member';
import { kindsOf, memberSearch, readMembers, readOffer } from './roster';
import { DEFAULT_RULES, keepWatch, readWatches } from './suspension/watch';

test('a comment gives back whatever was written into it', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('"} {', ' late(x); ', '{"a":1}', '\\', ' '),
  );
  const late = fc.constantFrom(undefined, '', 'Home (10M)');
  const period = { due: readDate('2027-02-28'), day: 31, after: 'a1' };
  fc.assert(
    fc.property(fc.record({ name: text, phone: text, note: text, older: text, late }), (fields) => {
      expect(readMemberComment(writeMemberComment({ ...fields, period }))).toEqual({ ...fields, period });
    }),
    { seed: 15 },
  );
});

test.each([
  ['member:2027-02-01 Budi', '2027-02-01', 'Budi'],
  ['member:2027-02-31', '2027-02-28', ''],
  ['member:2027-02-01 {"after":"a1","name":"Bu', '2027-02-01', '{"after":"a1","name":"Bu'],
])('%s, as typed in WinBox or cut short, keeps its date', (comment, due, older) => {
  expect(readMemberComment(comment)).toMatchObject({ period: { due: readDate(due) }, older });
});

test.each([{ bare: true }, { version: '6.49', pppPackage: false }, {}])(
  'a router with no PPPoE (%j) has only the hotspot',
  async (options) => {
    const { router, run } = await connect(options.version ? 'api' : 'rest', options);
    await enrol(run, [newcomer('hotspot', '2030-01-01', { plan: '1h' })]);
    expect(kindsOf(await readOffer(run))).toEqual(['hotspot']);
    expect(await readMembers(run)).toMatchObject([{ name: 'Budi Santoso' }]);
    expect(router.rows(SCHEDULER)).toHaveLength(options.bare ? 0 : 1);
  },
);

describe.each(MEMBER_ROUTERS)('on RouterOS $version', (options) => {
  test('the list is spared the vouchers, and is searched by name, login and phone number', async () => {
    const { router, run } = await memberSite(
      options,
      newcomer('hotspot', '2027-01-31', { phone: '0812-3456 789' }),
    );
    for (const comment of ['vc:b1', 'jan/08/2027 14:05:09 vc:b1', '2027-01-08 14:05:09'])
      router.add(USERS, { name: comment, comment });
    router.add(SECRETS, { name: 'office', service: 'l2tp', comment: 'member:2027-01-31' });
    router.journal.rowsPrinted = 0;
    const [member] = await readMembers(run);
    expect(router.journal.rowsPrinted).toBe(1);
    expect(['SANTO', 'budi', '3456-789', 'ani'].map((text) => memberSearch(text)(member))).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  test("a home's page has its address, uptime and traffic, and then when and why it dropped", async () => {
    const { router, target, run } = await memberSite(options, newcomer('pppoe'));
    const shown = await shownMember(target);
    expect((await readMember(run, shown)).login.lastLoggedOut).toBeUndefined();
    router.homes.switchOn('budi', 90);
    router.homes.use('budi', { upload: 5, download: 70 });
    expect(await KINDS.pppoe.readLinks(run, 'budi')).toMatchObject([
      { address: '10.20.0.2', uptime: 90, uploaded: 5, downloaded: 70 },
    ]);
    router.homes.switchOff('budi', 'hung-up');
    expect((await readMember(run, shown)).login).toMatchObject({
      lastLoggedOut: router.machine.wall,
      lastReason: 'hung-up',
    });
  });

  test("a new speed plan connects a home at once, and a VPN's profile is not offered", async () => {
    const { router, target, run } = await memberSite(options, newcomer('pppoe'));
    router.add(PPP_PROFILES, { name: 'vpn', 'remote-address': 'homes' });
    router.add(SECRETS, { name: 'office', service: 'l2tp', profile: 'vpn' });
    const fields = { name: 'Fast', rateLimit: '5M/20M', price: 250_000, addressPool: 'homes' };
    await addSpeedPlan(run, fields, modelPlan(await readSpeedPlans(run)));
    await editSpeedPlan(run, (await readSpeedPlans(run)).at(-1), {
      ...fields,
      rateLimit: '',
      price: 300_500,
    });
    const offered = (await readSpeedPlans(run)).filter((plan) => plan.offered);
    expect(offered.map(({ name, price }) => [name, price])).toEqual([
      ['Home', 150_000_000],
      ['Unpaid', 0],
      ['Fast', 300_500],
    ]);

    router.homes.switchOn('budi');
    await editMember(target, await shownMember(target), { plan: 'Fast' });
    router.clock.advance('1s');
    expect(router.homes.profileOf('budi')).toBe('Fast');
  });

  test('existing logins are listed without a write, and keep their comments and passwords as members', async () => {
    const { router, run } = await memberSite(options);
    router.add(SECRETS, {
      name: 'ani',
      password: 'a',
      profile: 'Home',
      comment: 'Café Ani | EXP: 2027-02-01',
    });
    router.add(SECRETS, { name: 'office', service: 'l2tp' });
    router.add(SECRETS, { name: 'laptop', 'last-caller-id': '198.51.100.7' });
    router.add(USERS, {
      name: 'room4',
      profile: 'Home',
      comment: 'jan/02/2027 10:00:00 vc:b1',
      'limit-uptime': '1s',
    });
    router.add(USERS, { name: 'card', comment: 'vc:b1' });
    router.journal.clear();
    const candidates = [...(await readCandidates(run, 'pppoe')), ...(await readCandidates(run, 'hotspot'))];
    expect([candidates.map(({ login }) => login.name), router.journal.writes]).toEqual([
      ['ani', 'room4'],
      [],
    ]);

    const newcomers = candidates.map((each) => adopted(each, readDate('2027-02-01')));
    for (let again = 0; again < 2; again++)
      expect((await enrol(run, newcomers)).outcomes).toMatchObject([{ state: 'done' }, { state: 'done' }]);
    expect((await readMembers(run)).map(({ older }) => older)).toEqual(
      candidates.map(({ login }) => login.comment).reverse(),
    );
    expect([getsOnline(router, 'pppoe', 'ani'), getsOnline(router, 'hotspot', 'room4')]).toEqual([
      true,
      true,
    ]);
    router.clock.advance('1d');
    expect(getsOnline(router, 'hotspot', 'room4')).toBe(true);
  });

  test.each(['hotspot', 'pppoe'])('a %s login that is taken is not overwritten', async (kind) => {
    const { router, run } = await memberSite(options);
    router.add(MENUS[kind], { name: 'budi', password: 'theirs' });
    expect((await enrol(run, [newcomer(kind)])).outcomes).toEqual([{ state: 'taken' }]);
    expect(router.find(MENUS[kind], 'budi').password).toBe('theirs');
  });

  test.each(['hotspot', 'pppoe'])(
    'a %s member can be released with its login working, or deleted',
    async (kind) => {
      const { router, target, run } = await memberSite(
        options,
        newcomer(kind, '2027-01-01'),
        newcomer(kind, '2027-02-01', { login: 'ani' }),
      );
      await keepWatch(run, [kind], { ...DEFAULT_RULES, latePlan: 'Unpaid' });
      router.clock.advance('1m');
      getsOnline(router, kind, 'ani');
      await releaseMember(run, await shownMember(target));
      await deleteMember(run, await shownMember(target, 'ani'));
      router.clock.advance('1m');
      expect([await readMembers(run), await KINDS[kind].readOnline(run), getsOnline(router, kind)]).toEqual([
        [],
        [],
        true,
      ]);
    },
  );

  test('on a voucher plan, no script, repair, clean-up or list action stamps, sells or deletes a member', async () => {
    const { router, target, addCards } = await siteToBackUp(options);
    addCards('k7m3p2');
    const [card] = await KINDS.hotspot.logins.list(target.run, { name: 'k7m3p2' });
    await enrol(target.run, [adopted({ kind: 'hotspot', login: card }, readDate('2027-01-09'))]);
    router.customers.login('k7m3p2');
    router.clock.advance('1d1h');
    expect(planRepair(await checkExpiry(target, Date.parse(router.clock.now())))).toBeUndefined();
    router.clock.advance('60d');
    const before = router.find(USERS, 'k7m3p2');
    await removeFinishedVouchers(target, [card]);
    await removeUsers(target.run, [card]);
    await setUsers(target.run, [card], { profile: 'default' });
    expect([router.find(USERS, 'k7m3p2'), salesOf(router)]).toEqual([before, []]);
    expect(before.comment).toMatch(/^member:2027-01-09 late\(\); \{.*\} vc:b1$/);
  });

  test('a replacement router gets both kinds, their plans, the rules, and the payments since the backup', async () => {
    const site = await siteToBackUp(options);
    const { router, target } = site;
    addMemberPlans(router);
    router.add(PPP_PROFILES, {
      name: 'Fast',
      'local-address': '10.20.0.1',
      'remote-address': 'homes',
      'rate-limit': '5M/20M',
    });
    router.add(SECRETS, { name: 'office', password: 'vpn-secret', service: 'l2tp' });
    await enrol(target.run, [
      newcomer('pppoe', '2027-01-31', { plan: 'Fast' }),
      newcomer('hotspot', '2027-01-31', { login: 'ani' }),
    ]);
    await keepWatch(target.run, [], { ...DEFAULT_RULES, graceDays: 4 });
    const source = await site.backUp();
    expect(JSON.stringify(source.snapshot)).not.toContain('vpn-secret');
    await pay(target, await shownMember(target));

    site.wipe();
    expect(Object.fromEntries((await survey(target, source)).leftOut)).toEqual({ 'no-pppoe': 1 });
    addPppoe(router);
    expect(await putBack(target, source)).toMatchObject({ added: 2, missing: 0, error: undefined });
    expect(router.homes.switchOn({ name: 'budi', password: 'pw' })).toMatchObject({ profile: 'Fast' });
    expect([dueOnRouter(router, 'pppoe'), dueOnRouter(router, 'hotspot', 'ani')]).toEqual([
      '2027-02-28',
      '2027-01-31',
    ]);
    expect(await readWatches(target.run)).toMatchObject({
      rules: { graceDays: 4 },
      states: { hotspot: 'kept', pppoe: 'kept' },
    });
  });
});
