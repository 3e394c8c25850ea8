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

/** The packages whose native code a phone build would link. */
export async function linkedPackages(platform) {
  const ask = async (command) =>
    JSON.parse(await runTool('autolinking', [command, '-p', platform, '--json'], root));
  const [{ modules }, { dependencies }] = await Promise.all([ask('resolve'), ask('react-native-config')]);
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}
