import { PROFILES, SCHEDULER, SCRIPTS, USERS } from '@simulator/core/paths';
import { addVoucher, commentOf, connectedSite, phoneTimeOf, salesOf } from '@test/support/plans';
import { createBatches } from '../batches/create-batches';
import { NO_TERMS, writePlanHeader } from '../plan';
import { onLoginScript } from '../scripts/on-login';
import { seal } from '../scripts/seal';
import { checkExpiry } from './check';
import { repairExpiry } from './repair';
import { planRepair } from './repair-plan';
import { savePlan } from './save-plan';
import { expiryVerdict } from './verdict';

const HOURS = { ...NO_TERMS, price: 2_000_000, timeLimit: 10_800 };
const MAC = '02:00:5E:00:00:01';

describe.each(['6.49', '7.24'])('on %s, a plan with a price and no validity', (version) => {
  async function site() {
    const { router, target } = await connectedSite({ version });
    await savePlan(target, { fields: { name: 'Day' }, terms: HOURS });
    const check = () => checkExpiry(target, phoneTimeOf(router));
    async function findings() {
      const found = await check();
      const [{ counting, doubtful }] = found.pricedPlans;
      return [expiryVerdict(found), counting, found.uncounted.map(({ user }) => user.name), doubtful];
    }
    async function repair() {
      await repairExpiry(target, planRepair(await check()), phoneTimeOf(router));
      expect(planRepair(await check())).toBeUndefined();
    }
    async function newVoucher() {
      const shape = { prefix: 'z', length: 6, characters: 'mixed' };
      const order = {
        ...HOURS,
        profile: 'Day',
        seller: '',
        shape,
        count: 1,
        batchCount: 1,
        password: 'code',
      };
      await createBatches(target, order);
      return router.rows(USERS).at(-1);
    }
    const setScript = (script) => router.set(PROFILES, 'Day', { 'on-login': script });
    return { router, check, findings, repair, newVoucher, setScript };
  }

  test('is confirmed by a real sale, and the check writes nothing', async () => {
    const { router, findings, newVoucher } = await site();
    const { name } = await newVoucher();
    expect(await findings()).toEqual(['unused', 'unconfirmed', [], 0]);
    router.customers.login(name);
    router.journal.clear();
    expect(await findings()).toEqual(['unused', 'confirmed', [], 0]);
    expect(router.journal.writes).toEqual([]);
  });

  test('a login that the hook missed is found, and sold once by the repair', async () => {
    const { router, findings, repair, newVoucher } = await site();
    const { name, comment } = await newVoucher();
    router.set(USERS, name, { uptime: '20m' });
    expect(await findings()).toEqual(['uncounted', 'failing', [name], 0]);
    await repair();
    router.customers.login(name);
    expect(salesOf(router)).toEqual([`jan/07/2027-|-14:05:09-|-${name}-|-2000-|--|--|--|-Day-|-${comment}`]);
    expect(commentOf(router, name)).toBe(`first login counted: ${comment}`);
    expect(await findings()).toEqual(['unused', 'unconfirmed', [], 0]);
  });

  test('a sale that waits for another login is finished, with its device', async () => {
    const { router, findings, repair } = await site();
    addVoucher(router, 'k7m3p2');
    router.clock.set('1970-01-02 00:10:00');
    const { address } = router.customers.login({ name: 'k7m3p2', mac: MAC });
    router.clock.set('2027-01-07 15:00:00');
    expect(await findings()).toEqual(['uncounted', 'failing', ['k7m3p2'], 0]);
    await repair();
    addVoucher(router, 'owner', { comment: 'VIP' });
    router.customers.login('owner');
    expect(router.rows(SCRIPTS).map(({ name }) => name)).toEqual([
      `jan/07/2027-|-15:00:00-|-k7m3p2-|-2000-|-${address}-|-${MAC}-|--|-Day-|-vc:b1`,
    ]);
  });

  test('a voucher that lost its mark gets it back, and is not sold again', async () => {
    const { router, repair, newVoucher } = await site();
    const { name, comment } = await newVoucher();
    router.customers.login(name);
    router.powerCut({ offFor: '1h' });
    router.set(USERS, name, { comment });
    await repair();
    expect([commentOf(router, name), salesOf(router).length]).toEqual([`first login counted: ${comment}`, 1]);
  });

  test('a voucher that may have been used before the plan counted is shown, and never sold', async () => {
    const { router, check, findings } = await site();
    addVoucher(router, 'earlier', { uptime: '20m' });
    addVoucher(router, 'moved', { uptime: '20m', comment: 'vc-renewed-imported vc:b1' });
    expect(await findings()).toEqual(['unused', 'unconfirmed', [], 1]);
    expect(planRepair(await check())).toBeUndefined();
  });

  test.each([
    ['cut down to its header', writePlanHeader(HOURS), 'uncounted', 'edited'],
    ["replaced by Mikhmon's", ':put (",,2000,,,noexp,Disable,")', 'unused', 'off'],
    ['removed', '', 'unused', 'off'],
  ])('a script that was %s is reported, and left alone', async (_, script, verdict, counting) => {
    const { router, check, findings, setScript } = await site();
    addVoucher(router, 'k7m3p2');
    router.customers.login('k7m3p2');
    setScript(script);
    expect(await findings()).toEqual([verdict, counting, [], 0]);
    expect(planRepair(await check())).toBeUndefined();
  });

  test('an older script of ours is replaced, with no monitor', async () => {
    const { router, repair, setScript } = await site();
    setScript(seal(writePlanHeader(HOURS), 0));
    await repair();
    expect(router.find(PROFILES, 'Day')['on-login']).toBe(onLoginScript(HOURS));
    expect(router.rows(SCHEDULER)).toEqual([]);
  });
});
