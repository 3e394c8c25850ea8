import { scratchFolder } from '@test/support/scratch-folder';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const project = scratchFolder();
const read = (name) => readFileSync(join(project, name), 'utf8');
const write = (name, text) => writeFileSync(join(project, name), text);

function apply() {
  const tool = pathToFileURL(join(__dirname, 'patches.mjs'));
  const program = `await (await import('${tool}')).applyPatches(process.cwd())`;
  return spawnSync(process.execPath, ['--input-type=module', '-e', program], {
    cwd: project,
    encoding: 'utf8',
  });
}

beforeEach(() => {
  mkdirSync(join(project, 'patches'), { recursive: true });
  write(
    'patches/library.patch',
    '--- old\n+++ old\n@@ -1,2 +1,3 @@\n one\n+two\n three\n--- new\n+++ new\n@@ -0,0 +1 @@\n+added\n',
  );
  write('old', 'one\nthree\n');
  rmSync(join(project, 'new'), { force: true });
});

test('a patch changes and adds files, once however often it is applied', () => {
  expect([apply().status, apply().status]).toEqual([0, 0]);
  expect([read('old'), read('new')]).toEqual(['one\ntwo\nthree\n', 'added\n']);
});

test.each(['old', 'new'])('a patch that no longer fits the %s file stops the install', (file) => {
  write(file, 'upgraded\n');
  expect(apply()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`patches/library.patch does not fit ${file}`),
  });
  expect(read(file)).toBe('upgraded\n');
});
