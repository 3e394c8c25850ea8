import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRouter, QUIRKS, Trap } from '.';
import { http } from '@test/support/plain-clients';
import { connect as connectClient, simulate } from '@test/support/simulators';
import { until } from '@test/support/until';
import { addPppoe } from '../sites/pppoe';
import {
  ACTIVE,
  COOKIES,
  LOG,
  PROFILES,
  SCHEDULER,
  SCRIPTS,
  SECRETS,
  SERVER_PROFILES,
  SERVERS,
  USERS,
} from './paths';

const ONLINE = 'B482913';
const NO_POLICY_RIGHT = ['read', 'write', 'api', 'rest-api'];

function outcome(router, menu, verb, args, account) {
  try {
    router.execute({ menu, verb, args }, account);
    return 'done';
  } catch (error) {
    if (error instanceof Trap) return error.message;
    throw error;
  }
}

function printed(router, source, variables) {
  const { output, error } = router.runScript(source, variables);
  return error ? 'error' : output.join();
}

function signed(router) {
  const number = router.add('/certificate', { name: 'own' });
  router.execute({ menu: '/certificate', verb: 'sign', args: { number } });
  return router.find('/certificate', number);
}

const disconnect = (router) =>
  router.execute({ menu: ACTIVE, verb: 'remove', args: { '.id': router.rows(ACTIVE)[0]['.id'] } });
const over = async (router, line, options = {}) => http(await simulate({ router, ...options }), line);

/** Gives a function that asks for the customers' pages. */
async function visitor(router, files = {}) {
  for (const [name, contents] of Object.entries(files)) router.set('/file', `hotspot/${name}`, { contents });
  const simulator = await simulate({ router });
  return async (path) => (await http(simulator, `GET ${path}`, { port: simulator.ports.hotspot })).text;
}

// For each quirk: what is seen under each of its values, how to look, and the router to look at.
const PROBES = {
  profileInUse: [
    ['*1', '1h'],
    (router) => outcome(router, PROFILES, 'remove', { '.id': '1h' }) && router.find(USERS, ONLINE).profile,
  ],
  builtInRows: [
    ['failure: cannot remove default entry', 'done'],
    (router) => outcome(router, USERS, 'remove', { '.id': '*0' }),
  ],
  userTotals: [['0s', '12m30s'], (router) => router.find(USERS, ONLINE).uptime],
  usageAfterPowerCut: [['0s', '12m30s'], (router) => (router.powerCut(), router.find(USERS, ONLINE).uptime)],
  sessionOfRemovedUser: [
    [1, 0],
    (router) => outcome(router, USERS, 'disable', { '.id': ONLINE }) && router.rows(ACTIVE).length,
  ],
  profileChange: [
    ['47m30s', '7m30s'],
    (router) =>
      outcome(router, PROFILES, 'set', { '.id': '1h', 'session-timeout': '20m' }) &&
      router.rows(ACTIVE)[0]['session-time-left'],
  ],
  disconnectEnds: [
    [1, 0],
    (router) => {
      router.set(PROFILES, '1h', { 'shared-users': '2' });
      router.customers.login(ONLINE);
      return disconnect(router) && router.rows(ACTIVE).length;
    },
  ],
  httpCookieAfterDisconnect: [[1, 0], (router) => disconnect(router) && router.rows(COOKIES).length],
  activeIds: [['*A053202', '*1'], (router) => router.rows(ACTIVE)[0]['.id']],
  sameNameOnTwoServers: [
    [true, false],
    (router) =>
      outcome(router, USERS, 'add', { name: 'staff', server: router.rows(SERVERS)[0].name }) === 'done',
  ],
  userNameCase: [[true, false], (router) => outcome(router, USERS, 'add', { name: 'STAFF' }) === 'done'],
  duplicateUserText: [
    [true, false],
    (router) => outcome(router, USERS, 'add', { name: 'staff' }).endsWith('for this server'),
  ],
  zeroLimit: [
    [undefined, '0s'],
    (router) =>
      outcome(router, USERS, 'set', { '.id': ONLINE, 'limit-uptime': '0' }) &&
      router.find(USERS, ONLINE)['limit-uptime'],
  ],
  emptyRateLimit: [
    [undefined, '512k/2M'],
    (router) =>
      outcome(router, PROFILES, 'set', { '.id': '1h', 'rate-limit': '' }) &&
      router.find(PROFILES, '1h')['rate-limit'],
  ],
  malformedRateLimit: [
    ['done', 'invalid value for argument rate-limit'],
    (router) => outcome(router, PROFILES, 'set', { '.id': '1h', 'rate-limit': 'fast' }),
  ],
  removeWithBadId: [
    [4, 5],
    (router) => outcome(router, USERS, 'remove', { '.id': '*2,*FF,*3' }) && router.rows(USERS).length,
  ],
  invalidUtf8: [
    ['\xe4\xee', '\\u00e4\\u00ee'],
    async (router) => {
      router.set(USERS, 'staff', { comment: '\udce4\udcee' });
      return /"comment":"(.*?)"/.exec(
        (await over(router, 'GET /rest/ip/hotspot/user/staff')).bytes.toString('latin1'),
      )[1];
    },
  ],
  passwordMask: [
    ['*****', '***', undefined],
    (router) => router.execute({ menu: USERS, verb: 'print' }, 'admin').rows[1].password,
    { policies: ['read'] },
  ],
  missingRest: [
    [404, 501],
    async (router) => (await over(router, 'GET /rest/log')).status,
    { version: '6.49' },
  ],
  bypassedClient: [
    [200, 302],
    async (router) => (await over(router, 'GET /rest/log', { front: 'bypassed-client' })).status,
  ],
  clockDurations: [
    ['done', 'invalid time value for argument limit-uptime'],
    (router) => outcome(router, USERS, 'add', { name: 'a', 'limit-uptime': '1d 02:03:04' }),
  ],
  logTimes: [['10:00:00', '2027-01-07 10:00:00'], (router) => router.rows(LOG)[0].time, { version: '7.15' }],
  logoutAccountTopic: [
    ['hotspot,info,debug', 'hotspot,account,info,debug'],
    (router) => (router.customers.logout(ONLINE), router.rows(LOG).at(-1).topics),
  ],
  logIdsAfterReboot: [['*0', '*7'], (router) => (router.reboot(), router.rows(LOG)[0]['.id'])],
  secondLoggingRule: [
    [['->: x'], ['x', '->: x']],
    (router) => {
      router.add('/system/logging', { topics: 'wireless', prefix: '->' });
      router.log('wireless,info', 'x');
      return router.rows(LOG, { topics: 'wireless,info' }).map(({ message }) => message);
    },
  ],
  logIdComparison: [
    ['1', '0'],
    (router) => {
      for (let line = 7; line <= 16; line++) router.log('system,info', 'x');
      return router.execute({ menu: LOG, verb: 'print', args: { 'count-only': '' }, query: ['>.id=*F'] }).ret;
    },
  ],
  health: [
    [['voltage', 'temperature'], ['23.8'], []],
    (router) => router.rows('/system/health').map((row) => row.name ?? row.voltage),
  ],
  oldExecute: [
    ['unknown parameter as-string', 'no such command'],
    (router) => outcome(router, '', 'execute', { script: ':put 1', 'as-string': '' }),
    { version: '7.7' },
  ],
  qrWithoutPap: [
    [true, false],
    async (router) => {
      router.set(SERVER_PROFILES, 'hsprof1', { 'login-by': 'cookie,http-chap' });
      const simulator = await simulate({ router });
      const page = await http(simulator, 'GET /login?username=B305518&password=B305518', {
        port: simulator.ports.hotspot,
      });
      expect(router.rows(ACTIVE, { user: 'B305518' })).toEqual([]);
      return page.text.includes('challenge response');
    },
  ],
  oldDeviceMode: [
    ['no such command or directory (device-mode)', 'done'],
    (router) => outcome(router, '/system/device-mode', 'print'),
    { version: '7.9' },
  ],
  blockedServer: [
    ['true false', 'false true'],
    (router) => router.rows(SERVERS).map(({ disabled, invalid }) => `${disabled} ${invalid}`)[0],
    { deviceMode: 'basic' },
  ],
  missingPackage: [
    ['no such command or directory (hotspot)', 'failure: package is not installed'],
    (router) => outcome(router, USERS, 'print'),
    { hotspotPackage: false },
  ],
  oldIpv6: [
    ['no such command or directory (ipv6)', 'done'],
    (router) => outcome(router, '/ipv6/address', 'print'),
    { version: '6.49' },
  ],
  largeOldFile: [
    [undefined, '4095', '5000'],
    (router) =>
      outcome(router, '/file', 'add', { name: 'a.txt', contents: 'x'.repeat(5000) }) &&
      router.find('/file', 'a.txt')?.size,
    { version: '7.12' },
  ],
  fileWithoutFtp: [
    ['not enough permissions (9)', 'done'],
    (router) => outcome(router, '/file', 'add', { name: 'a.txt' }, 'admin'),
    { policies: NO_POLICY_RIGHT },
  ],
  fileOnTakenName: [
    ['old', 'new'],
    (router) => {
      for (const contents of ['old', 'new']) outcome(router, '/file', 'add', { name: 'a.txt', contents });
      return router
        .rows('/file', { name: 'a.txt' })
        .map(({ contents }) => contents)
        .join();
    },
  ],
  unknownVariable: [
    ['$(price)', ''],
    async (router) => (await visitor(router, { 'login.html': '$(price)' }))('/login'),
  ],
  echoedText: [
    ['<b>', '&#60;b&#62;'],
    async (router) => (await visitor(router, { 'login.html': '$(username)' }))('/login?username=%3Cb%3E'),
  ],
  noTotalLimit: [
    ['', '---'],
    async (router) => {
      router.add(USERS, { name: 'free' });
      const get = await visitor(router, { 'status.html': '$(remain-bytes-total)' });
      return (await get('/login?username=free')) && get('/status');
    },
  ],
  disabledUserError: [
    ['invalid username or password', 'user off is disabled'],
    async (router) =>
      router.add(USERS, { name: 'off', disabled: 'yes' }) &&
      (await visitor(router, { 'login.html': '$(error)' }))('/login?username=off'),
  ],
  missingOverrideFile: [
    [false, true],
    async (router) => {
      router.add('/file', { name: 'own', type: 'directory' });
      router.set(SERVER_PROFILES, 'hsprof1', { 'html-directory-override': 'own' });
      return (await (await visitor(router))('/login')).includes('Log in');
    },
  ],
  pagesAfterAdd: [
    [0, 1],
    (router) =>
      outcome(router, SERVER_PROFILES, 'add', { name: 'new', 'html-directory': 'own' }) &&
      router.rows('/file', { name: 'own/login.html' }).length,
  ],
  flashFolder: [
    ['flash/own', 'flash/flash/own'],
    (router) =>
      outcome(router, SERVER_PROFILES, 'set', { '.id': 'hsprof1', 'html-directory': 'flash/own' }) &&
      router.find(SERVER_PROFILES, 'hsprof1')['html-directory'],
    { flash: true },
  ],
  editedPages: [
    ['new', 'old'],
    async (router) => {
      const get = await visitor(router, { 'login.html': 'old' });
      await get('/login');
      router.set('/file', 'hotspot/login.html', { contents: 'new' });
      return get('/login');
    },
  ],
  editingServerProfile: [
    [1, 0],
    (router) =>
      outcome(router, SERVER_PROFILES, 'set', { '.id': 'hsprof1', 'dns-name': 'a.example' }) &&
      router.rows(ACTIVE).length,
  ],
  linkOfDisabledSecret: [
    ['Home', undefined],
    (router) => {
      addPppoe(router);
      router.add(SECRETS, { name: 'budi', profile: 'Home' });
      router.homes.switchOn('budi');
      return outcome(router, SECRETS, 'disable', { '.id': 'budi' }) && router.homes.profileOf('budi');
    },
  ],
  neverLoggedOut: [
    ['1970-01-01 00:00:00', undefined],
    (router) => router.find(SECRETS, router.add(SECRETS, { name: 'budi' }))['last-logged-out'],
  ],
  hookRights: [
    ['*sys', 'jan2027'],
    (router) => {
      router.set(PROFILES, '1h', { 'on-login': '/system script add name="sale" owner="jan2027"' });
      router.customers.login('B305518');
      return router.find(SCRIPTS, 'sale').owner;
    },
  ],
  schedulerWithoutPolicyRight: [
    ['done', 'not enough permissions (9)'],
    (router) => outcome(router, SCHEDULER, 'add', { name: 'a' }, 'admin'),
    { policies: NO_POLICY_RIGHT },
  ],
  schedulerBeforeStartDate: [
    ['0', '3'],
    (router) => {
      router.add(SCHEDULER, { name: 'a', interval: '1m', 'start-date': '2027-02-01' });
      router.clock.advance('3m');
      return router.find(SCHEDULER, 'a')['run-count'];
    },
  ],
  signReply: [[true, false], (router) => 'fingerprint' in signed(router)],
  freshCertificate: [
    ['done', 'input does not match any value of certificate'],
    (router) => outcome(router, '/ip/service', 'set', { '.id': 'api-ssl', certificate: signed(router).name }),
  ],
  restPolicyOnOld: [
    ['input does not match any value of policy', 'done'],
    (router) => outcome(router, '/user/group', 'add', { name: 'app', policy: 'read,rest-api' }),
    { version: '6.49' },
  ],
  outputEndsWithLineBreak: [
    ['1', '1\r\n'],
    (router) =>
      router.execute({ menu: '', verb: 'execute', args: { script: ':put 1', 'as-string': '' } }).ret,
  ],
  typedVariables: [['0123', '123'], (router) => printed(router, ':put [:tostr $user]', { user: '0123' })],
  strictPick: [['bc', 'error'], (router) => printed(router, ':put [:pick "abc" 1 9]')],
  countsCharacters: [['2', '1'], (router) => printed(router, ':put [:len ("\\C3\\A9")]')],
  unsetIsEmptyText: [
    ['nil', 'str'],
    (router) =>
      printed(
        router,
        ':put [:typeof [/ip hotspot user get [/ip hotspot user find where name="staff"] email]]',
      ),
  ],
  cutOffConnection: [
    ['reset', 'silent', 'answered'],
    async (router) => {
      const { faults, host, ports } = await simulate({ router });
      const run = () => router.add(SERVERS, { name: 'here', interface: 'bridge' });
      faults.add({ kind: 'meanwhile', run, match: { verb: 'login' } });
      const socket = connect(ports.api, host);
      socket.write('\x06/login\x00');
      const reply = once(socket, 'data').then(
        () => 'answered',
        () => 'reset',
      );
      await until(() => router.rows(SERVERS).length > 0);
      return Promise.race([reply, sleep(300, 'silent')]).finally(() => socket.destroy());
    },
    { site: 'factory', deviceMode: 'advanced' },
  ],
  abandonedModeUpdate: [
    ['true', 'false'],
    async (router) => {
      const { simulator, run } = await connectClient('api', { router });
      const update = run({ menu: '/system/device-mode', verb: 'update', args: { hotspot: 'yes' } });
      await until(() => router.machine.modeChoices.pending);
      simulator.faults.dropConnections();
      await Promise.all([update.catch(() => undefined), sleep(200)]);
      router.powerCut();
      return router.rows('/system/device-mode')[0].hotspot;
    },
    { deviceMode: 'home' },
  ],
  secondWifiSecurity: [
    [undefined, 'sample-Wifi-4417'],
    (router) => {
      const args = { name: 'second', 'master-interface': 'wifi1', 'configuration.ssid': 'B', disabled: 'no' };
      router.execute({ menu: '/interface/wifi', verb: 'add', args });
      return router.wifiNetworks().at(-1).key;
    },
    { site: 'factory' },
  ],
  oldTimer: [
    ['0', '1'],
    (router) => {
      router.execute({ menu: SCHEDULER, verb: 'add', args: { name: 'timer', interval: '5m' } });
      router.clock.advance('1m');
      return router.find(SCHEDULER, 'timer')['run-count'];
    },
    { version: '6.49' },
  ],
  lenientGet: [
    ['error', ONLINE],
    (router) =>
      printed(router, ':put [/ip hotspot user get [/ip hotspot user find where profile="1h"] name]'),
  ],
  looseWhere: [
    ['0', '1'],
    (router) =>
      router.add(USERS, { name: '123' }) &&
      printed(router, ':put [:len [/ip hotspot user find where name=0123]]'),
  ],
  refusesEscapedQuestionMark: [['?', 'error'], (router) => printed(router, ':put ("\\?")')],
};

test.each(Object.keys(QUIRKS))('%s changes what the router does', async (name) => {
  const [expected, look, options] = PROBES[name];
  const seen = [];
  for (const value of QUIRKS[name])
    seen.push(
      await look(createRouter({ now: '2027-01-07 10:00:00', ...options, quirks: { [name]: value } })),
    );
  expect(seen).toEqual(expected);
});
