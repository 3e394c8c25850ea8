import { OTHER_QUIRKS } from '@simulator/core';
import { USERS } from '@simulator/core/paths';
import { evidenceOn } from '@test/support/evidence';
import { batchOf } from '@test/support/sample-records';
import { connect } from '@test/support/simulators';
import { users } from '@/routeros/menus/users';
import { voucherStatus } from '../voucher/status';
import { readAllUsers } from './read-users';
import { createLister, filterUsers, NO_FILTER } from './user-list';

async function setUp(protocol = 'rest', options = {}) {
  const site = await connect(protocol, options);
  const add = (name, fields) => site.router.add(USERS, { name, ...fields });
  add('off', { disabled: 'yes', comment: 'Кафе ٤٢' });
  add('no-data', {
    'limit-bytes-total': '1000',
    uptime: '5m',
    'bytes-in': '400',
    'bytes-out': '600',
    disabled: 'yes',
  });
  add('stamped', { comment: 'jan/01/2020 10:00:00' });
  return site;
}

test.each([
  ['rest', {}, 2],
  ['api', {}, 2],
  ['api', { quirks: OTHER_QUIRKS }, 2],
  ['rest', { bare: true }, 1],
])('the lean read over %s with %j gives the statuses of a full one', async (protocol, options, requests) => {
  const { run, router } = await setUp(protocol, options);
  let soFar;
  const lean = await readAllUsers(run, (arrived) => (soFar = arrived()));
  expect(router.journal.requests.filter(({ menu }) => menu === USERS)).toHaveLength(requests);
  expect(soFar.map(({ name }) => name)).toEqual(lean.map(({ name }) => name));

  const evidence = await evidenceOn(run);
  const facts = (user) => ({
    ...user,
    ...voucherStatus(user, evidence),
    uploaded: 0,
    downloaded: 0,
    dataUsed: 0,
  });
  expect(lean.map(facts)).toEqual((await users.list(run)).map(facts));
});

test('a list that is cut off is a failure, not a shorter list', async () => {
  const { run, simulator } = await setUp();
  simulator.faults.add({ kind: 'cut-reply', atByte: 600, match: { menu: USERS }, times: Infinity });
  await expect(readAllUsers(run)).rejects.toMatchObject({ name: 'RouterError' });
});

test.each([
  [{ kind: 'vouchers' }, ['B482913', 'B771204', 'B305518', 'stamped']],
  [{ kind: 'unused' }, ['B305518', 'staff', 'off']],
  [{ kind: 'expired' }, ['B771204', 'no-data', 'stamped']],
  [{ kind: 'unused', profile: '1h' }, ['B305518']],
  [{ batchKey: 'vc:b2' }, ['stamped']],
  [{ search: ' b٤٨2 ' }, ['B482913']],
  [{ search: 'FRONT' }, ['staff']],
  [{ search: 'кафе 42' }, ['off']],
])('the filter %j finds %j', async (filter, names) => {
  const { run } = await setUp();
  const evidence = await evidenceOn(run, [batchOf([{ name: 'stamped' }], { id: 'b2' })]);
  const entries = await createLister()(await readAllUsers(run), evidence, evidence);
  expect(filterUsers(entries, { ...NO_FILTER, ...filter }).map(({ user }) => user.name)).toEqual(names);
});
