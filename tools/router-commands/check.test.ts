import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { scratchFolder } from '@test/support/scratch-folder';
import { checkCommands } from './check';
import { readLists } from './lists';
import { simulatorUses } from './simulator-uses';

let root;
beforeEach(() => void (root = scratchFolder()));

function write(files) {
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(root, name)), { recursive: true });
    writeFileSync(join(root, name), text);
  }
}

/** A made-up list: all that the simulator has in this version, and a little more. */
function listFor(version, change = () => undefined) {
  const commands = { '/foreach': [], '/certificate/add': ['name', 'common-name'] };
  for (const { menus, verbs, args } of simulatorUses(version))
    for (const verb of verbs.length > 0 ? verbs : ['print'])
      (commands[`${menus[0]}/${verb}`] ??= []).push(...args);
  change(commands);
  return { [`lists/${version}.json`]: JSON.stringify(commands) };
}

const SOUND = {
  'README.md': 'Open `/router/demo`, or see `/ip hotspot`.',
  'docs/setup.md': '```\n/certificate add name=a common-name="b c=d"\n```',
  'src/menus.ts': `
    const PATH = '/ip/hotspot/user';
    export const users = defineMenu(PATH, shape, read);
    export function userArgs(fields) {
      const args = { name: fields.name };
      if (fields.limit) args['limit-uptime'] = fields.limit;
      return args;
    }`,
  'src/work.ts': `
    import { userArgs, users } from '@/menus';
    users.add(run, userArgs({}));
    run({ menu: '', verb: 'execute', args: { script, 'as-string': '' } });
    const wish = { menu: '/ip/firewall/filter', key: {}, after: { disabled: 'yes' } };
    const script = \`:foreach U in=[$All] do={/ip hotspot user set $U comment=("x=" . \${note}); :foreach V in=$W}\`;
    const advice = '/system device-mode update hotspot=yes';`,
};

function problemsWith(files, lists = listFor('7.24')) {
  write({ ...SOUND, ...lists, ...files });
  return checkCommands(root, readLists(join(root, 'lists'))).problems;
}

test('a project that sends only real names passes', () => expect(problemsWith({})).toEqual([]));

const IMPORT = "import { userArgs, users } from './menus';";
test.each([
  ["defineMenu('/ip/hotspot/users', shape)", '/ip/hotspot/users'],
  [`${IMPORT} run({ menu: users.path, verb: fresh ? 'add' : 'renew' })`, '/ip/hotspot/user/renew'],
  [
    `${IMPORT} users.set(run, id, { ...userArgs(a), ...(b && { expires: b }) })`,
    '/ip/hotspot/user/set expires',
  ],
  [
    `${IMPORT} const make = (args) => users.add(run, args); make({ price: '1' })`,
    '/ip/hotspot/user/add price',
  ],
  ["const row = { menu: '/ip/hotspot', key, after: { comment: 'ours' } }", '/ip/hotspot/set comment'],
  ["const name = a ? 'comment' : 'note'; `/ip hotspot user set $U ${name}=1`", '/ip/hotspot/user/set note'],
  ["':foreach U in=[$All] do={/ip hotpsot user remove $U}'", '/ip/hotpsot'],
  ["'/sytem reboot'", '/sytem'],
  ["':repeat 3'", '/repeat'],
])('%s is caught', (source, name) => {
  expect(problemsWith({ 'src/new.ts': source })).toContain(`src/new.ts:1: ${name} is not in 7.24`);
});

test('the manual is read too', () => {
  expect(problemsWith({ 'docs/more.md': 'Run `/ip hotspot add https-redirect=no`.' })).toEqual([
    'docs/more.md: /ip/hotspot/add https-redirect is not in 7.24',
  ]);
});

test('a name that one version lacks fails there, in the source and in the simulator', () => {
  const old = listFor('7.9.2', (commands) => (commands['/execute'] = ['script']));
  expect(problemsWith({}, { ...old, ...listFor('7.24') })).toEqual([
    'src/work.ts:4: /execute as-string is not in 7.9.2',
    'the simulator: /execute as-string is not in 7.9.2',
  ]);
});

test('a command of later versions is excused only before them', () => {
  const without = (version) =>
    listFor(version, (commands) => delete commands['/system/package/apply-changes']);
  const problems = problemsWith(
    { 'src/new.ts': "'/system package apply-changes'" },
    { ...without('7.16.2'), ...without('7.20.8') },
  );
  expect(problems).toContain('src/new.ts:1: /system/package/apply-changes is not in 7.20.8');
});

test('finding nothing is a failure', () => {
  expect(problemsWith({ 'src/work.ts': '', 'docs/setup.md': '' })).toHaveLength(7);
  expect(() => readLists(join(root, 'docs'))).toThrow('holds no command list');
  write({ 'lists/7.30.json': '{}' });
  expect(() => readLists(join(root, 'lists'))).toThrow('7.30.json does not map');
});
