import { relative } from 'node:path';
import { root } from './project.mjs';

// npm runs this to pack the command or to install it from Git, and both need a build.
// It also runs it after installing a checkout's own packages, where a build would only be a delay.
const inOwnCheckout = relative(root, process.env.npm_config_local_prefix ?? root) === '';
if (!inOwnCheckout || ['pack', 'publish'].includes(process.env.npm_command)) await import('./build.mjs');
