import { fork } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, parse } from 'node:path';
import { build } from 'esbuild';
import { root } from '../../tools/project.mjs';
import { brokenSource } from './broken-source.mjs';

const devices = join(root, 'test/device');
const fakes = new Map(
  readdirSync(devices).map((file) => [parse(file).name.replace('+', '/'), join(devices, file)]),
);

/** Uses the same device fakes as Jest, and applies a break to the text as it is read. No source file changes. */
const plugin = (broken) => ({
  name: 'fault-runs',
  setup(bundler) {
    bundler.onResolve({ filter: /^(expo|react-native)/ }, ({ path }) => ({ path: fakes.get(path) }));
    bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => {
      if (!broken || path !== join(root, broken.file)) return undefined;
      return { contents: brokenSource(root, broken), loader: 'ts' };
    });
  },
});

const PER_SEED = 100;

export const seededJobs = (total, firstSeed, { shrink, books }) =>
  Array.from({ length: Math.ceil(total / PER_SEED) }, (_, index) => ({
    seed: firstSeed + index,
    count: Math.min(PER_SEED, total - index * PER_SEED),
    shrink,
    books,
  }));

/** Hands the jobs to so many processes. `onResult` returns true to stop early. */
export async function runJobs(jobs, { processes, broken, onResult }) {
  const folder = mkdtempSync(join(tmpdir(), 'fault-runs-'));
  const outfile = join(folder, 'worker.cjs');
  const waiting = [...jobs];

  const work = () =>
    new Promise((resolve, reject) => {
      const worker = fork(outfile, { env: { ...process.env, NODE_PATH: join(root, 'node_modules') } });
      const next = () => (waiting.length > 0 ? worker.send(waiting.shift()) : worker.kill());
      worker.on('message', (result) => {
        if (onResult(result)) waiting.length = 0;
        next();
      });
      worker.on('exit', () => (worker.killed ? resolve() : reject(new Error('A worker crashed.'))));
      next();
    });

  try {
    await build({
      entryPoints: [join(root, 'test/faults/worker.ts')],
      tsconfig: join(root, 'tsconfig.json'),
      outfile,
      bundle: true,
      platform: 'node',
      // The socket's fake compiles its library as it loads.
      external: ['@swc/core'],
      define: { __dirname: JSON.stringify(devices) },
      plugins: [plugin(broken)],
    });
    await Promise.all(Array.from({ length: processes }, work));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
