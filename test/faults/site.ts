import { startSimulator } from '@simulator/listeners';
import { NO_TERMS } from '@/hotspot/plan';
import { monitorScript } from '@/hotspot/scripts/monitor';
import { onLoginScript } from '@/hotspot/scripts/on-login';
import { Model, SCRIPTS } from './model';
import { PROFILES, USERS } from './vouchers';

export const START = '2027-01-31 09:00:00';
export const SCHEDULER = '/system/scheduler';
const PLANS = ['Removed', 'Kept'];
export const VALIDITY = 86_400;
export const TIME_LIMIT = 3 * 3600;
export const DATA_LIMIT = 1_000_000;
/** Each kind of limit alone, all of them, and none. */
export const LIMITS = [
  { timeLimit: TIME_LIMIT },
  { dataLimit: DATA_LIMIT },
  { uploadLimit: DATA_LIMIT },
  { downloadLimit: DATA_LIMIT },
  { timeLimit: TIME_LIMIT, dataLimit: 2 * DATA_LIMIT, uploadLimit: DATA_LIMIT, downloadLimit: DATA_LIMIT },
  {},
].map((limits) => ({ timeLimit: 0, dataLimit: 0, ...limits }));

const terms = { ...NO_TERMS, price: 5_000_000, validity: VALIDITY, timeLimit: TIME_LIMIT };
const HOOKS = [onLoginScript(terms), onLoginScript({ ...terms, onExpiry: 'keep' })];
export const MONITOR = {
  name: 'Hotspot Monitor expiry',
  'on-event': monitorScript(),
  'start-time': 'startup',
  interval: '1m',
};

/** A router with two plans, a few of Mikhmon's vouchers and some old sales. Both sites use the same names. */
export async function openSite({ setup, quirks }, index, phones) {
  const [protocol, version] = setup.split(' ');
  const simulator = await startSimulator({
    site: 'empty',
    version,
    now: START,
    gmtOffset: 0,
    quirks: Object.fromEntries(quirks),
    accounts: [{ name: 'admin', password: `password-of-site-${index}` }],
  });
  const { router, host, ports, login } = simulator;
  const model = new Model(router, phones);

  const oldBatch = `vc-41${index}-12.20.26-`;

  PLANS.forEach((name, plan) => router.add(PROFILES, { name, 'on-login': HOOKS[plan] }));
  router.add(SCHEDULER, { ...MONITOR, policy: 'read,write' });
  for (const [number, month] of ['nov', 'dec', 'dec'].entries()) {
    const [name, profile] = [`old${number}`, PLANS[number % 2]];
    router.add(USERS, { name, password: name, profile, comment: oldBatch, 'limit-uptime': '3h' });
    model.show({ name, password: name, profile });

    const buyer = `gone${index}${number}`;
    const sale = [`${month}/21/2026`, '10:00:00', buyer, 5, '', '', '1d', profile, oldBatch];
    router.add(SCRIPTS, { name: sale.join('-|-'), comment: 'mikhmon' });
    model.expectSale(buyer, oldBatch);
  }

  // The monitor has been running, and knows the clock.
  router.clock.advance(60);

  const endpoint = { host, port: protocol === 'api' ? ports.api : ports.http, protocol, tls: false };
  return { id: `site-${index}`, simulator, router, model, endpoint, login, unfinished: new Set() };
}

export const savedRouterOf = ({ id, endpoint: { host, port, protocol }, login }) => ({
  id,
  name: id,
  host,
  port,
  protocol,
  useHttps: false,
  allowSelfSigned: false,
  username: login.username,
  passwordRef: `password.${id}`,
  lastStatus: 'online',
  createdAt: 1,
});
