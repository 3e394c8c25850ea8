import { USERS } from '@simulator/core/paths';
import { leftOutOn, phoneFollows, siteToBackUp } from '@test/support/backup-sites';
import { backupOf, phoneWith, putBatch } from '@test/support/backups';
import { addVoucher, commentOf } from '@test/support/plans';
import { batchOf } from '@test/support/sample-records';
import { sessions } from '@/routeros/menus/sessions';
import { users } from '@/routeros/menus/users';
import { copySales } from '../sales/sync';
import { removeUsers, setUsers } from '../users/change-users';
import { setKeepingNote } from '../users/foreign-bytes';
import { noteOnline } from '../voucher/sightings';
import { logChange, loggedChanges, MOST_PAGES, NAMES_PER_PAGE } from './change-log';
import { putBack } from './put-back';
import { restoreBackup } from './restore';
import { survey } from './survey';

const YEAR = 365 * 86_400_000;
const MEMBER = { profile: 'default', comment: 'room 5' };
const listed = ({ run }, ...name) => users.list(run, { name });

afterEach(() => jest.restoreAllMocks());

describe.each(['7.24', '6.49'])('on RouterOS %s, after a backup', (version) => {
  test('what this device disabled, enabled, deleted, edited or added stays so', async () => {
    const { router, target, backUp, addCards, wipe, names } = await siteToBackUp({ version });
    const { run } = target;
    const cards = ['a', 'b', 'c', 'd', 'e'];
    addCards(...cards);
    for (const name of ['gone', 'edited', 'again', 'accents']) addVoucher(router, name, MEMBER);
    addVoucher(router, 'off', { ...MEMBER, disabled: 'yes' });
    addVoucher(router, 'reset', { ...MEMBER, 'limit-uptime': '3h', uptime: '3h' });
    router.set(USERS, 'accents', { comment: 'for José' });
    const source = await backUp();

    const idOf = async (name) => (await listed(target, name))[0].id;
    await setUsers(run, await listed(target, ...cards), { disabled: true });
    await setUsers(run, await listed(target, 'off'), { disabled: false });
    await removeUsers(run, await listed(target, 'gone', 'again'));
    await users.remove(run, await users.add(run, { name: 'throwaway' }));
    await users.add(run, { name: 'again', password: 'second' });
    await users.set(run, await idOf('edited'), {
      name: 'renamed',
      password: 'new',
      'limit-bytes-out': '5000',
    });
    await run({ menu: users.path, verb: 'reset-counters', ids: [await idOf('reset')] });
    await setKeepingNote(run, (await listed(target, 'accents'))[0], { comment: 'by José', timeLimit: 60 });
    wipe();

    expect(await leftOutOn(target, source)).toEqual({ spent: 1 });
    await putBack(target, source);
    expect(names()).toEqual([...cards, 'accents', 'again', 'off', 'renamed', 'reset'].sort());
    expect(router.rows(USERS, { disabled: 'true' }).map(({ name }) => name)).toEqual(cards);
    expect(router.find(USERS, 'renamed')).toMatchObject({
      password: 'new',
      'limit-bytes-out': '5000',
      ...MEMBER,
    });
    expect(router.find(USERS, 'again').password).toBe('second');
    expect(router.find(USERS, 'reset')['limit-uptime']).toBe('3h');
    expect(router.find(USERS, 'accents')).toMatchObject({ comment: 'by José', 'limit-uptime': '1m' });
  });

  test('a change whose reply was lost counts, and one that was refused does not', async () => {
    const { simulator, target, backUp, addCards, wipe, names } = await siteToBackUp({ version });
    addCards('lost', 'refused');
    const source = await backUp();
    simulator.faults.add({ kind: 'lost-reply', match: { verb: 'remove' } });
    await removeUsers(target.run, await listed(target, 'lost'));
    simulator.faults.add({
      kind: 'refused',
      message: 'failure: no',
      match: { verb: 'remove' },
      times: Infinity,
    });
    await removeUsers(target.run, await listed(target, 'refused'));
    simulator.faults.clear();
    wipe();
    await putBack(target, source);
    expect(names()).toEqual(['refused']);
  });

  test('codes that were first used since stay out, and those that may have time left are named', async () => {
    const { router, target, backUp, addCards, wipe, names } = await siteToBackUp({ version });
    phoneFollows(router);
    addCards('over', 'running', 'fresh');
    addVoucher(router, 'uncounted', { profile: 'default' });
    const source = await backUp();
    router.customers.login('over');
    router.clock.advance('25h');
    router.customers.login('running');
    router.customers.login('uncounted');
    await noteOnline(target.storage, 'r', await sessions.list(target.run));
    await copySales(target);
    wipe();

    expect((await survey(target, source)).partUsed).toEqual(['running', 'uncounted']);
    await putBack(target, source);
    expect(names()).toEqual(['fresh']);
  });
});

test.each([
  ['ahead at the backup', YEAR, 0],
  ['ahead before the backup', 0, 0, YEAR],
  ['behind after the backup', 0, -YEAR],
])("the order holds though the phone's clock is %s", async (_, atBackup, after, before = 0) => {
  const { router, target, backUp, addCards, wipe, names } = await siteToBackUp();
  addCards('earlier', 'later');
  phoneFollows(router, before);
  await setUsers(target.run, await listed(target, 'earlier'), { disabled: true });
  router.set(USERS, 'earlier', { disabled: 'no' });
  phoneFollows(router, atBackup);
  const source = await backUp();
  phoneFollows(router, after);
  await removeUsers(target.run, await listed(target, 'later'));
  await target.storage.save([putBatch(batchOf(['printed'], { id: 'b2', createdAt: Date.now() }))]);
  wipe();

  await putBack(target, source);
  expect(names()).toEqual(['earlier', 'printed']);
  expect([router.find(USERS, 'earlier').disabled, commentOf(router, 'printed')]).toEqual(['false', 'vc:b2']);
});

test('the log is bounded, keeps the newest changes, and moves to a new phone', async () => {
  const { target } = await siteToBackUp();
  const names = Array.from({ length: NAMES_PER_PAGE }, (_, index) => `u${index}`);
  for (let page = 0; page < MOST_PAGES + 5; page++)
    await logChange(target.storage, 'r', { verb: 'set', names, values: { comment: String(page) } });

  const phone = await phoneWith();
  await restoreBackup(phone, await backupOf(target.storage));
  const kept = (await loggedChanges(phone, 'r')).sort((a, b) => a.at - b.at);
  expect([kept.length, kept[0].values.comment]).toEqual([MOST_PAGES, '5']);
});
