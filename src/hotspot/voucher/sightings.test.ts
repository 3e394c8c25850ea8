import { USERS } from '@simulator/core/paths';
import { phoneWith } from '@test/support/backups';
import { CODE, counter } from '@test/support/complaints';
import { sessions } from '@/routeros/menus/sessions';
import { sightings } from '@/storage/tables/sightings';
import { cautionsOf } from '../check/story';
import { readEvidence } from './evidence';
import { noteOnline } from './sightings';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a plan with a validity', { recordsSales: false }, ['never-stamped', 'counters-lost']],
  ['a plan with only a time limit', { validity: 0 }, ['counters-lost']],
])('on %s, a session that a power cut erased is known from the last reading', async (_, terms, expected) => {
  const { router, run, login, find } = await counter('rest', { terms });
  const storage = await phoneWith();
  async function cautions() {
    const evidence = await readEvidence({ run, storage, routerId: 'r' });
    return cautionsOf((await find()).readings[0], evidence, false);
  }
  router.set(USERS, CODE, { 'limit-uptime': '3h' });
  login();
  router.clock.advance('2h');
  await noteOnline(storage, 'r', await sessions.list(run));
  expect(await cautions()).toEqual([]);

  router.powerCut();
  router.set(USERS, CODE, { comment: 'vc:b1' });
  expect(await cautions()).toEqual(expected);

  router.set(USERS, CODE, { comment: 'vc-renewed-abcde vc:b1' });
  expect(await cautions()).toEqual([]);
});

test('readings are saved once a minute, and only the latest thousand users are kept', async () => {
  const storage = await phoneWith();
  const noteAt = (seconds, names) => {
    jest.spyOn(Date, 'now').mockReturnValue(1e12 + seconds * 1000);
    return noteOnline(
      storage,
      'r',
      names.map((user) => ({ user, uptime: seconds })),
    );
  };
  await noteAt(
    0,
    Array.from({ length: 1000 }, (_, index) => `u${index}`),
  );
  await noteAt(59, ['too-soon']);
  await noteAt(60, ['new', 'u1']);
  const kept = storage.get(sightings, { routerId: 'r' });
  expect(kept).toHaveLength(1000);
  expect(kept.slice(0, 4).map(({ user, online }) => `${user} ${online}`)).toEqual([
    'new 60',
    'u1 60',
    'u0 0',
    'u2 0',
  ]);
});
