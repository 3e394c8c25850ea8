import { createHash } from 'node:crypto';
import { PNG } from 'pngjs';
import { OTHER_QUIRKS } from '@simulator/core';
import { FILES, PROFILES, SERVER_PROFILES, SERVERS } from '@simulator/core/paths';
import { Random } from '@simulator/core/random';
import { serverProfile, shopWithHotspot } from '@test/support/login-page';
import { http } from '@test/support/plain-clients';
import { SHOP_PLAN } from '@test/support/selling';
import { TRANSPORTS } from '@test/support/simulators';
import { saveShop } from '@/hotspot/books/shop';
import { editionOf } from '@/hotspot/login-page/edition';
import { outdated, readHotspots } from '@/hotspot/login-page/hotspots';
import { MD5 } from '@/hotspot/login-page/page/scripts';
import { isDamaged, restoreOldPage } from '@/hotspot/login-page/publish';
import { onLoginScript } from '@/hotspot/scripts/on-login';
import { profiles } from '@/routeros/menus/profiles';
import { sites } from '@/storage/tables/sites';
import { LANGUAGE_NAMES } from '@/ui/translations/languages';
import { publishShopPage } from './publish-shop-page';

jest.mock('@/lib/sleep', () => ({ sleep: () => Promise.resolve() }));

const DONE = { kind: 'done' };
const names = (router, menu) => router.rows(menu).map(({ name }) => name);
const ourFolders = (router) => names(router, FILES).filter((name) => /hotspot-monitor[^/]*$/.test(name));
const stockFiles = (router) => router.rows(FILES).filter(({ name }) => /(^|\/)hotspot\//.test(name));
const liveFiles = (router) =>
  router.rows(FILES).filter(({ name }) => name.startsWith(`${serverProfile(router)['html-directory']}/`));

/** `old`, or the name on our page. It throws unless that page has all its scripts, whole. */
async function served(simulator) {
  const get = async (path) => {
    const { status, text } = await http(simulator, `GET /${path}`, { port: simulator.ports.hotspot });
    expect({ path, status }).toEqual({ path, status: 200 });
    return text;
  };
  const page = await get('login');
  if (page.includes('Internet hotspot - Log in')) return 'old';
  const scripts = await Promise.all([...page.matchAll(/<script src="(.*?)"/g)].map(([, path]) => get(path)));
  for (const script of scripts.slice(-2)) expect(script).toMatch(/\}\)\(\);$/);
  const window = {};
  for (const script of scripts.slice(0, -2)) new Function('window', `window.${script}`)(window);
  return /<h1.*?>(.*)<\/h1>/.exec(JSON.parse(window.SHOP).header)[1];
}

const ROUTERS = [
  ['api', '6.49'],
  ['api', '7.6'],
  ['rest', '7.12'],
  ['rest', '7.24'],
];
const BOARDS = [
  ['usual', {}],
  ['with flash', { flash: true }],
  ['with flash and every quirk the other way', { flash: true, quirks: OTHER_QUIRKS }],
];

describe.each(ROUTERS)('over %s on %s', (protocol, version) => {
  test.each(BOARDS)(
    '%s, a page outlasts a restart, is replaced, and gives way to the old one',
    async (_, board) => {
      const { simulator, router, run, target, publish } = await shopWithHotspot(protocol, {
        version,
        ...board,
      });
      const before = [serverProfile(router), stockFiles(router)];
      expect(await publish()).toEqual(DONE);
      expect(serverProfile(router)['login-by']).toBe('cookie,http-chap,http-pap');
      await saveShop(target, { hotspotName: 'Second' });
      expect(await publish()).toEqual(DONE);
      expect(ourFolders(router)).toEqual([serverProfile(router)['html-directory']]);
      expect([names(router, SERVERS), names(router, SERVER_PROFILES)]).toEqual([
        ['hotspot1'],
        ['default', 'hsprof1'],
      ]);
      expect(await served(simulator)).toBe('Second');
      if (board.flash) expect(serverProfile(router)['html-directory']).toMatch(/^flash\/hotspot-monitor/);

      // It takes only the router, as on a device that never published.
      expect(await restoreOldPage(run)).toEqual(DONE);
      expect([serverProfile(router), stockFiles(router)]).toEqual(before);
      expect([await served(simulator), ourFolders(router)]).toEqual(['old', []]);
      await publish();
      router.reboot();
      expect(await served(simulator)).toBe('Second');
    },
  );

  test.each(['lost-request', 'lost-reply'])(
    'after a %s at any step, customers get a whole page',
    async (kind) => {
      const { simulator, router, run, target, publish } = await shopWithHotspot(protocol, {
        version,
        ...BOARDS[2][1],
      });
      const original = serverProfile(router);
      const jobs = [
        [publish, 'old', 'Harbour', () => restoreOldPage(run)],
        [
          () => saveShop(target, { hotspotName: 'Second' }).then(publish),
          'Harbour',
          'Second',
          () => saveShop(target, { hotspotName: 'Harbour' }).then(publish),
        ],
        [() => restoreOldPage(run), 'Second', 'old', publish],
      ];
      for (const [job, from, to, reset] of jobs) {
        const seen = new Set();
        for (let nth = 1; ; nth++) {
          const fault = simulator.faults.add({ kind, nth, times: Infinity });
          await job().catch(() => undefined);
          simulator.faults.clear();
          const now = await served(simulator);
          seen.add(now);
          if (!fault.struck) break;
          if (now === to) await reset();
        }
        expect([...seen]).toEqual([from, to]);
      }
      expect(serverProfile(router)).toEqual(original);
      await publish();
      expect([ourFolders(router).length, names(router, SERVERS)]).toEqual([1, ['hotspot1']]);
    },
  );

  test('an account without the ftp right is told so, and nothing changes', async () => {
    const policies = ['read', 'write', 'api', 'rest-api'];
    const { simulator, router, publish } = await shopWithHotspot(protocol, { version, policies });
    expect(await publish()).toEqual({ kind: 'lacks-right' });
    expect([await served(simulator), names(router, SERVERS)]).toEqual(['old', ['hotspot1']]);
  });
});

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test("a page of the operator's own, served by override, comes back", async () => {
    const { simulator, router, run, publish } = await shopWithHotspot(protocol);
    router.execute({ menu: FILES, verb: 'add', args: { name: 'own/login.html', contents: 'mine' } });
    router.set(SERVER_PROFILES, 'hsprof1', { 'html-directory-override': 'own', 'login-by': 'http-pap' });
    const before = serverProfile(router);
    await publish();
    expect(await served(simulator)).toBe('Harbour');
    await restoreOldPage(run);
    expect(serverProfile(router)).toEqual(before);
  });

  test('customers are never sent to a folder that has no page', async () => {
    const { simulator, router, run, publish } = await shopWithHotspot(protocol);
    router.remove(FILES, 'hotspot');
    await publish();
    expect([await restoreOldPage(run), await served(simulator)]).toEqual([
      { kind: 'no-old-page' },
      'Harbour',
    ]);
  });

  test('a file that the router cuts short is not served, and a list that lags is waited for', async () => {
    const { simulator, run, target } = await shopWithHotspot(protocol);
    const cutting = (command) =>
      run(
        command.args?.name?.endsWith('/md5.js')
          ? { ...command, args: { ...command.args, contents: 'f' } }
          : command,
      );
    expect(await publishShopPage({ ...target, run: cutting })).toEqual({ kind: 'not-stored' });
    expect(await served(simulator)).toBe('old');
    let looks = 0;
    const lagging = async (command) =>
      command.menu === FILES && Array.isArray(command.where?.name) && ++looks < 5 ? [] : run(command);
    expect(await publishShopPage({ ...target, run: lagging })).toEqual(DONE);
    expect(looks).toBe(5);
  });

  test('a full disk, and a router with no hotspot, are told apart', async () => {
    const { router, publish } = await shopWithHotspot(protocol);
    router.fillDisk();
    expect(await publish()).toEqual({ kind: 'no-room' });
    router.remove(SERVERS, 'hotspot1');
    expect(await publish()).toEqual({ kind: 'no-hotspot' });
  });

  test('new prices, new details and an emptied file all show on the router', async () => {
    const { router, run, target, publish } = await shopWithHotspot(protocol);
    const state = async () =>
      outdated(
        await readHotspots(run),
        editionOf(target.storage.get(sites, { routerId: 'r1' }), await profiles.list(run)),
      );
    await publish();
    expect([await state(), await isDamaged(run, await readHotspots(run))]).toEqual([undefined, false]);
    await saveShop(target, { colour: 'red' });
    expect(await state()).toBe('details');
    router.set(PROFILES, 'Day', { 'on-login': onLoginScript({ ...SHOP_PLAN, price: 7000 }) });
    expect(await state()).toBe('prices');
    router.set(FILES, liveFiles(router)[0].name, { contents: '' });
    expect(await isDamaged(run, await readHotspots(run))).toBe(true);
  });
});

test.each(Object.keys(LANGUAGE_NAMES))(
  'in %s, a page with a photo for a logo stays small',
  async (language) => {
    const photo = new PNG({ width: 120, height: 120 });
    const random = new Random(1);
    photo.data.forEach((_, at) => (photo.data[at] = at % 4 === 3 ? 255 : random.between(0, 255)));
    const logo = `data:image/png;base64,${PNG.sync.write(photo).toString('base64')}`;
    const shop = { language, logo, hotspotName: 'ش'.repeat(40), whereToBuy: 'ش'.repeat(120) };
    const { router, publish } = await shopWithHotspot('api', { shop });
    const addPlans = (from, to) => {
      for (let plan = from; plan < to; plan++)
        router.add(PROFILES, { name: `Plan ${plan}`, 'on-login': onLoginScript(SHOP_PLAN) });
    };
    const published = async () => {
      expect(await publish()).toEqual(DONE);
      const texts = liveFiles(router).map(({ contents }) => contents);
      expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThanOrEqual(4095);
      expect(Buffer.byteLength(texts.join(''))).toBeLessThan(30_000);
      return texts.join('');
    };
    addPlans(0, 5);
    expect(await published()).toContain('data:image/png');
    addPlans(5, 120);
    expect(await published()).toContain('Plan 0');
  },
);

test("the page's MD5 agrees with Node's at every length", () => {
  const md5 = new Function(`${MD5};return md5`)();
  const random = new Random(2);
  for (let length = 0; length < 200; length++) {
    const bytes = Buffer.from(Array.from({ length }, () => random.between(0, 255)));
    expect(md5(bytes.toString('latin1'))).toBe(createHash('md5').update(bytes).digest('hex'));
  }
});
