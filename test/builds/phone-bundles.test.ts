import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { PROFILES, USERS } from '@simulator/core/paths';
import { saveRouterFor, storedData } from '@test/support/saved-data';
import { scratchFolder } from '@test/support/scratch-folder';
import { addCards, addDayPlan, codesOn, MIKHMON_BATCH } from '@test/support/selling';
import { simulate } from '@test/support/simulators';
import { until } from '@test/support/until';
import { idOfKey } from '@/features/batches/key-id';
import { batches } from '@/storage/tables/batches';
import common from '@/ui/translations/en/common.json';
import lacks from '../../tools/hermes-lacks.json';
import { emulatesHermes } from '../../tools/programs.mjs';
import { startPhone } from './pretend-phone';
import { expo, root, run } from './project';

const output = scratchFolder();
const platforms = ['android', 'ios'];
const HERMESC = join(
  root,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe', linux: 'linux64-bin/hermesc' }[
    process.platform
  ],
);
const FAILURES = [common.notFound.title, ...Object.values(common.errors).map(({ title }) => title)];
const ROUTES = readdirSync(join(root, 'src/app'), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/(_layout|\+not-found)\.tsx$/.test(file))
  .map((file) => `/${file.replaceAll(sep, '/').replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);

beforeAll(() => {
  const flags = platforms.flatMap((platform) => ['--platform', platform]);
  return expo(['export', ...flags, '--output-dir', output, '--no-bytecode', '--no-minify']);
}, 720_000);

describe.each(platforms)('the %s bundle', (platform) => {
  let script, phone;
  beforeAll(() => {
    const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
    script = join(output, fileMetadata[platform].bundle);
  });
  afterEach(() => phone?.stop());

  async function reach(what, condition) {
    await until(() => phone.errors.length > 0 || condition()).catch(() => {
      throw new Error(`${what} did not appear. The screen says: ${phone.words().join(' | ')}`);
    });
    const failures = phone.words().filter((words) => FAILURES.includes(words));
    expect({ [what]: [...phone.errors.slice(0, 2), ...failures] }).toEqual({ [what]: [] });
  }

  async function tap(name) {
    await reach(name, () => phone.control(name));
    phone.tap(phone.control(name));
  }

  async function open(path) {
    const before = phone.header();
    phone.openLink(path);
    const drawn = () => ![undefined, before].includes(phone.header());
    await reach(path, () => drawn() && !phone.busy());
  }

  /** From the router list to a ticket. */
  async function sell(via) {
    const simulator = await simulate({ site: 'empty', tls: via !== 'http' });
    addDayPlan(simulator.router);
    const routerId = await saveRouterFor(simulator, { via });
    phone = startPhone(platform, script);
    await tap(/^Cafe/);
    await tap(/^Sell$/);
    await tap(/^Sell Day/);
    // The plan has no monitor, which brings up a sheet.
    await tap(/^Sell anyway/);
    await reach('The ticket', () => phone.words().includes(codesOn(simulator.router)[0]));
    return { router: simulator.router, routerId };
  }

  test('compiles for Hermes, with the phone’s sockets and without the relay', async () => {
    const [program, ...words] = emulatesHermes ? ['qemu-x86_64', HERMESC] : [HERMESC];
    // Unoptimised, which refuses the same code in a sixth of the time. Expo always optimises.
    await run(program, [...words, '-w', '-O0', '-emit-binary', '-out', `${script}.hbc`, script]);
    const bytecode = readFileSync(`${script}.hbc`);
    expect(bytecode.includes('TcpSockets')).toBe(true);
    expect(bytecode.includes('relay-token')).toBe(false);
  }, 600_000);

  test('sells a voucher over the encrypted binary API, with nothing that Hermes lacks', async () => {
    const { router, routerId } = await sell('apiTls');
    const [sale] = (await storedData()).list(batches, routerId);
    expect(codesOn(router)).toEqual([sale.codes[0].name]);
    const present = phone.run(
      `[...Object.getOwnPropertyNames(globalThis), ...Object.getOwnPropertyNames(Intl)]`,
    );
    // The app brings its own plural rules.
    expect([...lacks.globals, ...lacks.intl].filter((name) => present.includes(name))).toEqual([
      'PluralRules',
    ]);
  });

  test('sells over REST, and draws every route and the demo', async () => {
    const { router, routerId } = await sell('http');
    addCards(router, 3);
    const parameters = {
      routerId,
      saleId: (await storedData()).list(batches, routerId)[0].id,
      userId: router.rows(USERS, { profile: 'Day' })[0]['.id'],
      profileId: router.rows(PROFILES, { name: 'Day' })[0]['.id'],
      batchId: idOfKey(MIKHMON_BATCH),
    };
    const memberId = router.add(USERS, { name: 'room4', comment: 'member:2027-02-28 {"name":"Room 4"}' });
    expect(ROUTES).toContain('/router/[routerId]/dashboard');
    // A route with a parameter of another name draws what it shows for a record that is gone.
    for (const route of ROUTES) {
      const path = route.replace(/\[(\w+)\]/g, (_, name) => parameters[name] ?? 'gone');
      await open(path.endsWith('/member') ? `${path}?kind=hotspot&id=${memberId}` : path);
    }
    await open('/router/demo/users');
  }, 300_000);
});
