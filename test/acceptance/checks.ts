import { PROFILES, USERS } from '@simulator/core/paths';
import { simulate } from '@test/support/simulators';

const SESSIONS = '/ip/hotspot/active';

const [INK, GREY] = ['#1B1035', '#54497A'];

export const SETUPS = {
  rest: ['REST', { via: 'http' }],
  bare: ['REST with only the basic paths', { via: 'http', bare: true }],
  pinned: ['pinned HTTPS', { via: 'https', tls: true }],
  api: ['the binary API of RouterOS 6.49', { via: 'api', version: '6.49' }],
};

/**
 * The twelve things that the app must do, written once. `start()` opens a fresh install and returns a person
 * who works it: through the phone's screens, or in a browser.
 */
export function acceptanceChecks([setupName, { via, ...routerOptions }], start) {
  const newRouter = (options) => simulate({ ...routerOptions, ...options });

  async function fillForm(person, simulator, { name = 'Cafe', password = simulator.login.password } = {}) {
    await person.press('Add');
    await person.setSwitch('Binary API', via === 'api');
    await person.setSwitch('HTTPS', via === 'https');
    if (via === 'https') await person.setSwitch('Accept self-signed certificate', true);
    const { host, ports, login } = simulator;
    await person.fill({
      Name: name,
      Host: host,
      Port: ports[via],
      Username: login.username,
      Password: password,
    });
  }

  async function addRouter(person, simulator, options = {}) {
    await fillForm(person, simulator, options);
    await person.press('Save');
    if (via === 'https') await person.press('Trust');
    await person.seeButton(`More actions for ${options.name ?? 'Cafe'}`);
  }

  async function connect(options) {
    const simulator = await newRouter(options);
    const person = await start();
    await addRouter(person, simulator);
    await person.press(/^Cafe/);
    await person.see(/^RouterOS/);
    return { person, simulator, router: simulator.router };
  }

  describe(`over ${setupName}`, () => {
    test('1. a fresh install shows "No routers yet" and Add', async () => {
      const person = await start();
      await person.see('No routers yet');
      await person.seeButton('Add');
    });

    test('2. a tested router shows its board and version, and its card is online', async () => {
      const simulator = await newRouter();
      const [resource] = simulator.router.rows('/system/resource');
      const person = await start();
      await fillForm(person, simulator);
      await person.press('Test connection');
      if (via === 'https') await person.press('Trust');
      await person.see(containing(resource['board-name']));
      await person.see(containing(resource.version));
      await person.press('Save');
      await person.see('Online');
    });

    test('3. a wrong password is named, with a link to edit the router', async () => {
      const person = await start();
      await addRouter(person, await newRouter(), { password: 'not-it' });
      await person.press(/^Cafe/);
      await person.see('Wrong username or password');
      await person.press('Edit router');
      await person.seeButton('Test connection');
    });

    test('4. CPU and traffic update at least twice, and the chart gains points', async () => {
      const { person } = await connect();
      const loads = new Set();
      const charts = new Set();
      await person.until(async () => {
        loads.add(await person.valueOf('meter', 'CPU'));
        charts.add((await person.nameOf('img', /^Traffic chart/)).replace(/^.*?: /, ''));
        expect(loads.size).toBeGreaterThan(2);
        expect(charts.size).toBeGreaterThan(2);
      });
      expect(await person.nameOf('img', /^Traffic chart/)).toMatch(/of ([3-9]|\d\d) samples/);
    });

    test('5. a single voucher is listed, and is on the router', async () => {
      const { person, router } = await connect();
      await person.openTab('Users');
      await person.press('Add');
      await person.fill({ Name: 't100' });
      await person.choose('Profile', '1h');
      await person.press('Create');
      await person.see('t100');
      expect(router.rows(USERS, { name: 't100' })).toMatchObject([{ profile: '1h', password: 't100' }]);
    });

    test('6. a batch of 10 gives 10 unique codes, "10 ok" and 10 shared lines', async () => {
      const { person, router } = await connect();
      await person.openTab('Users');
      await person.press('Add');
      await person.press('Batch');
      await person.fill({ Count: 10, Prefix: 'A', 'Code length': 6 });
      await person.press('Digits');
      await person.choose('Profile', '1h');
      await person.press('Create');
      await person.see('10 ok');
      const lines = (await person.sharedBy('Share')).split('\n');
      expect(lines).toEqual(Array(10).fill(expect.stringMatching(/^A\d{6}$/)));
      const made = router.rows(USERS).filter(({ name }) => name.startsWith('A'));
      expect(new Set(made.map(({ name }) => name))).toEqual(new Set(lines));
      expect(made).toHaveLength(10);
    });

    test.each([
      ['refuses', 'refused', /failure: profile is in use/],
      ['would allow', 'deleted', /is in use by 3 users/],
    ])(
      '7. a profile in use stays, with the reason, on a router that %s it',
      async (_, profileInUse, reason) => {
        const { person, router } = await connect({ quirks: { profileInUse } });
        await person.openTab('Users');
        await person.press('Profiles');
        await person.press('Delete 1h');
        await person.press('Delete');
        await person.see(reason);
        await person.seeButton('Delete 1h');
        expect(router.rows(PROFILES).map(({ name }) => name)).toEqual(['default', '1h']);
      },
    );

    test('8. a disconnected session is gone', async () => {
      const { person, router } = await connect();
      await person.openTab('Active');
      await person.press(/^B482913/);
      await person.press('Disconnect');
      await person.see('Disconnect B482913?');
      await person.press('Disconnect');
      await person.see('Nobody is online');
      expect(router.rows(SESSIONS)).toEqual([]);
    });

    test('9. the error topic shows only entries that have it', async () => {
      const { person } = await connect();
      await person.openTab('Logs');
      await person.see(/B482913.*logged in/);
      await person.press('error');
      await person.seeNo(/logged in|logged out|offering lease|rebooted/);
      await person.see(/login failure for user root/);
    });

    test('10. with Watch on, a new error raises a notification', async () => {
      const { person, router } = await connect();
      await person.openTab('Logs');
      await person.see(/login failure for user root/);
      await person.setSwitch('Watch', true);
      await person.openTab('Dashboard');
      router.log('system,error', 'the fan has stopped');
      await person.until(async () =>
        expect(await person.notifications()).toEqual([expect.stringContaining('the fan has stopped')]),
      );
    });

    test('11. offline shows a banner and greys out the last values', async () => {
      const { person, simulator } = await connect();
      const fresh = await person.colorOf(/^\d+%$/);
      simulator.faults.linkDown();
      await person.see('Router offline');
      expect([fresh, await person.colorOf(/^\d+%$/)]).toEqual([INK, GREY]);
    });

    test('12. deleting one of two routers leaves the other, and removes its password', async () => {
      const person = await start();
      const kept = await newRouter();
      await addRouter(person, kept, { name: 'Harbour' });
      await addRouter(person, await newRouter({ accounts: [{ name: 'app', password: 'doomed-Pw-22' }] }));
      await person.press('More actions for Cafe');
      await person.press('Delete');
      await person.see('Delete Cafe?');
      await person.press('Delete');
      await person.seeNo('Cafe');
      await person.see('Harbour');
      await person.until(async () => expect(await person.keptOnDevice()).not.toContain('doomed-Pw-22'));
      await person.press(/^Harbour/);
      await person.see(/^RouterOS/);
    });
  });
}

const containing = (text) => new RegExp(text.replace(/[^\w ]/g, '\\$&'));
