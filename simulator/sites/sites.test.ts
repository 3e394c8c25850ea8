import { createRouter } from '../core';
import { ACTIVE, LOG, SCRIPTS, USERS } from '../core/paths';
import { isoDate, toWall } from '../core/time';
import { seedMikhmonSite } from './mikhmon';

const now = '2027-01-31 18:00:00';
const records = (router) => router.rows(SCRIPTS, { comment: 'mikhmon' }).map(({ name }) => name.split('-|-'));

afterEach(() => jest.useRealTimers());

test('the same seed gives the same site, and another seed other codes', () => {
  const users = (seed) => createRouter({ site: 'demo', now, seed }).rows(USERS);
  expect(users(1)).toEqual(users(1));
  expect(users(1)).not.toEqual(users(2));
});

test('CPU load and traffic differ on each read', () => {
  const router = createRouter();
  const load = () => router.rows('/system/resource')[0]['cpu-load'];
  const traffic = () =>
    router.execute({ menu: '/interface', verb: 'monitor-traffic', args: { interface: 'ether1' } }).rows;
  for (let read = 0; read < 50; read++) expect(load()).not.toBe(load());
  expect(traffic()).not.toEqual(traffic());
});

test.each(['6.49', '7.24'])("on %s the demo's own scripts stamp, record and expire a voucher", (version) => {
  const router = createRouter({ site: 'demo', now, version });
  const { name } = router.rows(USERS, { profile: '1-Day', uptime: '0s' })[0];
  router.customers.login(name);
  expect(toWall(router.find(USERS, name).comment)).toBe(toWall('2027-02-01 18:00:00'));
  expect(records(router).filter((fields) => fields[2] === name)).toHaveLength(1);
  router.clock.advance('23h');
  expect(router.find(USERS, name)['limit-uptime']).toBeUndefined();
  router.clock.advance('65m');
  expect(router.find(USERS, name)['limit-uptime']).toBe('1s');
  expect(router.rows(LOG, { topics: 'script,error' })).toEqual([]);
});

test("the demo's customers come and go in real time, and never take a voucher made later", () => {
  jest.useFakeTimers();
  const router = createRouter({ site: 'demo', now, realTime: true });
  expect(records(router).at(-1)[0]).toBe('2027-01-31');
  router.add(USERS, { name: 'mine', comment: 'vc:mine' });
  for (let poll = 0; poll < 200; poll++) {
    jest.advanceTimersByTime(3000);
    router.catchUp();
  }
  expect(router.clock.now()).toBe('2027-01-31 18:10:00');
  expect(router.journal.customerLogins.length).toBeGreaterThan(3);
  expect(router.journal.customerLogins.map(({ name }) => name)).not.toContain('mine');
  expect(router.rows(LOG).some(({ message }) => message.includes('logged out'))).toBe(true);
});

describe('the Mikhmon site', () => {
  const size = { users: 1000, sessions: 20, records: 803, logLines: 50 };
  const seeded = (options) => {
    const router = createRouter({ site: 'empty', now, ...options });
    return { router, truth: seedMikhmonSite(router, size) };
  };

  test('holds what it says it holds', () => {
    const { router, truth } = seeded();
    const readable = records(router).filter(([date]) => /\d{4}/.test(date));
    const january = readable.filter(([date]) => isoDate(toWall(date)).startsWith('2027-01'));
    const total = (sales) => sales.reduce((sum, fields) => sum + Number(fields[3]), 0);
    expect(truth.sales).toMatchObject({ count: 800, unreadable: 3, total: total(readable) });
    expect(truth.sales.byMonth['2027-01']).toEqual({ count: january.length, total: total(january) });
    expect(
      router.rows(USERS, { uptime: '0s' }).filter(({ comment }) => comment.startsWith('vc-')),
    ).toHaveLength(truth.users.unused);
    expect(router.rows(USERS, { 'limit-uptime': '1s' })).toHaveLength(truth.users.expired);
    expect([USERS, ACTIVE, LOG].map((menu) => router.rows(menu).length)).toEqual([1001, 20, 50]);
  });

  test('its stock monitors cut off overdue vouchers on 7.9, and silently none on 7.10', () => {
    const cutOff = (version) => {
      const { router, truth } = seeded({ version });
      router.clock.advance('3m');
      expect(router.rows(LOG, { topics: 'script,error' })).toEqual([]);
      return router.journal.writes.filter(({ menu }) => menu === USERS).length / truth.users.overdue;
    };
    expect([cutOff('7.9'), cutOff('7.10')]).toEqual([1, 0]);
  });
});
