import { connect, TRANSPORTS } from '@test/support/simulators';
import { paste } from '@test/support/terminal';
import { createClient } from '../client';
import { readAccess } from '../menus/access';
import { remediesFor } from './remedies';

const APP = 'hotspot-monitor';
const NEW_PASSWORD = '0123456789abcdef0123';
const HTTPS = { protocol: 'rest', tls: true };

const commandsFor = (problem, advice) =>
  remediesFor(problem, { newPassword: NEW_PASSWORD, ...advice }).flatMap(({ commands }) => commands);

function followGuide(router) {
  router.add('/user/group', { name: APP, policy: 'read' });
  router.add('/user', { name: APP, group: APP, password: 'chosen' });
}

async function accessWith({ host, ports }, protocol, password) {
  const endpoint = { host, port: ports[protocol === 'api' ? 'api' : 'http'], protocol, tls: false };
  const { run, close } = createClient(endpoint, { username: APP, password });
  await run({ menu: '/system/resource', verb: 'print' });
  return readAccess(run, APP).finally(close);
}

describe.each([...TRANSPORTS.map((protocol) => [protocol, '7.24']), ['api', '6.49']])(
  '%s on %s',
  (protocol, version) => {
    test.each([
      ['no account', () => undefined, 'missing-policy', 'admin', NEW_PASSWORD],
      ['the account, whose password is lost', followGuide, 'wrong-password', APP, NEW_PASSWORD],
      ['the account, without its rights', followGuide, 'missing-policy', APP, 'chosen'],
    ])('the commands work twice over with %s', async (_, arrange, cause, loggedInAs, password) => {
      const { simulator, router } = await connect(protocol, { version });
      arrange(router);
      const commands = commandsFor({ cause }, { service: { protocol, tls: false }, loggedInAs });
      paste(router, [...commands, ...commands]);
      expect(await accessWith(simulator, protocol, password)).toEqual({
        canWrite: true,
        canReadPasswords: true,
      });
    });
  },
);

test.each(['port-closed', 'no-certificate'])(
  '%s: api-ssl is offered until the router has shown REST',
  (cause) => {
    const offersApi = (hasRest) =>
      /"\^6"\) do={\/ip service set api-ssl/.test(commandsFor({ cause, hasRest }, { service: HTTPS }).join());
    expect([offersApi(undefined), offersApi(true)]).toEqual([true, false]);
  },
);
