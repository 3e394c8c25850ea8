import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root, runStep } from './project.mjs';
import { toolEnvironment } from './tool-environment.mjs';

const inputs = [
  'src',
  'simulator',
  'assets',
  'public',
  'app.json',
  'metro.config.js',
  'tsconfig.json',
  'package-lock.json',
];
const output = join(root, 'dist/web');
const stamp = join(root, 'dist/web.sha256');

function filesUnder(path) {
  if (!existsSync(join(root, path))) return [];
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path)).flatMap((name) => filesUnder(join(path, name)));
}

function hashOfSources() {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder).sort()) {
    if (!/\.test\.tsx?$/.test(file)) hash.update(`${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

/** Exports the web app to dist/web, unless it was made from these very sources. */
export function buildWeb() {
  const sources = hashOfSources();
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;
  rmSync(stamp, { force: true });
  runStep(
    'Building the app',
    process.execPath,
    ['node_modules/expo/bin/cli', 'export', '--platform', 'web', '--output-dir', output],
    { env: { ...toolEnvironment, NODE_ENV: 'production' } },
  );
  writeFileSync(stamp, sources);
}
