import { QueryObserver } from '@tanstack/react-query';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { until } from '@test/support/until';
import { addUsers } from '@/hotspot/users/add-users';
import { removeUsers, setUsers } from '@/hotspot/users/change-users';
import { editUser } from '@/hotspot/users/save-user';
import { RouterError } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import { resource } from '@/routeros/menus/resource';
import { userNames, users } from '@/routeros/menus/users';
import { openRouter } from '../handles/router-handle';
import { Lock } from '../lock/lock';
import { USERS_KEY } from '.';

const named = (prefix, count) => Array.from({ length: count }, (_, n) => ({ name: `${prefix}${n}` }));
const byId = (list) => Object.fromEntries(list.map((user) => [user.id, user]));

/** A router whose table is on show. `link.intercept` stands between the handle and the router. */
async function openTable(protocol, options) {
  const { router, run: direct } = await connect(protocol, { site: 'empty', ...options });
  for (const user of named('old', 5)) router.add(users.path, user);
  const link = { intercept: (_, send) => send() };
  const client = { run: (command, how) => link.intercept(command, () => direct(command, how)), close() {} };
  const { run, queries, userTable } = openRouter(() => client, new Lock('open'));
  const counts = { wholeReads: 0, showings: 0 };
  const queryFn = () => ((counts.wholeReads += 1), userTable.read(run));
  const observer = new QueryObserver(queries, { queryKey: USERS_KEY, queryFn, structuralSharing: false });
  observer.subscribe(({ data }) => data && (counts.showings += 1));
  const shown = () => queries.getQueryData(USERS_KEY);
  await until(shown);
  async function expectInStep(wholeReads = 1) {
    const real = byId(await users.list(direct));
    await until(
      () =>
        shown().length === Object.keys(real).length &&
        shown().every((user) => JSON.stringify(user) === JSON.stringify(real[user.id])),
    );
    expect(byId(shown())).toEqual(real);
    expect(counts.wholeReads).toBe(wholeReads);
  }
  const user = (name) => shown().find((each) => each.name === name);
  return { router, run, direct, link, counts, observer, shown, user, expectInStep };
}

/** The next command with this verb is carried out, and then the link is down. */
function cutAfter(link, verb) {
  const down = () => Promise.reject(new RouterError({ kind: 'timeout' }));
  link.intercept = async (command, send) => {
    const rows = await send();
    if (command.verb !== verb) return rows;
    link.intercept = down;
    return down();
  };
}

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test.each([
    ['scripts', {}],
    ['plain adds', protocol === 'api' ? { version: '6.49.10' } : { bare: true }],
  ])('users made by %s, changed and removed show without another whole read', async (_, options) => {
    const { run, user, shown, counts, expectInStep } = await openTable(protocol, options);
    await addUsers(
      run,
      named('new', 60).map((each) => ({ ...each, timeLimit: 3600, downloadLimit: 5 })),
    );
    await expectInStep();
    expect(shown()[0].name).toBe('new0');
    expect(counts.showings).toBeLessThan(5);
    await setUsers(run, [user('old0'), user('new1')], { disabled: true });
    await editUser(run, user('old1'), { name: 'renamed', note: 'hello', dataLimit: 7 });
    await removeUsers(run, [user('old2'), user('new2')]);
    await expectInStep();
  });

  test('verbs other than set are followed too', async () => {
    const { run, user, expectInStep } = await openTable(protocol, { site: 'small' });
    const ids = (await users.list(run)).filter(({ uptime }) => uptime > 0).map(({ id }) => id);
    expect(ids).not.toEqual([]);
    await run({ menu: users.path, verb: 'disable', ids: [user('old0').id] });
    await run({ menu: users.path, verb: 'reset-counters', ids });
    await expectInStep();
  });

  test("a plan's new name reaches its users", async () => {
    const { run, user, expectInStep } = await openTable(protocol);
    const id = await profiles.add(run, { name: 'Day' });
    await setUsers(run, [user('old0')], { profile: 'Day' });
    await profiles.list(run);
    await profiles.set(run, id, { name: 'Daily' });
    await expectInStep();
  });

  test('a filtered read brings what was done elsewhere, and one that finds nothing new changes nothing', async () => {
    const { run, direct, user, shown, expectInStep } = await openTable(protocol);
    const before = shown();
    await users.list(run, { name: ['old0', 'old1'] });
    await users.remove(direct, user('old0').id);
    await users.set(direct, user('old1').id, { comment: 'from WinBox' });
    await users.add(direct, { name: 'other' });
    expect(shown()).toBe(before);
    await users.list(run, { name: ['old0', 'old1'] });
    await userNames.list(run, { name: 'other' });
    await expectInStep();
  });

  test.each([
    ['add', ({ run }) => addUsers(run, named('new', 1)), 1],
    ['set', ({ run, user }) => editUser(run, user('old0'), { name: 'renamed' }), 1],
    ['remove', ({ run, user }) => removeUsers(run, [user('old0'), user('old1')]), 1],
    ['execute', ({ run }) => addUsers(run, named('new', 10)), 3],
  ])('the lost reply to %s is made up for when the router answers again', async (verb, work, reads) => {
    const table = await openTable(protocol);
    cutAfter(table.link, verb);
    await work(table).catch(() => undefined);
    await new Promise((resolve) => setTimeout(resolve, 20));
    table.link.intercept = (_, send) => send();
    await resource.only(table.run);
    // A screen tries a failed read again by itself.
    if (table.observer.getCurrentResult().isError) await table.observer.refetch();
    await table.expectInStep(reads);
  });

  test('a script that nobody reads back has the table read again', async () => {
    const { run, expectInStep } = await openTable(protocol);
    await run({
      menu: '',
      verb: 'execute',
      args: { script: '/ip hotspot user add name=x', 'as-string': '' },
    });
    await expectInStep(2);
  });

  test('a read that began before a write does not undo it', async () => {
    const { run, link, user, observer, expectInStep } = await openTable(protocol);
    let release;
    const held = new Promise((resolve) => (release = resolve));
    link.intercept = (command, send) =>
      send().then((rows) => (command.menu === users.path && command.narrow ? held.then(() => rows) : rows));
    const reading = observer.refetch();
    await removeUsers(run, [user('old0')]);
    await addUsers(run, named('new', 1));
    release();
    await reading;
    await expectInStep(2);
  });
});
