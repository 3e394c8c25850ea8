import { phoneNetwork } from '@test/support/phone-network';
import { rawServer } from '@test/support/scripted-servers';
import { simulate } from '@test/support/simulators';
import { diagnose } from './diagnose';
import { remediesFor } from './remedies';

const host = 'router.test';
const SERVICES = {
  http: { host, port: 80, protocol: 'rest', tls: false },
  https: { host, port: 443, protocol: 'rest', tls: true },
  api: { host, port: 8728, protocol: 'api', tls: false },
  apiTls: { host, port: 8729, protocol: 'api', tls: true },
};
const { http, https, api, apiTls } = SERVICES;

let simulator;

/** A router with these services open on their standard ports. */
async function routerWith(open, options = {}) {
  simulator = await simulate({ tls: true, ...options });
  phoneNetwork.hosts.set(
    host,
    Object.fromEntries(open.map((name) => [SERVICES[name].port, simulator.ports[name]])),
  );
}

async function verdictOn(typed) {
  return { ...(await diagnose(typed, simulator.login, { timeoutMs: 1000 })), hasRest: undefined };
}

function loginsSeen() {
  return String(Buffer.concat(simulator.traffic.received)).match(/Authorization|\/login/g)?.length ?? 0;
}

test.each([
  ['a new router', ['http', 'api'], {}, https, 'port-closed', api],
  ['a router with only HTTP', ['http'], {}, https, 'port-closed', http],
  ['a router with everything but HTTPS', ['http', 'api', 'apiTls'], {}, https, 'port-closed', apiTls],
  [
    'a router without a certificate',
    ['https', 'apiTls', 'api'],
    { tls: 'none' },
    https,
    'no-certificate',
    api,
  ],
  ['RouterOS 6 with a certificate', ['https', 'http', 'api'], { version: '6.49' }, https, 'no-rest', api],
  [
    'a login page with a certificate',
    ['https', 'http', 'api'],
    { front: 'login-302' },
    https,
    'login-page',
    undefined,
  ],
  ['HTTPS on the plain port', ['http', 'https'], {}, { ...https, port: 80 }, 'tls-on-plain-port', https],
  ['HTTPS on the API port', ['api'], {}, { ...https, port: 8728 }, 'tls-on-plain-port', api],
  ['HTTPS on the encrypted API port', ['apiTls'], {}, { ...https, port: 8729 }, 'other-service', apiTls],
])(
  '%s: the safest working service is offered, and none gets the login',
  async (_, open, options, typed, cause, alternative) => {
    await routerWith(open, options);
    expect(await verdictOn(typed)).toEqual({ ok: false, cause, alternative });
    expect(loginsSeen()).toBe(0);
    expect(phoneNetwork.dialled.filter((address) => !address.startsWith(`${host}:`))).toEqual([]);
  },
);

test.each([
  ['HTTP before 7.9', ['http', 'https'], { version: '7.8' }, http, 'no-rest', https],
  [
    'RouterOS 6 answering in text',
    ['http', 'api'],
    { version: '6.49', quirks: { missingRest: 'plain-text' } },
    http,
    'no-rest',
    api,
  ],
  ['HTTP on the HTTPS port', ['https'], {}, { ...http, port: 443 }, 'plain-on-tls-port', https],
  [
    'HTTP on a TLS port without a certificate',
    ['https'],
    { tls: 'none' },
    { ...http, port: 443 },
    'plain-on-tls-port',
    undefined,
  ],
  [
    'the plain API on the encrypted port',
    ['apiTls'],
    {},
    { ...api, port: 8729 },
    'plain-on-tls-port',
    apiTls,
  ],
  ['the API on the web port', ['http'], {}, { ...api, port: 80 }, 'other-service', http],
])('%s', async (_, open, options, typed, cause, alternative) => {
  await routerWith(open, options);
  expect(await verdictOn(typed)).toEqual({ ok: false, cause, alternative });
});

test.each([
  ['6.49', 'html-404', 'api-ssl'],
  ['6.49', 'plain-text', 'api-ssl'],
  ['7.24', 'html-404', 'www-ssl'],
])('with port 443 closed, RouterOS %s (%s) is told to enable %s', async (version, missingRest, service) => {
  await routerWith(['http', 'api'], { version, quirks: { missingRest } });
  const remedies = remediesFor(await diagnose(https, simulator.login, { timeoutMs: 1000 }), {
    service: https,
  });
  expect(JSON.stringify(remedies).match(/\w+-ssl/g)).toEqual([service]);
});

test('a wrong password is not tried on other services', async () => {
  await routerWith(['http', 'api']);
  expect(await diagnose(http, { username: 'admin', password: 'wrong' })).toEqual({
    ok: false,
    cause: 'wrong-password',
  });
  expect(phoneNetwork.dialled).toEqual([`${host}:80`]);
});

test('on loopback no other port is tried, unless the caller names it', async () => {
  await routerWith([], { version: '6.49' });
  const typed = { ...http, host: simulator.host, port: simulator.ports.http };
  expect((await diagnose(typed, simulator.login)).alternative).toBeUndefined();
  expect(new Set(phoneNetwork.dialled)).toEqual(new Set([`127.0.0.1:${typed.port}`]));
  const ports = ({ protocol, tls }) => (protocol === 'api' && !tls ? [simulator.ports.api] : []);
  expect((await diagnose(typed, simulator.login, { ports })).alternative).toMatchObject({
    port: simulator.ports.api,
  });
});

test('a minimal server connects', async () => {
  await routerWith(['http'], { bare: true });
  expect(await diagnose(http, simulator.login)).toMatchObject({
    ok: true,
    canWrite: true,
    canReadPasswords: true,
  });
});

test('a test that is called off dials nothing more', async () => {
  await routerWith([]);
  const controller = new AbortController();
  const { endpoint } = await rawServer(() => controller.abort());
  expect(await diagnose(endpoint, simulator.login, { signal: controller.signal })).toMatchObject({
    ok: false,
  });
  expect(phoneNetwork.dialled).toHaveLength(1);
});
