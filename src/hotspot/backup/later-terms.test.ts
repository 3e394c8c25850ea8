import { USERS } from '@simulator/core/paths';
import { phoneFollows, siteToBackUp } from '@test/support/backup-sites';
import { DAY_PLAN, phoneTimeOf, salesOf } from '@test/support/plans';
import { profiles } from '@/routeros/menus/profiles';
import { DAY, HOUR } from '@/routeros/values/duration';
import { createBatches } from '../batches/create-batches';
import { savePlan } from '../expiry/save-plan';
import { readSale } from '../sales/sale';
import { expiryOf } from '../voucher/ending';
import { putBack } from './put-back';

const SHAPE = { prefix: 'v', length: 6, characters: 'mixed' };
const ONE_CARD = {
  count: 1,
  batchCount: 1,
  password: 'code',
  shape: SHAPE,
  timeLimit: 0,
  dataLimit: 0,
  seller: '',
};

const secondsLeft = (router, name) => expiryOf(router.find(USERS, name)) - router.machine.wall;

afterEach(() => jest.restoreAllMocks());

describe.each(['7.24', '6.49'])('a replacement router on RouterOS %s', (version) => {
  test('gives a card what it says, although its plan was edited and renamed after the backup', async () => {
    const { router, target, backUp, wipe, names } = await siteToBackUp({ version });
    const source = await backUp();
    const [{ id }] = await profiles.list(target.run, { name: 'Day' });
    await savePlan(target, {
      id,
      fields: { name: 'Week' },
      terms: { ...DAY_PLAN, price: 9000, validity: 7 * DAY },
    });
    await createBatches(target, { ...ONE_CARD, profile: 'Week' });
    const [card] = names();
    wipe();

    expect(await putBack(target, source)).toMatchObject({ added: 1, missing: 0 });
    router.customers.login(card);
    expect([secondsLeft(router, card), readSale(salesOf(router)[0]).price]).toEqual([7 * DAY, 9000]);
  });

  test('in a zone that is ahead leaves a running voucher its time', async () => {
    const { router, target, backUp, addCards, wipe } = await siteToBackUp({ version, gmtOffset: 0 });
    phoneFollows(router);
    addCards('running');
    router.customers.login('running');
    const source = await backUp();
    router.clock.advance('20h');
    wipe();
    const trueTime = phoneTimeOf(router);
    router.clock.shiftZone(7 * HOUR);
    jest.spyOn(Date, 'now').mockReturnValue(trueTime);

    await putBack(target, source);
    expect(secondsLeft(router, 'running')).toBe(4 * HOUR);
  });
});
