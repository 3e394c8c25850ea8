import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs one step of setting up. If it fails, shows what it printed and stops the program.
 * Progress goes to standard error, which leaves standard output to the app's address.
 */
export function runStep(title, command, args, options = {}) {
  console.error(`${title}…`);
  const { status, error, stdout, stderr } = spawnSync(command, args, {
    cwd: root,
    encoding: 'utf8',
    maxBuffer: Infinity,
    ...options,
  });
  if (status === 0) return;
  console.error(`${error?.message ?? stdout + stderr}\n${title} failed.`);
  process.exit(1);
}
