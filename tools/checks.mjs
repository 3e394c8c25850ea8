import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { text } from 'node:stream/consumers';
import { root } from './project.mjs';
import { toolEnvironment } from './tool-environment.mjs';

/** Slowest first, so that the cores finish together. */
export const checks = {
  // The browser tests need it, and by itself it would leave a core idle.
  'web build': 'node tools/build.mjs',
  lint: 'eslint . --max-warnings 0',
  types: 'tsc --noEmit',
  'unused code': 'knip --no-progress',
  format: 'prettier --check . --log-level warn',
  imports: 'depcruise src simulator desktop',
};

async function passes(name) {
  const started = Date.now();
  const check = spawn(`npx --no -c "${checks[name]}"`, {
    cwd: root,
    shell: true,
    env: toolEnvironment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const [output, errors, [status]] = await Promise.all([
    text(check.stdout),
    text(check.stderr),
    once(check, 'close'),
  ]);
  console.log(`${status === 0 ? 'PASS' : 'FAIL'} ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
  if (status !== 0) console.log(`$ ${checks[name]}\n${output}${errors}`);
  return status === 0;
}

/** Runs the named checks, one on each core, and gives the names of those that failed. */
export async function runChecks(names) {
  const waiting = [...names];
  const failed = [];
  async function work() {
    for (let name; (name = waiting.shift());) if (!(await passes(name))) failed.push(name);
  }
  await Promise.all(Array.from({ length: availableParallelism() }, work));
  return failed;
}
