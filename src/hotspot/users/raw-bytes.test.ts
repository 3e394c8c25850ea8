import { PROFILES, SCRIPTS, USERS } from '@simulator/core/paths';
import { backupOf, phoneWith, putRouter, savedRouter } from '@test/support/backups';
import { commentOf, connectedSite } from '@test/support/plans';
import { users } from '@/routeros/menus/users';
import { putBack } from '../backup/put-back';
import { takeSnapshot } from '../backup/take-snapshot';
import { previewImport } from '../import/preview';
import { readUserFile } from '../import/read-user-file';
import { surveyRouter } from '../import/survey';
import { addUsers } from './add-users';
import { readChosenUsers, usersCsv } from './users-csv';

/** Two words in Windows-1251 that an ordinary read cannot tell apart, as the simulator holds them. */
const [HOUSE, CAT] = ['\udce4\udcee\udcec', '\udcea\udcee\udcf2'];
const VOUCHER = { name: 'k7m3p2', password: 'x', comment: `vc:b1 ${HOUSE} "$[x]" café 💡` };
const JOSE = { name: 'jose', password: 'x', comment: 'Jos\udce9' };
const NAMED = { name: HOUSE, password: `p${CAT}` };
const ALL = [VOUCHER, NAMED, { ...JOSE, name: CAT }, { name: 'дом', password: 'é', comment: '😀' }];

const textsOn = ({ router }) =>
  router
    .rows(USERS, { profile: 'default' })
    .map(({ name, password, comment }) => ({ name, password, comment }));

async function oldAndFresh(options, held) {
  const [old, fresh] = [await connectedSite(options), await connectedSite(options)];
  for (const user of held) old.router.add(USERS, user);
  return [old, fresh];
}

async function sourceOf(old, change = (user) => user) {
  const storage = await phoneWith([putRouter(savedRouter())]);
  const snapshot = await takeSnapshot({ ...old.target, storage });
  const backup = await backupOf(storage, { r: { ...snapshot, users: snapshot.users.map(change) } });
  return { backup, routerId: 'r', snapshot: backup.snapshots.get('r') };
}

const exportOf = async ({ target }) => usersCsv(await readChosenUsers(target, await users.list(target.run)));

async function importTo({ target }, csv) {
  const file = await readUserFile(Buffer.from(csv));
  const survey = await surveyRouter(target, file);
  const wanted = (await previewImport(file, survey, new Map())).ready.map(({ user }) => user);
  return (await addUsers(target.run, wanted)).outcomes.map(({ state }) => state);
}

describe.each(['6.49', '7.24'])('on %s, text in an old code page keeps its bytes', (version) => {
  test('on a replacement router, though the first try is cut off', async () => {
    const [old, fresh] = await oldAndFresh({ version }, ALL);
    const source = await sourceOf(old);
    fresh.simulator.faults.add({ kind: 'lost-reply', match: { verb: 'run' } });
    await putBack(fresh.target, source);
    expect(await putBack(fresh.target, source)).toMatchObject({ missing: 0, error: undefined });
    expect([textsOn(fresh), fresh.router.rows(SCRIPTS)]).toEqual([ALL, []]);
  });

  test('in the names of plans, which keep their own users', async () => {
    const [old, fresh] = await oldAndFresh({ version }, []);
    for (const [name, limit] of [
      [HOUSE, '1M/1M'],
      [CAT, '2M/2M'],
    ]) {
      old.router.add(PROFILES, { name, 'rate-limit': limit });
      old.router.add(USERS, { name: limit, password: 'x', profile: name });
    }
    const source = await sourceOf(old);
    fresh.simulator.faults.add({ kind: 'refused', message: 'failure: busy', match: { verb: 'run' } });
    await putBack(fresh.target, source);
    await putBack(fresh.target, source);
    const plansOn = ({ router }) =>
      router
        .rows(PROFILES)
        .map((row) => [
          row.name,
          row['rate-limit'],
          router.rows(USERS, { profile: row.name }).map(({ name }) => name),
        ]);
    expect(plansOn(fresh)).toEqual(plansOn(old));

    for (const name of ['1M/1M', '2M/2M']) fresh.router.remove(USERS, name);
    await importTo(fresh, await exportOf(old));
    expect(plansOn(fresh)).toEqual(plansOn(old));
  });

  test('through an export and an import, which adds nobody twice', async () => {
    const [old, fresh] = await oldAndFresh({ version }, ALL);
    const csv = await exportOf(old);
    expect([await importTo(fresh, csv), await importTo(fresh, csv)]).toEqual([Array(4).fill('added'), []]);
    expect(textsOn(fresh)).toEqual(ALL);
  });
});

test('a comment that was retyped in the exported file is imported as typed', async () => {
  const [old, fresh] = await oldAndFresh({}, [JOSE]);
  await importTo(fresh, (await exportOf(old)).replace('Jos\ufffd', 'José'));
  expect(commentOf(fresh.router, 'jose')).toBe('José');
});

test('a voucher with such a comment that was sold since stays out of a restore and an import', async () => {
  const [old, fresh] = await oldAndFresh({}, [VOUCHER]);
  const name = `jan/01/2027-|-09:00:00-|-k7m3p2-|-5000-|--|--|-1d-|-Day-|-${VOUCHER.comment}`;
  fresh.router.add(SCRIPTS, { name, comment: 'mikhmon' });
  const storage = await phoneWith([putRouter(savedRouter())]);
  await putBack({ ...fresh.target, storage }, await sourceOf(old));
  await importTo(fresh, await exportOf(old));
  expect(textsOn(fresh)).toEqual([]);
});

test.each([
  ['the backup lacks the bytes', {}, (user) => ({ ...user, rawBytes: undefined })],
  ['the server runs no scripts', { bare: true }, undefined],
])('where %s, a comment gets a mark, and nobody gets another name', async (_, options, change) => {
  const [old, fresh] = await oldAndFresh(options, [JOSE, NAMED]);
  await putBack(fresh.target, await sourceOf(old, change));
  expect(textsOn(fresh)).toEqual([{ ...JOSE, comment: 'Jos?' }]);
});
