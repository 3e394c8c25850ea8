import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { toolEnvironment } from '../../tools/tool-environment.mjs';

export const root = join(__dirname, '../..');
export const run = promisify(execFile);

async function runTool(script, args, cwd) {
  const env = { ...toolEnvironment, NODE_ENV: 'production', JEST_WORKER_ID: undefined };
  const path = join(root, 'node_modules/expo/bin', script);
  return (await run(process.execPath, [path, ...args], { cwd, env, maxBuffer: 2 ** 26 })).stdout;
}

export const expo = (args, cwd = root) => runTool('cli', args, cwd);

export async function autolinking(command, platform) {
  return JSON.parse(await runTool('autolinking', [command, '-p', platform, '--json'], root));
}

/** The packages whose native code a phone build would link. */
export async function linkedPackages(platform) {
  const [{ modules }, { dependencies }] = await Promise.all(
    ['resolve', 'react-native-config'].map((command) => autolinking(command, platform)),
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}
