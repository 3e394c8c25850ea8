import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join, relative } from 'node:path';
import { applyPatches } from './patches.mjs';
import { root } from './project.mjs';

const { env } = process;
const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';
const isRoot = (path) => existsSync(path) && relative(realpathSync(path), root) === '';

/**
 * During `npm install --global <git URL>`, npm links its temporary clone into the global folder,
 * unpacks the package through that link, and then deletes the clone. A real folder survives.
 */
function replaceLinkToClone() {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const installed = join(env.npm_config_global_prefix, lib, 'node_modules', env.npm_package_name);
  if (!basename(root).startsWith('git-clone') || !isRoot(installed)) return;
  unlinkSync(installed);
  mkdirSync(installed);
}

// npm also runs this script after installing a checkout's own packages, where a build would only be a delay.
const makesCommand =
  isGlobal ||
  !isRoot(env.npm_config_local_prefix ?? root) ||
  ['pack', 'publish', 'link'].includes(env.npm_command);

if (makesCommand) await import('./build.mjs');
// `npm ci --omit=dev` installs nothing to patch.
else if (existsSync(join(root, 'node_modules/expo'))) await applyPatches();
// The link is still in use while the install that made it runs; that one carries this variable.
if (isGlobal && !env._PACOTE_NO_PREPARE_) replaceLinkToClone();
