import { simulate } from '@test/support/simulators';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { runConsoleLine } from './cli-console';
import { parseCommandLine } from './cli-options';

async function run(args, input = '') {
  const child = spawn(process.execPath, [
    '--import',
    'tsx',
    require.resolve('./cli.ts'),
    '--certificate',
    'ec',
    ...args,
  ]);
  child.stdin.end(input);
  const [output, errors, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { output, errors, code };
}

test('starts, says what to type into the app, and moves the clock', async () => {
  const { output, code } = await run(
    ['--port', '0', '--still', '--now', '2027-01-31 23:50:00'],
    'advance 15m\nquit\n',
  );
  expect(output).toMatch(
    /Host +127\.0\.0\.1\n +Port +\d+ with HTTPS off[^]+Username +admin\n +Password +sample/,
  );
  expect(output).toContain('2027-02-01 00:05:00');
  expect(code).toBe(0);
});

test('names a busy port', async () => {
  const { ports } = await simulate();
  expect(await run(['--port', String(ports.http)])).toMatchObject({
    code: 1,
    errors: expect.stringContaining(`Port ${ports.http} is already in use`),
  });
});

test('reads quirks, sizes and policies', () => {
  const args = '--quirk logoutAccountTopic=true --quirk health=none --users 50 --policies read,api';
  expect(parseCommandLine(args.split(' '))).toMatchObject({
    quirks: { logoutAccountTopic: true, health: 'none' },
    site: 'mikhmon',
    size: { users: 50 },
    accounts: [{ policies: ['read', 'api'] }],
  });
});

test.each([
  ['--port 70000', 'whole number up to 65535'],
  ['--site big', 'small, demo, mikhmon'],
  ['--quirk health', 'rows, flat, none'],
  ['--quirk nosuch=1', 'profileInUse'],
  ['--site demo --users 5', 'Only --site mikhmon'],
])('refuses %s', (args, message) => {
  expect(() => parseCommandLine(args.split(' '))).toThrow(message);
});

test('a typed command that fails says why', async () => {
  const simulator = await simulate();
  expect(runConsoleLine(simulator, 'login B771204')).toBe('Refused: your uptime limit is reached.');
  expect(runConsoleLine(simulator, 'advance soon')).toContain('not a duration');
  expect(runConsoleLine(simulator, 'dance')).toContain('Type a command');
});
