import { PROFILES, SCHEDULER, USERS } from '@simulator/core/paths';
import { targetOn } from '@test/support/evidence';
import {
  addVoucher,
  commentOf,
  DAY_PLAN,
  ownRows,
  phoneTimeOf,
  salesOf,
  scriptErrors,
} from '@test/support/plans';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { profiles } from '@/routeros/menus/profiles';
import { userDetails, users } from '@/routeros/menus/users';
import { DAY, HOUR } from '@/routeros/values/duration';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { putPlans } from '../backup/put-plans';
import { takeSnapshot } from '../backup/take-snapshot';
import { renew } from '../check/renew';
import { finishCounterSale, sellVoucher } from '../counter/sell';
import { readChosenCards } from '../printing/chosen-cards';
import { plansOnSale } from '../profiles/plans-on-sale';
import { readSale } from '../sales/sale';
import { scriptOwner } from '../scripts/script-owner';
import { countLosingExpiry } from '../users/expiry-risks';
import { checkExpiry } from './check';
import { planTrouble } from './plan-trouble';
import { repairExpiry } from './repair';
import { planRepair } from './repair-plan';
import { forgetPlan, savePlan } from './save-plan';

const FIRST = { ...DAY_PLAN, price: 50_000 };
const DEARER = { price: 80_000, validity: 3 * HOUR };
const OLD = [50_000, 'jan/08/2027 14:05:09'];
const NEW = [80_000, 'jan/07/2027 17:05:09'];

/** What a first login is booked at, and what it puts before the comment. */
function firstLogin(router, name) {
  router.customers.login(name);
  return [
    salesOf(router)
      .map(readSale)
      .find(({ user }) => user === name)?.price,
    commentOf(router, name).slice(0, 20),
  ];
}

describe.each(TRANSPORTS)('over %s', (transport) => {
  async function emptySite() {
    const { simulator, run } = await connect(transport, { site: 'empty', now: '2027-01-07 14:05:09' });
    return { router: simulator.router, run, target: await targetOn(run) };
  }

  /** `handed` and `stock` are of one batch, which this device made. */
  async function site(terms = FIRST) {
    const { router, run, target } = await emptySite();
    const { id } = await savePlan(target, { fields: { name: 'Day' }, terms });
    for (const name of ['handed', 'stock']) addVoucher(router, name);
    addVoucher(router, 'counter', { comment: 'vc:sold-1' });
    addVoucher(router, 'single', { comment: undefined });
    const codes = [{ name: 'handed', handedOverAt: 1 }, { name: 'stock' }].map((code) => ({
      ...code,
      state: 'confirmed',
    }));
    const made = {
      ...terms,
      id: 'b1',
      routerId: 'r',
      createdAt: 0,
      profile: 'Day',
      countsSales: true,
      seller: '',
    };
    const shape = { prefix: '', length: 6, characters: 'mixed' };
    await target.storage.save([
      put(batches, { routerId: 'r', id: 'b1' }, { ...made, shape, codes, retired: [] }),
    ]);
    const edit = (changes, reachesStock) =>
      savePlan(target, { id, fields: {}, terms: { ...terms, ...changes }, reachesStock });
    const check = () => checkExpiry(target, phoneTimeOf(router));
    return { router, run, target, edit, check, plan: () => profiles.get(run, id) };
  }

  test.each([
    [false, OLD],
    [true, NEW],
  ])(
    'an edit reaches later vouchers, and unsold stock only if chosen (%s)',
    async (reachesStock, ofStock) => {
      const { router, run, target, edit, plan } = await site();
      await edit(DEARER, reachesStock);
      addVoucher(router, 'later', { comment: undefined });
      const cards = await readChosenCards(target, await users.list(run));
      const names = ['handed', 'stock', 'counter', 'single', 'later'];
      const expected = [OLD, ofStock, OLD, OLD, NEW];
      expect(cards.map(({ price }) => price)).toEqual(expected.map(([price]) => price));
      expect(names.map((name) => firstLogin(router, name))).toEqual(expected);
      expect([scriptOwner(await plan()), scriptErrors(router)]).toEqual(['ours', []]);
    },
  );

  test('what one device sold or renewed keeps its terms when another reprices the stock', async () => {
    const { router, run, target, plan } = await site();
    const { saleId } = await sellVoucher(target, plansOnSale(await profiles.list(run))[0]);
    const [{ name: sold }] = target.storage.get(batches, { routerId: 'r', id: saleId }).codes;
    await renew(target, (await userDetails.list(run, { name: 'handed' }))[0], { profile: 'Day' });
    const draft = { id: (await plan()).id, fields: {}, terms: { ...FIRST, ...DEARER }, reachesStock: true };
    await savePlan(await targetOn(run), draft);
    expect([sold, 'handed', 'stock'].map((name) => firstLogin(router, name))).toEqual([OLD, OLD, NEW]);
  });

  test('cards that the router has lost keep their terms for when they are put back', async () => {
    const { router, edit } = await site();
    for (const name of ['handed', 'stock']) router.remove(USERS, name);
    await edit(DEARER);
    addVoucher(router, 'stock');
    expect(firstLogin(router, 'stock')).toEqual(OLD);
  });

  test('a counter sale that is finished after the edit gives what its ticket says', async () => {
    const { router, run, target, edit } = await site();
    router.fillDisk('refuses');
    const [plan] = plansOnSale(await profiles.list(run));
    expect((await sellVoucher(target, plan)).kind).toBe('cut-off');
    router.freeDisk();
    await edit(DEARER);
    const { id, codes } = target.storage.list(batches, 'r').find(({ counterSale }) => counterSale);
    await finishCounterSale(target, id);
    expect(firstLogin(router, codes[0].name)).toEqual(OLD);
  });

  test('a full disk, which would forget the earlier terms, refuses the edit', async () => {
    const { router, edit } = await site();
    router.fillDisk();
    await expect(edit(DEARER)).rejects.toMatchObject({ failure: { kind: 'disk-full' } });
    router.powerCut();
    router.freeDisk();
    expect(firstLogin(router, 'stock')).toEqual(OLD);
  });

  test('a backup makes up a lost stamp from the validity that the voucher kept', async () => {
    const { router, target, edit } = await site();
    await edit(DEARER);
    router.customers.login('stock');
    router.set(USERS, 'stock', { comment: 'vc:b1' });
    const { comment } = (await takeSnapshot(target)).users.find(({ name }) => name === 'stock');
    expect(comment).toBe(`${OLD[1]} vc:b1`);
  });

  test('terms outlast a second edit and a rename, and go with the plan', async () => {
    const { router, target, edit, plan } = await site();
    await edit(DEARER);
    addVoucher(router, 'second', { comment: 'vc:b2' });
    await edit({ price: 1000, validity: 7 * DAY });
    router.set(PROFILES, 'Day', { name: 'Renamed' });
    expect([firstLogin(router, 'stock'), firstLogin(router, 'second')]).toEqual([OLD, NEW]);

    const deleted = await plan();
    router.remove(PROFILES, 'Renamed');
    await forgetPlan(target, deleted);
    router.clock.advance('25h');
    expect([ownRows(router), router.customers.login('stock').ok]).toEqual([[], false]);
  });

  test('the monitor and a repair use them for a login that the hook missed', async () => {
    const { router, target, edit, check } = await site();
    await edit(DEARER);
    router.customers.login('stock');
    for (const record of salesOf(router)) router.remove('/system/script', record);
    router.set(USERS, 'stock', { comment: 'vc:b1' });
    router.clock.advance('1m');
    router.set(USERS, 'handed', { uptime: '5m' });
    await repairExpiry(target, planRepair(await check()), phoneTimeOf(router));
    const later = [50_000, 'jan/08/2027 14:06:09'];
    expect([firstLogin(router, 'stock'), firstLogin(router, 'handed')]).toEqual([later, later]);
  });

  test('with its validity emptied, a plan still ends what was made before, and no device cries foul', async () => {
    const { router, run, target, edit, check, plan } = await site();
    const otherDevice = await targetOn(run);
    router.customers.login('handed');
    await checkExpiry(otherDevice, phoneTimeOf(router));
    await edit({ validity: 0 });
    addVoucher(router, 'later', { comment: 'vc:b2' });
    expect([firstLogin(router, 'stock'), firstLogin(router, 'later')]).toEqual([
      OLD,
      [50_000, 'first login counted:'],
    ]);
    router.clock.advance('25h');
    expect(router.rows('/ip/hotspot/active')).toMatchObject([{ user: 'later' }]);
    for (const device of [target, otherDevice])
      expect(await planTrouble(device, await plan())).toBeUndefined();
    expect(planRepair(await check())).toBeUndefined();
  });

  test('a plan with no validity keeps its prices without a monitor', async () => {
    const { router, edit } = await site({ ...FIRST, validity: 0 });
    await edit({ price: 80_000 });
    expect([firstLogin(router, 'stock')[0], router.rows(SCHEDULER)]).toEqual([50_000, []]);
  });

  test('a running voucher on a plain profile ends at its stamp, and is not said never to', async () => {
    const { router, run } = await site();
    router.customers.login('stock');
    const all = await profiles.list(run);
    const moved = await users.list(run, { name: ['stock', 'handed'] });
    expect(moved.map((user) => countLosingExpiry([user], all[0], all))).toEqual([1, 0]);
    router.set(USERS, 'stock', { profile: 'default' });
    router.clock.advance('25h');
    expect(router.customers.login('stock').ok).toBe(false);
  });

  test('an edit made in Mikhmon is reported', async () => {
    const { router, check } = await site();
    router.set(PROFILES, 'Day', { 'on-login': ':put (",ntfc,80,3h,0,,Disable,")' });
    expect((await check()).repriced.map(({ name }) => name)).toEqual(['handed', 'stock']);
  });

  test('a backup carries them to another router', async () => {
    const { target, edit } = await site();
    await edit(DEARER);
    const [plan] = (await takeSnapshot(target)).plans.filter(({ name }) => name === 'Day');
    const other = await emptySite();
    await putPlans(other.target, [{ plan }]);
    addVoucher(other.router, 'stock');
    expect(firstLogin(other.router, 'stock')).toEqual(OLD);
  });
});
