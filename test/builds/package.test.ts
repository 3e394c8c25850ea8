import { scratchFolder } from '@test/support/scratch-folder';
import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { listen } from '@test/support/loopback-servers';
import manifest from '../../package.json';
import { root, run } from './project';

const folder = scratchFolder();
const installed = join(folder, 'node_modules', manifest.name);
const command = join(installed, manifest.bin['hotspot-monitor']);
const filesIn = (path) => readdirSync(path, { recursive: true }).sort();

async function printedAddress(child) {
  for await (const line of createInterface(child.stdout)) if (/^http:\S+$/.test(line)) return line;
  throw new Error('The command ended without printing its address.');
}

beforeAll(async () => {
  const npm = (words, cwd) => promisify(exec)(`npm ${words} --offline`, { cwd });
  await npm(`pack --pack-destination "${folder}"`, root);
  await npm(`install --prefix . ./${readdirSync(folder)[0]}`, folder);
}, 600_000);

test('the package installs the command and nothing else', () => {
  // Every library is inside the builds already, so all belong in devDependencies.
  expect(manifest.dependencies).toBeUndefined();
  expect(readdirSync(join(folder, 'node_modules/.bin'))).toContain('hotspot-monitor');
});

test('the package holds the whole web build', () => {
  expect(filesIn(join(installed, 'dist/web'))).toEqual(filesIn(join(root, 'dist/web')));
});

test('--version and --help answer and exit', async () => {
  expect((await run(process.execPath, [command, '--version'])).stdout.trim()).toBe(manifest.version);
  expect((await run(process.execPath, [command, '--help'])).stdout).toMatch(/--port N.*--no-open/s);
});

test('a busy port ends the command with one line of advice', async () => {
  const port = await listen(createServer());
  await expect(run(process.execPath, [command, '--no-open', '--port', `${port}`])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^hotspot-monitor: Port \d+ is already in use.*\n$/),
  });
});

test.each([
  ['hotspot-monitor, outside the checkout,', command],
  ['npm start', join(root, manifest.scripts.start.replace('node ', ''))],
])('%s prints its address and serves the app', async (_, script) => {
  const child = spawn(process.execPath, [script, '--no-open', '--port', '0'], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  try {
    const address = await printedAddress(child);
    const [, entry] = /<script src="([^"]*entry[^"]*)"/.exec(await (await fetch(address)).text());
    const response = await fetch(new URL(entry, address));
    expect(response.headers.get('content-type')).toBe('text/javascript');
    expect(await response.text()).toBe(readFileSync(join(root, 'dist/web', entry), 'utf8'));
  } finally {
    child.kill();
    await ended;
  }
});
