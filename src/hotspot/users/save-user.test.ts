import { USERS } from '@simulator/core/paths';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { createUser, editUser } from './save-user';

describe.each(TRANSPORTS)('over %s', (protocol) => {
  async function setUp() {
    const site = await connect(protocol);
    const opened = { id: site.router.find(USERS, 'B305518')['.id'], name: 'B305518' };
    return { ...site, opened, row: () => site.router.find(USERS, opened.id) };
  }

  test.each([
    [{ name: 'staff' }, 'name-taken'],
    [{ name: '1h' }, 'name-reserved'],
    [{ name: 'nightly' }, 'name-reserved'],
    [{ name: 'new', profile: '1' }, 'profile-missing'],
  ])('%j is refused for a new user and for an edit', async (fields, problem) => {
    const { run, router, opened } = await setUp();
    router.add('/system/scheduler', { name: 'nightly' });
    expect(await createUser(run, fields)).toEqual({ problem });
    expect(await editUser(run, opened, fields)).toEqual({ problem });
    expect(router.journal.writes).toEqual([]);
  });

  test('a new user whose reply is lost is found, not made twice', async () => {
    const { run, router, simulator } = await setUp();
    simulator.faults.add({ kind: 'lost-reply', match: { verb: 'add' } });
    const { user } = await createUser(run, { name: 't100', profile: '1h', timeLimit: 10_800 });
    expect(router.rows(USERS, { name: 't100' })).toMatchObject([{ '.id': user.id, 'limit-uptime': '3h' }]);
  });

  test('an edit sends only what changed, so a comment in another code page is never rewritten', async () => {
    const { run, router, opened, row } = await setUp();
    await editUser(run, opened, { timeLimit: 0 });
    const sent = router.journal.requests.find(({ verb }) => verb === 'set');
    expect(sent.args).toEqual({ '.id': opened.id, 'limit-uptime': '0' });
    expect(row()['limit-uptime']).toBeUndefined();
  });

  test.each([
    ['jan/07/2027 14:05:09 vc:b1', 'paid', 'jan/07/2027 14:05:09 paid'],
    ['2027-01-07 14:05:09 X old', 'paid', '2027-01-07 14:05:09 X paid'],
    ['jan/07/2027 14:05:09 N', '', 'jan/07/2027 14:05:09 N'],
  ])('the stamp in %j outlives a new note', async (comment, note, expected) => {
    const { run, router, opened, row } = await setUp();
    router.set(USERS, opened.id, { comment });
    await editUser(run, opened, { note });
    expect(row().comment).toBe(expected);
  });

  test('a voucher that was ended while its form was open takes no new time limit', async () => {
    const { run, router, opened } = await setUp();
    router.set(USERS, opened.id, { 'limit-uptime': '1s' });
    expect(await editUser(run, opened, { timeLimit: 18_000 })).toEqual({ problem: 'ended' });
    expect(router.journal.writes).toEqual([]);
  });

  test('an id that has changed hands is not edited', async () => {
    const { run, router, opened } = await setUp();
    router.set(USERS, opened.id, { name: 'stranger' });
    await expect(editUser(run, opened, { password: 'x' })).rejects.toMatchObject({
      failure: { kind: 'not-found' },
    });
    expect(router.journal.writes).toEqual([]);
  });
});
