import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

const CAPPED = [
  '--max-old-space-size=384',
  '--max-semi-space-size=16',
  '--import',
  'tsx',
  join(__dirname, '../support/past-limits.ts'),
];

test.each([
  ['REST bytes', 'too-large'],
  ['REST rows', 'too-large'],
  ['REST value', 'too-large'],
  ['REST nesting', 'too-large'],
  ['API bytes', 'too-large'],
  ['API rows', 'too-large'],
  ['API word', 'too-large'],
  ['import bytes', 'too-large'],
  ['import rows', 'too-many-rows'],
  ['logo bytes', 'too-large'],
  ['logo pixels', 'too-wide'],
  ['backup bytes', 'too-large'],
])('past the limit on %s, a process with capped memory refuses as %s', async (name, refusal) => {
  const { stdout } = await promisify(execFile)(process.execPath, [...CAPPED, name], { timeout: 55_000 });
  expect(JSON.parse(stdout)).toMatchObject({ refusal });
});
