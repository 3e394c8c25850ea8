import { join } from 'node:path';
import { parseSync } from '@swc/core';
import { BOOKS_SCHEDULES } from './books/saved-schedules.mjs';
import { BREAKS } from './breaks.mjs';
import { brokenSource } from './broken-source.mjs';
import { SAVED_SCHEDULES } from './saved-schedules.mjs';

const root = join(__dirname, '../..');

test.each(BREAKS.map((broken) => [broken.name, broken]))('the break "%s" still applies', (_, broken) => {
  expect(parseSync(brokenSource(root, broken), { syntax: 'typescript' }).type).toBe('Module');
});

test('a break that no longer fits says which it is, and where to mend it', () => {
  const moved = { ...BREAKS[0], file: 'src/moved.ts' };
  const reworded = { ...BREAKS[0], from: 'no such text' };
  for (const broken of [moved, reworded]) {
    expect(() => brokenSource(root, broken)).toThrow(/"show unconfirmed codes".* 0 times.*breaks\.mjs/s);
  }
});

test('each saved schedule belongs to a break', () => {
  const names = BREAKS.map(({ name }) => name);
  expect(
    Object.keys({ ...SAVED_SCHEDULES, ...BOOKS_SCHEDULES }).filter((name) => !names.includes(name)),
  ).toEqual([]);
});
