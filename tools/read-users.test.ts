import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '@test/support/scratch-folder';

const folder = scratchFolder();

/** As npm runs it for someone who stands in `folder`. */
function readUsers(content) {
  writeFileSync(join(folder, 'users.csv'), content);
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'read-users.ts'), 'users.csv'],
    { env: { ...process.env, INIT_CWD: folder } },
  );
  return { status, ...JSON.parse(stdout) };
}

test('prints the users, and each bad row with its cause in words', () => {
  expect(readUsers('Username,Password,Time Limit\nk7,x,3h\nm4,y,<soon> $&\n')).toMatchObject({
    status: 0,
    users: [{ name: 'k7', password: 'x', timeLimit: 10_800 }],
    badRows: [{ line: 3, name: 'm4', message: 'Uptime limit: “<soon> $&” cannot be read.' }],
  });
});

test('a refused file ends with 1 and names the limit', () => {
  expect(readUsers(`Username,Password\n${'a,b\n'.repeat(100_001)}`)).toEqual({
    status: 1,
    refused: 'too-many-rows',
    message: expect.stringContaining('The limit is 100,000.'),
  });
});
