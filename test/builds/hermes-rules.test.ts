import { join } from 'node:path';
import { root, run } from './project';

const SAMPLE = `
  [2, 1].toSorted();
  crypto.randomUUID();
  Buffer.from('');
  new Intl.PluralRules('en-NG');
  new Intl.ListFormat();
  new Intl.NumberFormat();`;

async function refusedLines(file) {
  const eslint = [
    join(root, 'node_modules/eslint/bin/eslint.js'),
    '--stdin',
    '--stdin-filename',
    file,
    '-f',
    'json',
  ];
  const running = run(process.execPath, eslint, { cwd: root });
  running.child.stdin.end(SAMPLE);
  const [{ messages }] = JSON.parse((await running.catch((failure) => failure)).stdout);
  return messages.filter(({ message }) => message.includes('Hermes lacks')).map(({ line }) => line);
}

test.each([
  ['src/lib/sample.js', [2, 3, 4, 5, 6]],
  ['simulator/core/sample.js', [2, 3, 4, 5, 6]],
  ['desktop/sample.js', []],
])('lint refuses what Hermes lacks, where a phone runs the code: %s', async (file, lines) => {
  expect(await refusedLines(file)).toEqual(lines);
});
