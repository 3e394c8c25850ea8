import { USERS } from '@simulator/core/paths';
import { addVoucher, connectedSite, DAY_PLAN } from '@test/support/plans';
import { sessions } from '@/routeros/menus/sessions';
import { takeSnapshot } from '../backup/take-snapshot';
import { savePlan } from '../expiry/save-plan';
import { readChosenCards } from '../printing/chosen-cards';
import { noteOnline } from './sightings';

const CODE = 'k7m3p2';

async function site(terms, comment) {
  const { router, target } = await connectedSite();
  await savePlan(target, { fields: { name: 'Day' }, terms: { ...DAY_PLAN, ...terms } });
  const chosen = [CODE, 'stock'].map((name) => ({ name, id: addVoucher(router, name, { comment }) }));
  const used = async () => (await readChosenCards(target, chosen)).map((voucher) => voucher.used);
  const watch = async () => noteOnline(target.storage, 'r', await sessions.list(target.run));
  return { router, target, used, watch };
}

test.each([
  ['its sale', { comment: 'vc:b1' }],
  ['a login that waits for the clock', { comment: 'vc:b1', clock: '1970-01-02 00:10:00' }],
  ["the phone's sighting", { comment: 'vc:b1', recordsSales: false, watched: true }],
  ['a sighting, outside any batch', { comment: '', recordsSales: false, watched: true }],
])(
  'a voucher whose only trace after a power cut is %s is neither printed nor backed up as new',
  async (_, { comment, clock, recordsSales = true, watched }) => {
    const { router, target, used, watch } = await site({ recordsSales }, comment);
    if (clock) router.clock.set(clock);
    router.customers.login(CODE);
    if (watched) await watch();
    router.powerCut(clock && { clock: '1970' });
    router.set(USERS, CODE, { comment, uptime: '0s' });

    expect(await used()).toEqual([true, false]);
    expect((await takeSnapshot(target)).users.map(({ wasUsed }) => wasUsed)).toEqual([true, undefined]);
  },
);

test('a new user with the name of one that was seen online, and sold, is new', async () => {
  const { router, target, watch } = await site({}, '');
  router.customers.login(CODE);
  await watch();
  router.customers.logout(CODE);
  router.remove(USERS, CODE);
  const id = addVoucher(router, CODE, { comment: '' });
  expect(await readChosenCards(target, [{ id, name: CODE }])).toMatchObject([{ used: false }]);
});

test("a chosen user whose id has passed to another is not printed with the other's code", async () => {
  const { router, target } = await site({}, 'vc:b1');
  expect(await readChosenCards(target, [{ id: router.find(USERS, 'stock')['.id'], name: CODE }])).toEqual([]);
});
