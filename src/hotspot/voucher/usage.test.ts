import { USERS } from '@simulator/core/paths';
import { CODE, counter } from '@test/support/complaints';
import { TRANSPORTS } from '@test/support/simulators';
import { usageOf } from './usage';

const CASES = TRANSPORTS.flatMap((protocol) =>
  ['at-logout', 'live'].flatMap((userTotals) =>
    ['limit-bytes-total', 'limit-bytes-out'].map((limit) => [protocol, userTotals, limit]),
  ),
);

test.each(CASES)(
  'over %s, with totals %s, a running session counts once against %s',
  async (protocol, userTotals, limit) => {
    const { router, login, find } = await counter(protocol, { quirks: { userTotals } });
    router.set(USERS, CODE, { [limit]: '10000' });
    login();
    router.customers.use(CODE, { download: 3000, time: '10m' });
    router.customers.logout(CODE);
    login();
    router.customers.use(CODE, { download: 3000, time: '10m' });
    const [{ user, sessions }] = (await find()).readings;
    expect(usageOf(user, sessions)).toMatchObject({ dataUsed: 6000, timeUsed: 1200 });
  },
);
